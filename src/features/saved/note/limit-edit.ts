import { countCodePoints, MAX_NOTE_LENGTH } from '@/domain/note';

/** Shortens what `nextText` inserts into `previousText` to fit `MAX_NOTE_LENGTH`. The text around it stays. */
export function limitEdit(previousText: string, nextText: string): string {
  if (countCodePoints(nextText) <= MAX_NOTE_LENGTH) return nextText;

  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  const suffix = next.slice(next.length - suffixLength);
  return [...next.slice(0, MAX_NOTE_LENGTH - suffixLength), ...suffix].join('');
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((codePoint, index) => codePoint !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}
