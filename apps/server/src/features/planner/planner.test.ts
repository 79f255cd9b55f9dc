import { describe, expect, it } from 'vitest';

import { getPositionAt } from '../../../test/test-assistant';
import { createDailyHours } from '../../../test/test-records';
import { startTestServer } from '../../../test/test-server';

const { createTestPlace, createTestUser } = await startTestServer();

const MONDAY = '2027-01-11';
const TUESDAY_ONLY = [{ day: 2, open: '09:00', close: '18:00' }];

function createOpenPlace(name, category, meters, overrides = {}) {
  return createTestPlace({
    name,
    category,
    hours: createDailyHours('08:00', '23:00'),
    ...getPositionAt(meters),
    ...overrides,
  });
}

async function createQuarter() {
  await createOpenPlace('Müze', 'museum', 0, { prominenceScore: 60 });
  await createOpenPlace('Kahve', 'cafe', 100);
  await createOpenPlace('Köşk', 'historic', 200, { prominenceScore: 60 });
  await createOpenPlace('Lokanta', 'restaurant', 300);
  await createOpenPlace('Çarşı', 'bazaar', 400, { prominenceScore: 40 });
}

async function requestRoute(body = {}, user = undefined) {
  return (user ?? (await createTestUser()))
    .post('/assistant/route')
    .send({ date: MONDAY, start: '10:00', area: 'Kadıköy', ...body });
}

async function listStopNames(body = {}, user = undefined) {
  const response = await requestRoute(body, user);
  return response.body.stops.map(({ place }) => place.name);
}

describe('a generated route', () => {
  it('mixes sights and venues along one direction, with lunch at lunchtime', async () => {
    await createQuarter();

    const { body } = await requestRoute();

    expect(body.stops.map(({ start, place }) => `${start} ${place.name}`)).toEqual([
      '10:00 Müze',
      '11:20 Kahve',
      '12:10 Köşk',
      '13:00 Lokanta',
      '14:20 Çarşı',
    ]);
  });

  it('can be saved', async () => {
    await createQuarter();
    const user = await createTestUser();

    const { body } = await requestRoute({}, user);

    expect(await user.post('/routes').send(body)).toMatchObject({ status: 201 });
  });

  it('has a restaurant when it spans dinner time', async () => {
    await createQuarter();

    expect(await listStopNames({ start: '18:00' })).toContain('Lokanta');
  });

  it('never has one category twice in a row', async () => {
    await createOpenPlace('Birinci', 'museum', 0, { prominenceScore: 100 });
    await createOpenPlace('İkinci', 'museum', 10, { prominenceScore: 100 });
    await createOpenPlace('Kahve', 'cafe', 500);

    expect((await listStopNames({ start: '14:00' }))[1]).toBe('Kahve');
  });

  it.each([
    ['is across the water', { landmass: 'Europe', district: 'Sarıyer' }],
    ['is closed that day', { hours: TUESDAY_ONLY }],
    ['has unknown hours', { hours: [] }],
    ['is archived', { isArchived: true }],
    ['has a disliked tag', { tags: ['lively'] }],
  ])('leaves out a famous sight that %s', async (_description, overrides) => {
    const user = await createTestUser();
    await user.put('/me/disliked-tags/tag:lively');
    await createQuarter();
    await createOpenPlace('Ünlü', 'gallery', 150, { prominenceScore: 150, ...overrides });

    expect(await listStopNames({}, user)).not.toContain('Ünlü');
  });

  it.each([
    ['10:00', true],
    ['18:30', false],
  ])('assumes that a park without hours is open from 08:00 to 19:00: start %s', async (start, expected) => {
    await createQuarter();
    await createOpenPlace('Koru', 'park', 150, { prominenceScore: 150, hours: [] });

    expect((await listStopNames({ date: '2027-06-14', start })).includes('Koru')).toBe(expected);
  });

  it("includes the user's own stop, even with unknown hours", async () => {
    await createQuarter();
    const bar = await createTestPlace({ name: 'Liman', category: 'bar', ...getPositionAt(2000) });

    expect(await listStopNames({ placeIds: [bar.id] })).toContain('Liman');
  });

  it('has a stop in the requested area, although the better places are elsewhere', async () => {
    await createQuarter();
    await createOpenPlace('Dondurmacı', 'dessert', 2500, { neighbourhood: 'Moda' });

    expect(await listStopNames({ area: 'Moda' })).toContain('Dondurmacı');
  });

  it('leaves out a famous sight that is a 50-minute walk away', async () => {
    await createQuarter();
    await createOpenPlace('Saray', 'gallery', 2900, { prominenceScore: 200 });

    expect(await listStopNames()).not.toContain('Saray');
  });

  it('accepts another name of the area', async () => {
    await createQuarter();

    expect(await requestRoute({ area: 'Chalcedon' })).toMatchObject({ status: 200 });
  });

  it("prefers the user's taste", async () => {
    await createQuarter();
    await createOpenPlace('Sessiz', 'cafe', 100, { tags: ['quiet'] });

    expect(await listStopNames({}, await createTestUser({ tasteTags: ['quiet'] }))).toContain('Sessiz');
  });

  it('includes a requested cuisine', async () => {
    await createQuarter();
    await createOpenPlace('Lüfer', 'restaurant', 900, { cuisines: ['seafood'] });

    expect(await listStopNames({ criteria: { cuisines: ['seafood'] } })).toContain('Lüfer');
  });

  it('starts no earlier than now, given only the current date', async () => {
    await createQuarter();

    const { body } = await requestRoute({ date: '2027-01-07', start: undefined, area: undefined });

    expect(body.stops[0].start).toBe('12:00');
  });
});

describe('without a route', () => {
  it.each([
    ['route_area_unknown', { area: 'Atlantis' }],
    ['route_places_closed', { start: '22:30' }],
    ['route_too_few_places', { criteria: { amenities: ['wheelchair'] } }],
  ])('names the cause %s', async (expectedCode, body) => {
    await createQuarter();

    expect(await requestRoute(body)).toBeApiError(422, expectedCode);
  });

  it.each([
    ['route_invalid', { hours: TUESDAY_ONLY }],
    ['route_crosses_water', { landmass: 'Europe' }],
    ['route_stops_do_not_fit', getPositionAt(20_000)],
  ])("names the cause %s for the user's own stop", async (expectedCode, overrides) => {
    await createQuarter();
    const place = await createOpenPlace('Galeri', 'gallery', 0, { district: 'Beykoz', ...overrides });

    expect(await requestRoute({ placeIds: [place.id] })).toBeApiError(422, expectedCode);
  });
});
