import { createSearchTerm, removeStopWords, splitAtMatches } from './search-term';

test.each([
  ['a half-typed word', 'kol'],
  ['another case form', 'kolina'],
])('marks the whole word for %s', (_, text) => {
  expect(splitAtMatches('Charita v Kolíně, z. s.', [createSearchTerm(text)])).toEqual([
    { text: 'Charita v ', isMatch: false },
    { text: 'Kolíně', isMatch: true },
    { text: ', z. s.', isMatch: false },
  ]);
});

test('marks nothing inside a word', () => {
  expect(splitAtMatches('Sokolov', [createSearchTerm('kol')])).toEqual([{ text: 'Sokolov', isMatch: false }]);
});

test('removes stop words', () => {
  expect(removeStopWords(['hospic', 'v', 'brne'], ['v'])).toEqual(['hospic', 'brne']);
});

test('keeps stop words where there is no other word', () => {
  expect(removeStopWords(['do'], ['do'])).toEqual(['do']);
});
