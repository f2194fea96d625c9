import { parseDate } from './date';

test.each([
  '2027-01-08',
  '8. 1. 2027',
  '08.01.2027',
  '8.1.27',
  '2027/1/8',
  '2027-01-08 23:30',
  '2027-01-08T00:00:00+01:00',
])('parses %s', (text) => {
  expect(parseDate(text)).toBe('2027-01-08');
});

test.each(['1/8/2027', '31. 2. 2027', '2027-13-01', '46395', 'loni'])('rejects %s', (text) => {
  expect(parseDate(text)).toBeNull();
});
