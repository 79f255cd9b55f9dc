import type { OwnReview, Page, Review, ReviewSummary } from '@semt/domain';

import type { Database } from '../../database/query';
import { requireRecord } from '../../http/api-error';
import { decodeCursor, instantCursorSchema } from '../../http/paging';
import { createReviewPage } from './review-columns';
import { findReviewSummary, listUserReviewRows, listVisibleReviewRows } from './review-lists.queries';

export async function getReviewSummary(database: Database, placeId: string): Promise<ReviewSummary> {
  return requireRecord(await findReviewSummary(database, placeId), 'placeId', placeId);
}

export async function listPlaceReviews(
  database: Database,
  placeId: string,
  viewerId: string | undefined,
  cursor: string | undefined,
): Promise<Page<Review>> {
  const rows = await listVisibleReviewRows(database, placeId, viewerId, decodeCursor(instantCursorSchema, cursor));
  if (rows.length === 0) {
    // Answers 404 for an unknown place.
    await getReviewSummary(database, placeId);
  }
  return createReviewPage(rows);
}

export async function listOwnReviews(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<OwnReview>> {
  return createReviewPage(await listUserReviewRows(database, userId, decodeCursor(instantCursorSchema, cursor)));
}
