import type { Review } from '@semt/domain';
import type { PoolClient } from 'pg';

import { awardBadges } from '../badges/badges.service';
import { awardPoints, restoreReviewPoints, reverseReviewPoints } from '../ledger/ledger.service';
import { refreshCoverPhotos } from '../photos/gallery.queries';
import { setReviewPhotoVisibility } from '../photos/review-photos.queries';
import { refreshCountedReview, type StoredReviewStatus } from './reviews.queries';

interface ReviewState extends Pick<Review, 'id' | 'userId' | 'placeId' | 'verified'> {
  status: StoredReviewStatus;
}

async function awardReviewPoints(
  client: PoolClient,
  { id, userId, placeId, verified }: ReviewState,
  now: Date,
): Promise<void> {
  await restoreReviewPoints(client, userId, id);
  await awardPoints(client, { userId, type: 'review', sourceId: id, placeId }, now);
  if (verified) {
    await awardPoints(client, { userId, type: 'verifiedBonus', sourceId: id, placeId }, now);
  }
}

/**
 * Brings the author's points and badges, and the place's rating and gallery, in line with the review's stored state.
 * It is idempotent. The caller holds the author's lock.
 */
export async function applyReviewEffects(client: PoolClient, review: ReviewState, now: Date): Promise<void> {
  const isVisible = review.status === 'visible';
  if (isVisible) {
    await awardReviewPoints(client, review, now);
    await awardBadges(client, review.userId, now);
  } else {
    await reverseReviewPoints(client, review, now);
  }

  // These lock the place's row, which all its reviewers share, so they run last.
  await refreshCountedReview(client, review.userId, review.placeId);
  const changedPhotoCount = await setReviewPhotoVisibility(client, review.id, isVisible);
  if (changedPhotoCount > 0) {
    await refreshCoverPhotos(client, [review.placeId]);
  }
}
