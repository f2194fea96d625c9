/** In code points. It also limits the text of a call log entry. */
export const MAX_NOTE_LENGTH = 500;

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

export function countCodePoints(text: string): number {
  // Iterating over a string is slow on Hermes, and every stored note is counted at launch.
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Truncates `text` after `MAX_NOTE_LENGTH` code points. Whitespace is kept, so it suits text being typed. */
export function limitNote(text: string): string {
  if (text.length <= MAX_NOTE_LENGTH || countCodePoints(text) <= MAX_NOTE_LENGTH) return text;
  return Array.from(text).slice(0, MAX_NOTE_LENGTH).join('');
}

/** Returns `text` as it is stored: trimmed, and within the limit. */
export function normalizeNote(text: string): string {
  return limitNote(text.trim()).trimEnd();
}
