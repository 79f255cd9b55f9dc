import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** Calls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Promise<Result | false | undefined>,
): Promise<Result> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Exceeded timeoutMs=${TIMEOUT_MS} while waiting until ${description}`);
}
