import { randomUUID } from 'node:crypto';

import { savedRouteSchema } from '@semt/domain';
import { expect, it } from 'vitest';

import { listItems, verifyAtPlace } from '../../../test/test-reviews';
import { getRewards } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';

const { createTestPlace, createTestUser } = await startTestServer();

async function createRouteFixture({ date = '2027-01-11', ...museumOverrides } = {}) {
  const cafe = await createTestPlace({ name: 'Kahve' });
  const museum = await createTestPlace({ name: 'Müze', category: 'museum', ...museumOverrides });
  const stops = [
    { placeId: cafe.id, start: '10:00', minutes: 45 },
    { placeId: museum.id, start: '11:00', minutes: 90 },
  ];
  return { user: await createTestUser(), cafe, museum, body: { date, stops } };
}

it('saves a route with the places of its stops', async () => {
  const { user, body } = await createRouteFixture();

  const response = await user.post('/routes').send(body).expect(201);

  expect(savedRouteSchema.parse(response.body)).toMatchObject({
    date: '2027-01-11',
    isCompleted: false,
    stops: [
      { start: '10:00', minutes: 45, place: { name: 'Kahve' } },
      { start: '11:00', minutes: 90, place: { name: 'Müze' } },
    ],
  });
  expect(await listItems(user, '/routes')).toEqual([response.body]);
});

it('names the stop and the cause when it refuses', async () => {
  const { user, body } = await createRouteFixture({ hours: [{ day: 2, open: '09:00', close: '18:00' }] });

  const response = await user.post('/routes').send(body);

  expect(response).toBeApiError(422, 'route_invalid');
  expect(response.body.error).toMatchObject({
    message: expect.stringMatching(/^stops\[1\] \(Müze, .+ is closed on Monday$/),
    details: { cause: 'closed_on_day', day: 1, stopIndex: 1, placeName: 'Müze' },
  });
});

it('answers 404 for an unknown place', async () => {
  const { user, body } = await createRouteFixture();
  body.stops[1].placeId = randomUUID();

  expect(await user.post('/routes').send(body)).toBeApiError(404, 'not_found');
});

it('saves once for parallel requests with one idempotency key', async () => {
  const { user, body } = await createRouteFixture();

  await Promise.all([1, 2, 3].map(() => user.post('/routes').set('Idempotency-Key', 'key').send(body).expect(201)));

  expect(await listItems(user, '/routes')).toHaveLength(1);
});

it('replaces the date and stops of a route', async () => {
  const { user, body, cafe } = await createRouteFixture();
  const { body: route } = await user.post('/routes').send(body);

  const stops = [...body.stops, { placeId: cafe.id, start: '13:00', minutes: 30 }];
  await user.put(`/routes/${route.id}`).send({ date: '2027-01-12', stops }).expect(200);

  expect((await user.get(`/routes/${route.id}`)).body).toMatchObject({ date: '2027-01-12', stops });
});

it('keeps the route when its replacement is invalid', async () => {
  const { user, body } = await createRouteFixture();
  const { body: route } = await user.post('/routes').send(body);

  await user
    .put(`/routes/${route.id}`)
    .send({ ...body, stops: [] })
    .expect(422);

  expect(await listItems(user, '/routes')).toEqual([route]);
});

it('deletes a route', async () => {
  const { user, body } = await createRouteFixture();
  const { body: route } = await user.post('/routes').send(body);

  await user.delete(`/routes/${route.id}`).expect(204);

  expect(await listItems(user, '/routes')).toEqual([]);
});

it.each(['get', 'put', 'delete'])("answers %s of another user's route with 404", async (method) => {
  const { user, body } = await createRouteFixture();
  const { body: route } = await user.post('/routes').send(body);
  const otherUser = await createTestUser();

  expect(await otherUser[method](`/routes/${route.id}`).send(body)).toBeApiError(404, 'not_found');
});

it('pages 21 routes of one date without a repeat', async () => {
  const { user, body } = await createRouteFixture();
  await Promise.all(Array.from({ length: 21 }, () => user.post('/routes').send(body)));

  const { body: firstPage } = await user.get('/routes');
  const secondItems = await listItems(user, `/routes?cursor=${firstPage.nextCursor}`);

  expect(secondItems).toHaveLength(1);
  expect(firstPage.items).not.toContainEqual(secondItems[0]);
});

it('completes a route whose stops were visited that day, and awards the badge', async () => {
  const { user, body, cafe, museum } = await createRouteFixture({ date: '2027-01-07' });
  await verifyAtPlace(user, cafe);
  await verifyAtPlace(user, museum);

  const { body: route } = await user.post('/routes').send(body);

  expect(route.isCompleted).toBe(true);
  expect(await getRewards(user)).toMatchObject({ badges: [{ key: 'route_completed' }] });
});
