import { placeSummarySchema } from '@semt/domain';
import { describe, expect, it } from 'vitest';

import { listPlaceNames, summarizePlacePages } from '../../../test/place-lists';
import { buildPlaceRecord, createDailyHours } from '../../../test/test-records';
import { startTestServer } from '../../../test/test-server';
import { savePlaces } from './place-records.queries';

const { guest, pool, clock, createTestPlace } = await startTestServer();

const POSITION = { lat: 41, lng: 29 };
const BERLIN = { lat: 52.52, lng: 13.405 };

async function createRatedPlace(name, ratingSum, ratingCount) {
  const { id } = await createTestPlace({ name });
  await pool.query('update places set rating_sum = $2, rating_count = $3 where id = $1', [id, ratingSum, ratingCount]);
}

async function createOccupiedPlace(name, level, isEnabled = true) {
  const { id } = await createTestPlace({ name, features: { occupancy: isEnabled } });
  await pool.query('update places set occupancy_level = $2, occupancy_updated_at = $3 where id = $1', [
    id,
    level,
    clock.now(),
  ]);
}

describe('ordering', () => {
  it('weighs a rating by its review count, then uses prominence', async () => {
    await createRatedPlace('One review at 5', 5, 1);
    await createRatedPlace('Forty at 4.8', 192, 40);
    await createRatedPlace('Ten at 1.5', 15, 10);
    await createTestPlace({ name: 'Unrated' });
    await createTestPlace({ name: 'Unrated, prominent', prominenceScore: 50 });

    expect(await listPlaceNames(guest)).toEqual([
      'Forty at 4.8',
      'One review at 5',
      'Unrated, prominent',
      'Unrated',
      'Ten at 1.5',
    ]);
  });

  it('orders by metres, not by degrees', async () => {
    await createTestPlace({ name: '1,112 m north', lat: 41.01, lng: 29, prominenceScore: 50 });
    await createTestPlace({ name: '1,007 m east', lat: 41, lng: 29.012 });

    expect(await listPlaceNames(guest, POSITION)).toEqual(['1,007 m east', '1,112 m north']);
  });

  it('treats a position in Berlin as location off', async () => {
    await createTestPlace({ name: 'Nearer to Berlin', lat: 41.2, lng: 28.6 });
    await createRatedPlace('Better rated', 50, 10);

    expect(await listPlaceNames(guest, { ...BERLIN, maxDistanceMeters: 500 })).toEqual([
      'Better rated',
      'Nearer to Berlin',
    ]);
  });
});

describe.each([
  ['rating', {}],
  ['distance', POSITION],
  ['match', { q: 'test', ...POSITION }],
  ['match with a typo', { q: 'tset' }],
])('a list by %s', (_order, query) => {
  it('pages 45 equal places as 20, 20 and 5 without a repeat', async () => {
    await savePlaces(
      pool,
      Array.from({ length: 45 }, () => buildPlaceRecord()),
    );

    expect(await summarizePlacePages(guest, query)).toEqual({ pageSizes: [20, 20, 5], distinctCount: 45 });
  });

  it.each([false, true])('returns the fields of the place detail with features.occupancy=%s', async (occupancy) => {
    const { id } = await createTestPlace({ name: 'Test "Şale" \\ {1}', category: 'museum', features: { occupancy } });

    const { body: page } = await guest.get('/places').query(query);
    const { body: place } = await guest.get(`/places/${id}`);

    expect(page).toEqual({ items: [placeSummarySchema.parse(place)], nextCursor: null });
  });

  it('omits a place once it is archived', async () => {
    const place = await createTestPlace();
    await savePlaces(pool, [{ ...place, isArchived: true }]);

    expect(await listPlaceNames(guest, query)).toEqual([]);
  });

  it.each([
    'not json',
    '[1, "not-an-id"]',
    '[1e999, "3f2b8c1e-6a57-4d0b-9c44-0d6f1a2b3c4d"]',
    '[3000000000, 0, "3f2b8c1e-6a57-4d0b-9c44-0d6f1a2b3c4d"]',
    '[0.5, 0, 0, "3f2b8c1e-6a57-4d0b-9c44-0d6f1a2b3c4d"]',
  ])('refuses the altered cursor %s', async (sortKey) => {
    const cursor = Buffer.from(sortKey).toString('base64url');

    expect(await guest.get('/places').query({ ...query, cursor })).toBeApiError(422, 'invalid_value');
  });
});

