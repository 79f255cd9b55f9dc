import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { createTestClient } from '../../apps/server/test/test-client';
import { createReservationFactories, setReservationStatus } from '../../apps/server/test/test-reservations';
import { startTestServer } from '../../apps/server/test/test-server';
import { startServerProcess } from './server-process';

const testServer = await startTestServer();
const { clock, pool, databaseUrl, createTestDevice, skipRetryDelays } = testServer;
const { createPendingReservation } = createReservationFactories(testServer);

async function startDevServer() {
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'semt-photos-'));
  const environment = { DATABASE_URL: databaseUrl, PHOTO_DIRECTORY: photoDirectory };
  const server = await startServerProcess(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], environment);
  onTestFinished(async () => {
    await server.stop();
    await rm(photoDirectory, { recursive: true });
  });
  return server;
}

/** Keeps the first server from sending the push between the commit and the kill. */
async function delayNewJobs() {
  await pool.query(`
    create function delay_job() returns trigger language plpgsql
    as $$ begin new.start_after := new.start_after + interval '1 hour'; return new; end $$;
    create trigger delay_job before insert on pgboss.job for each row execute function delay_job()`);
}

it('sends a push after the server is killed just after the commit', { timeout: 120_000 }, async () => {
  // The dev server starts at the system time, which must be before the reservation.
  clock.setTime('2099-01-07T12:00:00+03:00');
  const { user, staff, reservation } = await createPendingReservation({ dateTime: '2099-01-08T19:00:00+03:00' });
  const { token } = await createTestDevice(user);
  await delayNewJobs();
  const firstServer = await startDevServer();

  await setReservationStatus(createTestClient(firstServer.url, staff.sessionToken), reservation, 'confirmed').expect(
    200,
  );
  await firstServer.stop('SIGKILL');
  await skipRetryDelays();
  const client = createTestClient((await startDevServer()).url);

  await expect
    .poll(async () => (await client.get('/dev/push').query({ token })).body.items, { timeout: 20_000 })
    .toMatchObject([{ title: 'Reservation confirmed', data: { reservationId: reservation.id } }]);
});
