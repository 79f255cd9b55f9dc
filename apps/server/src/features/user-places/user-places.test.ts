import { randomUUID } from 'node:crypto';

import { createPageSchema, placeSummarySchema } from '@semt/domain';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const { guest, clock, createTestUser, createTestPlace } = await startTestServer();

async function markNewPlace(user, path, name = 'Test Place') {
  const place = await createTestPlace({ name });
  await user.put(`${path}/${place.id}`).expect(204);
  return place;
}

async function listPlaceNames(user, path) {
  const { items } = createPageSchema(placeSummarySchema).parse((await user.get(path)).body);
  return items.map(({ name }) => name);
}

describe.each([
  ['/me/favourites', 'favouritePlaceIds'],
  ['/me/visited', 'visitedPlaceIds'],
  ['/me/disliked-places', 'dislikedPlaceIds'],
])('%s', (path, profileField) => {
  it('lists places once, most recently added first', async () => {
    const user = await createTestUser();
    const firstPlace = await markNewPlace(user, path, 'First');
    clock.advanceTime({ minutes: 1 });
    await markNewPlace(user, path, 'Second');

    await user.put(`${path}/${firstPlace.id}`).expect(204);

    expect(await listPlaceNames(user, path)).toEqual(['Second', 'First']);
  });

  it(`adds the place to the profile's ${profileField} only`, async () => {
    const user = await createTestUser();

    const place = await markNewPlace(user, path);

    const emptyLists = { favouritePlaceIds: [], visitedPlaceIds: [], dislikedPlaceIds: [] };
    expect((await user.get('/me')).body).toMatchObject({ ...emptyLists, [profileField]: [place.id] });
  });

  it('removes a place, and accepts a repeated removal', async () => {
    const user = await createTestUser();
    const place = await markNewPlace(user, path);

    await user.delete(`${path}/${place.id}`).expect(204);
    await user.delete(`${path}/${place.id}`).expect(204);

    expect(await listPlaceNames(user, path)).toEqual([]);
  });

  it('answers 404 for an unknown place', async () => {
    const user = await createTestUser();

    expect(await user.put(`${path}/${randomUUID()}`)).toBeApiError(404, 'not_found');
  });

  it('refuses a guest', async () => {
    expect(await guest.get(path)).toBeApiError(401, 'unauthenticated');
  });
});

it('keeps the visited mark when the favourite is removed', async () => {
  const user = await createTestUser();
  const place = await markNewPlace(user, '/me/visited', 'Visited');
  await user.put(`/me/favourites/${place.id}`);

  await user.delete(`/me/favourites/${place.id}`);

  expect(await listPlaceNames(user, '/me/visited')).toEqual(['Visited']);
});

it("keeps each user's favourites separate", async () => {
  const [user, otherUser] = [await createTestUser(), await createTestUser()];
  const place = await markNewPlace(user, '/me/favourites', 'Own');
  await markNewPlace(otherUser, '/me/favourites', 'Other');

  await otherUser.delete(`/me/favourites/${place.id}`);

  expect(await listPlaceNames(user, '/me/favourites')).toEqual(['Own']);
});

it('pages 25 favourites of one instant as 20 and 5, with no repeat', async () => {
  const user = await createTestUser();
  await Promise.all(Array.from({ length: 25 }, () => markNewPlace(user, '/me/favourites')));

  const { body: firstPage } = await user.get('/me/favourites');
  const { body: lastPage } = await user.get('/me/favourites').query({ cursor: firstPage.nextCursor });

  expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([20, 5, null]);
  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(25);
});
