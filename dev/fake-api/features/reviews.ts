import { createReviewBodySchema, locationReadingSchema, reportReviewBodySchema } from '@semt/domain';
import { requireRecord } from '@semt/server/http/api-error';
import { parseInput } from '@semt/server/http/validation';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { createIdempotentHandler, isSignedIn, requireSession, selectPage } from '../requests';
import { getPlace } from './places';
import { createReview, deleteReview, getReviewEligibility, listVisibleReviews, verifyLocation } from './review-records';

export function createReviewsRouter(data: FakeData): Router {
  const router = Router();

  router.get('/places/:id/reviews', (request, response) => {
    const blockedUserIds = isSignedIn(request) ? data.blockedUsers.map(({ id }) => id) : [];
    const reviews = listVisibleReviews(data, getPlace(data, request.params.id)).filter(
      ({ userId }) => !blockedUserIds.includes(userId),
    );
    response.json(selectPage(reviews, request));
  });
  router.get('/places/:id/review-summary', (request, response) => {
    const reviews = listVisibleReviews(data, getPlace(data, request.params.id));
    response.json({
      starCounts: [1, 2, 3, 4, 5].map((stars) => reviews.filter((review) => review.stars === stars).length),
    });
  });

  router.use(
    ['/places/:id/reviews', '/places/:id/review-eligibility', '/places/:id/verifications', '/reviews', '/me/reviews'],
    requireSession,
  );
  router.get('/places/:id/review-eligibility', (request, response) => {
    response.json(getReviewEligibility(data, getPlace(data, request.params.id)));
  });
  router.post(
    '/places/:id/reviews',
    createIdempotentHandler<{ id: string }>((request) => {
      const body = parseInput(createReviewBodySchema, request.body, 'body');
      return createReview(data, getPlace(data, request.params.id), body);
    }),
  );
  router.post('/places/:id/verifications', (request, response) => {
    const reading = parseInput(locationReadingSchema, request.body, 'body');
    response.status(201).json(verifyLocation(data, getPlace(data, request.params.id), reading));
  });
  router.get('/me/reviews', (request, response) => {
    const reviews = data.reviews.filter(({ userId }) => userId === data.user.id);
    response.json(selectPage(reviews, request));
  });
  router.delete('/reviews/:id', (request, response) => {
    deleteReview(data, request.params.id);
    response.sendStatus(204);
  });
  router.post('/reviews/:id/reports', (request, response) => {
    parseInput(reportReviewBodySchema, request.body, 'body');
    response.sendStatus(204);
  });
  return router;
}

export function createBlockedUsersRouter(data: FakeData): Router {
  const router = Router();

  function deleteBlock(userId: string): void {
    data.blockedUsers = data.blockedUsers.filter(({ id }) => id !== userId);
  }

  router.use('/me/blocked-users', requireSession);
  router.get('/me/blocked-users', (request, response) => response.json(selectPage(data.blockedUsers, request)));
  router.put('/me/blocked-users/:id', ({ params: { id } }, response) => {
    // Other users exist here only as the authors of reviews.
    const review = data.reviews.find(({ userId }) => userId === id);
    const displayName = requireRecord(review, 'userId', id).authorName;
    deleteBlock(id);
    data.blockedUsers.unshift({ id, displayName, blockedAt: data.clock.now().toISOString() });
    response.sendStatus(204);
  });
  router.delete('/me/blocked-users/:id', (request, response) => {
    deleteBlock(request.params.id);
    response.sendStatus(204);
  });
  return router;
}
