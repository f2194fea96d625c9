import { normalizeSearchText } from '@/domain/text-match';

/** Some published values hold UTF-8 bytes that were once read as Latin-1: `Ã¡` for `á`. */
const MOJIBAKE_LETTER = /[\xc3-\xc5][\x80-\xbf]/g;

/** Returns `text` as one line with single spaces and no invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(MOJIBAKE_LETTER, (bytePair) => Buffer.from(bytePair, 'latin1').toString())
    .replace(/(?!\s)[\p{Cc}\p{Cf}]/gu, '')
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Also removes doubled commas, spaces before a comma, and commas at either end. */
export function normalizeCommas(text: string): string {
  return normalizeText(text)
    .replace(/( ?,)+/g, ',')
    .replace(/,(?=\p{L})/gu, ', ')
    .replace(/^, ?|,$/g, '');
}

export function splitList(text: string): string[] {
  return text
    .split(/[;,\r\n]/)
    .map(normalizeText)
    .filter(Boolean);
}

/** True for an empty cell, and for the dash that people type in its place. */
export function isBlank(text: string): boolean {
  return /^[-–—]?$/.test(text.trim());
}

/** Returns a key that ignores case, diacritics, spaces and punctuation. */
export function getComparisonKey(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}
