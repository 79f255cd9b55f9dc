import { setTimeout } from 'node:timers/promises';

import type { Deployment } from './deployment';
import type { RetryingClient } from './retrying-client';
import type { Service } from './services/service';
import { waitUntil } from './wait-until';

const OUTAGE_DURATION_MS = 5_000;
const WRITES_BETWEEN_FAULTS = 500;

interface Fault {
  name: string;
  service: Service;
  stopSignal?: NodeJS.Signals;
}

function listFaults({ instances, postgres, mailServer, pushServer, photoServer }: Deployment): Fault[] {
  const pushService: Service = {
    start: async () => void (await pushServer.startListening()),
    stop: async () => pushServer.stopListening(),
  };
  return [
    { name: 'Kill the first instance', service: instances[0], stopSignal: 'SIGKILL' },
    { name: 'Restart PostgreSQL', service: postgres },
    { name: 'Stop the mail server', service: mailServer },
    { name: 'Stop the push server', service: pushService },
    { name: 'Kill SeaweedFS', service: photoServer },
    // An immediate shutdown skips the checkpoint, so the next start recovers from the write-ahead log.
    { name: 'Crash PostgreSQL', service: postgres, stopSignal: 'SIGQUIT' },
    { name: 'Restart the first instance gracefully', service: instances[0] },
  ];
}

async function waitForWrites(client: RetryingClient, signal: AbortSignal): Promise<void> {
  const expectedCount = client.writeCount + WRITES_BETWEEN_FAULTS;
  await waitUntil(`writeCount=${expectedCount}`, async () => {
    signal.throwIfAborted();
    return client.writeCount >= expectedCount;
  });
}

/** Stops and restarts one server at a time, while `client` is writing. */
export async function injectFaults(deployment: Deployment, client: RetryingClient, signal: AbortSignal): Promise<void> {
  await waitForWrites(client, signal);
  for (const { name, service, stopSignal } of listFaults(deployment)) {
    const previousRetryCount = client.retriedStatuses.length;
    await service.stop(stopSignal);
    await setTimeout(OUTAGE_DURATION_MS);
    await service.start();
    await waitForWrites(client, signal);
    console.log(`${name}: ${client.retriedStatuses.length - previousRetryCount} retries`);
  }
}
