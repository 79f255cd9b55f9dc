import { moderatedReviewSchema } from '@semt/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestReview,
  getAvailablePoints,
  listItems,
  setReviewStatus,
  TEXT_WITH_LINK,
} from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';

const { guest, pool, clock, createTestUser, createTestPlace, createTestOperator } = await startTestServer();

let author;
let operator;
let place;

beforeEach(async () => {
  author = await createTestUser();
  operator = await createTestOperator();
  place = await createTestPlace();
});

describe('the queue', () => {
  it('holds a review with a link, without points', async () => {
    const review = await createTestReview(author, place, { text: TEXT_WITH_LINK });

    const queue = moderatedReviewSchema.array().parse(await listItems(operator, '/admin/reviews'));

    expect(queue).toMatchObject([
      { id: review.id, status: 'pending', causes: ['link'], reports: [], placeName: 'Test Place' },
    ]);
    expect(await getAvailablePoints(author)).toBe(0);
  });

  it('holds the seventh review of an Istanbul day, even when the others are deleted', async () => {
    clock.setTime('2027-01-07T20:59:00Z');
    for (let index = 0; index < 6; index++) {
      const review = await createTestReview(author, await createTestPlace());
      await author.delete(`/reviews/${review.id}`);
    }
    const seventhReview = await createTestReview(author, place);
    clock.advanceTime({ minutes: 1 });
    await createTestReview(author, await createTestPlace());

    expect(await listItems(operator, '/admin/reviews')).toMatchObject([
      { id: seventhReview.id, causes: ['daily_volume'] },
    ]);
  });

  it('drops a review that its author deletes', async () => {
    const review = await createTestReview(author, place, { text: TEXT_WITH_LINK });

    await author.delete(`/reviews/${review.id}`);

    expect(await listItems(operator, '/admin/reviews')).toEqual([]);
    expect(await listItems(author, '/me/point-transactions')).toEqual([]);
  });

  it('is closed to other users', async () => {
    const review = await createTestReview(author, place, { text: TEXT_WITH_LINK });

    expect(await author.get('/admin/reviews')).toBeApiError(403, 'forbidden');
    expect(await setReviewStatus(author, review, 'visible')).toBeApiError(403, 'forbidden');
  });
});

describe('decisions', () => {
  it('publishes an approved review and awards its points', async () => {
    const review = await createTestReview(author, place, { text: TEXT_WITH_LINK });

    const { body: approvedReview } = await setReviewStatus(operator, review, 'visible');

    expect(await listItems(guest, `/places/${place.id}/reviews`)).toEqual([approvedReview]);
    expect(await listItems(operator, '/admin/reviews')).toEqual([]);
    expect(await getAvailablePoints(author)).toBe(20);
  });

  it('unpublishes a hidden review and takes back its points once', async () => {
    const review = await createTestReview(author, place);

    await setReviewStatus(operator, review, 'hidden');
    await setReviewStatus(operator, review, 'hidden');

    expect(await listItems(guest, `/places/${place.id}/reviews`)).toEqual([]);
    expect(await listItems(operator, '/admin/reviews?status=hidden')).toMatchObject([{ id: review.id }]);
    expect(await getAvailablePoints(author)).toBe(0);
  });

  it('leaves 20 points and no reversal after hiding and restoring', async () => {
    const review = await createTestReview(author, place);

    await setReviewStatus(operator, review, 'hidden');
    await setReviewStatus(operator, review, 'visible');

    expect(await listItems(author, '/me/point-transactions')).toMatchObject([{ type: 'review', amount: 20 }]);
    expect(await getAvailablePoints(author)).toBe(20);
  });
});

describe("deleting an author's account", () => {
  it("removes all of the author's reviews and records the operator", async () => {
    await createTestReview(author, place);
    const review = await createTestReview(author, await createTestPlace());
    await setReviewStatus(operator, review, 'hidden');

    await operator.delete(`/admin/reviews/${review.id}/author`).expect(204);

    expect(await author.get('/me')).toBeApiError(401, 'unauthenticated');
    expect(await listItems(guest, `/places/${place.id}/reviews`)).toEqual([]);
    const { rows } = await pool.query(`select actor_id from audit_entries where action = 'review.deleteAuthor'`);
    expect(rows).toEqual([{ actor_id: operator.id }]);
  });

  it('answers 404 for a review that is not hidden', async () => {
    const review = await createTestReview(author, place);

    expect(await operator.delete(`/admin/reviews/${review.id}/author`)).toBeApiError(404, 'not_found');
  });

  it('refuses an author who is an operator', async () => {
    const review = await createTestReview(await createTestOperator(), place);
    await setReviewStatus(operator, review, 'hidden');

    expect(await operator.delete(`/admin/reviews/${review.id}/author`)).toBeApiError(403, 'forbidden');
  });
});

describe('reports', () => {
  let review;
  let reporter;

  beforeEach(async () => {
    review = await createTestReview(author, place);
    reporter = await createTestUser();
  });

  function sendReport(user, reason = 'About another place') {
    return user.post(`/reviews/${review.id}/reports`).send({ reason });
  }

  it('queues a reported review, which stays visible', async () => {
    await sendReport(reporter).expect(204);

    expect(await listItems(operator, '/admin/reviews')).toMatchObject([
      {
        status: 'visible',
        causes: ['reported'],
        reports: [{ reason: 'About another place', createdAt: '2027-01-07T09:00:00.000Z' }],
      },
    ]);
  });

  it('queues an approved review again only for a new reporter', async () => {
    await sendReport(reporter);
    await setReviewStatus(operator, review, 'visible');

    await sendReport(reporter).expect(204);
    expect(await listItems(operator, '/admin/reviews')).toEqual([]);

    await sendReport(await createTestUser());
    expect(await listItems(operator, '/admin/reviews')).toHaveLength(1);
  });

  it('answers 404 for a hidden review', async () => {
    await setReviewStatus(operator, review, 'hidden');

    expect(await sendReport(reporter)).toBeApiError(404, 'not_found');
  });

  it("refuses the author's own report", async () => {
    expect(await sendReport(author)).toBeApiError(422, 'invalid_value');
  });

  it('refuses a reason of 1,001 characters', async () => {
    expect(await sendReport(reporter, 'a'.repeat(1001))).toBeApiError(422, 'invalid_value');
  });
});
