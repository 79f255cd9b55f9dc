import { executeStatement, queryRows, type Database } from '../../database/query';
import { LATEST_INSTANT_CURSOR, PAGE_QUERY_LIMIT, type InstantCursor } from '../../http/paging';

interface BlockedUserRow {
  id: string;
  displayName: string;
  blockedAt: string;
}

export async function insertBlock(database: Database, userId: string, blockedUserId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `insert into user_blocks (user_id, blocked_user_id, created_at)
     values ($1, $2, $3)
     on conflict do nothing`,
    [userId, blockedUserId, now],
  );
}

export async function deleteBlock(database: Database, userId: string, blockedUserId: string): Promise<void> {
  await executeStatement(
    database,
    `delete from user_blocks
     where user_id = $1 and blocked_user_id = $2`,
    [userId, blockedUserId],
  );
}

export function listBlockedUserRows(
  database: Database,
  userId: string,
  cursor: InstantCursor = LATEST_INSTANT_CURSOR,
): Promise<BlockedUserRow[]> {
  return queryRows<BlockedUserRow>(
    database,
    `select blocked_user_id as id, created_at as "blockedAt",
            (select display_name from users where users.id = blocked_user_id) as "displayName"
     from user_blocks
     where user_id = $1 and (created_at, blocked_user_id) < ($2, $3)
     order by created_at desc, blocked_user_id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [userId, ...cursor],
  );
}