describe('filters', () => {
  it('matches any of the categories', async () => {
    await createTestPlace({ name: 'Museum', category: 'museum', prominenceScore: 1 });
    await createTestPlace({ name: 'Park', category: 'park' });
    await createTestPlace({ name: 'Bar', category: 'bar' });

    expect(await listPlaceNames(guest, { categories: 'museum,park' })).toEqual(['Museum', 'Park']);
  });

  it('requires all of the amenities', async () => {
    await createTestPlace({ name: 'Both', amenities: ['wifi', 'pets'] });
    await createTestPlace({ name: 'One', amenities: ['wifi'] });

    expect(await listPlaceNames(guest, { amenities: 'wifi,pets' })).toEqual(['Both']);
  });

  it('matches a district in any spelling, and not a neighbourhood of that name', async () => {
    await createTestPlace({ name: 'In the district', district: 'Şişli' });
    await createTestPlace({ name: 'Elsewhere', district: 'Pendik', neighbourhood: 'Şişli' });

    expect(await listPlaceNames(guest, { district: 'SISLI' })).toEqual(['In the district']);
  });

  it.each([
    [Number.MIN_VALUE, []],
    [1111, []],
    [1113, ['1,112 m north']],
  ])('applies maxDistanceMeters=%d', async (maxDistanceMeters, expectedNames) => {
    await createTestPlace({ name: '1,112 m north', lat: 41.01, lng: 29 });

    expect(await listPlaceNames(guest, { ...POSITION, maxDistanceMeters })).toEqual(expectedNames);
  });

  it.each([
    ['Saturday 01:00', '2027-01-09T01:00:00+03:00', []],
    ['Saturday 23:00', '2027-01-09T23:00:00+03:00', ['Saturday night']],
    ['Sunday 01:00', '2027-01-10T01:00:00+03:00', ['Saturday night']],
    ['Sunday 02:00', '2027-01-10T02:00:00+03:00', []],
  ])('applies openNow on %s and omits unknown hours', async (_time, now, expectedNames) => {
    await createTestPlace({ name: 'Saturday night', hours: [{ day: 6, open: '18:00', close: '02:00' }] });
    await createTestPlace({ name: 'Hours unknown' });
    clock.setTime(now);

    expect(await listPlaceNames(guest, { openNow: true })).toEqual(expectedNames);
  });

  it('counts 00:00–00:00 as open at 23:59:30', async () => {
    await createTestPlace({ name: 'Always open', hours: createDailyHours('00:00', '00:00') });
    clock.setTime('2027-01-09T23:59:30+03:00');

    expect(await listPlaceNames(guest, { openNow: true })).toEqual(['Always open']);
  });

  it.each([{}, POSITION, { q: 'sofra' }])('keeps only venues that take reservations, with %j', async (query) => {
    const hours = createDailyHours('12:00', '23:00');
    await createTestPlace({ name: 'Partner Sofra', hours, features: { reservation: true } });
    await createTestPlace({ name: 'Other Sofra', hours });

    expect(await listPlaceNames(guest, { ...query, reservable: true })).toEqual(['Partner Sofra']);
  });

  it('applies maxOccupancy only to venues that have occupancy switched on', async () => {
    await createOccupiedPlace('Moderate', 'moderate');
    await createOccupiedPlace('Busy', 'busy');
    await createOccupiedPlace('Switched off', 'low', false);

    expect(await listPlaceNames(guest, { maxOccupancy: 'moderate' })).toEqual(['Moderate']);
  });

  it.each([
    [60, ['Low'], { level: 'low', updatedAt: '2027-01-07T09:00:00.000Z' }],
    [61, [], null],
  ])(
    'agrees with the place page on occupancy that is %i minutes old',
    async (minutes, expectedNames, expectedOccupancy) => {
      await createOccupiedPlace('Low', 'low');
      clock.advanceTime({ minutes });

      const { body } = await guest.get('/places');
      const response = await guest.get(`/places/${body.items[0].id}`);

      expect(response.body.occupancy).toEqual(expectedOccupancy);
      expect(await listPlaceNames(guest, { maxOccupancy: 'moderate' })).toEqual(expectedNames);
    },
  );

  it('hides the last report of a venue that switched occupancy off', async () => {
    await createOccupiedPlace('Switched off', 'low', false);

    const response = await guest.get('/places');

    expect(response.body.items[0].occupancy).toBeNull();
  });
});
