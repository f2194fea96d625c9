import { NO_BREAK_SPACE } from '@/i18n/no-break-spaces';

import type { DocumentEntry, SharedDocument } from './shared-document';

export function renderText({ groups, footer }: SharedDocument): string {
  const paragraphs = groups.flatMap(({ title, entries }) => [
    title.toUpperCase(),
    ...entries.map(renderEntry),
  ]);
  // A messaging app may not detect a phone number that contains no-break spaces.
  return [...paragraphs, footer].join('\n\n').replaceAll(NO_BREAK_SPACE, ' ');
}

function renderEntry({ name, lines }: DocumentEntry): string {
  return [name, ...lines.map(({ label, value }) => (label ? `${label}: ${value}` : value))].join('\n');
}
