import { getIstanbulDate, type Code, type CodeStatus } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';
import { LATEST_INSTANT_CURSOR, PAGE_QUERY_LIMIT, type InstantCursor } from '../../http/paging';
import { buildCampaignSql } from '../campaigns/campaigns.queries';

/** `$1` is today's Istanbul date. */
const SELECT_CODES = `
  select id, user_id as "userId", campaign_id as "campaignId", value, held_points as "heldPoints", status,
         created_at as "createdAt", expires_at as "expiresAt", redeemed_at as "redeemedAt",
         redeemed_place_id as "redeemedPlaceId",
         (select ${buildCampaignSql('$1')} from campaigns where campaigns.id = codes.campaign_id) as campaign
  from codes`;

export interface NewCode {
  userId: string;
  campaignId: string;
  heldPoints: number;
  createdAt: Date;
  expiresAt: Date;
  remindAt: Date | null;
}

export function findUserCode(database: Database, userId: string, codeId: string, now: Date): Promise<Code | undefined> {
  return queryOptionalRow<Code>(
    database,
    `${SELECT_CODES}
     where id = $2 and user_id = $3`,
    [getIstanbulDate(now), codeId, userId],
  );
}

export function findCodeById(database: Database, codeId: string, now: Date): Promise<Code | undefined> {
  return queryOptionalRow<Code>(database, `${SELECT_CODES} where id = $2`, [getIstanbulDate(now), codeId]);
}

export function findCodeOwner(database: Database, codeValue: string): Promise<Pick<Code, 'id' | 'userId'> | undefined> {
  return queryOptionalRow<Pick<Code, 'id' | 'userId'>>(
    database,
    `select id, user_id as "userId"
     from codes
     where value = $1`,
    [codeValue],
  );
}

export function listUserCodes(
  database: Database,
  userId: string,
  statuses: CodeStatus[] | undefined,
  now: Date,
  after: InstantCursor = LATEST_INSTANT_CURSOR,
): Promise<Code[]> {
  return queryRows<Code>(
    database,
    `${SELECT_CODES}
     where user_id = $2
       and ($3::text[] is null or status = any($3))
       and (created_at, id) < ($4, $5)
     order by created_at desc, id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [getIstanbulDate(now), userId, statuses, ...after],
  );
}

/** Returns the new code's id, or undefined when another code already has `value`. */
export async function insertCode(client: PoolClient, code: NewCode, value: string): Promise<string | undefined> {
  const row = await queryOptionalRow<{ id: string }>(
    client,
    `insert into codes (user_id, campaign_id, value, held_points, created_at, expires_at, remind_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (value) do nothing
     returning id`,
    [code.userId, code.campaignId, value, code.heldPoints, code.createdAt, code.expiresAt, code.remindAt],
  );
  return row?.id;
}

export async function markCodeCancelled(client: PoolClient, codeId: string): Promise<void> {
  await executeStatement(
    client,
    `update codes
     set status = 'cancelled'
     where id = $1`,
    [codeId],
  );
}

export async function markCodeRedeemed(client: PoolClient, codeId: string, placeId: string, now: Date): Promise<void> {
  await executeStatement(
    client,
    `update codes
     set status = 'redeemed', redeemed_place_id = $2, redeemed_at = $3
     where id = $1`,
    [codeId, placeId, now],
  );
}
