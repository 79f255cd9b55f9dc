import {
  createPageSchema,
  idParamsSchema,
  moderatedReviewSchema,
  moderateReviewBodySchema,
  moderationQuerySchema,
  reportReviewBodySchema,
  reviewSchema,
} from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { deleteReviewAuthor, listModeratedReviews, moderateReview, reportReview } from './moderation.service';

export const moderationRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/reviews/:id/reports',
    summary: 'Report a review to the operators',
    access: 'user',
    params: idParamsSchema,
    body: reportReviewBodySchema,
    handle: ({ dependencies, user, params, body }) =>
      reportReview(dependencies, { reviewId: params.id, userId: user.id, reason: body.reason }),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/reviews',
    summary: 'List the moderation queue, oldest first, or the hidden reviews, newest first',
    access: 'operator',
    query: moderationQuerySchema,
    response: createPageSchema(moderatedReviewSchema),
    handle: ({ dependencies, query }) => listModeratedReviews(dependencies.pool, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/reviews/:id',
    summary: 'Approve, hide or restore a review',
    access: 'operator',
    params: idParamsSchema,
    body: moderateReviewBodySchema,
    response: reviewSchema,
    handle: ({ dependencies, user, params, body }) => moderateReview(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/reviews/:id/author',
    summary: "Delete the account of a hidden review's author, with all its records",
    access: 'operator',
    params: idParamsSchema,
    handle: ({ dependencies, user, params }) => deleteReviewAuthor(dependencies, user.id, params.id),
  }),
];
