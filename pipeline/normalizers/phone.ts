import type { CountryCode } from '@/domain/country';

import { parsePhoneNumber } from './phone-number';
import { normalizeText } from './text';

export type Phone = { number: string; extension: string | null };

const EXTENSION_LABEL = String.raw`(?:klapka|kl|linka|l|ext|x)[.:]*`;
const EXTENSION = new RegExp(
  String.raw`^(.*\d)[ ,]*(?:\(?${EXTENSION_LABEL} ?(\d{1,5})\)?|\((\d{1,5})\))$`,
  'i',
);
const SEPARATOR = /[;|\r\n]| (?:nebo|alebo) |(?<=\d) a (?=[\d +/]{9})/i;
/** A comma before an extension or a few digits (`200 000 154, 155`) does not start another number. */
const COMMA_SEPARATOR = new RegExp(String.raw`,(?! *(?:${EXTENSION_LABEL} ?)?\d{1,4} *(?:,|$))`, 'i');
/** A label applies to every number up to the next label: `fax: 200 000 001, 200 000 002`. */
const FAX_LIST = /fax[.: ]*[+(\d][^\p{L}]*\d/giu;
const PHONE_AND_FAX_LABEL = /\btel\p{L}*[. ]*[/ai]? ?fax/giu;
/** `200 000 185-7`: only the first number is certain. */
const ALTERNATIVE_ENDINGS = /^([^-]*?\d{2})(?: ?[-/,] ?\d{1,4})(?:, ?\d{1,4})*$/;
/** Such an ending is a range even where its digit would complete the number. */
const ONE_DIGIT_ENDING = /[-/] ?\d$/;
/** The apostrophe marks a cell as text in a spreadsheet. */
const LEADING_LABEL = /^(?:'|\p{L}[\p{L} .:/]*)/u;
const TRAILING_HOURS = / \([^()]*\b\d{1,2}(?:[:.]\d\d)? ?- ?\d{1,2}\b[^()]*\)$/;
const TRAILING_NOTE = / [-( ]*\p{L}[^\d]*$/u;
const SHORT_CODE = /^(112|15[05689]|116\d{3})$/;
const MAX_TEXT_LENGTH = 200;

export function splitPhones(text: string): string[] {
  return text
    .split(SEPARATOR)
    .map((item) => item.replace(FAX_LIST, (faxList) => faxList.replaceAll(',', ' /')))
    .flatMap((item) => item.split(COMMA_SEPARATOR))
    .map(normalizeText)
    .filter(Boolean);
}

/** False for `tel./fax`, a line that also takes calls. */
export function hasFaxLabel(text: string): boolean {
  return /fax/i.test(text.replace(PHONE_AND_FAX_LABEL, ''));
}

/** Returns the numbers in one item of a phone list, or null unless all of its digits are accounted for. */
export function parsePhones(text: string, countryCode: CountryCode): Phone[] | null {
  if (text.length > MAX_TEXT_LENGTH || hasFaxLabel(text)) return null;

  const shortCode = text.replaceAll(' ', '');
  if (SHORT_CODE.test(shortCode)) return [{ number: shortCode, extension: null }];

  const unlabelledText = text
    .replace(/\p{Dash}/gu, '-')
    .replace(LEADING_LABEL, '')
    .replace(TRAILING_HOURS, '')
    .replace(TRAILING_NOTE, '');
  const [, numberText = unlabelledText, labelledExtension, bracketedExtension] =
    EXTENSION.exec(unlabelledText) ?? [];
  const numbers =
    parseNumberSequence(numberText, countryCode) ??
    parseNumberSequence(numberText.replace(ALTERNATIVE_ENDINGS, '$1'), countryCode);
  if (!numbers) return null;

  const extension = labelledExtension ?? bracketedExtension ?? null;
  return numbers.map((number, index) => ({
    number,
    extension: index === numbers.length - 1 ? extension : null,
  }));
}

/** Parses one number, or several that only spaces or slashes separate. */
function parseNumberSequence(text: string, countryCode: CountryCode): string[] | null {
  if (!/^[\d +()./-]+$/.test(text) || ONE_DIGIT_ENDING.test(text)) return null;

  const digitGroups = text.replace(/\(0\)|[().-]/g, '').split(/[ /]|(?<=\d)(?=\+)/);
  const singleNumber = parsePhoneNumber(digitGroups.join(''), countryCode);
  if (singleNumber) return [singleNumber];

  const numbers: string[] = [];
  let pendingDigits = '';
  for (const digitGroup of digitGroups) {
    pendingDigits += digitGroup;
    const number = parsePhoneNumber(pendingDigits, countryCode);
    if (!number) continue;
    numbers.push(number);
    pendingDigits = '';
  }
  return pendingDigits === '' && numbers.length > 0 ? numbers : null;
}
