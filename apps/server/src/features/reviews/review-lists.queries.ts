import type { ReviewSummary } from '@semt/domain';

import { queryOptionalRow, queryRows, type Database } from '../../database/query';
import { LATEST_INSTANT_CURSOR, PAGE_QUERY_LIMIT, type InstantCursor } from '../../http/paging';
import { PLACE_NAME_COLUMNS, REVIEW_COLUMNS, type PlaceNames, type ReviewRow } from './review-columns';

export function listVisibleReviewRows(
  database: Database,
  placeId: string,
  viewerId: string | undefined,
  cursor: InstantCursor = LATEST_INSTANT_CURSOR,
): Promise<ReviewRow[]> {
  return queryRows<ReviewRow>(
    database,
    `select ${REVIEW_COLUMNS}
     from reviews
     where place_id = $1
       and status = 'visible'
       and user_id <> all(array(select blocked_user_id from user_blocks where user_blocks.user_id = $2))
       and (created_at, id) < ($3, $4)
     order by created_at desc, id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [placeId, viewerId, ...cursor],
  );
}

export function listUserReviewRows(
  database: Database,
  userId: string,
  cursor: InstantCursor = LATEST_INSTANT_CURSOR,
): Promise<(ReviewRow & PlaceNames)[]> {
  return queryRows<ReviewRow & PlaceNames>(
    database,
    `select ${REVIEW_COLUMNS}, ${PLACE_NAME_COLUMNS}
     from reviews
     where user_id = $1 and status <> 'deleted' and (created_at, id) < ($2, $3)
     order by created_at desc, id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [userId, ...cursor],
  );
}

export function findReviewSummary(database: Database, placeId: string): Promise<ReviewSummary | undefined> {
  return queryOptionalRow<ReviewSummary>(
    database,
    `select star_counts as "starCounts"
     from places
     where id = $1`,
    [placeId],
  );
}
