import { CATEGORIES } from '@semt/domain';
import { createSession } from '@semt/server/features/sessions/sessions.service';
import { findAccountByEmail } from '@semt/server/features/users/users.queries';
import { describe, expect, it } from 'vitest';

import { createTestClient } from '../../apps/server/test/test-client';
import { startTestServer } from '../../apps/server/test/test-server';
import { getSamplePlaceId } from './sample-place-id';
import { SAMPLE_SIGHTS } from './sample-sights';
import { SAMPLE_VENUES } from './sample-venues';
import { seedSampleCity } from './seed-sample-city';

const { dependencies, pool, clock, server, guest, createTestPlace } = await startTestServer();
const places = [...SAMPLE_SIGHTS, ...SAMPLE_VENUES];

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

  it('leaves a database that has a place unchanged', async () => {
    await createTestPlace();

    await seedSampleCity(dependencies);

    expect((await guest.get('/places')).body.items).toHaveLength(1);
  });
});
