import { randomUUID } from 'node:crypto';

import { staffPlaceSchema } from '@semt/domain';
import { describe, expect, it } from 'vitest';

import { createDailyHours } from '../../../test/test-records';
import { createReservationFactories } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';
import { replaceStops } from '../geography/stops.queries';

const testServer = await startTestServer();
const { clock, guest, pool, createTestPlace, createTestOperator } = testServer;
const { createTestVenue } = createReservationFactories(testServer);

const KARAKOY = { lat: 41.0226, lng: 28.9747, district: 'Beyoğlu' };
const KARAKOY_STOP = { mode: 'tram', name: 'Karaköy', lat: 41.0226, lng: 28.9747 };

describe('POST /admin/places', () => {
  it('adds a place with its landmass and nearest stops', async () => {
    await replaceStops(pool, 'test', [KARAKOY_STOP]);
    const operator = await createTestOperator();
    const creation = { name: 'Rıhtım Kahvesi', category: 'cafe', features: { menu: true }, ...KARAKOY };

    const { body } = await operator.post('/admin/places').send(creation).expect(201);

    expect(staffPlaceSchema.parse(body)).toMatchObject({
      kind: 'venue',
      landmass: 'Europe',
      hours: [],
      features: { menu: true, reservation: false, occupancy: false },
      transit: [{ mode: 'tram', stopName: 'Karaköy', meters: 0 }],
    });
    expect((await guest.get('/places?q=rihtim')).body.items).toMatchObject([{ id: body.id }]);
  });

  it('adds one place for a repeated idempotency key', async () => {
    const operator = await createTestOperator();
    const creation = { name: 'Rıhtım Kahvesi', category: 'cafe', ...KARAKOY };

    await operator.post('/admin/places').set('Idempotency-Key', 'key-1').send(creation).expect(201);
    await operator.post('/admin/places').set('Idempotency-Key', 'key-1').send(creation).expect(201);

    expect((await guest.get('/places')).body.items).toMatchObject([{ name: 'Rıhtım Kahvesi' }]);
  });

  it.each([
    ['position_outside_city', { lat: 28.9747, lng: 41.0226 }],
    ['hours_required', { features: { reservation: true } }],
    ['invalid_value', { name: undefined }],
  ])('refuses with %s', async (expectedCode, overrides) => {
    const operator = await createTestOperator();

    const response = await operator
      .post('/admin/places')
      .send({ name: 'A', category: 'cafe', ...KARAKOY, ...overrides });

    expect(response).toBeApiError(422, expectedCode);
  });
});

describe('PATCH /staff/places/:id', () => {
  async function editVenue(edit, overrides = {}) {
    const { venue, staff } = await createTestVenue(overrides);
    return staff.patch(`/staff/places/${venue.id}`).send(edit);
  }

  it('changes only the features that it names', async () => {
    const { body } = await editVenue({ features: { menu: true } });

    expect(body.features).toEqual({ menu: true, reservation: true, occupancy: false });
  });

  it('keeps both of two concurrent edits', async () => {
    const { venue, staff } = await createTestVenue();
    const path = `/staff/places/${venue.id}`;

    await Promise.all([staff.patch(path).send({ tags: ['quiet'] }), staff.patch(path).send({ amenities: ['wifi'] })]);

    expect((await staff.get(path)).body).toMatchObject({ assignedTags: ['quiet'], amenities: ['wifi'] });
  });

  it('refuses to switch reservations on without hours', async () => {
    const response = await editVenue({ features: { reservation: true } }, { hours: [], features: {} });

    expect(response).toBeApiError(422, 'hours_required');
  });

  it('refuses to remove the hours while reservations are on', async () => {
    expect(await editVenue({ hours: [] })).toBeApiError(422, 'hours_required');
  });

  it('marks only the changed fields as edited', async () => {
    await editVenue({ name: 'Moda Meyhanesi', hours: createDailyHours('12:00', '02:00'), phone: '0216 555 00 00' });

    expect((await pool.query('select edited_fields from places')).rows).toEqual([{ edited_fields: ['phone'] }]);
  });

  it('recomputes the landmass and the stops of a place that moves', async () => {
    await replaceStops(pool, 'test', [KARAKOY_STOP]);

    const { body } = await editVenue(KARAKOY);

    expect(body).toMatchObject({ district: 'Beyoğlu', landmass: 'Europe', transit: [{ stopName: 'Karaköy' }] });
  });

  it('clears a detail whose field is left empty', async () => {
    const { body } = await editVenue({ website: ' ' }, { website: 'https://semt.test' });

    expect(body.website).toBeNull();
  });

  it.each(['javascript:alert(1)', 'ftp://semt.test', 'semt.test'])('refuses the website %s', async (website) => {
    expect(await editVenue({ website })).toBeApiError(422, 'invalid_value');
  });

  it("keeps the audit entry, without its actor, when the editor's account is deleted", async () => {
    const { venue, staff } = await createTestVenue();
    await staff.patch(`/staff/places/${venue.id}`).send({ website: 'https://semt.test/menü' });

    await staff.delete('/me');

    const { rows } = await pool.query('select actor_id, action from audit_entries');
    expect(rows).toEqual([{ actor_id: null, action: 'place.update' }]);
  });
});

