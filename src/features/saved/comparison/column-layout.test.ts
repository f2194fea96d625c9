import { calculateLineLength, isReadableInColumn } from './column-layout';

test.each([
  ['Senioři, lidé s postižením', 358, 3, 15, true],
  ['Bratislava-Petržalka', 358, 3, 15, true],
  ['Severomoravského', 358, 3, 15, false],
  ['Severomoravského', 358, 2, 15, true],
  ['SENIORCENTRUM', 358, 3, 15, false],
  ['nepřetržitě', 288, 2, 30, false],
])('"%s" at width %d in %d columns at font size %d: %s', (text, width, columnCount, fontSize, expected) => {
  expect(isReadableInColumn(text, calculateLineLength(width, columnCount, fontSize))).toBe(expected);
});

test('a long text of short words is not readable in a column', () => {
  expect(isReadableInColumn('slovo '.repeat(40), 20)).toBe(false);
});
