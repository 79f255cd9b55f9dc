import sharp from 'sharp';

import { getRewards } from './test-rewards';

const METERS_PER_LATITUDE_DEGREE = 111_195;

export const TEXT_WITH_LINK = 'The full story is at https://blog.example/cafe';

/** Returns a sharp pipeline of one colour. */
export function createTestImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function uploadPhoto(user, content?: Buffer, path = '/photos') {
  const file = content ?? (await createTestImage().jpeg().toBuffer());
  return user.post(path).attach('file', file, 'photo.jpg');
}

export function postReview(user, place, overrides = {}) {
  return user
    .post(`/places/${place.id}/reviews`)
    .send({ stars: 5, text: 'Good coffee and a calm garden.', ...overrides });
}

export async function createTestReview(user, place, overrides = {}) {
  const { body } = await postReview(user, place, overrides).expect(201);
  return body;
}

/** Sends a reading from `distanceMeters` north of the place. */
export function verifyAtPlace(user, place, { distanceMeters = 100, ...overrides } = {}) {
  const lat = place.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE;
  return user.post(`/places/${place.id}/verifications`).send({ lat, lng: place.lng, accuracyMeters: 40, ...overrides });
}

export function setReviewStatus(operator, review, status: string) {
  return operator.patch(`/admin/reviews/${review.id}`).send({ status });
}

export async function getAvailablePoints(user) {
  const { availablePoints } = await getRewards(user);
  return availablePoints;
}

export async function listItems(client, path: string) {
  const { body } = await client.get(path).expect(200);
  return body.items;
}
