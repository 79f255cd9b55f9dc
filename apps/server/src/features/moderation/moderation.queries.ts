import type { ModeratedReview, ModerateReviewBody, Review } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/query';
import {
  EARLIEST_INSTANT_CURSOR,
  LATEST_INSTANT_CURSOR,
  PAGE_QUERY_LIMIT,
  type InstantCursor,
} from '../../http/paging';
import { PLACE_NAME_COLUMNS, REVIEW_COLUMNS, type PlaceNames, type ReviewRow } from '../reviews/review-columns';

type ModeratedReviewRow = ReviewRow & PlaceNames & Pick<ModeratedReview, 'causes' | 'reports'>;

export interface ReviewReport {
  reviewId: string;
  userId: string;
  reason: string;
}

const MODERATED_REVIEW_COLUMNS = `
  ${REVIEW_COLUMNS}, ${PLACE_NAME_COLUMNS}, moderation_causes as causes,
  to_jsonb(array(
    select jsonb_build_object('reason', reason, 'createdAt', format_instant(review_reports.created_at))
    from review_reports
    where review_id = reviews.id
    order by review_reports.created_at desc
    limit 20
  )) as reports`;

export function listQueuedReviewRows(
  database: Database,
  status: Review['status'] | undefined,
  cursor: InstantCursor = EARLIEST_INSTANT_CURSOR,
): Promise<ModeratedReviewRow[]> {
  return queryRows<ModeratedReviewRow>(
    database,
    `select ${MODERATED_REVIEW_COLUMNS}
     from reviews
     where moderation_causes <> '{}' and ($1::text is null or status = $1) and (created_at, id) > ($2, $3)
     order by created_at, id
     limit ${PAGE_QUERY_LIMIT}`,
    [status, ...cursor],
  );
}

export function listHiddenReviewRows(
  database: Database,
  cursor: InstantCursor = LATEST_INSTANT_CURSOR,
): Promise<ModeratedReviewRow[]> {
  return queryRows<ModeratedReviewRow>(
    database,
    `select ${MODERATED_REVIEW_COLUMNS}
     from reviews
     where status = 'hidden' and (created_at, id) < ($1, $2)
     order by created_at desc, id desc
     limit ${PAGE_QUERY_LIMIT}`,
    cursor,
  );
}

/** Sets the status and takes the review out of the queue. */
export async function saveModerationDecision(
  client: PoolClient,
  reviewId: string,
  status: ModerateReviewBody['status'],
): Promise<void> {
  await executeStatement(
    client,
    `update reviews
     set status = $2, moderation_causes = '{}'
     where id = $1 and status <> 'deleted'`,
    [reviewId, status],
  );
}

export function lockVisibleReview(client: PoolClient, reviewId: string): Promise<{ authorId: string } | undefined> {
  return queryOptionalRow<{ authorId: string }>(
    client,
    `select user_id as "authorId"
     from reviews
     where id = $1 and status = 'visible'
     for no key update`,
    [reviewId],
  );
}

/** Stores the report and queues its review. A user's second report of one review changes nothing. */
export async function insertReport(
  client: PoolClient,
  { reviewId, userId, reason }: ReviewReport,
  now: Date,
): Promise<void> {
  await executeStatement(
    client,
    `with new_report as (
       insert into review_reports (review_id, user_id, reason, created_at)
       values ($1, $2, $3, $4)
       on conflict do nothing
       returning review_id
     )
     update reviews
     set moderation_causes = '{reported}'
     where id = (select review_id from new_report)`,
    [reviewId, userId, reason, now],
  );
}

export async function deleteReports(client: PoolClient, reviewId: string): Promise<void> {
  await executeStatement(client, 'delete from review_reports where review_id = $1', [reviewId]);
}
