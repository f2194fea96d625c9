import { limitEdit } from './limit-edit';

const PADDING = 'x'.repeat(496);

test.each([
  ['accepts an edit within the limit', 'ab', 'a12b', 'a12b'],
  ['shortens a paste at the end', 'ab', 'ab1234', 'ab12'],
  ['shortens a paste in the middle', 'ab', 'a1234b', 'a12b'],
  ['rejects a character in the middle of a full text', 'abcd', 'ab1cd', 'abcd'],
  ['rejects a repeated character in a full text', 'abcd', 'abbcd', 'abcd'],
  ['shortens the replacement of a selection', 'abcd', 'a12345d', 'a12d'],
  ['keeps surrogate pairs whole', 'a🙂', 'a😀😀😀🙂', 'a😀😀🙂'],
])('%s', (_title, previousText, nextText, expectedText) => {
  expect(limitEdit(PADDING + previousText, PADDING + nextText)).toBe(PADDING + expectedText);
});

test('shortens a paste at the start', () => {
  expect(limitEdit(PADDING, `123456${PADDING}`)).toBe(`1234${PADDING}`);
});
