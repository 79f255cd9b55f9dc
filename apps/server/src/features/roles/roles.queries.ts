import { executeStatement, queryRow, type Database } from '../../database/query';

export async function isOperator(database: Database, email: string): Promise<boolean> {
  const row = await queryRow<{ exists: boolean }>(database, 'select exists (select from operators where email = $1)', [
    email,
  ]);
  return row.exists;
}

export async function canManagePlace(database: Database, email: string, placeId: string): Promise<boolean> {
  const row = await queryRow<{ canManage: boolean }>(
    database,
    `select exists (select from place_staff where email = $1 and place_id = $2)
         or exists (select from operators where email = $1) as "canManage"`,
    [email, placeId],
  );
  return row.canManage;
}

export async function grantOperator(database: Database, email: string): Promise<void> {
  await executeStatement(database, 'insert into operators (email) values ($1) on conflict do nothing', [email]);
}
