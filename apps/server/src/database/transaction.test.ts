import { expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { runInTransaction } from './transaction';

const { pool } = await startTestServer();

it('commits both transactions of a deadlock', async () => {
  const lockedKeys = new Set();
  function lockBothKeys(firstKey, secondKey) {
    return runInTransaction(pool, async (client) => {
      await client.query('select pg_advisory_xact_lock($1)', [firstKey]);
      lockedKeys.add(firstKey);
      await vi.waitUntil(() => lockedKeys.has(secondKey), { timeout: 8000 });
      await client.query('select pg_advisory_xact_lock($1)', [secondKey]);
      return 'committed';
    });
  }

  expect(await Promise.all([lockBothKeys(1, 2), lockBothKeys(2, 1)])).toEqual(['committed', 'committed']);
});

it.each([
  ['deadlock_detected', 3],
  ['unique_violation', 1],
])('rejects a persistent %s after %i attempts', async (conditionName, expectedAttemptCount) => {
  const operation = vi.fn((client) => client.query(`do $$ begin raise ${conditionName}; end $$`));

  await expect(runInTransaction(pool, operation)).rejects.toThrow(conditionName);

  expect(operation).toHaveBeenCalledTimes(expectedAttemptCount);
});
