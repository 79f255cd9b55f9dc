import { CATEGORIES } from '@semt/domain';
import { createSession } from '@semt/server/features/sessions/sessions.service';
import { findAccountByEmail } from '@semt/server/features/users/users.queries';
import { describe, expect, it, vi } from 'vitest';

import { createTestClient } from '../../apps/server/test/test-client';
import { startTestServer } from '../../apps/server/test/test-server';
import { getSamplePlaceId } from './sample-place-id';
import { SAMPLE_SIGHTS } from './sample-sights';
import { SAMPLE_VENUES } from './sample-venues';
import { isSampleCityIncomplete, seedSampleCity } from './seed-sample-city';

const { dependencies, pool, clock, server, guest, createTestPlace } = await startTestServer();
const places = [...SAMPLE_SIGHTS, ...SAMPLE_VENUES];

async function getOccupancyAfterStart(instant) {
  clock.setTime(new Date(instant));
  await seedSampleCity(dependencies);
  return (await guest.get(`/places/${getSamplePlaceId('limonluk-kahve-evi')}`)).body.occupancy;
}

describe('sample places', () => {
  it('has 162 distinct ids', () => {
    expect(places).toHaveLength(162);
    expect(new Set(places.map(({ id }) => id)).size).toBe(162);
  });

  it('covers every category', () => {
    expect(new Set(places.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  it('covers both shores and an island', () => {
    expect(new Set(places.map(({ landmass }) => landmass))).toEqual(new Set(['Europe', 'Asia', 'Büyükada']));
  });

  it('covers the 8 combinations of feature flags', () => {
    expect(new Set(SAMPLE_VENUES.map(({ features }) => JSON.stringify(features))).size).toBe(8);
  });
});

describe('seedSampleCity', () => {
  it('serves ratings, photos, occupancy and a menu for a fictional venue, and none for a real sight', async () => {
    await seedSampleCity(dependencies);

    const venue = await guest.get(`/places/${getSamplePlaceId('limonluk-kahve-evi')}`);
    const menu = await guest.get(`/places/${venue.body.id}/menu`);
    const sight = await guest.get(`/places/${getSamplePlaceId('ayasofya')}`);

    expect(venue.body).toMatchObject({ name: 'Limonluk Kahve Evi', ratingCount: 3, occupancy: { level: 'moderate' } });
    expect(venue.body.photos).toHaveLength(2);
    expect(menu.body.items).toHaveLength(13);
    expect(sight.body).toMatchObject({ name: 'Ayasofya', ratingCount: 0, occupancy: null, photos: [] });
    expect(sight.body.transit[0]).toMatchObject({ mode: 'tram', stopName: 'Sultanahmet' });
  });

  it('gives the explorer login points to spend, also at 23:59 in Istanbul', async () => {
    clock.setTime(new Date('2027-01-11T20:59:00Z'));
    await seedSampleCity(dependencies);
    const { id } = await findAccountByEmail(pool, 'explorer@semt.test');
    const explorer = createTestClient(server, await createSession(pool, id, clock.now()));

    const { body } = await explorer.get('/me/rewards');

    expect(body).toMatchObject({ availablePoints: 400, pendingPoints: 100, level: 'silver', streak: { current: 9 } });
  });

  it('writes the points history of each user in the order of its dates', async () => {
    await seedSampleCity(dependencies);

    const { rows } = await pool.query(
      `select later.id
       from point_transactions as later
       join point_transactions as earlier using (user_id)
       where earlier.id < later.id and earlier.created_at > later.created_at`,
    );

    expect(rows).toEqual([]);
  });

  it('renews the occupancy of a venue at a later start, only while it is open', async () => {
    await seedSampleCity(dependencies);

    const nightOccupancy = await getOccupancyAfterStart('2027-01-09T00:00:00Z');
    const noonOccupancy = await getOccupancyAfterStart('2027-01-09T09:00:00Z');

    expect([nightOccupancy, noonOccupancy]).toMatchObject([null, { level: 'moderate' }]);
    expect(await isSampleCityIncomplete(pool)).toBe(false);
  });

  it('reports a seeding that did not finish', async () => {
    const failingPool = { connect: vi.fn().mockRejectedValue(new Error('interrupted')), query: pool.query.bind(pool) };
    failingPool.connect.mockImplementationOnce(() => pool.connect());
    await expect(seedSampleCity({ ...dependencies, pool: failingPool })).rejects.toThrow('interrupted');

    expect(await isSampleCityIncomplete(pool)).toBe(true);
  });

  it('leaves a database that has a place unchanged', async () => {
    await createTestPlace();

    await seedSampleCity(dependencies);

    expect((await guest.get('/places')).body.items).toHaveLength(1);
  });
});
