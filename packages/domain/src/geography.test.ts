import { expect, it } from 'vitest';

import { calculateDistanceMeters, resolvePosition } from './geography';

it('measures 0.01 degrees of latitude as 1,112 m', () => {
  expect(calculateDistanceMeters({ lat: 41, lng: 29 }, { lat: 41.01, lng: 29 })).toBeCloseTo(1112, 0);
});

it('keeps a position in Istanbul', () => {
  expect(resolvePosition({ lat: 40.99, lng: 29.03 })).toEqual({ lat: 40.99, lng: 29.03 });
});

it('treats a position in Berlin as location off', () => {
  expect(resolvePosition({ lat: 52.52, lng: 13.4 })).toBeNull();
});
