import { expect, it } from 'vitest';

import { createReservationFactories, setReservationStatus } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';

const testServer = await startTestServer();
const { pool, createTestUser, createTestDevice } = testServer;
const { createPendingReservation } = createReservationFactories(testServer);

async function createQueuedPush() {
  const { user, staff, reservation } = await createPendingReservation();
  const device = await createTestDevice(user);
  await setReservationStatus(staff, reservation, 'confirmed');
  return { user, device };
}

it('keeps a queued push when the same session registers its token again', async () => {
  const { user, device } = await createQueuedPush();

  await createTestDevice(user, { token: device.token });

  expect(await device.receivePushes()).toHaveLength(1);
});

it("sends a token that moved to another account only that account's pushes", async () => {
  const { device } = await createQueuedPush();
  const { user: nextUser, staff, reservation } = await createPendingReservation();

  await createTestDevice(nextUser, { token: device.token });
  await setReservationStatus(staff, reservation, 'declined');

  expect(await device.receivePushes()).toMatchObject([{ data: { reservationId: reservation.id } }]);
});

it.each([
  ['sign-out', () => '/auth/session'],
  ['account deletion', () => '/me'],
  ['unregistering', (token) => `/me/push-tokens/${token}`],
])('sends nothing and leaves no job after %s', async (_description, createPath) => {
  const { user, device } = await createQueuedPush();

  await user.delete(createPath(device.token)).expect(204);

  expect(await device.receivePushes()).toEqual([]);
  expect((await pool.query('select data from pgboss.job')).rows).toEqual([]);
});

it("does not let another user unregister a user's token", async () => {
  const { device } = await createQueuedPush();
  const otherUser = await createTestUser();

  await otherUser.delete(`/me/push-tokens/${device.token}`);

  expect(await device.receivePushes()).toHaveLength(1);
});

it("keeps a session's ten newest tokens", async () => {
  const user = await createTestUser();

  for (const token of 'abcdefghijk') {
    await createTestDevice(user, { token });
  }

  const { rows } = await pool.query('select token from push_tokens order by token');
  expect(rows.map(({ token }) => token).join('')).toBe('bcdefghijk');
});
