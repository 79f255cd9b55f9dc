import { randomUUID } from 'node:crypto';

import { runDeliveryBatch } from '../src/jobs/delivery-worker';
import { DELIVERY_QUEUES } from '../src/jobs/job-queue';
import { runMaintenance } from '../src/jobs/maintenance';

/** No worker runs in a test server: a test runs the jobs when it needs their effect. */
export function createJobHelpers(dependencies) {
  /** Sends every push and mail that is due. */
  async function runDueJobs() {
    for (const queue of DELIVERY_QUEUES) {
      let jobCount;
      do {
        jobCount = await runDeliveryBatch(dependencies, queue);
      } while (jobCount > 0);
    }
  }

  /** Registers a push token for `user`. `receivePushes` runs the due jobs and returns its pushes, newest first. */
  async function createTestDevice(user, { platform = 'ios', token = randomUUID() } = {}) {
    await user.put(`/me/push-tokens/${token}`).send({ platform }).expect(204);
    async function receivePushes() {
      await runDueJobs();
      return dependencies.pushSenders[platform].listPushes(token);
    }
    return { token, receivePushes };
  }

  /** Returns, in seconds, how long each queued job waits after it was queued. */
  async function listRetryDelays() {
    const { rows } = await dependencies.pool.query(
      'select extract(epoch from start_after - created_on) as seconds from pgboss.job',
    );
    return rows.map(({ seconds }) => seconds);
  }

  /** pg-boss follows PostgreSQL's clock, which the test clock does not move. */
  async function skipRetryDelays() {
    await dependencies.pool.query('update pgboss.job set start_after = created_on');
  }

  return {
    runDueJobs,
    listRetryDelays,
    skipRetryDelays,
    createTestDevice,
    runMaintenance: () => runMaintenance(dependencies),
  };
}
