import { parseSearchTerms } from '@/domain/text-match';

import { GENERIC_WORDS } from './generic-words';
import { getComparisonKey, normalizeCommas } from './text';

const STREET_WORDS = ['ulica', 'ulice', 'namestie', 'namesti', 'cesta', 'trieda'];

export function normalizeName(text: string): string {
  const quotedName = text
    .replace(/[„“”]/g, '"')
    .replace(/^\s*"([^"]*)"\s*$/, '$1')
    .replace(/"([^"]+)"/g, (_, quotedText: string) => ` „${quotedText.trim()}“`)
    .replaceAll('"', '')
    .replaceAll('( ', '(');
  const name = normalizeCommas(quotedName);

  // A brand such as "lipka" keeps its lower-case letter.
  const isDescriptive = GENERIC_WORDS.has(parseSearchTerms(name)[0] ?? '');
  return isDescriptive ? name.charAt(0).toUpperCase() + name.slice(1) : name;
}

/** Returns the name that identifies a site: its own without the address, or else the organisation's. */
export function selectSiteName(name: string, organisation: string | null, addressText: string): string {
  if (organisation === null || name === organisation) return name;

  const shortName = removeAddressSuffix(name, addressText);
  // What follows a service type and a comma locates the site: `ADOS, Gaštanová`.
  const [leadingSegment = ''] = name.split(',');
  const isGeneric = hasOnlyWords(leadingSegment, (word) => GENERIC_WORDS.has(word));
  const isOrganisationName = [name, shortName].some(
    (text) => getComparisonKey(text) === getComparisonKey(organisation),
  );
  return isGeneric || isOrganisationName ? organisation : shortName;
}

/** `ADOS Gaštan, Gaštanová, Gaštanovce` becomes `ADOS Gaštan`. */
function removeAddressSuffix(name: string, addressText: string): string {
  const addressWords = [...parseSearchTerms(addressText), ...STREET_WORDS];
  // A prefix suffices, because names abbreviate: `Gaštanovce-Hor.Záhr.`
  const isAddressWord = (word: string): boolean =>
    addressWords.some((addressWord) => addressWord.startsWith(word));

  const segments = name.split(',');
  const lastNameIndex = segments.findLastIndex((segment) => !hasOnlyWords(segment, isAddressWord));
  return segments.slice(0, Math.max(lastNameIndex, 0) + 1).join(',');
}

/** False for text in another script, which has no search terms. */
function hasOnlyWords(text: string, isAllowedWord: (word: string) => boolean): boolean {
  const words = parseSearchTerms(text);
  return words.length > 0 && words.every(isAllowedWord);
}
