import { formatInternationalPhone, formatPhone, formatSpokenPhone } from './format-phone';

test.each([
  ['+420200000001', '200\u00a0000\u00a0001'],
  ['+421900000001', '0900\u00a0000\u00a0001'],
  ['+421200000001', '02\u00a00000\u00a00001'],
  ['+421510000001', '051\u00a0000\u00a00001'],
  ['+48100000001', '+48100000001'],
  ['116123', '116\u00a0123'],
  ['155', '155'],
])('formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('the international form has no trunk prefix', () => {
  expect(formatInternationalPhone('+421900000001')).toBe('+421\u00a0900\u00a0000\u00a0001');
});

test('the international form of a short code has no calling code', () => {
  expect(formatInternationalPhone('155')).toBe('155');
});

test('the spoken form separates every digit', () => {
  expect(formatSpokenPhone('116123')).toBe('1 1 6, 1 2 3');
});
