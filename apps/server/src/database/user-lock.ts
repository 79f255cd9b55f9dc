import type { PoolClient } from 'pg';

import { requireRecord } from '../http/api-error';
import { queryOptionalRow } from './query';

/**
 * Serialises the transactions that change one user's records. Take it before any other row lock, so that the lock
 * order is the same everywhere. `no key update` still lets other transactions insert rows that reference the user.
 */
export async function lockUser(client: PoolClient, userId: string): Promise<void> {
  const row = await queryOptionalRow(
    client,
    `select id
     from users
     where id = $1
     for no key update`,
    [userId],
  );
  requireRecord(row, 'userId', userId);
}
