import { expect, it } from 'vitest';

import { advanceStreak, calculateStreakPoints } from './streak';

it('extends the streak on the next day', () => {
  expect(advanceStreak({ current: 6, lastDay: '2026-12-31' }, '2027-01-01')).toEqual({
    current: 7,
    lastDay: '2027-01-01',
  });
});

it('resets the streak to 1 after a missed day', () => {
  expect(advanceStreak({ current: 6, lastDay: '2027-01-05' }, '2027-01-07')).toEqual({
    current: 1,
    lastDay: '2027-01-07',
  });
});

it.each([
  [1, 5],
  [6, 5],
  [7, 30],
  [8, 5],
  [14, 30],
])('awards day %i of a streak %i points', (current, expectedPoints) => {
  expect(calculateStreakPoints({ current, lastDay: '2027-01-07' })).toBe(expectedPoints);
});
