import { COUNTRY_CODES } from '@/domain/country';
import type { Dataset, Directory } from '@/domain/dataset';
import type { District } from '@/domain/district';
import { splitWords } from '@/domain/search-term';
import { normalizeSearchText } from '@/domain/text-match';

import { correctSpelling } from './correct-spelling';
import type { ExpandedTerm } from './expand-synonyms';
import { isDistrictName, isTownName } from './parse-query';
import { hasMatchingWord } from './score-term';
import { findMunicipalities } from '../municipalities';

/** A query with more unknown words is a sentence, not a typing error. */
const MAX_REPLACED_WORD_COUNT = 2;
/** The same in Czech and Slovak, and a stop word. */
const DISTRICT_WORD = 'okres';

/** Returns `query` with each word that matches nothing replaced by the nearest known one, if there is one. */
export function suggestQuery(
  dataset: Dataset,
  origin: District,
  { query, terms }: { query: string; terms: ExpandedTerm[] },
): string | null {
  const directory = dataset.directories[origin.countryCode];
  const content = dataset.content.countries[origin.countryCode];
  const unknownTerms = terms.filter(
    (term) =>
      term.scoresByTag.size === 0 &&
      !hasMatchingWord(content.searchIndex, term) &&
      !hasMatchingWord(directory.searchIndex, term),
  );
  if (unknownTerms.length === 0 || unknownTerms.length > MAX_REPLACED_WORD_COUNT) return null;

  const replacements = new Map<string, string>();
  for (const { text } of unknownTerms) {
    // A town of either country is not a typing error: Přerov must not become Prešov.
    const isTown = COUNTRY_CODES.some((code) => isTownName(text, dataset.directories[code]));
    const replacement = isTown
      ? formatTownDistrict(text, directory, origin)
      : correctSpelling(text, [content.vocabulary, directory.vocabulary]);
    if (replacement === undefined) return null;
    replacements.set(text, replacement);
  }
  return splitWords(query)
    .map((word) => replacements.get(normalizeSearchText(word)) ?? word)
    .join(' ');
}

/** A village without a provider is served from its district. A duplicate name outside `origin` is ambiguous. */
function formatTownDistrict(townKey: string, directory: Directory, origin: District): string | undefined {
  if (isDistrictName(townKey, directory)) return undefined;

  const townDistrictIds = findMunicipalities(directory, townKey).map(({ districtId }) => districtId);
  if (townDistrictIds.includes(origin.id)) return `${DISTRICT_WORD} ${origin.name}`;

  const district = directory.districts.find(({ id }) => id === townDistrictIds[0]);
  return district && townDistrictIds.length === 1 ? `${DISTRICT_WORD} ${district.name}` : undefined;
}
