import type { Code } from '@semt/domain';
import type { PoolClient } from 'pg';

import { queryRow, queryRows, type Database } from '../../database/query';

const MAINTENANCE_BATCH_SIZE = 1000;

type ExpiredCode = Pick<Code, 'id' | 'userId' | 'campaignId' | 'heldPoints'>;

interface CodeReminder {
  codeId: string;
  userId: string;
  campaignTitle: string;
}

export async function hasOverdueCode(database: Database, userId: string, now: Date): Promise<boolean> {
  const row = await queryRow<{ exists: boolean }>(
    database,
    `select exists (select from codes where user_id = $1 and status = 'active' and expires_at <= $2)`,
    [userId, now],
  );
  return row.exists;
}

export function markOverdueCodesExpired(client: PoolClient, userId: string, now: Date): Promise<ExpiredCode[]> {
  return queryRows<ExpiredCode>(
    client,
    `update codes
     set status = 'expired'
     where user_id = $1 and status = 'active' and expires_at <= $2
     returning id, user_id as "userId", campaign_id as "campaignId", held_points as "heldPoints"`,
    [userId, now],
  );
}

/** A user can repeat: with `distinct`, the planner reads every active code in user order. */
export function listUsersWithOverdueCodes(database: Database, now: Date): Promise<{ userId: string }[]> {
  return queryRows<{ userId: string }>(
    database,
    `select user_id as "userId"
     from codes
     where status = 'active' and expires_at <= $1
     order by expires_at
     limit ${MAINTENANCE_BATCH_SIZE}`,
    [now],
  );
}

/** `skip locked` leaves a code that another transaction is changing, or reminding of, to the next run. */
export function claimDueReminders(client: PoolClient, now: Date): Promise<CodeReminder[]> {
  return queryRows<CodeReminder>(
    client,
    `with due_codes as (
       select id
       from codes
       where status = 'active' and remind_at <= $1 and expires_at > $1
       limit ${MAINTENANCE_BATCH_SIZE}
       for update skip locked
     )
     update codes
     set remind_at = null
     from due_codes, campaigns
     where codes.id = due_codes.id and campaigns.id = codes.campaign_id
     returning codes.id as "codeId", codes.user_id as "userId", campaigns.title as "campaignTitle"`,
    [now],
  );
}
