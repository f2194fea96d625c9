import { calculateFittingFontSize } from './text-fit';

test('the longest word limits the font size', () => {
  expect(calculateFittingFontSize('Domáca ošetrovateľská starostlivosť', 'title', 288)).toBe(35);
});

test('a one-letter preposition counts with its word', () => {
  expect(calculateFittingFontSize('s ošetrovateľskou', 'title', 288)).toBe(29);
});

test('a very long word does not make the text illegible', () => {
  expect(calculateFittingFontSize('socialni.pracovnice@example.org', 'body', 256)).toBe(21);
});
