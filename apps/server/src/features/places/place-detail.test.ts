import { randomUUID } from 'node:crypto';

import { placeSchema } from '@semt/domain';
import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { runInTransaction } from '../../database/transaction';
import { lockPlaceRecords } from './place-records.queries';
import { listPlaceSummaries } from './places.queries';

const { guest, pool, clock, createTestPlace } = await startTestServer();

it('invents nothing for a place about which little is known', async () => {
  const place = await createTestPlace({ category: 'museum' });

  const response = await guest.get(`/places/${place.id}`);

  expect(placeSchema.parse(response.body)).toMatchObject({
    kind: 'sight',
    hours: [],
    photos: [],
    transit: [],
    ratingCount: 0,
    occupancy: null,
    features: { menu: false, reservation: false, occupancy: false },
  });
});

it.each([randomUUID(), 'not-an-id'])('answers 404 for an unknown id (case %#)', async (placeId) => {
  expect(await guest.get(`/places/${placeId}`)).toBeApiError(404, 'not_found');
});

it('still opens an archived place', async () => {
  const place = await createTestPlace({ isArchived: true });

  expect(await guest.get(`/places/${place.id}`)).toMatchObject({ status: 200, body: { isArchived: true } });
});

it("merges assigned tags and reviewers' tags", async () => {
  const place = await createTestPlace({ tags: ['view', 'quiet'] });
  await pool.query(`update places set reviewer_tags = '{quiet,budget}'`);

  const response = await guest.get(`/places/${place.id}`);

  expect(response.body.tags).toEqual(['budget', 'quiet', 'view']);
});

it('reads back the record that was saved', async () => {
  const place = await createTestPlace({ tags: ['view'], aliases: ['Alias'], features: { menu: true } });

  expect(await runInTransaction(pool, (client) => lockPlaceRecords(client, [place.id]))).toEqual([place]);
});

it('lists summaries in the order of the ids and omits an unknown id', async () => {
  const first = await createTestPlace({ name: 'First' });
  const second = await createTestPlace({ name: 'Second' });

  const summaries = await listPlaceSummaries(pool, [second.id, randomUUID(), first.id], clock.now());

  expect(summaries.map(({ name }) => name)).toEqual(['Second', 'First']);
});

it('returns the menu in order and keeps undeclared allergens distinct from none', async () => {
  const place = await createTestPlace({ features: { menu: true } });
  await pool.query(
    `insert into menu_items (place_id, sort_index, category, name, price_try, allergens)
     values ($1, 1, 'İçecekler', 'Salep', 120.5, null), ($1, 0, 'İçecekler', 'Çay', 30, '{}')`,
    [place.id],
  );

  const response = await guest.get(`/places/${place.id}/menu`);

  expect(response.body.items).toMatchObject([
    { name: 'Çay', priceTRY: 30, allergens: [] },
    { name: 'Salep', priceTRY: 120.5, allergens: null },
  ]);
});

it('answers 404 for a menu that is switched off', async () => {
  const place = await createTestPlace();

  expect(await guest.get(`/places/${place.id}/menu`)).toBeApiError(404, 'not_found');
});
