import { beforeEach, expect, it } from 'vitest';

import { raceRequests } from '../../../test/race-requests';
import {
  createTestReview,
  getAvailablePoints,
  listItems,
  postReview,
  setReviewStatus,
  TEXT_WITH_LINK,
  uploadPhoto,
  verifyAtPlace,
} from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';

const { pool, createTestUser, createTestPlace, createTestOperator } = await startTestServer();

let user;
let place;

beforeEach(async () => {
  user = await createTestUser();
  place = await createTestPlace();
});

it('accepts one of two concurrent reviews of a place', async () => {
  const statuses = await raceRequests(pool, 'reviews', [postReview(user, place), postReview(user, place)]);

  expect(statuses).toEqual([201, 409]);
  expect(await getAvailablePoints(user)).toBe(20);
});

it('creates one review for concurrent requests with one Idempotency-Key', async () => {
  const requests = [1, 2].map(() => postReview(user, place).set('Idempotency-Key', 'draft-1'));

  expect(await raceRequests(pool, 'reviews', requests)).toEqual([201, 201]);
  expect(await listItems(user, '/me/reviews')).toHaveLength(1);
});

it('awards 120 points for seven concurrent reviews, and 140 once the seventh is approved', async () => {
  const operator = await createTestOperator();
  const places = await Promise.all(Array.from({ length: 7 }, () => createTestPlace()));
  const requests = places.map((reviewedPlace) => postReview(user, reviewedPlace));

  await raceRequests(pool, 'reviews', requests);
  expect(await getAvailablePoints(user)).toBe(120);

  const [pendingReview] = await listItems(operator, '/admin/reviews');
  await setReviewStatus(operator, pendingReview, 'visible');
  expect(await getAvailablePoints(user)).toBe(140);
});

it('awards the bonus when a review and its verification are concurrent', async () => {
  await raceRequests(pool, 'badges', [postReview(user, place), verifyAtPlace(user, place)]);

  expect(await getAvailablePoints(user)).toBe(50);
});

it('awards one bonus for two concurrent verifications', async () => {
  await createTestReview(user, place);

  await raceRequests(pool, 'point_transactions', [verifyAtPlace(user, place), verifyAtPlace(user, place)]);

  expect(await getAvailablePoints(user)).toBe(50);
});

it('awards points once for two concurrent approvals', async () => {
  const operator = await createTestOperator();
  const review = await createTestReview(user, place, { text: TEXT_WITH_LINK });
  const requests = [1, 2].map(() => setReviewStatus(operator, review, 'visible'));

  await raceRequests(pool, 'point_transactions', requests);

  expect(await getAvailablePoints(user)).toBe(20);
});

it.each([
  ['hiding', (review, operator) => setReviewStatus(operator, review, 'hidden')],
  ['deleting', (review) => user.delete(`/reviews/${review.id}`)],
])("does not deadlock when %s a review overlaps its author's account deletion", async (_action, createRequest) => {
  const { body: photo } = await uploadPhoto(user);
  const review = await createTestReview(user, place, { photoIds: [photo.id] });
  const requests = [createRequest(review, await createTestOperator()), user.delete('/me')];

  expect(await raceRequests(pool, 'point_transactions', requests)).not.toContain(500);
});
