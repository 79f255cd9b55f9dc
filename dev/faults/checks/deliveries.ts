import { DELIVERY_QUEUES } from '@semt/server/jobs/job-queue';

import type { CheckResult } from '../../bench/harness/bench-context';
import type { Deployment } from '../deployment';
import { waitUntil } from '../wait-until';
import { checkCount } from './check-count';

/** One for the confirmation and one for the completion. */
const PUSHES_PER_VISIT = 2;

/** Delivery is at least once: a fault between sending a message and deleting its job repeats the message. */
function checkMessages(name: string, messages: unknown[], expectedCount: number): CheckResult {
  const distinctCount = new Set(messages.map((message) => JSON.stringify(message))).size;
  const result = checkCount(name, distinctCount, expectedCount);
  return { ...result, detail: `${result.detail}, ${messages.length - distinctCount} repeated` };
}

export async function checkDeliveries(
  { pool, pushServer, mailServer }: Deployment,
  visitCount: number,
): Promise<CheckResult[]> {
  await waitUntil('the delivery queues are empty', async () => {
    const { rowCount } = await pool.query('select from pgboss.job where name = any($1) limit 1', [DELIVERY_QUEUES]);
    return rowCount === 0;
  });
  const pushes = pushServer.requests.map(({ path, body }) => ({ path, body }));
  return [
    checkMessages('Each push was sent', pushes, PUSHES_PER_VISIT * visitCount),
    checkMessages('Each mail to staff was sent', mailServer.mails, visitCount),
  ];
}
