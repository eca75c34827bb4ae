import fc from 'fast-check';

import { addDays, daysBetween } from '@/libs/dates/calendar';
import { formatAgo, formatDate, formatDateRange } from '@/libs/dates/format';
import { describeAge } from '@/libs/tasting/tasting-text';
import { plain } from '@/test/support/records';

const TODAY = '2027-01-07';

test('a date gains its year only when it is far from today', () => {
  expect(plain(formatDate('2026-12-30', TODAY))).toBe('30 Dec');
  expect(plain(formatDate('2026-03-01', TODAY))).toBe('1 Mar 2026');
  expect(plain(formatDateRange('2027-01-10', '2027-01-13', TODAY))).toBe('10–13 Jan');
  expect(plain(formatDateRange('2027-01-30', '2027-02-02', TODAY))).toBe('30 Jan – 2 Feb');
});

test.each([
  [0, 'today'],
  [1, 'yesterday'],
  [-1, 'in 1 day'],
  [49, '7 weeks ago'],
  [260, '9 months ago'],
])('%d days back is %s', (days, words) =>
  expect(formatAgo(addDays(TODAY, -days), TODAY)).toBe(words),
);

test('a tasting’s age can be on, after or before brew day', () => {
  expect([0, 49, -2].map((days) => describeAge(TODAY, addDays(TODAY, days)))).toEqual([
    'on brew day',
    '7 weeks from brew day',
    '2 days before brew day',
  ]);
});

test('days add up across months and leap years', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -4000, max: 4000 }),
      (days) => daysBetween(TODAY, addDays(TODAY, days)) === days,
    ),
  );
});
