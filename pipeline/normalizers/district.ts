import type { District } from '@/domain/district';

import { getComparisonKey } from './text';

type DistrictParser = (text: string) => string | null;

const PRAGUE_NAME = /^(hlavnimestopraha|hlmpraha|praha\d{1,2})$/;
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V'];

/** The parser returns the id of the district with a given LAU code or name. */
export function createDistrictParser(districts: District[]): DistrictParser {
  const idsByKey = new Map(
    districts.flatMap(({ id, name }) => {
      const arabicName = name.replace(
        / ([IV]+)$/,
        (_, numeral: string) => ` ${ROMAN_NUMERALS.indexOf(numeral) + 1}`,
      );
      return [id, name, arabicName].map((text) => [getComparisonKey(text), id]);
    }),
  );
  return (text) =>
    idsByKey.get(
      getComparisonKey(text)
        .replace(/^okres/, '')
        .replace(PRAGUE_NAME, 'praha'),
    ) ?? null;
}
