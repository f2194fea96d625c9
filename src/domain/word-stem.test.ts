import fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/property-parameters';

import { getWordStem } from './word-stem';

fc.configureGlobal(PROPERTY_PARAMETERS);

test.each([
  ['prispevek', 'prispevku'],
  ['prispevok', 'prispevkov'],
  ['pomucka', 'pomucek'],
  ['postel', 'postelemi'],
  ['domov', 'domovech'],
  ['rezim', 'rezimem'],
  ['autismus', 'autismem'],
  ['demencia', 'demenciou'],
  ['praha', 'praze'],
  ['plzen', 'plzni'],
  ['kosice', 'kosiciach'],
])('gives "%s" the stem of "%s"', (word, otherForm) => {
  expect(getWordStem(word)).toBe(getWordStem(otherForm));
});

test.each([
  ['domov', 'doma'],
  ['pleny', 'plna'],
  ['duchod', 'duchodcu'],
  ['tachov', 'tachlovice'],
])('gives "%s" another stem than "%s"', (word, otherWord) => {
  expect(getWordStem(word)).not.toBe(getWordStem(otherWord));
});

test('a word starts with all of its stem but the last letter', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[aeouchklmnvsz]{1,12}$/), (word) =>
      word.startsWith(getWordStem(word).slice(0, -1)),
    ),
  );
});
