import { setTimeout } from 'node:timers/promises';

import { PUSH_PLATFORMS } from '@semt/domain';
import type { Logger } from 'pino';

import type { Dependencies } from '../dependencies';
import { runDeliveryBatch } from './delivery-worker';
import { DELIVERY_QUEUES, MAINTENANCE_QUEUE } from './job-queue';
import { runMaintenance } from './maintenance';

const DELIVERY_POLL_INTERVAL_MS = 500;
const MAINTENANCE_POLL_INTERVAL_MS = 5_000;
const MAINTENANCE_INTERVAL_SECONDS = 60;

interface Worker {
  pollIntervalMs: number;
  /** Returns the number of jobs that it ran. */
  runBatch(): Promise<number>;
}

/** Every instance offers the job, and pg-boss's throttle accepts one a minute. */
async function runMaintenanceBatch(dependencies: Dependencies): Promise<number> {
  const { jobQueue } = dependencies;
  await jobQueue.sendThrottled(MAINTENANCE_QUEUE, {}, { retryLimit: 0 }, MAINTENANCE_INTERVAL_SECONDS);
  const jobs = await jobQueue.fetch(MAINTENANCE_QUEUE);
  for (const job of jobs) {
    await runMaintenance(dependencies);
    await jobQueue.complete(MAINTENANCE_QUEUE, job.id);
  }
  return jobs.length;
}

/**
 * Polls instead of calling pg-boss 10's `work` or `schedule`: they do not await a job's completion, so a PostgreSQL
 * restart during a job would end the process with an unhandled rejection.
 */
async function runWorker({ pollIntervalMs, runBatch }: Worker, logger: Logger, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const jobCount = await runBatch().catch((error: unknown) => logger.error({ error }, 'Job batch failed'));
    if (!jobCount) {
      await setTimeout(pollIntervalMs, undefined, { signal }).catch(() => undefined);
    }
  }
}

/** Starts delivery and maintenance. The returned function waits for the running jobs; call it before ending the pool. */
export async function startJobWorkers(dependencies: Dependencies): Promise<() => Promise<void>> {
  const { jobQueue, logger, pushSenders } = dependencies;
  await jobQueue.start();

  const workers: Worker[] = [
    { pollIntervalMs: MAINTENANCE_POLL_INTERVAL_MS, runBatch: () => runMaintenanceBatch(dependencies) },
    ...DELIVERY_QUEUES.map((queue) => ({
      pollIntervalMs: DELIVERY_POLL_INTERVAL_MS,
      runBatch: () => runDeliveryBatch(dependencies, queue),
    })),
  ];
  const abortController = new AbortController();
  const workerRuns = workers.map((worker) => runWorker(worker, logger, abortController.signal));

  return async function stopJobWorkers() {
    abortController.abort();
    await Promise.all(workerRuns);
    await jobQueue.stop();
    await Promise.all(PUSH_PLATFORMS.map((platform) => pushSenders[platform]?.closeConnection?.()));
  };
}
