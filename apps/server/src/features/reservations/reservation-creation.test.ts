import { reservationSchema } from '@semt/domain';
import { expect, it } from 'vitest';

import { createReservationFactories, requestReservation, setReservationStatus } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';

const testServer = await startTestServer();
const { clock, guest, createTestUser } = testServer;
const { createTestVenue, createPendingReservation } = createReservationFactories(testServer);

it("lists a date's slots for a guest, with those after midnight last", async () => {
  const { venue } = await createTestVenue({ hours: [{ day: 5, open: '23:30', close: '01:00' }] });

  const { body } = await guest.get(`/places/${venue.id}/slots?date=2027-01-08`);

  expect(body.items).toEqual([
    { dateTime: '2027-01-08T20:30:00.000Z', date: '2027-01-08' },
    { dateTime: '2027-01-08T21:00:00.000Z', date: '2027-01-08' },
    { dateTime: '2027-01-08T21:30:00.000Z', date: '2027-01-08' },
  ]);
});

it('creates a pending reservation for 4 people tomorrow at 19:00', async () => {
  const { venue } = await createTestVenue({ phone: '0216 555 00 00' });
  const user = await createTestUser();

  const response = await requestReservation(user, venue, { note: ' Cam kenarı ', phone: '+90 (532) 555 00 00' });

  expect(response.status).toBe(201);
  expect(reservationSchema.strict().parse(response.body)).toMatchObject({
    status: 'pending',
    dateTime: '2027-01-08T16:00:00.000Z',
    partySize: 4,
    note: 'Cam kenarı',
    phone: '+90 (532) 555 00 00',
    place: { name: 'Moda Meyhanesi', phone: '0216 555 00 00', lat: 40.9868 },
  });
});

it.each([
  ['2027-01-08T11:00:00-05:00', '2027-01-08T16:00:00.000Z', '2027-01-08'],
  ['2027-01-08T21:30:00Z', '2027-01-08T21:30:00.000Z', '2027-01-08'],
  ['2027-02-07T01:30:00+03:00', '2027-02-06T22:30:00.000Z', '2027-02-06'],
])('stores %s as %s on the date %s', async (dateTime, expectedDateTime, expectedDate) => {
  const { reservation } = await createPendingReservation({ dateTime });

  expect(reservation).toMatchObject({ dateTime: expectedDateTime, date: expectedDate });
});

it("accepts after midnight a slot of yesterday's period", async () => {
  clock.setTime('2027-01-09T00:10:00+03:00');

  const { reservation } = await createPendingReservation({ dateTime: '2027-01-09T01:00:00+03:00' });

  expect(reservation.date).toBe('2027-01-08');
});

it.each([
  ['in the past', '2027-01-06T19:00:00+03:00'],
  ['less than 30 minutes ahead', '2027-01-07T12:00:00+03:00'],
  ['between two slots', '2027-01-08T19:15:00+03:00'],
  ['at closing time', '2027-01-09T02:00:00+03:00'],
  ['31 days ahead', '2027-02-07T19:00:00+03:00'],
])('refuses a time %s', async (_description, dateTime) => {
  const { venue } = await createTestVenue();

  expect(await requestReservation(await createTestUser(), venue, { dateTime })).toBeApiError(422, 'slot_unavailable');
});

it.each([
  ['no guests', { partySize: 0 }],
  ['21 guests', { partySize: 21 }],
  ['a note of 1,001 characters', { note: 'a'.repeat(1001) }],
  ['a phone without digits', { phone: 'call me' }],
])('refuses %s', async (_description, overrides) => {
  const { venue } = await createTestVenue();

  expect(await requestReservation(await createTestUser(), venue, overrides)).toBeApiError(422, 'invalid_value');
});

it.each([{ features: { reservation: false } }, { isArchived: true }])(
  'refuses slots and requests at a venue with %j',
  async (overrides) => {
    const { venue } = await createTestVenue(overrides);

    expect(await guest.get(`/places/${venue.id}/slots?date=2027-01-08`)).toBeApiError(409, 'feature_disabled');
    expect(await requestReservation(await createTestUser(), venue)).toBeApiError(409, 'feature_disabled');
  },
);

it('still answers an existing request after reservations are switched off', async () => {
  const { venue, staff, reservation } = await createPendingReservation();
  await staff
    .patch(`/staff/places/${venue.id}`)
    .send({ features: { reservation: false } })
    .expect(200);

  const { body } = await setReservationStatus(staff, reservation, 'confirmed');

  expect(body.status).toBe('confirmed');
});

it.each([
  ['17:00', 201],
  ['17:30', 409],
  ['20:30', 409],
  ['21:00', 201],
])('answers a request for %s beside an open one for 19:00 with %i', async (time, expectedStatus) => {
  const { venue, user } = await createPendingReservation();

  const response = await requestReservation(user, venue, { dateTime: `2027-01-08T${time}:00+03:00` });

  expect(response.status).toBe(expectedStatus);
});

it('accepts the same slot again after a cancellation', async () => {
  const { venue, user, reservation } = await createPendingReservation();
  await user.post(`/reservations/${reservation.id}/cancel`);

  expect((await requestReservation(user, venue)).status).toBe(201);
});

it('makes one reservation from eleven parallel submits without a key', async () => {
  const { venue } = await createTestVenue();
  const user = await createTestUser();

  const responses = await Promise.all(Array.from({ length: 11 }, () => requestReservation(user, venue)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(10).fill(409)]);
});

it('returns one reservation to eleven parallel submits with one key', async () => {
  const { venue } = await createTestVenue();
  const user = await createTestUser();

  const responses = await Promise.all(
    Array.from({ length: 11 }, () => requestReservation(user, venue).set('Idempotency-Key', 'key-1').expect(201)),
  );

  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

it('returns the first reservation to a retry, even when its slot is no longer listed', async () => {
  const { venue } = await createTestVenue();
  const user = await createTestUser();
  const first = await requestReservation(user, venue).set('Idempotency-Key', 'key-1');
  clock.setTime('2027-01-08T18:45:00+03:00');

  const retry = await requestReservation(user, venue).set('Idempotency-Key', 'key-1');

  expect(retry).toMatchObject({ status: 201, body: first.body });
});

it("refuses a user's 41st reservation of the day", async () => {
  const { venue } = await createTestVenue();
  const user = await createTestUser();
  for (let day = 10; day < 30; day += 1) {
    await requestReservation(user, venue, { dateTime: `2027-01-${day}T13:00:00+03:00` }).expect(201);
    await requestReservation(user, venue, { dateTime: `2027-01-${day}T19:00:00+03:00` }).expect(201);
  }

  expect(await requestReservation(user, venue)).toBeApiError(429, 'rate_limited');
});
