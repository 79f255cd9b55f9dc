import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDaysToDate, formatTimeOfDay, getIstanbulTime } from '../istanbul-time';
import { getOpeningStatus } from '../places/opening-hours';
import { findSlot, listSlots } from './slots';

const THURSDAY_NOON = new Date('2027-01-07T12:00:00+03:00');
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const FRIDAY_NIGHT_HOURS = [{ day: 5, open: '23:00', close: '02:00' }];
const ALWAYS_OPEN_HOURS = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' }));

function listTimes(hours, date, now = THURSDAY_NOON) {
  return listSlots(hours, date, now).map(({ dateTime }) => getIstanbulTime(new Date(dateTime)));
}

describe('listSlots', () => {
  it('lists each half hour of each period until 30 minutes before closing', () => {
    const hours = [
      { day: 5, open: '12:15', close: '13:45' },
      { day: 5, open: '19:00', close: '20:00' },
    ];

    expect(listTimes(hours, FRIDAY)).toEqual(['12:30', '13:00', '19:00', '19:30']);
  });

  it.each([
    ['2027-01-08T18:30:00+03:00', '19:00'],
    ['2027-01-08T18:30:01+03:00', '19:30'],
  ])('at %s starts with %s', (now, expectedTime) => {
    expect(listTimes(ALWAYS_OPEN_HOURS, FRIDAY, new Date(now))[0]).toBe(expectedTime);
  });

  it("gives a slot after midnight the evening's date", () => {
    expect(listSlots(FRIDAY_NIGHT_HOURS, FRIDAY, THURSDAY_NOON)).toContainEqual({
      dateTime: '2027-01-08T21:30:00.000Z',
      date: FRIDAY,
    });
    expect(listSlots(FRIDAY_NIGHT_HOURS, SATURDAY, THURSDAY_NOON)).toEqual([]);
  });

  it('lists for today what remains of a period that began yesterday', () => {
    expect(listSlots(FRIDAY_NIGHT_HOURS, SATURDAY, new Date('2027-01-09T00:40:00+03:00'))).toEqual([
      { dateTime: '2027-01-08T22:30:00.000Z', date: FRIDAY },
    ]);
  });

  it('continues a Saturday period into the next week', () => {
    expect(listTimes([{ day: 6, open: '23:30', close: '01:00' }], SATURDAY)).toEqual(['23:30', '00:00', '00:30']);
  });

  it.each([
    ['2027-01-06', 0],
    ['2027-02-06', 48],
    ['2027-02-07', 0],
  ])('on 7 January lists for %s %i slots of a place that never closes', (date, expectedCount) => {
    expect(listTimes(ALWAYS_OPEN_HOURS, date)).toHaveLength(expectedCount);
  });

  it('lists each slot once, only while open, and findSlot accepts it', () => {
    const time = fc.integer({ min: 0, max: 95 }).map((quarterHour) => formatTimeOfDay(quarterHour * 15));
    const periods = fc.array(fc.record({ day: fc.integer({ min: 3, max: 6 }), open: time, close: time }), {
      maxLength: 4,
    });
    const property = fc.property(periods, (hours) => {
      const slots = [0, 1, 2].flatMap((offset) => listSlots(hours, addDaysToDate('2027-01-07', offset), THURSDAY_NOON));

      expect(new Set(slots.map(({ dateTime }) => dateTime)).size).toBe(slots.length);
      for (const slot of slots) {
        expect(getOpeningStatus(hours, new Date(slot.dateTime)).state).toBe('open');
        expect(findSlot(hours, new Date(slot.dateTime), THURSDAY_NOON)).toEqual(slot);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
