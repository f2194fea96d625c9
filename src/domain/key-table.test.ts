import fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/property-parameters';

import { createKeyTable, findRows, findRowsByPrefix, readValue } from './key-table';

fc.configureGlobal(PROPERTY_PARAMETERS);

const table = createKeyTable([
  ['kolin', 'Kolín'],
  ['sokolov kolonie', 'Sokolov'],
  ['velim', 'Velim'],
]);

test('returns each row that contains the text once', () => {
  const rows = findRows(table, 'kol', () => true);

  expect(rows.map((row) => readValue(table, row))).toEqual(['Kolín', 'Sokolov']);
});

test('stops at the maximum count', () => {
  expect(findRows(table, 'l', () => true, 2)).toHaveLength(2);
});

test('finds every row for an empty text', () => {
  expect(findRows(table, '', () => true)).toHaveLength(3);
});

test('the binary search finds the same keys as a filter', () => {
  const keysArbitrary = fc.array(fc.stringMatching(/^[ab1]{1,3}( [ab])?$/)).map((keys) => keys.sort());

  fc.assert(
    fc.property(keysArbitrary, fc.stringMatching(/^[abc1]{0,3}$/), (keys, prefix) => {
      const rows = findRowsByPrefix(createKeyTable(keys.map((key) => [key, ''])), prefix);

      expect(rows.map((row) => row.key)).toEqual(keys.filter((key) => key.startsWith(prefix)));
    }),
  );
});
