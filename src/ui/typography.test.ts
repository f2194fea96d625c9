import { calculateEffectiveScale, getFontStyle } from './typography';

test.each([
  [1, 1.5, 1.5],
  [1.2, 1.25, 1.5],
  [1.8, 1.5, 2],
  [2.4, 1.5, 2.4],
])('system scale %d with app scale %d gives %d', (systemScale, appScale, expected) => {
  expect(calculateEffectiveScale(systemScale, appScale)).toBe(expected);
});

test('body text scales proportionally', () => {
  expect(getFontStyle('body', 2)).toMatchObject({ fontSize: 34, lineHeight: 48 });
});

test('a title gains as many points as article text', () => {
  expect(getFontStyle('title', 2).fontSize).toBe(48);
});
