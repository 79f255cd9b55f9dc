import { describe, expect, it } from 'vitest';

import { calculateOpenRanges, getOpeningStatus } from './opening-hours';

const saturdayNight = [{ day: 6, open: '18:00', close: '02:00' }];

describe('calculateOpenRanges', () => {
  it('splits a period that crosses the end of the week', () => {
    expect(calculateOpenRanges(saturdayNight)).toEqual([
      { start: 0, end: 120 },
      { start: 9720, end: 10080 },
    ]);
  });

  it('merges adjacent periods', () => {
    const hours = [
      { day: 0, open: '12:00', close: '00:00' },
      { day: 1, open: '00:00', close: '03:00' },
    ];

    expect(calculateOpenRanges(hours)).toEqual([{ start: 720, end: 1620 }]);
  });
});

describe('getOpeningStatus', () => {
  it.each([
    ['Saturday 01:00', 'closed', '2027-01-09T01:00+03:00'],
    ['Saturday 23:00', 'open', '2027-01-09T23:00+03:00'],
    ['Sunday 01:00', 'open', '2027-01-10T01:00+03:00'],
    ['Sunday 02:00', 'closed', '2027-01-10T02:00+03:00'],
  ])('reports Saturday 18:00–02:00 on %s as %s', (_label, expectedState, instant) => {
    expect(getOpeningStatus(saturdayNight, new Date(instant)).state).toBe(expectedState);
  });

  it('reports 00:00–00:00 as open at 23:59:30', () => {
    const hours = [{ day: 5, open: '00:00', close: '00:00' }];

    expect(getOpeningStatus(hours, new Date('2027-01-08T23:59:30+03:00')).state).toBe('open');
  });

  it('reports empty hours as unknown', () => {
    expect(getOpeningStatus([], new Date('2027-01-08T12:00+03:00'))).toEqual({ state: 'unknown' });
  });

  it('reports seven full days as always open', () => {
    const hours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' }));

    expect(getOpeningStatus(hours, new Date('2027-01-08T12:00+03:00'))).toEqual({ state: 'alwaysOpen' });
  });

  it('names a closing time in the next week', () => {
    expect(getOpeningStatus(saturdayNight, new Date('2027-01-09T23:00+03:00'))).toEqual({
      state: 'open',
      nextChange: { day: 0, time: '02:00', minutesUntil: 180 },
    });
  });

  it('names the second period of a split day as the next opening', () => {
    const hours = [
      { day: 5, open: '09:00', close: '14:00' },
      { day: 5, open: '18:00', close: '23:00' },
    ];

    expect(getOpeningStatus(hours, new Date('2027-01-08T15:00+03:00'))).toEqual({
      state: 'closed',
      nextChange: { day: 5, time: '18:00', minutesUntil: 180 },
    });
  });
});
