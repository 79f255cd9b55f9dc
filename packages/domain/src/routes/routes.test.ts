import { describe, expect, it } from 'vitest';

import { calculateRouteLeg, scheduleRouteStops } from './route-schedule';
import { listRouteViolations } from './route-validation';

const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-09';

/** Returns a stop `meters` north of a fixed point. */
function createStop(start, minutes, { meters = 0, ...overrides } = {}) {
  const place = {
    id: 'id',
    name: 'Stop',
    lat: 41 + meters / 111_195,
    lng: 29,
    landmass: 'Asia',
    hours: [],
    ...overrides,
  };
  return { start, minutes, place };
}

function listCauses(date, ...stops) {
  return listRouteViolations({ date, stops }).map(({ cause }) => cause);
}

describe('legs and start times', () => {
  it('walks a straight-line kilometre in 20 minutes', () => {
    const leg = calculateRouteLeg(createStop('10:00', 30).place, createStop('11:00', 30, { meters: 1000 }).place);

    expect(leg).toEqual({ mode: 'walk', distanceMeters: 1000, minutes: 20 });
  });

  it('crosses the water between Rumeli Hisarı and Anadolu Hisarı', () => {
    const rumeliHisari = { lat: 41.0848, lng: 29.0567, landmass: 'Europe' };
    const anadoluHisari = { lat: 41.0821, lng: 29.067, landmass: 'Asia' };

    expect(calculateRouteLeg(rumeliHisari, anadoluHisari).mode).toBe('waterCrossing');
  });

  it('starts each stop on arrival, rounded up to five minutes', () => {
    const stops = [createStop('15:00', 45), createStop('09:00', 30, { meters: 600 })];

    expect(scheduleRouteStops(stops, '23:30').map(({ start }) => start)).toEqual(['23:30', '00:30']);
  });
});

describe('listRouteViolations', () => {
  it.each([
    [1, ['too_few_stops']],
    [2, []],
    [6, []],
    [7, ['too_many_stops']],
  ])('checks a count of %i stops', (stopCount, expected) => {
    const stops = Array.from({ length: stopCount }, (_, index) => createStop(`1${index}:00`, 30));

    expect(listCauses(MONDAY, ...stops)).toEqual(expected);
  });

  it.each([
    [60, []],
    [61, ['too_long']],
  ])('allows ten hours: a last stop of %i minutes, nine hours in', (minutes, expected) => {
    expect(listCauses(MONDAY, createStop('09:00', 60), createStop('18:00', minutes))).toEqual(expected);
  });

  it('counts a walk that the start times leave no room for', () => {
    expect(listCauses(MONDAY, createStop('09:00', 300), createStop('14:00', 300, { meters: 500 }))).toEqual([
      'too_long',
    ]);
  });

  it.each([
    [3000, []],
    [3001, ['too_far']],
  ])('checks a leg of %i m', (meters, expected) => {
    expect(listCauses(MONDAY, createStop('09:00', 30), createStop('11:00', 30, { meters }))).toEqual(expected);
  });

  it('names the stop that is closed on Monday', () => {
    const museum = { id: 'museum', name: 'Pera Müzesi', hours: [{ day: 2, open: '10:00', close: '18:00' }] };
    const stops = [createStop('10:00', 30), createStop('11:00', 60, museum)];

    expect(listRouteViolations({ date: MONDAY, stops })).toEqual([
      { cause: 'closed_on_day', day: 1, stopIndex: 1, placeId: 'museum', placeName: 'Pera Müzesi' },
    ]);
  });

  it.each([
    ['09:59', ['closed_at_start']],
    ['17:00', []],
    ['17:01', ['closes_during_stop']],
  ])('needs a stop to be open for the whole hour from %s', (start, expected) => {
    const hours = [{ day: 1, open: '10:00', close: '18:00' }];

    expect(listCauses(MONDAY, createStop('09:00', 30), createStop(start, 60, { hours }))).toEqual(expected);
  });

  it('places an earlier start time after midnight', () => {
    const hours = [{ day: 6, open: '18:00', close: '02:00' }];

    expect(listCauses(SATURDAY, createStop('23:00', 60), createStop('00:30', 90, { hours }))).toEqual([]);
  });

  it('accepts a water crossing', () => {
    expect(listCauses(MONDAY, createStop('10:00', 30), createStop('11:00', 30, { landmass: 'Europe' }))).toEqual([]);
  });
});
