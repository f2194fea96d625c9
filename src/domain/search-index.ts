import type { LinkTarget } from './article';
import type { KeyTable } from './key-table';

/** A posting is a number with a weight in its lowest bits and the index of an entry above them. */
export const WEIGHT_BIT_COUNT = 4;
export const MAX_WEIGHT = 2 ** WEIGHT_BIT_COUNT - 1;

/** The weight of a word by the field that holds it. */
export const FIELD_WEIGHTS = {
  // A location outweighs a name: "hospic brno" asks for Brno, not for "Charita Brno" in Jihlava.
  town: 9,
  district: 7,
  name: 6,
  organisation: 4,
  address: 1,

  title: 8,
  summary: 5,
  heading: 3,
  repeatedBody: 2,
  body: 1,

  tag: 1,
} as const;

export const MAX_SYNONYM_TARGET_COUNT = 12;

/** An inverted index over numbered entries. */
export type WordIndex = {
  entryCount: number;
  /** Sorted words and tags. A value is a JSON array of postings, so a query parses only those that it needs. */
  words: KeyTable;
};

/** Its entries are the listings of every district. */
export type ProviderIndex = WordIndex & {
  /** A district's listings are the entries from `start` up to `end`, in the same order. */
  districtRanges: Record<string, { start: number; end: number }>;
  /** For each entry, the first entry of the same provider. */
  firstEntryIndexes: number[];
};

export type SearchTarget = Exclude<LinkTarget, { kind: 'web' }>;

export type ContentIndex = WordIndex & { targets: SearchTarget[] };

/** The words to which a typing error can be corrected, most frequent first. A value is the word's spelling. */
export type Vocabulary = KeyTable;

export type SynonymTable = {
  stopWords: string[];
  /** Sorted search keys without stop words. A value is an index into `tagGroups`. */
  phrases: KeyTable;
  /** What a phrase finds, best first. */
  tagGroups: string[][];
};

/** No normalised query contains it, so only a synonym can match a tag. */
export const TAG_PREFIX = '#';

/** A tag is a word of the index that says what an entry is, or whom it serves. */
export function createTag(kind: SearchTarget['kind'] | 'group', id: string): string {
  return `${TAG_PREFIX}${kind}/${id}`;
}
