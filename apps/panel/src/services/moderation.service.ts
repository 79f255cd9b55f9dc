import {
  createPageSchema,
  moderatedReviewSchema,
  reviewSchema,
  type ModeratedReview,
  type ModerateReviewBody,
  type Page,
  type Review,
} from '@semt/domain';

import { requestJson, sendRequest } from '@/api/api-client';

export type ReviewListName = 'queue' | 'hidden';

export function listReviews(listName: ReviewListName, cursor: string): Promise<Page<ModeratedReview>> {
  const query = { status: listName === 'hidden' ? 'hidden' : '', cursor };
  return requestJson(createPageSchema(moderatedReviewSchema), '/admin/reviews', { query });
}

export function moderateReview(reviewId: string, json: ModerateReviewBody): Promise<Review> {
  return requestJson(reviewSchema, `/admin/reviews/${reviewId}`, { method: 'PATCH', json });
}

export async function deleteReviewAuthor(reviewId: string): Promise<void> {
  await sendRequest(`/admin/reviews/${reviewId}/author`, { method: 'DELETE' });
}
