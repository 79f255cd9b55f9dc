import type { PoolClient } from 'pg';

import { executeStatement, type Database } from '../../database/query';
import type { Account } from '../users/users.queries';

/** Runs one deletion at a time: two users' cascades could lock shared rows, such as mutual blocks, in opposite orders. */
export async function lockAccountDeletion(client: PoolClient): Promise<void> {
  await executeStatement(client, `select pg_advisory_xact_lock(hashtextextended('accountDeletion', 0))`);
}

/** Rows keyed by the user's id cascade. Rows keyed by the address have no foreign key, so they are listed here. */
export async function deleteAccountRows(database: Database, { id, email }: Account): Promise<void> {
  await executeStatement(
    database,
    `with deleted_operator as (delete from operators where email = $2),
          deleted_staff as (delete from place_staff where email = $2),
          deleted_mail as (delete from pgboss.job where name = 'mail' and data ->> 'recipient' = $2)
     delete from users
     where id = $1`,
    [id, email],
  );
}
