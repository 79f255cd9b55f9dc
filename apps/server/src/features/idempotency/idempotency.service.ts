import type { PoolClient } from 'pg';

import { findRecordId, insertRecordId, lockIdempotencyKey, type IdempotencyScope } from './idempotency.queries';

/**
 * Runs `createRecord` and returns the new record's id or, for a repeated key, returns the id from the first request.
 * Call it first in the transaction, and take row locks inside `createRecord`.
 */
export async function createRecordOnce(
  client: PoolClient,
  scope: IdempotencyScope,
  createRecord: () => Promise<string>,
): Promise<string> {
  if (scope.idempotencyKey === undefined) {
    return createRecord();
  }

  await lockIdempotencyKey(client, scope);
  const existingRecordId = await findRecordId(client, scope);
  if (existingRecordId) {
    return existingRecordId;
  }
  const recordId = await createRecord();
  await insertRecordId(client, scope, recordId);
  return recordId;
}
