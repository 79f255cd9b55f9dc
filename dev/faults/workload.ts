import { setTimeout } from 'node:timers/promises';

import type { Deployment } from './deployment';
import { injectFaults } from './faults';
import type { Participants } from './participants';
import type { RetryingClient } from './retrying-client';
import { performVisit, type Visit } from './visit';

const WORKER_COUNT = 12;
/** Bounds the load, so that the planned visits outlast the faults on a fast computer too. */
const MIN_VISIT_DURATION_MS = 750;

/** Performs visits concurrently until the last fault is over, and returns them. */
export async function runWorkloadWithFaults(
  deployment: Deployment,
  client: RetryingClient,
  { explorers, venues }: Participants,
): Promise<Visit[]> {
  const plans = explorers.flatMap((explorer, slotIndex) => venues.map((venue) => ({ explorer, venue, slotIndex })));
  const remainingPlans = plans.values();
  const visits: Visit[] = [];
  const abortController = new AbortController();

  async function runWorker(workerIndex: number): Promise<void> {
    // Staggered workers keep requests in flight at every moment.
    await setTimeout((workerIndex / WORKER_COUNT) * MIN_VISIT_DURATION_MS);
    for (const plan of remainingPlans) {
      const [visit] = await Promise.all([performVisit(client, plan), setTimeout(MIN_VISIT_DURATION_MS)]);
      visits.push(visit);
      if (abortController.signal.aborted) {
        return;
      }
    }
    throw new Error(`All planCount=${plans.length} visits ended before the last fault`);
  }

  const tasks = [
    injectFaults(deployment, client, abortController.signal),
    ...Array.from({ length: WORKER_COUNT }, (_, workerIndex) => runWorker(workerIndex)),
  ];
  try {
    await Promise.race(tasks);
  } finally {
    abortController.abort();
    await Promise.allSettled(tasks);
  }
  await Promise.all(tasks);
  return visits;
}
