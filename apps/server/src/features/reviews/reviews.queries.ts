import type { ModerationCause, Review } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../../database/query';
import { mapReviewRow, REVIEW_COLUMNS, type ReviewRow } from './review-columns';

export type StoredReviewStatus = Review['status'] | 'deleted';

interface NewReview extends Pick<Review, 'userId' | 'placeId' | 'stars' | 'text' | 'tags' | 'status' | 'verified'> {
  causes: ModerationCause[];
}

interface LatestReview {
  id: string;
  status: StoredReviewStatus;
  createdAt: string;
}

export async function insertReview(client: PoolClient, review: NewReview, now: Date): Promise<string> {
  const { userId, placeId, stars, text, tags, status, causes, verified } = review;
  const { id } = await queryRow<{ id: string }>(
    client,
    `insert into reviews (user_id, place_id, stars, text, tags, status, moderation_causes, is_verified, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     returning id`,
    [userId, placeId, stars, text, tags, status, causes, verified, now],
  );
  return id;
}

export async function findReview(database: Database, reviewId: string): Promise<Review | undefined> {
  const row = await queryOptionalRow<ReviewRow>(
    database,
    `select ${REVIEW_COLUMNS}
     from reviews
     where id = $1 and status <> 'deleted'`,
    [reviewId],
  );
  return row && mapReviewRow(row);
}

/** Returns the user's latest review of the place, even a deleted one. */
export function findLatestReview(
  database: Database,
  userId: string,
  placeId: string,
): Promise<LatestReview | undefined> {
  return queryOptionalRow<LatestReview>(
    database,
    `select id, status, created_at as "createdAt"
     from reviews
     where user_id = $1 and place_id = $2
     order by created_at desc
     limit 1`,
    [userId, placeId],
  );
}

/** Counts deleted reviews too. `end` is exclusive. */
export async function countReviewsBetween(database: Database, userId: string, start: Date, end: Date): Promise<number> {
  const { reviewCount } = await queryRow<{ reviewCount: number }>(
    database,
    `select count(*) as "reviewCount"
     from reviews
     where user_id = $1 and created_at >= $2 and created_at < $3`,
    [userId, start, end],
  );
  return reviewCount;
}

export async function listReviewedPlaceIds(database: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ placeId: string }>(
    database,
    `select distinct place_id as "placeId"
     from reviews
     where user_id = $1`,
    [userId],
  );
  return rows.map((row) => row.placeId);
}

export async function markReviewVerified(client: PoolClient, reviewId: string): Promise<void> {
  await executeStatement(client, 'update reviews set is_verified = true where id = $1', [reviewId]);
}

export async function markReviewDeleted(client: PoolClient, reviewId: string): Promise<void> {
  await executeStatement(
    client,
    `update reviews
     set status = 'deleted', text = '', tags = '{}', moderation_causes = '{}', is_counted = false
     where id = $1`,
    [reviewId],
  );
}

// Sorting by status, where a filter would do, keeps the planner off the index of all the place's visible reviews.
const CANDIDATE_REVIEW_ID = `(
  select id
  from reviews
  where user_id = $1 and place_id = $2
  order by status = 'visible' desc, created_at desc
  limit 1
)`;

/** Makes the user's latest visible review of the place the counted one. A trigger adjusts the place's counters. */
export async function refreshCountedReview(client: PoolClient, userId: string, placeId: string): Promise<void> {
  // Two statements, because the unique index on counted reviews is checked row by row.
  await executeStatement(
    client,
    `update reviews
     set is_counted = false
     where user_id = $1 and place_id = $2 and is_counted and (status <> 'visible' or id <> ${CANDIDATE_REVIEW_ID})`,
    [userId, placeId],
  );
  await executeStatement(
    client,
    `update reviews
     set is_counted = true
     where id = ${CANDIDATE_REVIEW_ID} and status = 'visible' and not is_counted`,
    [userId, placeId],
  );
}

export async function deleteReviewRows(client: PoolClient, userId: string): Promise<void> {
  await executeStatement(client, 'delete from reviews where user_id = $1', [userId]);
}
