import { randomUUID } from 'node:crypto';

import {
  calculateReviewPoints,
  EARNED_POINTS,
  findLocationFailure,
  getNextReviewTime,
  isWithinVerificationWindow,
  type CreateReviewBody,
  type LocationReading,
  type OwnReview,
  type Place,
  type ReviewEligibility,
  type Verification,
} from '@semt/domain';
import { findModerationCauses } from '@semt/server/features/moderation/text-moderation';
import { ApiError, requireRecord } from '@semt/server/http/api-error';

import type { FakeData } from '../fake-data';
import { getUploadedPhoto } from './photos';
import { getPlace } from './places';
import { addPointTransaction } from './rewards';

export function listVisibleReviews(data: FakeData, place: Place): OwnReview[] {
  return data.reviews.filter(({ placeId, status }) => placeId === place.id && status === 'visible');
}

function updateRating(data: FakeData, place: Place): void {
  const reviews = listVisibleReviews(data, place);
  place.ratingCount = reviews.length;
  place.ratingAvg = reviews.reduce((sum, { stars }) => sum + stars, 0) / Math.max(reviews.length, 1);
}

/** Adds another user's visible 5-star review as the newest, unless `fields` says otherwise. It awards no points. */
export function addReview(data: FakeData, place: Place, fields: Partial<OwnReview> = {}): OwnReview {
  const review: OwnReview = {
    id: randomUUID(),
    userId: randomUUID(),
    authorName: 'Ece',
    placeId: place.id,
    placeName: place.name,
    placeEnglishName: place.englishName,
    stars: 5,
    text: 'Good coffee and a calm garden.',
    tags: [],
    photos: fields.gallery?.map(({ url }) => url) ?? [],
    gallery: [],
    verified: false,
    status: 'visible',
    createdAt: data.clock.now().toISOString(),
    ...fields,
  };
  data.reviews.unshift(review);
  if (review.userId === data.user.id) {
    data.reviewTimes.set(place.id, review.createdAt);
  }
  updateRating(data, place);
  return review;
}

function findLatestOwnReview(data: FakeData, place: Place): OwnReview | undefined {
  const reviewedAt = data.reviewTimes.get(place.id);
  return data.reviews.find(
    ({ userId, placeId, createdAt }) => userId === data.user.id && placeId === place.id && createdAt === reviewedAt,
  );
}

export function getReviewEligibility(data: FakeData, place: Place): ReviewEligibility {
  const now = data.clock.now();
  const reviewedAt = data.reviewTimes.get(place.id);
  const verifiedAt = data.verificationTimes.get(place.id);
  const nextReviewTime = reviewedAt ? getNextReviewTime(reviewedAt, now) : null;
  return {
    nextReviewAt: nextReviewTime?.toISOString() ?? null,
    hasFreshVerification: verifiedAt !== undefined && isWithinVerificationWindow(verifiedAt, now),
    currentReview: (nextReviewTime && findLatestOwnReview(data, place)) ?? null,
  };
}

function awardPoints(data: FakeData, { status, placeName }: OwnReview, type: 'review' | 'verifiedBonus'): void {
  if (status === 'visible') {
    addPointTransaction(data, { type, amount: EARNED_POINTS[type], placeName });
  }
}

export function createReview(data: FakeData, place: Place, { photoIds, ...body }: CreateReviewBody): OwnReview {
  const { nextReviewAt, hasFreshVerification: verified } = getReviewEligibility(data, place);
  if (nextReviewAt) {
    throw new ApiError('review_too_soon', `placeId=${place.id} has nextReviewAt=${nextReviewAt}`, { nextReviewAt });
  }
  const review = addReview(data, place, {
    ...body,
    userId: data.user.id,
    authorName: data.user.displayName || null,
    gallery: photoIds.map((photoId) => getUploadedPhoto(data, photoId)),
    verified,
    status: findModerationCauses(body.text).length === 0 ? 'visible' : 'pending',
  });
  awardPoints(data, review, 'review');
  if (verified) {
    awardPoints(data, review, 'verifiedBonus');
  }
  return review;
}

export function deleteReview(data: FakeData, reviewId: string): void {
  const ownReview = data.reviews.find(({ id, userId }) => id === reviewId && userId === data.user.id);
  const { status, verified, placeId, placeName } = requireRecord(ownReview, 'reviewId', reviewId);
  data.reviews = data.reviews.filter((review) => review !== ownReview);
  updateRating(data, getPlace(data, placeId));
  if (status === 'visible') {
    addPointTransaction(data, { type: 'reviewReversal', amount: -calculateReviewPoints(verified), placeName });
  }
}

export function verifyLocation(data: FakeData, place: Place, reading: LocationReading): Verification {
  const failure = findLocationFailure(reading, place);
  if (failure) {
    const { code, ...details } = failure;
    throw new ApiError(code, `The reading does not verify placeId=${place.id}`, details);
  }
  const now = data.clock.now();
  data.verificationTimes.set(place.id, now.toISOString());
  data.user.visitedPlaceIds = [...new Set([...data.user.visitedPlaceIds, place.id])];

  const latestReview = findLatestOwnReview(data, place);
  const review = latestReview && isWithinVerificationWindow(latestReview.createdAt, now) ? latestReview : null;
  if (review && !review.verified) {
    review.verified = true;
    awardPoints(data, review, 'verifiedBonus');
  }
  return { placeId: place.id, verifiedAt: now.toISOString(), review };
}
