import {
  blockedUserSchema,
  createPageSchema,
  ownReviewSchema,
  photoSchema,
  reviewEligibilitySchema,
  reviewSchema,
  verificationSchema,
} from '@semt/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { addReview } from '../features/review-records';

const REVIEW_BODY = { stars: 4, text: 'Good filter coffee and a calm garden.' };

export default function defineReviewsContract(api) {
  async function createReview(place, fields = {}, author = api.user) {
    const { body } = await author
      .post(`/places/${place.id}/reviews`)
      .send({ ...REVIEW_BODY, ...fields })
      .expect(201);
    return reviewSchema.parse(body);
  }

  async function createOtherUsersReview() {
    const place = await api.addPlace();
    return addReview(api.fakeData, place, await createReview(place, {}, await api.testServer.createTestUser()));
  }

  async function listItems(path, itemSchema) {
    return createPageSchema(itemSchema).parse((await api.user.get(path).expect(200)).body).items;
  }

  it("lists a new review at its place, in the star breakdown and among the user's own", async () => {
    const place = await api.addPlace();

    const review = await createReview(place);

    expect(await listItems(`/places/${place.id}/reviews`, reviewSchema)).toEqual([review]);
    expect(await listItems('/me/reviews', ownReviewSchema)).toMatchObject([{ id: review.id, placeName: place.name }]);
    await api.guest.get(`/places/${place.id}/review-summary`).expect(200, { starCounts: [0, 0, 0, 1, 0] });
  });

  it('holds a review with a link for moderation', async () => {
    const review = await createReview(await api.addPlace(), { text: 'Better coffee at www.example.com' });

    expect(review.status).toBe('pending');
  });

  it('returns the first review for a repeated idempotency key', async () => {
    const { id } = await api.addPlace();
    const sendRequest = () =>
      api.user.post(`/places/${id}/reviews`).set('Idempotency-Key', 'key-1').send(REVIEW_BODY).expect(201);

    expect((await sendRequest()).body.id).toBe((await sendRequest()).body.id);
  });

  it('keeps the 30 days running after a review is deleted', async () => {
    const place = await api.addPlace();
    await api.user.delete(`/reviews/${(await createReview(place)).id}`).expect(204);

    const { body } = await api.user.get(`/places/${place.id}/review-eligibility`).expect(200);

    expect(reviewEligibilitySchema.parse(body)).toMatchObject({
      nextReviewAt: expect.stringMatching(/^2027-02-06/),
      currentReview: null,
    });
    expect(await api.user.post(`/places/${place.id}/reviews`).send(REVIEW_BODY)).toBeApiError(409, 'review_too_soon');
  });

  it('attaches an uploaded photo to a review', async () => {
    const image = await sharp({ create: { width: 4, height: 3, channels: 3, background: 'gold' } })
      .png()
      .toBuffer();
    const photo = photoSchema.parse(
      (await api.user.post('/photos').attach('file', image, 'photo.png').expect(201)).body,
    );

    const review = await createReview(await api.addPlace(), { photoIds: [photo.id] });

    expect(review.photos).toEqual([photo.url]);
    await api.guest.get(photo.thumbnailUrl).expect(200);
  });

  it('refuses a file that is no image', async () => {
    const response = await api.user.post('/photos').attach('file', Buffer.from('text'), 'photo.jpg');

    expect(response).toBeApiError(422, 'photo_invalid');
  });

  it('refuses a review with an unknown upload', async () => {
    const { id } = await api.addPlace();

    const response = await api.user.post(`/places/${id}/reviews`).send({ ...REVIEW_BODY, photoIds: [id] });

    expect(response).toBeApiError(422, 'photo_invalid');
  });

  it('verifies a posted review', async () => {
    const place = await api.addPlace({ lat: 41, lng: 29 });
    const { id } = await createReview(place);

    const { body } = await api.user
      .post(`/places/${place.id}/verifications`)
      .send({ lat: 41, lng: 29, accuracyMeters: 40 })
      .expect(201);

    expect(verificationSchema.parse(body).review).toMatchObject({ id, verified: true });
  });

  it('names the distance of a reading that is too far', async () => {
    const { id } = await api.addPlace({ lat: 41, lng: 29 });

    const response = await api.user
      .post(`/places/${id}/verifications`)
      .send({ lat: 41.01, lng: 29, accuracyMeters: 40 });

    expect(response).toBeApiError(422, 'location_too_far');
    expect(response.body.error.details).toEqual({ distanceMeters: 1112 });
  });

  it('accepts a report from a user only', async () => {
    const path = `/reviews/${(await createOtherUsersReview()).id}/reports`;

    await api.user.post(path).send({ reason: 'Spam' }).expect(204);

    expect(await api.guest.post(path).send({ reason: 'Spam' })).toBeApiError(401, 'unauthenticated');
  });

  it("leaves out a user's reviews until the block is lifted", async () => {
    const { id, userId, placeId } = await createOtherUsersReview();

    await api.user.put(`/me/blocked-users/${userId}`).expect(204);
    expect(await listItems('/me/blocked-users', blockedUserSchema)).toMatchObject([{ id: userId }]);
    expect(await listItems(`/places/${placeId}/reviews`, reviewSchema)).toEqual([]);
    await api.user.delete(`/me/blocked-users/${userId}`).expect(204);

    expect(await listItems(`/places/${placeId}/reviews`, reviewSchema)).toMatchObject([{ id }]);
  });
}
