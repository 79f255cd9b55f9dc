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

  return { runDueJobs, createTestDevice, runMaintenance: () => runMaintenance(dependencies) };
}
