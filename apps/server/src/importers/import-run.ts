import type { Pool, PoolClient } from 'pg';

import { executeStatement } from '../database/query';
import { runInTransaction } from '../database/transaction';
import { ImportError } from './import-file';

export interface ImportOptions {
  /** `fraction` runs from 0 to 1 over the whole import. */
  reportProgress: (fraction: number, step: string) => void;
  allowRemovals?: boolean;
}

const MAX_LOSS_SHARE = 0.1;
const ALWAYS_ALLOWED_LOSS_COUNT = 10;

export function isLargeLoss(lostCount: number, totalCount: number): boolean {
  return lostCount > Math.max(ALWAYS_ALLOWED_LOSS_COUNT, totalCount * MAX_LOSS_SHARE);
}

/** A well-formed file can still hold only a part of the city. */
export function assertFewRemovals(
  subject: string,
  removedCount: number,
  storedCount: number,
  { allowRemovals }: ImportOptions,
): void {
  if (!allowRemovals && isLargeLoss(removedCount, storedCount)) {
    throw new ImportError(
      subject,
      `The input looks partial: it lacks ${removedCount} of the ${storedCount} imported earlier. ` +
        'Import the complete data in one run, or pass --allow-removals',
    );
  }
}

/** Runs `operation` in one transaction, then renews the planner's statistics. */
export async function runImport<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(pool, async (client) => {
    // Two imports at once would both add each new place.
    await executeStatement(client, `select pg_advisory_xact_lock(hashtext('import'))`);
    return operation(client);
  });
  await pool.query('analyze');
  return result;
}
