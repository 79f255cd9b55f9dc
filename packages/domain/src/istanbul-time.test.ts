import { expect, it } from 'vitest';

import {
  addDaysToDate,
  createIstanbulInstant,
  formatTimeOfDay,
  getIstanbulDate,
  getMinuteOfWeek,
} from './istanbul-time';

it.each([
  ['2027-01-08T20:59:59Z', '2027-01-08'],
  ['2027-01-08T21:00:00Z', '2027-01-09'],
])('assigns %s to the Istanbul date %s', (instant, expectedDate) => {
  expect(getIstanbulDate(new Date(instant))).toBe(expectedDate);
});

it('starts the week on Sunday 00:00 in Istanbul', () => {
  expect(getMinuteOfWeek(new Date('2027-01-09T21:00:30Z'))).toBe(0);
});

it('creates an instant after midnight from the date of the evening', () => {
  expect(createIstanbulInstant('2027-01-08', 1470).toISOString()).toBe('2027-01-08T21:30:00.000Z');
});

it('adds days across the end of a month', () => {
  expect(addDaysToDate('2027-01-31', 30)).toBe('2027-03-02');
});

it('formats minutes past midnight as a time of the next day', () => {
  expect(formatTimeOfDay(1470)).toBe('00:30');
});
