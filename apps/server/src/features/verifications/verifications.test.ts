import { beforeEach, expect, it } from 'vitest';

import {
  createTestReview,
  getAvailablePoints,
  listItems,
  setReviewStatus,
  TEXT_WITH_LINK,
  verifyAtPlace,
} from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';

const { pool, clock, createTestUser, createTestPlace, createTestOperator } = await startTestServer();

let user;
let place;

beforeEach(async () => {
  user = await createTestUser();
  place = await createTestPlace();
});

it('verifies a posted review and adds 30 points', async () => {
  const review = await createTestReview(user, place);

  const response = await verifyAtPlace(user, place);

  expect(response).toMatchObject({ status: 201, body: { review: { id: review.id, verified: true } } });
  expect(await getAvailablePoints(user)).toBe(50);
});

it('marks the place visited and awards nothing without a review', async () => {
  const response = await verifyAtPlace(user, place);

  expect(response.body).toEqual({ placeId: place.id, verifiedAt: '2027-01-07T09:00:00.000Z', review: null });
  expect(await listItems(user, '/me/visited')).toMatchObject([{ id: place.id }]);
  expect(await getAvailablePoints(user)).toBe(0);
});

it.each([
  ['review', { hours: 24 }, 50],
  ['review', { hours: 24, seconds: 1 }, 20],
  ['verification', { hours: 24 }, 50],
  ['verification', { hours: 24, seconds: 1 }, 20],
])('with the %s first and a delay of %j, awards %d points', async (firstStep, delay, expectedPoints) => {
  const steps = firstStep === 'review' ? [createTestReview, verifyAtPlace] : [verifyAtPlace, createTestReview];

  await steps[0](user, place);
  clock.advanceTime(delay);
  await steps[1](user, place);

  expect(await getAvailablePoints(user)).toBe(expectedPoints);
});

it('passes a second reading after an inaccurate first one', async () => {
  expect(await verifyAtPlace(user, place, { accuracyMeters: 200 })).toBeApiError(422, 'location_inaccurate');
  expect(await verifyAtPlace(user, place, { accuracyMeters: 40 })).toMatchObject({ status: 201 });
});

it.each([
  [{ accuracyMeters: 0 }, 'location_inaccurate'],
  [{ isMocked: true }, 'location_mocked'],
  [{ distanceMeters: 151 }, 'location_too_far'],
])('refuses %j with %s and records no visit', async (overrides, expectedCode) => {
  expect(await verifyAtPlace(user, place, overrides)).toBeApiError(422, expectedCode);
  expect(await listItems(user, '/me/visited')).toEqual([]);
});

it("measures and reports the distance from a park's edge", async () => {
  const park = await createTestPlace({ category: 'park', radiusMeters: 400 });

  const nearResponse = await verifyAtPlace(user, park, { distanceMeters: 549 });
  const farResponse = await verifyAtPlace(user, park, { distanceMeters: 552 });

  expect(nearResponse.status).toBe(201);
  expect(farResponse.body.error).toMatchObject({ code: 'location_too_far', details: { distanceMeters: 152 } });
});

it('stores no coordinates', async () => {
  await verifyAtPlace(user, place);

  const { rows } = await pool.query('select * from verifications');

  expect(rows).toEqual([{ user_id: user.id, place_id: place.id, verified_at: '2027-01-07T09:00:00.000Z' }]);
});

it('awards the bonus of a pending review on approval', async () => {
  const review = await createTestReview(user, place, { text: TEXT_WITH_LINK });
  await verifyAtPlace(user, place);
  expect(await getAvailablePoints(user)).toBe(0);

  clock.advanceTime({ days: 3 });
  await setReviewStatus(await createTestOperator(), review, 'visible');

  expect(await getAvailablePoints(user)).toBe(50);
});

it('awards the bonus of a hidden review on restoration', async () => {
  const operator = await createTestOperator();
  const review = await createTestReview(user, place);
  await setReviewStatus(operator, review, 'hidden');
  await verifyAtPlace(user, place);
  expect(await getAvailablePoints(user)).toBe(0);

  await setReviewStatus(operator, review, 'visible');

  expect(await getAvailablePoints(user)).toBe(50);
});

it('awards nothing for a deleted review', async () => {
  const review = await createTestReview(user, place);
  await user.delete(`/reviews/${review.id}`);

  await verifyAtPlace(user, place).expect(201);

  expect(await getAvailablePoints(user)).toBe(0);
});

it('counts as a visit for badges', async () => {
  await verifyAtPlace(user, place);
  await verifyAtPlace(user, await createTestPlace({ landmass: 'Europe' }));

  const { rows } = await pool.query('select key from badges');
  expect(rows).toEqual([{ key: 'both_continents' }]);
});

it('counts a refused reading toward the 200 of a day', async () => {
  await Promise.all(Array.from({ length: 199 }, () => consumeRateLimit(pool, 'verifications', user.id, clock.now())));

  expect(await verifyAtPlace(user, place, { isMocked: true })).toBeApiError(422, 'location_mocked');
  expect(await verifyAtPlace(user, place)).toBeApiError(429, 'rate_limited');
});
