import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow } from '../../database/query';

export interface IdempotencyScope {
  userId: string;
  operation: 'reservation' | 'review' | 'code' | 'route' | 'redemption' | 'place' | 'campaign';
  idempotencyKey: string | undefined;
}

/** Makes a concurrent request with the same key wait until this transaction has stored its record id. */
export async function lockIdempotencyKey(
  client: PoolClient,
  { userId, operation, idempotencyKey }: IdempotencyScope,
): Promise<void> {
  await executeStatement(client, 'select pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `${userId}:${operation}:${idempotencyKey}`,
  ]);
}

export async function findRecordId(
  client: PoolClient,
  { userId, operation, idempotencyKey }: IdempotencyScope,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ recordId: string }>(
    client,
    `select record_id as "recordId"
     from idempotency_keys
     where user_id = $1 and operation = $2 and key = $3`,
    [userId, operation, idempotencyKey],
  );
  return row?.recordId;
}

export async function insertRecordId(
  client: PoolClient,
  { userId, operation, idempotencyKey }: IdempotencyScope,
  recordId: string,
): Promise<void> {
  await executeStatement(
    client,
    `insert into idempotency_keys (user_id, operation, key, record_id)
     values ($1, $2, $3, $4)`,
    [userId, operation, idempotencyKey, recordId],
  );
}
