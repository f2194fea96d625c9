import { countCodePoints, limitNote, normalizeNote } from './note';

test('counts an emoji as one code point', () => {
  expect(countCodePoints('ř🙂')).toBe(2);
});

test.each(['a', 'ř', '🙂'])('limits 520 times %s to 500', (character) => {
  expect(limitNote(character.repeat(520))).toBe(character.repeat(500));
});

test('keeps the trailing space of text being typed', () => {
  expect(limitNote('Volno od ')).toBe('Volno od ');
});

test('does not count leading whitespace against the limit', () => {
  expect(normalizeNote(`  ${'a'.repeat(500)}`)).toBe('a'.repeat(500));
});

test('trims a space that the limit leaves at the end', () => {
  expect(normalizeNote(`${'a'.repeat(499)} b`)).toBe('a'.repeat(499));
});
