import { beforeEach, expect, it } from 'vitest';

import { createTestReview, setReviewStatus, TEXT_WITH_LINK, uploadPhoto } from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';

const { guest, clock, photoStore, createTestUser, createTestPlace, createTestOperator } = await startTestServer();

let user;
let place;

beforeEach(async () => {
  user = await createTestUser();
  place = await createTestPlace();
});

async function getPlace() {
  const { body } = await guest.get(`/places/${place.id}`);
  return body;
}

it('averages the visible reviews and counts them by stars', async () => {
  await Promise.all([5, 5, 2].map(async (stars) => createTestReview(await createTestUser(), place, { stars })));
  await createTestReview(user, place, { stars: 1, text: TEXT_WITH_LINK });

  const { body: summary } = await guest.get(`/places/${place.id}/review-summary`);

  expect(summary).toEqual({ starCounts: [0, 1, 0, 0, 2] });
  expect(await getPlace()).toMatchObject({ ratingAvg: 4, ratingCount: 3 });
});

it("counts only a user's latest visible review", async () => {
  const operator = await createTestOperator();
  await createTestReview(user, place, { stars: 5 });
  clock.advanceTime({ days: 30 });

  const latestReview = await createTestReview(user, place, { stars: 2 });
  expect(await getPlace()).toMatchObject({ ratingAvg: 2, ratingCount: 1 });

  await setReviewStatus(operator, latestReview, 'hidden');
  expect(await getPlace()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });

  await setReviewStatus(operator, latestReview, 'visible');
  expect(await getPlace()).toMatchObject({ ratingAvg: 2, ratingCount: 1 });

  await user.delete(`/reviews/${latestReview.id}`);
  expect(await getPlace()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

it('adds a tag that two reviewers pick', async () => {
  const otherUser = await createTestUser();

  await Promise.all([
    createTestReview(user, place, { tags: ['quiet', 'view', 'view'] }),
    createTestReview(otherUser, place, { tags: ['quiet', 'local'] }),
  ]);

  expect(await getPlace()).toMatchObject({ tags: ['quiet'] });
});

it('adds no tag that one reviewer picks twice', async () => {
  await createTestReview(user, place, { tags: ['quiet'] });
  clock.advanceTime({ days: 30 });

  await createTestReview(user, place, { tags: ['quiet'] });

  expect(await getPlace()).toMatchObject({ tags: [] });
});

it('removes the rating, tags, cover and files of a deleted account', async () => {
  const { body: photo } = await uploadPhoto(user);
  await uploadPhoto(user);
  await createTestReview(user, place, { stars: 5, tags: ['quiet'], photoIds: [photo.id] });
  await createTestReview(await createTestUser(), place, { stars: 3, tags: ['quiet'] });

  await user.delete('/me').expect(204);

  expect(await getPlace()).toMatchObject({ ratingAvg: 3, ratingCount: 1, tags: [], coverPhoto: null, photos: [] });
  expect(photoStore.files.size).toBe(0);
});
