import {
  createPageSchema,
  ownReviewSchema,
  reviewEligibilitySchema,
  reviewSchema,
  reviewSummarySchema,
  verificationSchema,
  type CreateReviewBody,
  type LocationReading,
  type OwnReview,
  type Page,
  type Review,
  type ReviewEligibility,
  type ReviewSummary,
  type Verification,
} from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

export type ReviewRequest = CreateReviewBody & { placeId: string };

const reviewPageSchema = createPageSchema(reviewSchema);
const ownReviewPageSchema = createPageSchema(ownReviewSchema);

export async function listPlaceReviews(placeId: string, cursor: string | undefined): Promise<Page<Review>> {
  const { data } = await httpClient.get(`/places/${placeId}/reviews`, { params: { cursor } });
  return reviewPageSchema.parse(data);
}

export async function listOwnReviews(cursor: string | undefined): Promise<Page<OwnReview>> {
  const { data } = await httpClient.get('/me/reviews', { params: { cursor } });
  return ownReviewPageSchema.parse(data);
}

export async function getReviewSummary(placeId: string): Promise<ReviewSummary> {
  const { data } = await httpClient.get(`/places/${placeId}/review-summary`);
  return reviewSummarySchema.parse(data);
}

export async function getReviewEligibility(placeId: string): Promise<ReviewEligibility> {
  const { data } = await httpClient.get(`/places/${placeId}/review-eligibility`);
  return reviewEligibilitySchema.parse(data);
}

export async function createReview({ placeId, ...body }: ReviewRequest, idempotencyKey: string): Promise<Review> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data } = await httpClient.post(`/places/${placeId}/reviews`, body, { headers });
  return reviewSchema.parse(data);
}

export async function deleteReview(reviewId: string): Promise<void> {
  await httpClient.delete(`/reviews/${reviewId}`);
}

export async function reportReview(reviewId: string, reason: string): Promise<void> {
  await httpClient.post(`/reviews/${reviewId}/reports`, { reason });
}

export async function createVerification(placeId: string, reading: LocationReading): Promise<Verification> {
  const { data } = await httpClient.post(`/places/${placeId}/verifications`, reading);
  return verificationSchema.parse(data);
}
