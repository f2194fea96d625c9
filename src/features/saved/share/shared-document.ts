import type { TFunction } from 'i18next';

import { toIsoDate } from '@/domain/date';
import type { Provider } from '@/domain/provider';
import type { SavedItem } from '@/domain/saved-item';
import { formatDate } from '@/i18n/format-date';
import { formatInternationalPhone } from '@/i18n/format-phone';

import { formatApplication, formatEntryTitle, formatGroupTitle } from '../format-saved-item';
import { groupByHelpType, type ResolvedItem } from '../resolved-item';

const MAX_PHONE_COUNT = 3;

export type DocumentLine = { label?: string; value: string; isEmphasized?: boolean };
export type DocumentEntry = { name: string; lines: DocumentLine[] };

/** Everything that leaves the phone, whether as text or on paper. */
export type SharedDocument = { groups: { title: string; entries: DocumentEntry[] }[]; footer: string };

type DocumentOptions = { isPersonalDataIncluded: boolean; isSample: boolean; now: Date };

export function hasPersonalData({ note, application, followUpDate, callLog }: SavedItem): boolean {
  return note !== '' || application !== null || followUpDate !== null || callLog.length > 0;
}

export function buildDocument(t: TFunction, items: ResolvedItem[], options: DocumentOptions): SharedDocument {
  function buildEntry(item: ResolvedItem): DocumentEntry {
    const lines = listContactLines(t, item.provider);
    if (item.isDelisted) lines.unshift({ value: t('provider.delisted.title'), isEmphasized: true });
    if (options.isPersonalDataIncluded) lines.push(...listPersonalLines(t, item));
    return { name: item.provider.name, lines };
  }

  const credit = t('saved.share.credit', { date: formatDate(toIsoDate(options.now)) });
  return {
    groups: groupByHelpType(items).map(({ helpType, items: groupItems }) => ({
      title: groupItems.length > 1 ? formatGroupTitle(t, helpType) : t(`helpTypes.${helpType}.name`),
      entries: groupItems.map(buildEntry),
    })),
    footer: options.isSample ? `${credit}\n${t('common.sampleData')}` : credit,
  };
}

function listContactLines(t: TFunction, provider: Provider): DocumentLine[] {
  const lines: DocumentLine[] = provider.phones.slice(0, MAX_PHONE_COUNT).map((phone) => {
    const extension = provider.phoneExtensions[phone];
    const extensionText = extension ? `, ${t('provider.extension', { extension })}` : '';
    const value = formatInternationalPhone(phone) + extensionText;
    return { label: t('provider.fields.phone'), value, isEmphasized: true };
  });
  if (lines.length === 0) lines.push({ value: t('provider.noPhone') });

  lines.push({ label: t('provider.fields.address'), value: provider.addressText });
  for (const field of ['hours', 'email', 'web'] as const) {
    const value = provider[field];
    if (value) lines.push({ label: t(`provider.fields.${field}`), value });
  }
  return lines;
}

function listPersonalLines(
  t: TFunction,
  { note, application, followUpDate, callLog }: SavedItem,
): DocumentLine[] {
  const lines: DocumentLine[] = [];
  if (note) lines.push({ label: t('saved.note.label'), value: note });
  if (application) lines.push({ label: t('saved.status.title'), value: formatApplication(t, application) });
  if (followUpDate) lines.push({ label: t('saved.followUp.title'), value: formatDate(followUpDate) });
  for (const entry of callLog) {
    const title = formatEntryTitle(t, entry);
    lines.push(entry.text ? { label: title, value: entry.text } : { value: title });
  }
  return lines;
}
