import { findRows, readValue } from '@/domain/key-table';
import type { Vocabulary } from '@/domain/search-index';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Returns the spelling of the known word nearest to the normalised `word`. Earlier words win a tie. */
export function correctSpelling(word: string, vocabularies: Vocabulary[]): string | undefined {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return undefined;

  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const isNear = ({ key }: { key: string }): boolean => isWithinEditDistance(word, key, maxDistance);
  // The first letter is rarely mistyped, and requiring it skips most of the vocabulary.
  const candidates = vocabularies.flatMap((vocabulary) =>
    findRows(vocabulary, ` ${word.charAt(0)}`, isNear).map((row) => ({
      key: row.key,
      spelling: readValue(vocabulary, row),
    })),
  );
  const nearestCandidate = candidates.find(({ key }) => isWithinEditDistance(word, key, 1)) ?? candidates[0];
  return nearestCandidate?.spelling;
}

/** An edit replaces, inserts or deletes a letter, or transposes two adjacent letters. */
function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  if (first === second) return true;
  if (maxDistance === 0 || Math.abs(first.length - second.length) > maxDistance) return false;

  let index = 0;
  while (first[index] === second[index]) index += 1;

  const isRestWithinDistance = (firstOffset: number, secondOffset: number): boolean =>
    isWithinEditDistance(
      first.slice(index + firstOffset),
      second.slice(index + secondOffset),
      maxDistance - 1,
    );
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    isRestWithinDistance(1, 1) ||
    isRestWithinDistance(0, 1) ||
    isRestWithinDistance(1, 0) ||
    (isTransposition && isRestWithinDistance(2, 2))
  );
}
