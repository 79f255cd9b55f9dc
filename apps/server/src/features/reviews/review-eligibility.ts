import { getNextReviewTime, isWithinVerificationWindow, REVIEW_LIMITS, type ReviewEligibility } from '@semt/domain';

import type { Database } from '../../database/query';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/api-error';
import { findActivePlaceExtent, findVerificationTime } from '../verifications/verifications.queries';
import { findLatestReview, findReview } from './reviews.queries';

export async function hasFreshVerification(
  database: Database,
  userId: string,
  placeId: string,
  now: Date,
): Promise<boolean> {
  const verifiedAt = await findVerificationTime(database, userId, placeId);
  return verifiedAt !== undefined && isWithinVerificationWindow(verifiedAt, now);
}

export async function assertReviewAllowed(
  database: Database,
  userId: string,
  placeId: string,
  now: Date,
): Promise<void> {
  requireRecord(await findActivePlaceExtent(database, placeId), 'placeId', placeId);
  const latestReview = await findLatestReview(database, userId, placeId);
  const nextReviewAt = latestReview && getNextReviewTime(latestReview.createdAt, now)?.toISOString();
  if (nextReviewAt) {
    throw new ApiError(
      'review_too_soon',
      `placeId=${placeId} allows one review per ${REVIEW_LIMITS.intervalDays} days, nextReviewAt=${nextReviewAt}`,
      { nextReviewAt },
    );
  }
}

export async function getReviewEligibility(
  { pool, clock }: Dependencies,
  userId: string,
  placeId: string,
): Promise<ReviewEligibility> {
  const now = clock.now();
  requireRecord(await findActivePlaceExtent(pool, placeId), 'placeId', placeId);
  const latestReview = await findLatestReview(pool, userId, placeId);
  const nextReviewTime = latestReview && getNextReviewTime(latestReview.createdAt, now);
  const currentReview = nextReviewTime && (await findReview(pool, latestReview.id));
  return {
    nextReviewAt: nextReviewTime?.toISOString() ?? null,
    hasFreshVerification: await hasFreshVerification(pool, userId, placeId, now),
    currentReview: currentReview ?? null,
  };
}
