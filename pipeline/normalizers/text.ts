import { normalizeSearchText } from '@/domain/text-match';

const ACCENTED_LETTERS = 'áäčďéěíĺľňóôŕřšťúůýž';

/** Some published values hold UTF-8 bytes that were once read as Latin-1: `Ã¡` for `á`. */
const LETTERS_BY_MOJIBAKE = new Map(
  [...ACCENTED_LETTERS, ...ACCENTED_LETTERS.toUpperCase()].map((letter) => [
    Buffer.from(letter).toString('latin1'),
    letter,
  ]),
);

/** Returns `text` as one line with single spaces and no invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\xc3-\xc5][\x80-\xbf]/g, (pair) => LETTERS_BY_MOJIBAKE.get(pair) ?? pair)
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
