import { createSavedItem } from '@test/create-saved-item';

import { calculateFollowUpDate, listDueFollowUps } from './follow-up';

test.each([
  ['week', '2027-02-07'],
  ['month', '2027-02-28'],
  ['three_months', '2027-04-30'],
] as const)('the interval %s after 31 January ends on %s', (interval, expectedDate) => {
  expect(calculateFollowUpDate(interval, new Date(2027, 0, 31, 23, 59))).toBe(expectedDate);
});

test('lists follow-ups up to the local day, oldest first', () => {
  const items = ['2027-01-08', null, '2027-01-09', '2026-12-20'].map((followUpDate) =>
    createSavedItem({ followUpDate }),
  );

  const dueItems = listDueFollowUps(items, new Date(2027, 0, 8, 0, 1));

  expect(dueItems.map((item) => item.followUpDate)).toEqual(['2026-12-20', '2027-01-08']);
});
