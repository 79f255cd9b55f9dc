import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { savePlaces } from '../places/place-records.queries';
import { getTasteProfile } from './taste-profile.queries';

const { pool, createTestPlace, createTestUser } = await startTestServer();

const REVIEW_TEXT = 'A pleasant afternoon with friends.';

async function getAffinities(user) {
  const { categoryAffinities } = await getTasteProfile(pool, user.id);
  return categoryAffinities;
}

async function countSignals() {
  const { rows } = await pool.query('select sum(signal_count) as total from place_popularity');
  return rows[0].total;
}

it.each([
  ['favourites', { cafe: 0.5 }],
  ['visited', { cafe: 0.25 }],
  ['disliked-places', {}],
])('weighs an entry of /me/%s once', async (list, expectedAffinities) => {
  const [user, place] = await Promise.all([createTestUser(), createTestPlace()]);

  await user.put(`/me/${list}/${place.id}`).expect(204);
  await user.put(`/me/${list}/${place.id}`).expect(204);

  expect(await getAffinities(user)).toEqual(expectedAffinities);
});

it.each([
  [1, { cafe: -0.5 }],
  [3, {}],
  [5, { cafe: 0.5 }],
])('weighs a %i-star review', async (stars, expectedAffinities) => {
  const [user, place] = await Promise.all([createTestUser(), createTestPlace()]);

  await user.post(`/places/${place.id}/reviews`).send({ stars, text: REVIEW_TEXT }).expect(201);

  expect(await getAffinities(user)).toEqual(expectedAffinities);
  expect(await countSignals()).toBe(1);
});

it('subtracts a removed favourite and a deleted review', async () => {
  const [user, place] = await Promise.all([createTestUser(), createTestPlace()]);
  await user.put(`/me/favourites/${place.id}`);
  const { body: review } = await user.post(`/places/${place.id}/reviews`).send({ stars: 5, text: REVIEW_TEXT });

  await user.delete(`/me/favourites/${place.id}`);
  await user.delete(`/reviews/${review.id}`);

  expect(await getAffinities(user)).toEqual({});
  expect(await countSignals()).toBe(0);
});

it('moves the affinity when a place changes category', async () => {
  const [user, place] = await Promise.all([createTestUser(), createTestPlace()]);
  await user.put(`/me/favourites/${place.id}`);

  await savePlaces(pool, [{ ...place, category: 'bar' }]);

  expect(await getAffinities(user)).toEqual({ bar: 0.5 });
});

it('subtracts the signals of accounts that marked the same places in opposite orders and are deleted in parallel', async () => {
  const places = await Promise.all(Array.from({ length: 12 }, () => createTestPlace()));
  const users = await Promise.all(Array.from({ length: 4 }, () => createTestUser()));
  for (const user of users) {
    for (const place of places.reverse()) {
      await user.put(`/me/favourites/${place.id}`);
    }
  }

  const responses = await Promise.all(users.map((user) => user.delete('/me')));

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
  expect(await countSignals()).toBe(0);
});
