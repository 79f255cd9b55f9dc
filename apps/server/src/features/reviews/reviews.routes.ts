import {
  createPageSchema,
  createReviewBodySchema,
  idParamsSchema,
  ownReviewSchema,
  pageQuerySchema,
  reviewEligibilitySchema,
  reviewSchema,
  reviewSummarySchema,
} from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { getReviewEligibility } from './review-eligibility';
import { getReviewSummary, listOwnReviews, listPlaceReviews } from './review-lists.service';
import { createReview, deleteReview } from './reviews.service';

export const reviewRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/places/:id/reviews',
    summary: "List a place's visible reviews, newest first, without those of blocked users",
    access: 'optional',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ dependencies, user, params, query }) =>
      listPlaceReviews(dependencies.pool, params.id, user?.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id/review-summary',
    summary: "Get a place's star breakdown",
    access: 'public',
    params: idParamsSchema,
    response: reviewSummarySchema,
    handle: ({ dependencies, params }) => getReviewSummary(dependencies.pool, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id/review-eligibility',
    summary: 'Get when the user may review a place, with the current review and verification',
    access: 'user',
    params: idParamsSchema,
    response: reviewEligibilitySchema,
    handle: ({ dependencies, user, params }) => getReviewEligibility(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/places/:id/reviews',
    summary: 'Post a review',
    access: 'user',
    params: idParamsSchema,
    body: createReviewBodySchema,
    acceptsIdempotencyKey: true,
    status: 201,
    response: reviewSchema,
    handle: ({ dependencies, user, params, body, idempotencyKey }) =>
      createReview(dependencies, { userId: user.id, placeId: params.id, idempotencyKey }, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/reviews',
    summary: "List the user's reviews of every status, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(ownReviewSchema),
    handle: ({ dependencies, user, query }) => listOwnReviews(dependencies.pool, user.id, query.cursor),
  }),
  defineRoute({
    method: 'delete',
    path: '/reviews/:id',
    summary: "Delete the user's review and take back its points",
    access: 'user',
    params: idParamsSchema,
    handle: ({ dependencies, user, params }) => deleteReview(dependencies, user.id, params.id),
  }),
];
