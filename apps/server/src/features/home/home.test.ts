import { homeSchema } from '@semt/domain';
import { describe, expect, it } from 'vitest';

import { createDailyHours } from '../../../test/test-records';
import { startTestServer } from '../../../test/test-server';

const { guest, createTestPlace, createTestUser } = await startTestServer();

const POSITION = { lat: 40.98, lng: 29.0262 };

async function getHome(client, query = {}) {
  const response = await client.get('/home').query(query).expect(200);
  return homeSchema.parse(response.body);
}

async function listCarouselNames(client, carousel, query = {}) {
  const home = await getHome(client, query);
  return home[carousel].map(({ name }) => name);
}

async function addMuseumFavourites(user, count) {
  for (let index = 0; index < count; index += 1) {
    const { id } = await createTestPlace({ name: `Favourite ${index}`, category: 'museum' });
    await user.put(`/me/favourites/${id}`);
  }
}

describe('popular places', () => {
  it('orders by favourites and visited marks, then by prominence', async () => {
    const user = await createTestUser();
    await createTestPlace({ name: 'Obscure' });
    await createTestPlace({ name: 'Ayasofya', prominenceScore: 90 });
    const markedOnce = await createTestPlace({ name: 'Once', prominenceScore: 1 });
    const markedTwice = await createTestPlace({ name: 'Twice' });
    await user.put(`/me/favourites/${markedOnce.id}`);
    await user.put(`/me/favourites/${markedTwice.id}`);
    await user.put(`/me/visited/${markedTwice.id}`);

    expect(await listCarouselNames(guest, 'popularPlaces')).toEqual(['Twice', 'Once', 'Ayasofya', 'Obscure']);
  });

  it('are the only carousel for a guest or a new user without a position', async () => {
    await createTestPlace({ name: 'Fincan', tags: ['quiet'] });
    const expectedHome = { popularPlaces: [{ name: 'Fincan' }], recommendedPlaces: [], nearbyPlaces: [] };

    expect(await getHome(guest)).toMatchObject(expectedHome);
    expect(await getHome(await createTestUser())).toMatchObject(expectedHome);
  });
});

describe('recommended places', () => {
  it('orders by shared taste tags and omits places with none', async () => {
    const user = await createTestUser({ tasteTags: ['quiet', 'view', 'artsy'] });
    await createTestPlace({ name: 'None', tags: ['lively'], prominenceScore: 90 });
    await createTestPlace({ name: 'One', tags: ['quiet'], prominenceScore: 50 });
    await createTestPlace({ name: 'Two', tags: ['quiet', 'view'] });

    const { recommendedPlaces } = await getHome(user);

    expect(recommendedPlaces).toMatchObject([
      { name: 'Two', reason: 'Quiet, great view' },
      { name: 'One', reason: 'Quiet' },
    ]);
  });

  it('moves museums up after three museum favourites and says why', async () => {
    const user = await createTestUser({ tasteTags: ['quiet'] });
    await createTestPlace({ name: 'Fincan', tags: ['quiet'], prominenceScore: 90 });
    await createTestPlace({ name: 'Pera', category: 'museum', tags: ['artsy'], prominenceScore: 50 });

    await addMuseumFavourites(user, 3);

    const { recommendedPlaces } = await getHome(user);
    expect(recommendedPlaces[0]).toMatchObject({ name: 'Pera', reason: 'Artsy · you often pick museums' });
  });

  it('clamps affinity to 2, below three shared tags', async () => {
    const user = await createTestUser({ tasteTags: ['quiet', 'view', 'artsy'] });
    await createTestPlace({ name: 'Fincan', tags: ['quiet', 'view', 'artsy'] });

    await addMuseumFavourites(user, 7);

    expect((await listCarouselNames(user, 'recommendedPlaces'))[0]).toBe('Fincan');
  });
});

describe('nearby places', () => {
  it('orders by distance and omits only places known to be closed', async () => {
    await createTestPlace({ name: 'Closed', lat: 40.98, hours: createDailyHours('18:00', '23:00') });
    await createTestPlace({ name: 'Open', lat: 40.982, hours: createDailyHours('09:00', '18:00') });
    await createTestPlace({ name: 'Unknown', lat: 40.981 });

    expect(await listCarouselNames(guest, 'nearbyPlaces', POSITION)).toEqual(['Unknown', 'Open']);
  });

  it("puts the user's taste first within walking distance only", async () => {
    const user = await createTestUser({ tasteTags: ['quiet'] });
    await createTestPlace({ name: 'Nearest', lat: 40.98 });
    await createTestPlace({ name: 'Quiet', lat: 40.983, tags: ['quiet'] });
    await createTestPlace({ name: 'Distant', lat: 41.05, tags: ['quiet'] });

    expect(await listCarouselNames(user, 'nearbyPlaces', POSITION)).toEqual(['Quiet', 'Nearest', 'Distant']);
  });

  it('is empty for a position in Berlin', async () => {
    await createTestPlace();

    expect(await listCarouselNames(guest, 'nearbyPlaces', { lat: 52.52, lng: 13.405 })).toEqual([]);
  });
});

describe('exclusions', () => {
  const EMPTY_HOME = { popularPlaces: [], recommendedPlaces: [], nearbyPlaces: [] };
  const BAR = { category: 'bar', tags: ['lively', 'view'], cuisines: ['seafood'], areaNames: ['Beyoğlu', 'Taksim'] };

  it.each(['tag:lively', 'category:bar', 'cuisine:seafood', 'area:Taksim', 'area:BEYOGLU'])(
    'hides the only match from a user who dislikes %s',
    async (dislikedTag) => {
      const user = await createTestUser({ tasteTags: ['view'] });
      await createTestPlace(BAR);

      await user.put(`/me/disliked-tags/${dislikedTag}`).expect(204);

      expect(await getHome(user, POSITION)).toMatchObject(EMPTY_HOME);
    },
  );

  it('hides a disliked place on Home but not in Explore', async () => {
    const user = await createTestUser({ tasteTags: ['view'] });
    const place = await createTestPlace(BAR);

    await user.put(`/me/disliked-places/${place.id}`).expect(204);

    expect(await getHome(user, POSITION)).toMatchObject(EMPTY_HOME);
    expect((await user.get('/places')).body.items).toHaveLength(1);
  });

  it('hides an archived place', async () => {
    await createTestPlace({ ...BAR, isArchived: true });

    expect(await getHome(await createTestUser({ tasteTags: ['view'] }), POSITION)).toMatchObject(EMPTY_HOME);
  });

  it("hides a disliked place and an archived place that are another user's favourites", async () => {
    const [user, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
    const dislikedPlace = await createTestPlace();
    const archivedPlace = await createTestPlace({ isArchived: true });
    await otherUser.put(`/me/favourites/${dislikedPlace.id}`).expect(204);
    await otherUser.put(`/me/favourites/${archivedPlace.id}`).expect(204);

    await user.put(`/me/disliked-places/${dislikedPlace.id}`).expect(204);

    expect(await listCarouselNames(user, 'popularPlaces')).toEqual([]);
  });
});
