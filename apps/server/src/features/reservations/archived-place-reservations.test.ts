import { expect, it } from 'vitest';

import { createReservationFactories, TOMORROW_19_00 } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';

const testServer = await startTestServer();
const { clock, createTestOperator, createTestDevice } = testServer;
const { createPendingReservation, createConfirmedReservation } = createReservationFactories(testServer);

async function archivePlace({ id }) {
  const operator = await createTestOperator();
  await operator.post(`/admin/places/${id}/archive`).expect(200);
}

async function readReservation({ user, reservation }) {
  return (await user.get(`/reservations/${reservation.id}`)).body;
}

it.each([
  ['pending', 'declined', createPendingReservation],
  ['confirmed', 'cancelled', createConfirmedReservation],
])('changes a %s reservation to %s when its place is archived', async (_status, expectedStatus, createReservation) => {
  const records = await createReservation();

  await archivePlace(records.venue);

  expect(await readReservation(records)).toMatchObject({
    status: expectedStatus,
    reason: 'This venue is no longer on Semt.',
  });
});

it('sends the cancellation to the guest as a push', async () => {
  const { user, venue } = await createConfirmedReservation();
  const device = await createTestDevice(user);

  await archivePlace(venue);

  expect(await device.receivePushes()).toMatchObject([{ title: 'The venue cancelled your reservation' }]);
});

it('keeps a reservation that has started, so that staff can complete it', async () => {
  const records = await createConfirmedReservation();
  clock.setTime(TOMORROW_19_00);

  await archivePlace(records.venue);

  expect(await readReservation(records)).toMatchObject({ status: 'confirmed' });
});
