import { expect, it } from 'vitest';

import { findLocationFailure } from './location-check';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const VENUE = { lat: 41, lng: 29, radiusMeters: 0 };

function createReading(distanceMeters, overrides = {}) {
  return { lat: 41 + distanceMeters / METERS_PER_LATITUDE_DEGREE, lng: 29, accuracyMeters: 40, ...overrides };
}

it.each([
  [0, 150, null],
  [0, 151, { code: 'location_too_far', distanceMeters: 151 }],
  [400, 0, null],
  [400, 549, null],
  [400, 552, { code: 'location_too_far', distanceMeters: 152 }],
])('with radiusMeters=%d, a reading %d m from the centre gives %j', (radiusMeters, distanceMeters, expected) => {
  expect(findLocationFailure(createReading(distanceMeters), { ...VENUE, radiusMeters })).toEqual(expected);
});

it.each([0.5, 75])('accepts accuracyMeters=%d', (accuracyMeters) => {
  expect(findLocationFailure(createReading(100, { accuracyMeters }), VENUE)).toBeNull();
});

it.each([-1, 0, 75.1, 200])('refuses accuracyMeters=%d', (accuracyMeters) => {
  expect(findLocationFailure(createReading(100, { accuracyMeters }), VENUE)).toEqual({ code: 'location_inaccurate' });
});

it('refuses a mocked reading', () => {
  expect(findLocationFailure(createReading(0, { isMocked: true }), VENUE)).toEqual({ code: 'location_mocked' });
});
