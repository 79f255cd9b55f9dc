import { executeStatement, type Database } from '../../database/query';
import type { Account } from '../users/users.queries';

/** Rows keyed by the user's id cascade. Rows keyed by the address have no foreign key, so they are listed here. */
export async function deleteAccountRows(database: Database, { id, email }: Account): Promise<void> {
  await executeStatement(
    database,
    `with deleted_operator as (delete from operators where email = $2),
          deleted_staff as (delete from place_staff where email = $2)
     delete from users
     where id = $1`,
    [id, email],
  );
}