describe('PUT /staff/places/:id/occupancy', () => {
  const EXPECTED_REPORT = { level: 'busy', updatedAt: '2027-01-07T09:00:00.000Z' };

  it('shows the report on the place', async () => {
    const { venue, staff } = await createTestVenue({ features: { occupancy: true } });

    const { body } = await staff.put(`/staff/places/${venue.id}/occupancy`).send({ level: 'busy' });

    expect(body).toEqual({ placeId: venue.id, ...EXPECTED_REPORT });
    expect((await guest.get(`/places/${venue.id}`)).body.occupancy).toEqual(EXPECTED_REPORT);
  });

  it('still shows staff a stale report', async () => {
    const { venue, staff } = await createTestVenue({ features: { occupancy: true } });
    await staff.put(`/staff/places/${venue.id}/occupancy`).send({ level: 'busy' });
    clock.advanceTime({ minutes: 61 });

    const { body } = await staff.get(`/staff/places/${venue.id}`);

    expect(body).toMatchObject({ occupancy: null, lastOccupancy: EXPECTED_REPORT });
  });

  it('refuses while occupancy is switched off', async () => {
    const { venue, staff } = await createTestVenue();

    const response = await staff.put(`/staff/places/${venue.id}/occupancy`).send({ level: 'busy' });

    expect(response).toBeApiError(409, 'feature_disabled');
  });
});

describe('archiving', () => {
  it('takes a place out of the public list until it is restored', async () => {
    const { id } = await createTestPlace();
    const operator = await createTestOperator();

    await operator.post(`/admin/places/${id}/archive`);
    expect((await guest.get('/places')).body.items).toEqual([]);

    await operator.post(`/admin/places/${id}/restore`);
    expect((await guest.get('/places')).body.items).toMatchObject([{ id }]);
  });

  it('pages archived places by name', async () => {
    for (let number = 30; number >= 10; number -= 1) {
      await createTestPlace({ name: `Kafe ${number}`, isArchived: true });
    }
    await createTestPlace({ name: 'Kafe 31' });
    const operator = await createTestOperator();
    const { nextCursor } = (await operator.get('/admin/archived-places')).body;

    const { body } = await operator.get('/admin/archived-places').query({ cursor: nextCursor });

    expect(body).toMatchObject({ items: [{ name: 'Kafe 30' }], nextCursor: null });
  });
});

it.each([
  ['get', '/staff/places/:id', undefined],
  ['patch', '/staff/places/:id', {}],
  ['put', '/staff/places/:id/occupancy', { level: 'low' }],
  ['put', '/staff/places/:id/menu', { items: [] }],
  ['put', '/admin/places/:id/staff/garson@semt.test', undefined],
])('answers an operator 404 for %s %s of an unknown place', async (method, path, body) => {
  const operator = await createTestOperator();

  expect(await operator[method](path.replace(':id', randomUUID())).send(body)).toBeApiError(404, 'not_found');
});
