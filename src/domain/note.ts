/** In code points. It also limits the text of a call log entry. */
export const MAX_NOTE_LENGTH = 500;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` after `MAX_NOTE_LENGTH` code points. Whitespace is kept, so it suits text being typed. */
export function limitNote(text: string): string {
  // A string has no more code points than UTF-16 units, so most notes need no iteration.
  if (text.length <= MAX_NOTE_LENGTH) return text;
  return Array.from(text).slice(0, MAX_NOTE_LENGTH).join('');
}

/** Returns `text` as it is stored: trimmed, and within the limit. */
export function normalizeNote(text: string): string {
  return limitNote(text.trim()).trimEnd();
}
