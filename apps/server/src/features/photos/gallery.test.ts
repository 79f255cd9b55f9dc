import { beforeEach, expect, it } from 'vitest';

import { raceRequests } from '../../../test/race-requests';
import {
  createTestImage,
  createTestReview,
  listItems,
  setReviewStatus,
  TEXT_WITH_LINK,
  uploadPhoto,
} from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';
import { importPlacePhoto } from './photo-import.service';

const { guest, pool, dependencies, photoStore, createTestUser, createTestPlace, createTestStaff, createTestOperator } =
  await startTestServer();

const CREDIT = { author: 'Ada', licence: 'CC BY 4.0', sourceUrl: 'https://photos.example/1' };

let place;
let staff;
let venuePhotosPath;

beforeEach(async () => {
  place = await createTestPlace();
  staff = await createTestStaff(place);
  venuePhotosPath = `/staff/places/${place.id}/photos`;
});

async function getPlace() {
  const { body } = await guest.get(`/places/${place.id}`);
  return body;
}

async function importTestPhoto() {
  const image = await createTestImage().png().toBuffer();
  return importPlacePhoto(dependencies, { placeId: place.id, importKey: 'front.png', image, credit: CREDIT });
}

function uploadVenuePhoto(user = staff) {
  return uploadPhoto(user, undefined, venuePhotosPath);
}

async function createReviewWithPhoto(overrides = {}) {
  const author = await createTestUser();
  const { body: photo } = await uploadPhoto(author);
  return createTestReview(author, place, { photoIds: [photo.id], ...overrides });
}

it('orders venue photos, imported photos and review photos, with the first as the cover', async () => {
  await importTestPhoto();
  const { body: venuePhoto } = await uploadVenuePhoto();
  const review = await createReviewWithPhoto();

  expect(await getPlace()).toMatchObject({
    coverPhoto: venuePhoto,
    gallery: [venuePhoto, { credit: CREDIT }, review.gallery[0]],
  });
});

it("shows a review's photo only while the review is visible", async () => {
  const operator = await createTestOperator();
  const review = await createReviewWithPhoto({ text: TEXT_WITH_LINK });
  expect(await getPlace()).toMatchObject({ coverPhoto: null, gallery: [] });

  await setReviewStatus(operator, review, 'visible');
  expect(await getPlace()).toMatchObject({ coverPhoto: review.gallery[0], gallery: review.gallery });

  await setReviewStatus(operator, review, 'hidden');
  expect(await getPlace()).toMatchObject({ coverPhoto: null, gallery: [] });
});

it("answers 404 at a photo's public URLs while its review is hidden", async () => {
  const operator = await createTestOperator();
  const review = await createReviewWithPhoto();
  const [{ url, thumbnailUrl }] = review.gallery;

  await setReviewStatus(operator, review, 'hidden');
  expect(await guest.get(url)).toBeApiError(404, 'not_found');
  expect(await guest.get(thumbnailUrl)).toBeApiError(404, 'not_found');

  await setReviewStatus(operator, review, 'visible');
  expect((await guest.get(url)).status).toBe(200);
});

it.each(['url', 'thumbnailUrl'])("gives an operator a working %s for a hidden review's photo", async (fieldName) => {
  const operator = await createTestOperator();
  await setReviewStatus(operator, await createReviewWithPhoto(), 'hidden');

  const [{ gallery }] = await listItems(operator, '/admin/reviews?status=hidden');

  expect((await guest.get(gallery[0][fieldName])).status).toBe(200);
});

it('adds nothing on a repeated import', async () => {
  expect([await importTestPhoto(), await importTestPhoto()]).toEqual([true, false]);
  expect(photoStore.files.size).toBe(2);
});

it('makes the next venue photo the cover when staff remove the first', async () => {
  const { body: firstPhoto } = await uploadVenuePhoto();
  const { body: secondPhoto } = await uploadVenuePhoto();

  await staff.delete(`${venuePhotosPath}/${firstPhoto.id}`).expect(204);

  expect(await listItems(staff, venuePhotosPath)).toEqual([secondPhoto]);
  expect(await getPlace()).toMatchObject({ coverPhoto: secondPhoto });
  expect(await guest.get(firstPhoto.url)).toBeApiError(404, 'not_found');
});

it('audits adding and removing a venue photo', async () => {
  const { body: photo } = await uploadVenuePhoto();
  await staff.delete(`${venuePhotosPath}/${photo.id}`);

  const { rows } = await pool.query('select action from audit_entries where actor_id = $1 order by action', [staff.id]);

  expect(rows).toEqual([{ action: 'photo.add' }, { action: 'photo.remove' }]);
});

it("does not let staff remove a review's photo", async () => {
  const review = await createReviewWithPhoto();

  expect(await staff.delete(`${venuePhotosPath}/${review.gallery[0].id}`)).toBeApiError(404, 'not_found');
});

it('refuses staff of another venue', async () => {
  expect(await uploadVenuePhoto(await createTestStaff(await createTestPlace()))).toBeApiError(403, 'forbidden');
});

it('accepts one of two concurrent uploads as the 20th and last venue photo', async () => {
  await Promise.all(Array.from({ length: 19 }, () => uploadVenuePhoto()));
  const content = await createTestImage().jpeg().toBuffer();
  const requests = [1, 2].map(() => staff.post(venuePhotosPath).attach('file', content, 'photo.jpg'));

  expect(await raceRequests(pool, 'audit_entries', requests)).toEqual([201, 422]);
});
