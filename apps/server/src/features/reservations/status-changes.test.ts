import { expect, it } from 'vitest';

import { raceRequests } from '../../../test/race-requests';
import { createReservationFactories, requestReservation, setReservationStatus } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';

const testServer = await startTestServer();
const { clock, pool, createTestUser, createTestOperator } = testServer;
const { createTestVenue, createPendingReservation, createConfirmedReservation } =
  createReservationFactories(testServer);

const START_TIME = '2027-01-08T19:00:00+03:00';

it('lets the user cancel a 19:00 reservation at 16:59', async () => {
  const { user, reservation } = await createConfirmedReservation();
  clock.setTime('2027-01-08T16:59:00+03:00');

  const { body } = await user.post(`/reservations/${reservation.id}/cancel`);

  expect(body).toMatchObject({ status: 'cancelled', statusChangedBy: 'guest' });
});

it('refuses to cancel a 19:00 reservation at 17:01', async () => {
  const { user, reservation } = await createConfirmedReservation();
  clock.setTime('2027-01-08T17:01:00+03:00');

  expect(await user.post(`/reservations/${reservation.id}/cancel`)).toBeApiError(409, 'cancellation_too_late');
});

it("shows the user the venue's reason for cancelling", async () => {
  const { user, staff, reservation } = await createConfirmedReservation();

  await setReservationStatus(staff, reservation, 'cancelled', 'Su baskını');

  const { body } = await user.get(`/reservations/${reservation.id}`);
  expect(body).toMatchObject({ status: 'cancelled', statusChangedBy: 'staff', reason: 'Su baskını' });
});

it('refuses a cancellation by staff without a reason', async () => {
  const { staff, reservation } = await createConfirmedReservation();

  expect(await setReservationStatus(staff, reservation, 'cancelled', ' ')).toBeApiError(422, 'reason_required');
});

it('refuses to complete a pending request', async () => {
  const { staff, reservation } = await createPendingReservation();

  expect(await setReservationStatus(staff, reservation, 'completed')).toBeApiError(409, 'reservation_status_conflict');
});

it('accepts a no-show only after the start', async () => {
  const { staff, reservation } = await createConfirmedReservation();
  expect(await setReservationStatus(staff, reservation, 'noShow')).toBeApiError(409, 'no_show_too_early');

  clock.setTime('2027-01-08T19:01:00+03:00');

  expect((await setReservationStatus(staff, reservation, 'noShow')).body.status).toBe('noShow');
});

it('awards 50 points once when a reservation is completed twice', async () => {
  const { user, staff, reservation } = await createConfirmedReservation();

  await raceRequests(
    pool,
    'reservations',
    [1, 2].map(() => setReservationStatus(staff, reservation, 'completed')),
  );

  expect((await user.get('/me/rewards')).body.availablePoints).toBe(50);
});

it('awards the badges for five completed reservations at five cafés', async () => {
  const user = await createTestUser();
  for (let index = 0; index < 5; index += 1) {
    const { venue, staff } = await createTestVenue({ category: 'cafe' });
    const { body: reservation } = await requestReservation(user, venue);
    await setReservationStatus(staff, reservation, 'confirmed');
    await setReservationStatus(staff, reservation, 'completed');
  }

  const { badges } = (await user.get('/me/rewards')).body;

  expect(badges.map(({ key }) => key).sort()).toEqual(['cafes_5', 'reservations_5']);
});

it('has one winner when a cancellation races with a decline', async () => {
  const { user, staff, reservation } = await createPendingReservation();

  const statuses = await raceRequests(pool, 'reservations', [
    user.post(`/reservations/${reservation.id}/cancel`),
    setReservationStatus(staff, reservation, 'declined'),
  ]);

  expect(statuses).toEqual([200, 409]);
});

it.each([
  ['its page', async ({ user, reservation }) => (await user.get(`/reservations/${reservation.id}`)).body],
  ["the user's list", async ({ user }) => (await user.get('/reservations')).body.items[0]],
  [
    "the venue's list",
    async ({ staff, venue }) => (await staff.get(`/staff/places/${venue.id}/reservations`)).body.items[0],
  ],
])('shows a request that is pending at its start as unanswered in %s', async (_description, readReservation) => {
  const records = await createPendingReservation();
  clock.setTime(START_TIME);

  expect(await readReservation(records)).toMatchObject({ status: 'declined', statusChangedBy: 'system' });
});

it('refuses to confirm a request at its start time', async () => {
  const { staff, reservation } = await createPendingReservation();
  clock.setTime(START_TIME);

  expect(await setReservationStatus(staff, reservation, 'confirmed')).toBeApiError(409, 'reservation_status_conflict');
});

it('does not let staff answer their own reservation', async () => {
  const { venue, staff } = await createTestVenue();
  const { body: reservation } = await requestReservation(staff, venue);

  expect(await setReservationStatus(staff, reservation, 'confirmed')).toBeApiError(403, 'own_reservation');
  expect((await staff.get(`/staff/places/${venue.id}/reservations`)).body.items[0].allowedStatuses).toEqual([]);
});

it("lets another venue's staff neither read nor change a reservation", async () => {
  const { venue, reservation } = await createPendingReservation();
  const { staff: otherStaff } = await createTestVenue();

  expect(await otherStaff.get(`/staff/places/${venue.id}/reservations`)).toBeApiError(403, 'forbidden');
  expect(await setReservationStatus(otherStaff, reservation, 'confirmed')).toBeApiError(403, 'forbidden');
});

it('lets another explorer neither read nor change a reservation', async () => {
  const { reservation } = await createPendingReservation();
  const otherUser = await createTestUser();

  expect((await otherUser.get('/reservations')).body.items).toEqual([]);
  expect(await otherUser.get(`/reservations/${reservation.id}`)).toBeApiError(404, 'not_found');
  expect(await otherUser.post(`/reservations/${reservation.id}/cancel`)).toBeApiError(404, 'not_found');
  expect(await setReservationStatus(otherUser, reservation, 'confirmed')).toBeApiError(403, 'forbidden');
});

it('records the operator who answered', async () => {
  const { reservation } = await createPendingReservation();
  const operator = await createTestOperator();

  await setReservationStatus(operator, reservation, 'confirmed');

  const { rows } = await pool.query('select actor_id, action, record_id from audit_entries');
  expect(rows).toEqual([{ actor_id: operator.id, action: 'reservation.confirmed', record_id: reservation.id }]);
});
