import { beforeEach, expect, it } from 'vitest';

import { createDailyHours } from '../../../test/test-records';
import { createTestReview, verifyAtPlace } from '../../../test/test-reviews';
import { getRewards } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';

const { clock, createTestUser, createTestPlace, createTestOperator } = await startTestServer();

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function verifyAtNewPlaces(fieldName, values) {
  for (const value of values) {
    await verifyAtPlace(user, await createTestPlace({ category: 'restaurant', [fieldName]: value }));
  }
}

async function saveRoute(date) {
  const places = [await createTestPlace(), await createTestPlace()];
  const stops = [
    { placeId: places[0].id, start: '14:00', minutes: 30 },
    { placeId: places[1].id, start: '15:00', minutes: 30 },
  ];
  await user.post('/routes').send({ date, stops }).expect(201);
  return places;
}

async function listBadgeKeys() {
  const { badges } = await getRewards(user);
  return badges.map(({ key }) => key).sort();
}

it.each([
  ['cafes_5', 'category', ['cafe', 'cafe', 'cafe', 'cafe'], 'cafe'],
  ['cultural_sights_5', 'category', ['museum', 'gallery', 'historic', 'museum'], 'gallery'],
  ['outdoor_sights_3', 'category', ['park', 'beach'], 'viewpoint'],
  ['districts_5', 'district', ['Fatih', 'Beyoğlu', 'Kadıköy', 'Üsküdar', 'Fatih'], 'Sarıyer'],
  ['both_continents', 'landmass', ['Europe', 'Büyükada'], 'Asia'],
])('awards %s with the visit that reaches its target', async (expectedKey, fieldName, earlierValues, lastValue) => {
  await verifyAtNewPlaces(fieldName, earlierValues);
  expect(await listBadgeKeys()).toEqual([]);

  await verifyAtNewPlaces(fieldName, [lastValue]);

  expect(await listBadgeKeys()).toEqual([expectedKey]);
});

it('requires both continents on one day', async () => {
  await verifyAtNewPlaces('landmass', ['Europe']);
  clock.advanceTime({ days: 1 });

  await verifyAtNewPlaces('landmass', ['Asia']);

  expect(await listBadgeKeys()).toEqual([]);
});

it('counts repeated visits to one café once in the progress', async () => {
  const cafe = await createTestPlace({ category: 'cafe' });
  await verifyAtPlace(user, cafe);
  clock.advanceTime({ days: 1 });
  await verifyAtPlace(user, cafe);

  const response = await user.get('/me/badges');

  expect(response.body.items).toContainEqual({ key: 'cafes_5', currentCount: 1, targetCount: 5, earnedAt: null });
});

it('keeps first_review after the review is deleted', async () => {
  const review = await createTestReview(user, await createTestPlace());

  await user.delete(`/reviews/${review.id}`).expect(204);

  expect(await listBadgeKeys()).toEqual(['first_review']);
});

it('awards verified_reviews_10 for ten verified reviews', async () => {
  for (let reviewCount = 0; reviewCount < 10; reviewCount += 1) {
    const place = await createTestPlace({ category: 'restaurant' });
    await createTestReview(user, place);
    await verifyAtPlace(user, place);
    clock.advanceTime({ days: 1 });
  }

  expect(await listBadgeKeys()).toEqual(['first_review', 'verified_reviews_10']);
});

it('awards reservations_5 for five completed reservations', async () => {
  const operator = await createTestOperator();
  const venue = await createTestPlace({ hours: createDailyHours('09:00', '23:00'), features: { reservation: true } });

  for (const day of ['08', '09', '10', '11', '12']) {
    const { body } = await user
      .post('/reservations')
      .send({ placeId: venue.id, dateTime: `2027-01-${day}T16:00:00Z`, partySize: 2 });
    await operator.patch(`/staff/reservations/${body.id}`).send({ status: 'confirmed' }).expect(200);
    await operator.patch(`/staff/reservations/${body.id}`).send({ status: 'completed' }).expect(200);
  }

  expect(await listBadgeKeys()).toEqual(['reservations_5']);
});

it('awards streak_7 on the seventh consecutive day', async () => {
  for (let dayCount = 1; dayCount < 7; dayCount += 1) {
    clock.advanceTime({ days: 1 });
    await user.post('/me/daily-visits');
  }

  expect(await listBadgeKeys()).toEqual(['streak_7']);
});

it.each([
  ['every stop on its date', '2027-01-07', 2, ['route_completed']],
  ['one of two stops', '2027-01-07', 1, []],
  ['every stop a day early', '2027-01-08', 2, []],
])('evaluates route_completed after a visit to %s', async (_label, date, visitCount, expectedKeys) => {
  const places = await saveRoute(date);

  for (const place of places.slice(0, visitCount)) {
    await verifyAtPlace(user, place);
  }

  expect(await listBadgeKeys()).toEqual(expectedKeys);
});
