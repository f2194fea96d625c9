import type { Directory, Listing } from '@/domain/dataset';
import type { District } from '@/domain/district';

import type { ExpandedTerm } from './expand-synonyms';
import { scoreTerm } from './score-term';
import { sortByScore } from './sort-by-score';

const PROVIDER_AREAS = ['district', 'neighbours', 'country'] as const;

/** `entryIndexes` refer to the search index, so that only rendered rows load their district's listings. */
export type ProviderGroup = { id: (typeof PROVIDER_AREAS)[number]; entryIndexes: number[] };

/** Lists each provider that matches all of `terms` once, in the nearest area. Equal scores go nearest first. */
export function searchProviders(
  directory: Directory,
  origin: District,
  terms: ExpandedTerm[],
): ProviderGroup[] {
  const { entryCount, districtRanges, firstEntryIndexes } = directory.searchIndex;
  const scores = scoreListings(directory, terms);
  if (!scores) return [];

  const districtIdsByArea = {
    district: [origin.id],
    neighbours: origin.neighbourIds,
    country: listDistrictIdsByDistance(directory.districts, origin).slice(1 + origin.neighbourIds.length),
  };
  const listedFlags = new Uint8Array(entryCount);

  /** Returns false if the provider of `entryIndex` is already marked. */
  function markProviderListed(entryIndex: number): boolean {
    const firstEntryIndex = firstEntryIndexes[entryIndex] ?? entryIndex;
    const isFirstOccurrence = listedFlags[firstEntryIndex] === 0;
    listedFlags[firstEntryIndex] = 1;
    return isFirstOccurrence;
  }

  const groups = PROVIDER_AREAS.map((id) => {
    const matchIndexes: number[] = [];
    for (const districtId of districtIdsByArea[id]) {
      const { start = 0, end = 0 } = districtRanges[districtId] ?? {};
      for (let index = start; index < end; index += 1) if (scores[index]) matchIndexes.push(index);
    }
    return { id, entryIndexes: sortByScore(matchIndexes, scores).filter(markProviderListed) };
  });
  return groups.filter((group) => group.entryIndexes.length > 0);
}

/** Sums the scores of the entries that match every term. Returns null as soon as no entry matches. */
function scoreListings({ searchIndex }: Directory, terms: ExpandedTerm[]): Uint16Array | null {
  const [firstTerm, ...otherTerms] = terms;
  if (!firstTerm) return null;

  const scores = scoreTerm(searchIndex, firstTerm);
  const { entryCount } = searchIndex;
  for (const term of otherTerms) {
    const termScores = scoreTerm(searchIndex, term);
    let hasMatch = false;
    for (let index = 0; index < entryCount; index += 1) {
      const score = scores[index];
      if (!score) continue;

      const termScore = termScores[index];
      scores[index] = termScore ? score + termScore : 0;
      if (termScore) hasMatch = true;
    }
    if (!hasMatch) return null;
  }
  return scores;
}

/** Orders the districts by the number of borders between them and `origin`. */
function listDistrictIdsByDistance(districts: District[], origin: District): string[] {
  const neighbourIdsById = new Map(districts.map(({ id, neighbourIds }) => [id, neighbourIds]));
  const districtIds = new Set([origin.id]);
  // forEach also visits the ids that are added meanwhile, which makes this a breadth-first search.
  districtIds.forEach((id) =>
    neighbourIdsById.get(id)?.forEach((neighbourId) => districtIds.add(neighbourId)),
  );
  districts.forEach(({ id }) => districtIds.add(id));
  return Array.from(districtIds);
}

export function loadIndexedListing(
  directory: Directory,
  entryIndex: number,
): { listing: Listing; district: District } {
  const { districtRanges } = directory.searchIndex;
  for (const district of directory.districts) {
    const range = districtRanges[district.id];
    if (!range || entryIndex < range.start || entryIndex >= range.end) continue;

    const listing = directory.listingsByDistrictId[district.id]?.[entryIndex - range.start];
    if (listing) return { listing, district };
  }
  throw new RangeError(`No listing has entryIndex ${entryIndex}`);
}
