import { expect, it } from 'vitest';

import { createReservationFactories, requestReservation, setReservationStatus } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';

const testServer = await startTestServer();
const { clock, createTestUser } = testServer;
const { createTestVenue, createPendingReservation } = createReservationFactories(testServer);

/** Each reservation has its own party size, which identifies it in the expectations. */
async function createSchedule() {
  const { venue, staff } = await createTestVenue();
  const user = await createTestUser();
  const entries = [
    [3, '2027-01-09T00:30:00+03:00', 'confirmed'],
    [1, '2027-01-08T13:00:00+03:00', 'declined'],
    [4, '2027-01-09T19:00:00+03:00', 'pending'],
    [2, '2027-01-08T19:00:00+03:00', 'confirmed'],
  ];
  for (const [partySize, dateTime, status] of entries) {
    const { body: reservation } = await requestReservation(user, venue, { partySize, dateTime });
    if (status !== 'pending') {
      await setReservationStatus(staff, reservation, status);
    }
  }
  return { venue, staff, user };
}

async function listPartySizes(client, path) {
  return (await client.get(path)).body.items.map(({ partySize }) => partySize);
}

it.each([
  ['', [4, 3, 2, 1]],
  ['status=pending', [4]],
  ['status=confirmed,declined', [3, 2, 1]],
  ['period=upcoming', [2, 3, 4]],
  ['period=past', [1]],
])("lists the user's reservations for the query '%s'", async (query, expectedPartySizes) => {
  const { user } = await createSchedule();

  expect(await listPartySizes(user, `/reservations?${query}`)).toEqual(expectedPartySizes);
});

it.each([
  ['19:59', [2, 3, 4]],
  ['20:00', [3, 4]],
])('keeps a 19:00 reservation upcoming for an hour: at %s', async (time, expectedPartySizes) => {
  const { user } = await createSchedule();
  clock.setTime(`2027-01-08T${time}:00+03:00`);

  expect(await listPartySizes(user, '/reservations?period=upcoming')).toEqual(expectedPartySizes);
});

it.each([
  ['', [1, 2, 3, 4]],
  ['date=2027-01-08', [1, 2, 3]],
  ['date=2027-01-09', [4]],
  ['status=pending', [4]],
])("lists the venue's reservations for the query '%s'", async (query, expectedPartySizes) => {
  const { venue, staff } = await createSchedule();

  expect(await listPartySizes(staff, `/staff/places/${venue.id}/reservations?${query}`)).toEqual(expectedPartySizes);
});

it("keeps the night's remaining guests in the venue's list for today after midnight", async () => {
  const { venue, staff } = await createSchedule();
  clock.setTime('2027-01-09T00:10:00+03:00');

  expect(await listPartySizes(staff, `/staff/places/${venue.id}/reservations?date=2027-01-09`)).toEqual([3, 4]);
});

it("totals a date's accepted guests and all pending requests", async () => {
  const { venue, staff } = await createSchedule();

  const { body } = await staff.get(`/staff/places/${venue.id}/reservation-totals?date=2027-01-08`);

  expect(body).toEqual({
    accepted: { reservationCount: 2, guestCount: 5 },
    pending: { reservationCount: 1, guestCount: 4 },
  });
});

it("shows staff the guest's name and phone, but no e-mail address", async () => {
  const { venue, staff } = await createPendingReservation({ phone: '0532 555 00 00' });

  const { body, text } = await staff.get(`/staff/places/${venue.id}/reservations`);

  expect(body.items).toMatchObject([
    { guestName: 'Deniz', phone: '0532 555 00 00', allowedStatuses: ['confirmed', 'declined'] },
  ]);
  expect(text).not.toContain('@');
});

it('pages 21 reservations for one slot without a repeat', async () => {
  const { venue, staff } = await createTestVenue();
  await Promise.all(Array.from({ length: 21 }, async () => requestReservation(await createTestUser(), venue)));
  const path = `/staff/places/${venue.id}/reservations`;

  const firstPage = (await staff.get(path)).body;
  const secondPage = (await staff.get(path).query({ cursor: firstPage.nextCursor })).body;

  expect(secondPage).toMatchObject({ items: [{}], nextCursor: null });
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(21);
});

it("continues the user's list with the earliest reservation", async () => {
  const { venue, user } = await createPendingReservation();
  for (let day = 10; day < 30; day += 1) {
    await requestReservation(user, venue, { dateTime: `2027-01-${day}T19:00:00+03:00` });
  }
  const { nextCursor } = (await user.get('/reservations')).body;

  const { body } = await user.get('/reservations').query({ cursor: nextCursor });

  expect(body).toMatchObject({ items: [{ date: '2027-01-08' }], nextCursor: null });
});
