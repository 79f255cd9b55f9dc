import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestReview,
  getAvailablePoints,
  listItems,
  postReview,
  TEXT_WITH_LINK,
  verifyAtPlace,
} from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';

const { guest, pool, clock, createTestUser, createTestPlace } = await startTestServer();

let user;
let place;

beforeEach(async () => {
  user = await createTestUser();
  place = await createTestPlace();
});

describe('posting', () => {
  it('saves a clean review as visible and unverified, and awards 20 points', async () => {
    const review = await createTestReview(user, place, {
      stars: 4,
      text: ' Buraya sık sık geliyoruz. ',
      tags: ['quiet'],
    });

    expect(review).toEqual({
      id: expect.any(String),
      userId: user.id,
      authorName: 'Deniz',
      placeId: place.id,
      stars: 4,
      text: 'Buraya sık sık geliyoruz.',
      tags: ['quiet'],
      photos: [],
      gallery: [],
      verified: false,
      status: 'visible',
      createdAt: '2027-01-07T09:00:00.000Z',
    });
    expect(await getAvailablePoints(user)).toBe(20);
  });

  it('awards the first_review badge', async () => {
    await createTestReview(user, place);

    const { rows } = await pool.query('select key from badges');
    expect(rows).toEqual([{ key: 'first_review' }]);
  });

  it.each([20, 1000])('accepts %d emoji', async (emojiCount) => {
    const response = await postReview(user, place, { text: '😀'.repeat(emojiCount) });

    expect(response.status).toBe(201);
  });

  it.each([
    ['ten emoji', { text: '😀'.repeat(10) }],
    ['19 characters inside spaces', { text: `  ${'a'.repeat(19)}  ` }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
    ['0 stars', { stars: 0 }],
    ['4.5 stars', { stars: 4.5 }],
    ['6 stars', { stars: 6 }],
    ['an unknown tag', { tags: ['cosy'] }],
    ['six photos', { photoIds: Array.from({ length: 6 }, () => randomUUID()) }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await postReview(user, place, overrides)).toBeApiError(422, 'invalid_value');
  });

  it('refuses a guest', async () => {
    expect(await postReview(guest, place)).toBeApiError(401, 'unauthenticated');
  });

  it('refuses an archived place', async () => {
    expect(await postReview(user, await createTestPlace({ isArchived: true }))).toBeApiError(404, 'not_found');
  });

  it('refuses the 31st review of a day', async () => {
    for (let index = 0; index < 30; index++) {
      await createTestReview(user, await createTestPlace());
    }

    expect(await postReview(user, place)).toBeApiError(429, 'rate_limited');
  });
});

describe('the 30-day interval', () => {
  it('refuses a second review until it ends, and names that instant', async () => {
    await createTestReview(user, place);
    clock.setTime('2027-02-06T08:59:59Z');

    const response = await postReview(user, place);

    expect(response).toBeApiError(409, 'review_too_soon');
    expect(response.body.error.details).toEqual({ nextReviewAt: '2027-02-06T09:00:00.000Z' });
  });

  it('awards points for a second review after it', async () => {
    await createTestReview(user, place);
    clock.advanceTime({ days: 30 });

    await createTestReview(user, place);

    expect(await getAvailablePoints(user)).toBe(40);
  });

  it('continues after the review is deleted', async () => {
    const review = await createTestReview(user, place);
    await user.delete(`/reviews/${review.id}`).expect(204);

    expect(await postReview(user, place)).toBeApiError(409, 'review_too_soon');
  });
});

describe('eligibility', () => {
  async function getEligibility() {
    const { body } = await user.get(`/places/${place.id}/review-eligibility`);
    return body;
  }

  it('reports the current review and verification', async () => {
    await verifyAtPlace(user, place);
    const review = await createTestReview(user, place);

    expect(await getEligibility()).toEqual({
      nextReviewAt: '2027-02-06T09:00:00.000Z',
      hasFreshVerification: true,
      currentReview: review,
    });
  });

  it('reports neither after 30 days', async () => {
    await verifyAtPlace(user, place);
    await createTestReview(user, place);
    clock.advanceTime({ days: 30 });

    expect(await getEligibility()).toEqual({ nextReviewAt: null, hasFreshVerification: false, currentReview: null });
  });

  it('reports only the interval of a deleted review', async () => {
    const review = await createTestReview(user, place);
    await user.delete(`/reviews/${review.id}`);

    expect(await getEligibility()).toMatchObject({ nextReviewAt: '2027-02-06T09:00:00.000Z', currentReview: null });
  });
});

describe('deleting', () => {
  it('takes back the points and the bonus in one reviewReversal row', async () => {
    await verifyAtPlace(user, place);
    const review = await createTestReview(user, place);

    await user.delete(`/reviews/${review.id}`);

    expect(await listItems(user, '/me/point-transactions')).toMatchObject([
      { type: 'reviewReversal', amount: -50, placeName: 'Test Place' },
      { type: 'verifiedBonus', amount: 30 },
      { type: 'review', amount: 20 },
    ]);
  });

  it('keeps no text or tags', async () => {
    const review = await createTestReview(user, place, { tags: ['view'] });

    await user.delete(`/reviews/${review.id}`);

    const { rows } = await pool.query('select text, tags from reviews');
    expect(rows).toEqual([{ text: '', tags: [] }]);
    expect(await listItems(user, '/me/reviews')).toEqual([]);
  });

  it("answers 404 for another user's review", async () => {
    const review = await createTestReview(await createTestUser(), place);

    expect(await user.delete(`/reviews/${review.id}`)).toBeApiError(404, 'not_found');
  });
});

describe('lists', () => {
  it('shows the newest review first', async () => {
    const olderReview = await createTestReview(user, place);
    clock.advanceTime({ minutes: 1 });
    const newerReview = await createTestReview(await createTestUser(), place);

    expect(await listItems(guest, `/places/${place.id}/reviews`)).toEqual([newerReview, olderReview]);
  });

  it('pages 23 reviews of one instant as 20 and 3, with no repeat', async () => {
    await Promise.all(Array.from({ length: 23 }, async () => createTestReview(await createTestUser(), place)));

    const { body: firstPage } = await guest.get(`/places/${place.id}/reviews`);
    const { body: secondPage } = await guest.get(`/places/${place.id}/reviews?cursor=${firstPage.nextCursor}`);

    expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([20, 3, null]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(23);
  });

  it("shows a pending review only in its author's own list", async () => {
    await createTestReview(user, place, { text: TEXT_WITH_LINK });

    expect(await listItems(guest, `/places/${place.id}/reviews`)).toEqual([]);
    expect(await listItems(user, '/me/reviews')).toMatchObject([{ status: 'pending', placeName: 'Test Place' }]);
  });

  it.each(['', 'gezgin@semt.test'])(
    'shows no part of the address of an author with displayName=%j',
    async (displayName) => {
      await createTestReview(await createTestUser({ email: 'gezgin@semt.test', displayName }), place);

      const response = await guest.get(`/places/${place.id}/reviews`);

      expect(response.body.items).toMatchObject([{ authorName: null }]);
      expect(response.text).not.toContain('gezgin');
    },
  );

  it.each(['reviews', 'review-summary', 'review-eligibility'])(
    'answers 404 for %s of an unknown place',
    async (resource) => {
      expect(await user.get(`/places/${randomUUID()}/${resource}`)).toBeApiError(404, 'not_found');
    },
  );
});
