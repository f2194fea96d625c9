import type { Directory } from '@/domain/dataset';
import type { SynonymTable } from '@/domain/search-index';
import { createSearchTerm, removeStopWords, type SearchTerm } from '@/domain/search-term';
import { parseSearchTerms } from '@/domain/text-match';

import { type ExpandedTerm, expandSynonyms } from './expand-synonyms';
import { joinPostalCode } from '../location-search';
import { findMunicipalities } from '../municipalities';

export function parseQuery(query: string, directory: Directory, synonyms: SynonymTable): ExpandedTerm[] {
  const words = removeStopWords(parseSearchTerms(joinPostalCode(query)), synonyms.stopWords);
  const terms = words.map((word) => createQueryTerm(word, directory));
  return expandSynonyms(terms, synonyms);
}

/** A town must not match another town: "Kolín" is not the start of Kolinec, nor "Slaný" a form of Slaná. */
function createQueryTerm(word: string, directory: Directory): SearchTerm {
  const isComplete = /^\d+$/.test(word) || isDistrictName(word, directory);
  return createSearchTerm(word, {
    isPrefixAllowed: !isComplete,
    isInflectionAllowed: !isComplete && !isTownName(word, directory),
  });
}

export function isDistrictName(word: string, directory: Directory): boolean {
  return directory.districts.some((district) => district.searchKey === word);
}

export function isTownName(word: string, directory: Directory): boolean {
  return isDistrictName(word, directory) || findMunicipalities(directory, word).length > 0;
}
