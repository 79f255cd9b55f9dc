import { beforeEach, expect, it, vi } from 'vitest';

import {
  createTestReview,
  getAvailablePoints,
  postReview,
  setReviewStatus,
  TEXT_WITH_LINK,
  verifyAtPlace,
} from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';
import { runInTransaction } from '../../database/transaction';

const { pool, clock, createTestUser, createTestPlace, createTestOperator } = await startTestServer();

let user;
let place;

beforeEach(async () => {
  user = await createTestUser();
  place = await createTestPlace();
});

async function waitUntilBlocked(expectedCount) {
  await vi.waitUntil(
    async () => {
      const { rowCount } = await pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount === expectedCount;
    },
    { timeout: 5_000, interval: 5 },
  );
}

/** Forces the requests to overlap: writes to `tableName` block until each request, in order, waits for a lock. */
async function sendOverlapping(tableName, requests) {
  const responses = [];
  await runInTransaction(pool, async (client) => {
    await client.query(`lock table ${tableName} in share mode`);
    for (const request of requests) {
      responses.push(Promise.resolve(request));
      await waitUntilBlocked(responses.length);
    }
  });
  return Promise.all(responses);
}

it('accepts one of two concurrent reviews of a place', async () => {
  const responses = await sendOverlapping('reviews', [postReview(user, place), postReview(user, place)]);

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
  expect(await getAvailablePoints(user)).toBe(20);
});

it('returns one review for concurrent requests with one Idempotency-Key', async () => {
  const requests = [1, 2].map(() => postReview(user, place).set('Idempotency-Key', 'draft-1'));

  const [firstResponse, secondResponse] = await sendOverlapping('reviews', requests);

  expect(secondResponse).toMatchObject({ status: 201, body: firstResponse.body });
  expect(await getAvailablePoints(user)).toBe(20);
});

it('awards 120 points for seven concurrent reviews, and 140 once the seventh is approved', async () => {
  const places = await Promise.all(Array.from({ length: 7 }, () => createTestPlace()));

  const responses = await sendOverlapping(
    'reviews',
    places.map((reviewedPlace) => postReview(user, reviewedPlace)),
  );
  expect(await getAvailablePoints(user)).toBe(120);

  const { body: pendingReview } = responses.find(({ body }) => body.status === 'pending');
  await setReviewStatus(await createTestOperator(), pendingReview, 'visible');
  expect(await getAvailablePoints(user)).toBe(140);
});

it('awards the bonus when a review and its verification are concurrent', async () => {
  await sendOverlapping('badges', [postReview(user, place), verifyAtPlace(user, place)]);

  expect(await getAvailablePoints(user)).toBe(50);
});

it('awards one bonus for two concurrent verifications', async () => {
  await createTestReview(user, place);

  await sendOverlapping('point_transactions', [verifyAtPlace(user, place), verifyAtPlace(user, place)]);

  expect(await getAvailablePoints(user)).toBe(50);
});

it('awards points once for two concurrent approvals', async () => {
  const operator = await createTestOperator();
  const review = await createTestReview(user, place, { text: TEXT_WITH_LINK });

  await sendOverlapping(
    'point_transactions',
    [1, 2].map(() => setReviewStatus(operator, review, 'visible')),
  );

  expect(await getAvailablePoints(user)).toBe(20);
});

it('awards nothing when an approval overlaps the deletion', async () => {
  const operator = await createTestOperator();
  const review = await createTestReview(user, place, { text: TEXT_WITH_LINK });

  const responses = await sendOverlapping('reviews', [
    user.delete(`/reviews/${review.id}`),
    setReviewStatus(operator, review, 'visible'),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([204, 404]);
  expect(await getAvailablePoints(user)).toBe(0);
});

it('counts the older review when it is approved while the newer one is deleted', async () => {
  const operator = await createTestOperator();
  const olderReview = await createTestReview(user, place, { stars: 1, text: TEXT_WITH_LINK });
  clock.advanceTime({ days: 30 });
  const newerReview = await createTestReview(user, place);

  await sendOverlapping('photos', [
    user.delete(`/reviews/${newerReview.id}`),
    setReviewStatus(operator, olderReview, 'visible'),
  ]);

  const { body } = await user.get(`/places/${place.id}/review-summary`);
  expect(body.starCounts).toEqual([1, 0, 0, 0, 0]);
});
