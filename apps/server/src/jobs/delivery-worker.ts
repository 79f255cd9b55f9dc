import { compareAsc } from 'date-fns/compareAsc';
import type PgBoss from 'pg-boss';

import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { deliverPush } from '../features/push/push.service';
import { createJobId, queueDelivery, type Delivery, type DeliveryMessages } from './delivery';
import { createJobDatabase, type DeliveryQueue } from './job-queue';
import { RetryLaterError } from './retry-later-error';

const FIRST_RETRY_DELAY_SECONDS = 5;
const MAX_BACKOFF_SECONDS = 15 * 60;
/** About two days at the longest backoff. */
const MAX_FAILURE_COUNT = 200;

interface DeliveryHandler<Queue extends DeliveryQueue> {
  batchSize: number;
  deliver(dependencies: Dependencies, recipient: string, message: DeliveryMessages[Queue]): Promise<void>;
}

const DELIVERY_HANDLERS: { [Queue in DeliveryQueue]: DeliveryHandler<Queue> } = {
  'push-ios': { batchSize: 200, deliver: deliverPush },
  'push-android': { batchSize: 200, deliver: deliverPush },
  mail: { batchSize: 10, deliver: ({ mailer }, to, message) => mailer.sendMail({ ...message, to }) },
  'apple-revocation': {
    batchSize: 10,
    deliver: async ({ appleClient, clock }, refreshToken) => appleClient?.revokeRefreshToken(refreshToken, clock.now()),
  },
};

/** Replaces the job with a later one, because pg-boss's own retry cannot take its delay from a response. */
async function scheduleRetry(
  { pool, jobQueue, logger }: Dependencies,
  job: PgBoss.Job<Delivery>,
  error: unknown,
): Promise<void> {
  const failureCount = (job.data.failureCount ?? 0) + 1;
  const backoffSeconds = Math.min(FIRST_RETRY_DELAY_SECONDS * 2 ** (failureCount - 1), MAX_BACKOFF_SECONDS);
  const serviceError = error instanceof RetryLaterError ? error : undefined;
  const delaySeconds = Math.max(backoffSeconds, serviceError?.minDelaySeconds ?? 0);
  const logFields = { error, reason: serviceError?.message, queue: job.name, failureCount };

  await runInTransaction(pool, async (client) => {
    await jobQueue.deleteJob(job.name, job.id, { db: createJobDatabase(client) });
    if (failureCount < MAX_FAILURE_COUNT) {
      // Keeping the id leaves one retry even when two instances ran the job after its timeout.
      await queueDelivery(jobQueue, client, { ...job.data, failureCount }, { id: job.id, startAfter: delaySeconds });
      logger.warn({ ...logFields, delaySeconds }, 'Delivery failed and will be retried');
    } else {
      logger.error(logFields, 'Delivery failed and was abandoned');
    }
  });
}

async function assertNoPrecedingJob({ jobQueue }: Dependencies, { queue, recipient, order }: Delivery): Promise<void> {
  for (const key of order?.precedingKeys ?? []) {
    if (await jobQueue.getJobById(queue, createJobId(recipient, key))) {
      throw new RetryLaterError('A preceding message to the recipient is still queued', 0);
    }
  }
}

async function runDeliveryJob<Queue extends DeliveryQueue>(
  dependencies: Dependencies,
  job: PgBoss.Job<Delivery<Queue>>,
): Promise<void> {
  const { queue, recipient, message } = job.data;
  try {
    await assertNoPrecedingJob(dependencies, job.data);
    await DELIVERY_HANDLERS[queue].deliver(dependencies, recipient, message);
  } catch (error) {
    return scheduleRetry(dependencies, job, error);
  }
  // A completed job would keep its message in pg-boss's tables after the account is deleted.
  await dependencies.jobQueue.deleteJob(queue, job.id);
}

/** Runs one batch of due jobs, in order for each recipient and otherwise in parallel. Returns the job count. */
export async function runDeliveryBatch(dependencies: Dependencies, queue: DeliveryQueue): Promise<number> {
  const { batchSize } = DELIVERY_HANDLERS[queue];
  const jobs = await dependencies.jobQueue.fetch<Delivery>(queue, { batchSize, includeMetadata: true });
  jobs.sort((first, second) => compareAsc(first.createdOn, second.createdOn));

  const lastRunByRecipient = new Map<string, Promise<void>>();
  for (const job of jobs) {
    const previousRun = lastRunByRecipient.get(job.data.recipient) ?? Promise.resolve();
    const run = previousRun.then(() => runDeliveryJob(dependencies, job));
    lastRunByRecipient.set(job.data.recipient, run);
  }
  await Promise.all(lastRunByRecipient.values());
  return jobs.length;
}
