import { assistantAnswerSchema, createPageSchema, plannedRouteSchema, savedRouteSchema } from '@semt/domain';
import { expect, it } from 'vitest';

import { createDailyHours } from '../../../apps/server/test/test-records';

const DATE = '2027-01-08';

export default function defineAssistantContract(api) {
  async function buildRoute(starts = ['10:00', '11:00']) {
    const stops = starts.map(async (start) => ({ placeId: (await api.addPlace()).id, start, minutes: 45 }));
    return { date: DATE, stops: await Promise.all(stops) };
  }

  it('answers a request with cards', async () => {
    await api.addPlace({ category: 'cafe' });

    const { body } = await api.user.post('/assistant').send({ text: 'café' }).expect(200);

    expect(assistantAnswerSchema.parse(body).cards[0].place.category).toBe('cafe');
  });

  it('plans a route that includes a required stop', async () => {
    const hours = createDailyHours('08:00', '23:00');
    const categories = ['museum', 'restaurant', 'cafe'];
    const [{ id }] = await Promise.all(categories.map((category) => api.addPlace({ category, name: category, hours })));

    const { body } = await api.user
      .post('/assistant/route')
      .send({ date: DATE, placeIds: [id] })
      .expect(200);

    expect(plannedRouteSchema.parse(body).stops.map(({ placeId }) => placeId)).toContain(id);
  });

  it.each(['/assistant', '/assistant/route', '/routes'])('refuses POST %s from a guest', async (path) => {
    expect(await api.guest.post(path).send({})).toBeApiError(401, 'unauthenticated');
  });

  it('lists one route after a repeated save', async () => {
    const route = await buildRoute();
    const saveRoute = () => api.user.post('/routes').set('Idempotency-Key', 'key-1').send(route).expect(201);
    await saveRoute();
    await saveRoute();

    const { body } = await api.user.get('/routes').expect(200);

    expect(createPageSchema(savedRouteSchema).parse(body).items).toMatchObject([{ ...route, isCompleted: false }]);
  });

  it('replaces a route', async () => {
    const { body: route } = await api.user.post('/routes').send(await buildRoute());

    await api.user
      .put(`/routes/${route.id}`)
      .send({ ...route, date: '2027-01-09' })
      .expect(200);

    expect((await api.user.get(`/routes/${route.id}`)).body.date).toBe('2027-01-09');
  });

  it('deletes a route', async () => {
    const { body: route } = await api.user.post('/routes').send(await buildRoute());

    await api.user.delete(`/routes/${route.id}`).expect(204);

    expect(await api.user.get(`/routes/${route.id}`)).toBeApiError(404, 'not_found');
  });

  it('names the rule that a route violates', async () => {
    const response = await api.user.post('/routes').send(await buildRoute(['10:00']));

    expect(response).toBeApiError(422, 'route_invalid');
    expect(response.body.error.details).toEqual({ cause: 'too_few_stops', stopCount: 1, limit: 2 });
  });
}
