import { expect, it, onTestFinished, vi } from 'vitest';

import { createReservationFactories } from '../../test/test-reservations';
import { startTestServer } from '../../test/test-server';
import { runInTransaction } from '../database/transaction';
import { queuePush } from '../features/push/push.service';
import { startJobWorkers } from './job-workers';

const testServer = await startTestServer();
const { dependencies, pool, jobQueue, mailer, createTestUser, createTestDevice } = testServer;
const { runDueJobs, runMaintenance, listRetryDelays, skipRetryDelays } = testServer;
const { createPendingReservation } = createReservationFactories(testServer);

const POLL_OPTIONS = { timeout: 20_000 };

async function insertExpiredRateLimit() {
  await pool.query(`insert into rate_limits (key, use_count, expires_at) values ('expired', 1, 'epoch')`);
}

async function countRateLimits() {
  return (await pool.query('select from rate_limits')).rowCount;
}

it('queues no push when its transaction rolls back', async () => {
  const user = await createTestUser();
  const device = await createTestDevice(user);
  const push = { userId: user.id, setting: 'codeReminders', data: {}, createText: () => ({ title: '', body: '' }) };

  const transaction = runInTransaction(pool, async (client) => {
    await queuePush(jobQueue, client, push);
    throw new Error('Rollback');
  });

  await expect(transaction).rejects.toThrow('Rollback');
  expect(await device.receivePushes()).toEqual([]);
});

it('backs off to 15 minutes, and delivers after an outage of over a day', async () => {
  const { staff } = await createPendingReservation();
  const sendMail = vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
  const delays = [];
  while (delays.length < 105) {
    await runDueJobs();
    delays.push((await listRetryDelays())[0]);
    await skipRetryDelays();
  }

  sendMail.mockRestore();
  await runDueJobs();

  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, ...Array(97).fill(900)]);
  expect(mailer.listMails(staff.email)).toHaveLength(1);
});

it('abandons a delivery at its 200th failure', async () => {
  await createPendingReservation();
  vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
  await pool.query(`update pgboss.job set data = data || '{"failureCount": 199}'`);

  await runDueJobs();

  expect(await listRetryDelays()).toEqual([]);
});

it('retries a job that an instance took over a minute ago and never finished', async () => {
  const { staff } = await createPendingReservation();
  await jobQueue.fetch('mail');
  await pool.query(`update pgboss.job set started_on = started_on - interval '61 seconds'`);

  await jobQueue.maintain();
  await runDueJobs();

  expect(mailer.listMails(staff.email)).toHaveLength(1);
});

it('runs the remaining maintenance steps after one fails', async () => {
  await insertExpiredRateLimit();
  vi.spyOn(pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

  await runMaintenance();

  expect(await countRateLimits()).toBe(0);
});

it('runs maintenance when the workers start', async () => {
  await insertExpiredRateLimit();

  onTestFinished(await startJobWorkers(dependencies));

  await expect.poll(countRateLimits, POLL_OPTIONS).toBe(0);
});

it('keeps a worker running after the database fails during a job', async () => {
  const deleteJob = vi.spyOn(jobQueue, 'deleteJob').mockRejectedValueOnce(new Error('Connection terminated'));
  await createPendingReservation();
  onTestFinished(await startJobWorkers(dependencies));
  await expect.poll(() => deleteJob, POLL_OPTIONS).toHaveBeenCalled();

  const { staff } = await createPendingReservation();

  await expect.poll(() => mailer.listMails(staff.email), POLL_OPTIONS).toHaveLength(1);
});
