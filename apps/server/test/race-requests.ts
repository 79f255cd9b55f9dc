import { vi } from 'vitest';

import { runInTransaction } from '../src/database/transaction';

async function countBlockedConnections(pool) {
  const { rowCount } = await pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

export async function waitForBlockedConnections(pool, expectedCount) {
  await vi.waitUntil(async () => (await countBlockedConnections(pool)) === expectedCount, { timeout: 8000 });
}

/** Blocks writes to `tableName` until every request waits for a lock, and returns their statuses in ascending order. */
export async function raceRequests(pool, tableName, requests) {
  let pendingResponses;
  await runInTransaction(pool, async (client) => {
    await client.query(`lock table ${tableName} in share mode`);
    pendingResponses = Promise.all(requests);
    await waitForBlockedConnections(pool, requests.length);
  });
  const responses = await pendingResponses;
  return responses.map(({ status }) => status).sort();
}
