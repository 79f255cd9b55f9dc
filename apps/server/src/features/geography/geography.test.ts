import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { findArea, findAreasByKeys, replaceAreas } from './areas.queries';
import { locatePosition } from './geography.service';
import { refreshTransit, replaceStops } from './stops.queries';

const { pool, createTestPlace } = await startTestServer();

const KADIKOY = { name: 'Kadıköy', kind: 'district', district: 'Kadıköy', lat: 40.9913, lng: 29.0246 };
const MODA = { name: 'Moda', kind: 'quarter', district: 'Kadıköy', lat: 40.9812, lng: 29.0255 };
const CAFERAGA = { name: 'Caferağa', kind: 'neighbourhood', district: 'Kadıköy', lat: 40.985, lng: 29.025 };

async function getTransit(place) {
  const { rows } = await pool.query('select transit from places where id = $1', [place.id]);
  return rows[0].transit;
}

describe('findArea', () => {
  it.each(['Sultanahmet', 'SULTAN AHMET', 'sultanahmet'])('finds Sultanahmet by %s', async (name) => {
    await replaceAreas(pool, [{ name: 'Sultanahmet', kind: 'quarter', district: 'Fatih', lat: 41.006, lng: 28.976 }]);

    expect(await findArea(pool, name)).toMatchObject({ name: 'Sultanahmet', landmass: 'Europe' });
  });

  it('resolves a shared alias to the area with more places', async () => {
    await createTestPlace({ areaNames: ['Kadıköy', 'Moda'] });
    await replaceAreas(pool, [
      { ...CAFERAGA, aliases: ['Sahil'] },
      { ...MODA, aliases: ['Sahil'] },
    ]);

    expect(await findArea(pool, 'sahil')).toMatchObject({ name: 'Moda', placeCount: 1 });
  });

  it('returns undefined for an unknown name', async () => {
    expect(await findArea(pool, 'Atlantis')).toBeUndefined();
  });
});

it('finds several areas at once, each with its count of unarchived places', async () => {
  await createTestPlace({ areaNames: ['Moda'] });
  await createTestPlace({ areaNames: ['Caferağa'], isArchived: true });
  await replaceAreas(pool, [CAFERAGA, MODA]);

  expect(await findAreasByKeys(pool, ['moda', 'kahve', 'caferaga'])).toMatchObject([
    { lookupKey: 'caferaga', name: 'Caferağa', placeCount: 0 },
    { lookupKey: 'moda', name: 'Moda', placeCount: 1 },
  ]);
});

describe('locatePosition', () => {
  it('gives the landmass on a database without areas', async () => {
    expect(await locatePosition(pool, { lat: 41.0256, lng: 28.9742 }, 'Beyoğlu')).toEqual({
      district: 'Beyoğlu',
      neighbourhood: null,
      areaNames: ['Beyoğlu'],
      landmass: 'Europe',
    });
  });

  it('uses areas that have only a centre, and the stored spelling of the district', async () => {
    await replaceAreas(pool, [KADIKOY, MODA, CAFERAGA]);

    expect(await locatePosition(pool, { lat: 40.983, lng: 29.026 }, 'KADIKOY')).toEqual({
      district: 'Kadıköy',
      neighbourhood: 'Caferağa',
      areaNames: ['Kadıköy', 'Caferağa', 'Moda'],
      landmass: 'Asia',
    });
  });

  it.each([
    ['inside the boundary', 29.039, 'Caferağa'],
    ['on a pier 170 m outside the boundary', 29.018, 'Caferağa'],
    ['840 m outside the boundary', 29.01, null],
  ])('finds the neighbourhood of a position %s', async (_description, lng, expectedNeighbourhood) => {
    const ring = [[29.02, 40.98], [29.04, 40.98], [29.04, 40.99], [29.02, 40.99], [29.02, 40.98]]; // prettier-ignore
    await replaceAreas(pool, [{ ...CAFERAGA, boundary: { type: 'MultiPolygon', coordinates: [[ring]] } }]);

    const location = await locatePosition(pool, { lat: 40.985, lng }, 'Kadıköy');

    expect(location.neighbourhood).toBe(expectedNeighbourhood);
  });
});

describe('refreshTransit', () => {
  it('lists the nearest stop of each mode at 1.3 times the straight line', async () => {
    const place = await createTestPlace({ lat: 41, lng: 29.05 });
    await replaceStops(pool, 'test', [
      { mode: 'bus', name: 'Far Bus', lat: 41.003, lng: 29.05 },
      { mode: 'bus', name: 'Near Bus', lat: 41.002, lng: 29.05 },
      { mode: 'metro', name: 'Metro', lat: 41, lng: 29.051 },
    ]);

    await refreshTransit(pool);

    expect(await getTransit(place)).toEqual([
      { mode: 'metro', stopName: 'Metro', meters: 109 },
      { mode: 'bus', stopName: 'Near Bus', meters: 289 },
    ]);
  });

  it('leaves out a stop beyond 1,500 m of walking', async () => {
    const place = await createTestPlace({ lat: 41, lng: 29.05 });
    await replaceStops(pool, 'test', [
      { mode: 'metro', name: 'Within', lat: 41.0103, lng: 29.05 },
      { mode: 'tram', name: 'Beyond', lat: 41.0104, lng: 29.05 },
    ]);

    await refreshTransit(pool, [place.id]);

    expect(await getTransit(place)).toEqual([{ mode: 'metro', stopName: 'Within', meters: 1489 }]);
  });

  it('leaves out a stop across the Bosphorus', async () => {
    const place = await createTestPlace({ name: 'Anadolu Hisarı', lat: 41.0821, lng: 29.067 });
    await replaceStops(pool, 'test', [{ mode: 'bus', name: 'Rumeli Hisarı', lat: 41.0847, lng: 29.057 }]);

    await refreshTransit(pool);

    expect(await getTransit(place)).toEqual([]);
  });
});
