import type { PointTransaction, PointTransactionType } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../../database/query';
import { PAGE_QUERY_LIMIT } from '../../http/paging';

export interface LedgerEntry {
  userId: string;
  type: PointTransactionType;
  amount: number;
  /** The id of the review, reservation or code, or the date of a streak day. */
  sourceId: string;
  campaignId?: string;
  placeId?: string;
}

/** Returns false when the ledger already has a row of this type and source. */
export async function insertLedgerEntry(client: PoolClient, entry: LedgerEntry, now: Date): Promise<boolean> {
  const rowCount = await executeStatement(
    client,
    `insert into point_transactions (user_id, type, amount, source_id, campaign_id, place_id, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict do nothing`,
    [entry.userId, entry.type, entry.amount, entry.sourceId, entry.campaignId, entry.placeId, now],
  );
  return rowCount === 1;
}

export async function adjustBalance(
  client: PoolClient,
  userId: string,
  availableDelta: number,
  lifetimeDelta: number,
): Promise<void> {
  await executeStatement(
    client,
    `insert into point_balances (user_id, available_points, lifetime_points)
     values ($1, $2, $3)
     on conflict (user_id) do update
     set available_points = point_balances.available_points + excluded.available_points,
         lifetime_points = point_balances.lifetime_points + excluded.lifetime_points`,
    [userId, availableDelta, lifetimeDelta],
  );
}

export async function getAvailablePoints(client: PoolClient, userId: string): Promise<number> {
  const balance = await queryOptionalRow<{ availablePoints: number }>(
    client,
    `select available_points as "availablePoints"
     from point_balances
     where user_id = $1`,
    [userId],
  );
  return balance?.availablePoints ?? 0;
}

export async function sumPointsOfSource(client: PoolClient, userId: string, sourceId: string): Promise<number> {
  const { points } = await queryRow<{ points: number }>(
    client,
    `select coalesce(sum(amount), 0) as points
     from point_transactions
     where user_id = $1 and source_id = $2`,
    [userId, sourceId],
  );
  return points;
}

export function deleteReviewReversal(
  client: PoolClient,
  userId: string,
  reviewId: string,
): Promise<{ amount: number } | undefined> {
  return queryOptionalRow<{ amount: number }>(
    client,
    `delete from point_transactions
     where user_id = $1 and source_id = $2 and type = 'reviewReversal'
     returning amount`,
    [userId, reviewId],
  );
}

export async function convertHoldToSpend(client: PoolClient, userId: string, codeId: string): Promise<void> {
  await executeStatement(
    client,
    `update point_transactions
     set type = 'codeSpend'
     where user_id = $1 and source_id = $2 and type = 'codeHold'`,
    [userId, codeId],
  );
}

export function listLedgerEntries(
  database: Database,
  userId: string,
  beforeId: number = Number.MAX_SAFE_INTEGER,
): Promise<PointTransaction[]> {
  return queryRows<PointTransaction>(
    database,
    `select entry.id::text, entry.user_id as "userId", entry.type, entry.amount, entry.campaign_id as "campaignId",
            (select title from campaigns where id = entry.campaign_id) as "campaignTitle",
            (select name from places where id = entry.place_id) as "placeName",
            entry.created_at as "createdAt"
     from point_transactions as entry
     where entry.user_id = $1 and entry.id < $2
     order by entry.id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [userId, beforeId],
  );
}
