import {
  getMatchRank,
  getTermRank,
  hasAllTerms,
  MATCH_RANK,
  normalizeSearchText,
  parseSearchTerms,
} from './text-match';

test.each([
  ['Žďár nad Sázavou', 'zdar nad sazavou'],
  ['ĽUBOVŇA, Dôvera, Mäsiarska', 'lubovna dovera masiarska'],
  ['Frýdek-Místek', 'frydek mistek'],
  ['  „Domov“ – o.p.s. ', 'domov o p s'],
  ['Koli\u0301n', 'kolin'],
  ['Praha\u00a010', 'praha 10'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['', '  ', '?!', '🙂'])('finds no term in "%s"', (query) => {
  expect(parseSearchTerms(query)).toEqual([]);
});

test.each([
  ['cesky brod', 'brod', 'exact'],
  ['brodek brod', 'brod', 'exact'],
  ['zabrodi brodek', 'brod', 'wordPrefix'],
  ['brodek zabrodi', 'brod', 'wordPrefix'],
  ['zabrodi', 'brod', 'substring'],
  ['nachod', 'tachov', 'none'],
] as const)('ranks the best word of "%s" against "%s" as %s', (searchKey, term, expected) => {
  expect(getTermRank(searchKey, term)).toBe(MATCH_RANK[expected]);
});

test.each([
  ['Český Brod', 'exact'],
  ['brod cesky', 'exact'],
  ['brod', 'wordPrefix'],
  ['čes bro', 'wordPrefix'],
  ['cesky rod', 'substring'],
  ['cesky krumlov', 'none'],
] as const)('ranks Český Brod against "%s" as %s', (query, expected) => {
  expect(getMatchRank('cesky brod', parseSearchTerms(query))).toBe(MATCH_RANK[expected]);
});

test.each([
  [[], true],
  [['rod', 'ces'], true],
  [['rod', 'kolin'], false],
])('hasAllTerms of Český Brod with %j is %s', (terms, expected) => {
  expect(hasAllTerms('cesky brod', terms)).toBe(expected);
});
