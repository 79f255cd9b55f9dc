import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createTestImage, createTestReview, listItems, postReview, uploadPhoto } from '../../../test/test-reviews';
import { startTestServer } from '../../../test/test-server';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';

const { guest, pool, clock, photoStore, runMaintenance, createTestUser, createTestPlace } = await startTestServer();

let user;
let place;

beforeEach(async () => {
  user = await createTestUser();
  place = await createTestPlace();
});

async function downloadMetadata(url) {
  const { body } = await guest.get(url).expect(200);
  return sharp(body).metadata();
}

describe('uploading', () => {
  it.each(['jpeg', 'png', 'webp'])('stores a %s image as a resized JPEG with a thumbnail', async (format) => {
    const response = await uploadPhoto(user, await createTestImage(2000, 1000).toFormat(format).toBuffer());

    expect(response.status).toBe(201);
    expect(await downloadMetadata(response.body.url)).toMatchObject({ format: 'jpeg', width: 1600, height: 800 });
    expect(await downloadMetadata(response.body.thumbnailUrl)).toMatchObject({
      format: 'jpeg',
      width: 640,
      height: 320,
    });
  });

  it('rotates an image upright and removes its metadata', async () => {
    const image = createTestImage(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '41/1 0/1 0/1' } });

    const { body: photo } = await uploadPhoto(user, await image.jpeg().toBuffer());

    const { width, height, exif } = await downloadMetadata(photo.url);
    expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
  });

  it.each([
    ['an empty file', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_description, content) => {
    expect(await uploadPhoto(user, Buffer.from(content))).toBeApiError(422, 'photo_invalid');
  });

  it.each(['jpeg', 'png', 'webp'])('refuses a truncated %s image', async (format) => {
    const content = await createTestImage(800, 800).toFormat(format).toBuffer();

    expect(await uploadPhoto(user, content.subarray(0, content.length / 2))).toBeApiError(422, 'photo_invalid');
    expect(photoStore.files.size).toBe(0);
  });

  it('refuses a file over 25 MB', async () => {
    const response = await uploadPhoto(user, Buffer.alloc(25 * 1024 * 1024 + 1));

    expect(response).toBeApiError(413, 'payload_too_large');
    expect(response.body.error.message).toContain('25 MB');
  });

  it('refuses an image whose header declares over 100 megapixels', async () => {
    const content = await createTestImage().jpeg().toBuffer();
    const frameHeaderOffset = content.indexOf('ffc0', 0, 'hex');
    content.writeUInt16BE(10_001, frameHeaderOffset + 5);
    content.writeUInt16BE(10_000, frameHeaderOffset + 7);

    const response = await uploadPhoto(user, content);

    expect(response).toBeApiError(413, 'payload_too_large');
    expect(response.body.error.message).toContain('100 megapixels');
  });

  it('refuses a body that is not multipart', async () => {
    expect(await user.post('/photos').send({ file: 'photo.jpg' })).toBeApiError(422, 'invalid_value');
  });

  it('refuses a file in another field', async () => {
    expect(await user.post('/photos').attach('image', Buffer.from('a'), 'a.jpg')).toBeApiError(422, 'invalid_value');
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'refuses an incomplete body of type %s',
    async (contentType) => {
      const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';

      expect(await user.post('/photos').type(contentType).send(body)).toBeApiError(400, 'malformed_request');
    },
  );

  it('answers 503 while the store is unavailable', async () => {
    photoStore.isAvailable = false;

    expect(await uploadPhoto(user)).toBeApiError(503, 'service_unavailable');
  });

  it('refuses the 201st photo of a day', async () => {
    await Promise.all(Array.from({ length: 200 }, () => consumeRateLimit(pool, 'photos', user.id, clock.now())));

    expect(await uploadPhoto(user)).toBeApiError(429, 'rate_limited');
  });
});

describe('serving', () => {
  it('lets any origin load and cache a file', async () => {
    const { body: photo } = await uploadPhoto(user);

    const { headers } = await guest.get(photo.url);

    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=2592000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('answers 404 for an unknown photo', async () => {
    expect(await guest.get(`/photos/${randomUUID()}.jpg`)).toBeApiError(404, 'not_found');
  });

  it('serves no other file of the store', async () => {
    await photoStore.writeFile('../notes.jpg', Buffer.from('private'));

    expect(await guest.get('/photos/..%2Fnotes.jpg')).toBeApiError(404, 'not_found');
  });
});

describe('attaching', () => {
  it('keeps the order of photoIds', async () => {
    const { body: firstPhoto } = await uploadPhoto(user);
    const { body: secondPhoto } = await uploadPhoto(user);

    const review = await createTestReview(user, place, { photoIds: [secondPhoto.id, firstPhoto.id] });

    expect(review).toMatchObject({ photos: [secondPhoto.url, firstPhoto.url], gallery: [secondPhoto, firstPhoto] });
  });

  it("refuses another user's photo and saves no review", async () => {
    const { body: photo } = await uploadPhoto(await createTestUser());

    expect(await postReview(user, place, { photoIds: [photo.id] })).toBeApiError(422, 'photo_invalid');
    expect(await listItems(user, '/me/reviews')).toEqual([]);
  });

  it('refuses a photo that is already attached', async () => {
    const { body: photo } = await uploadPhoto(user);
    await createTestReview(user, await createTestPlace(), { photoIds: [photo.id] });

    expect(await postReview(user, place, { photoIds: [photo.id] })).toBeApiError(422, 'photo_invalid');
  });
});

describe('deleting', () => {
  it('removes an upload that is still unattached after 24 hours', async () => {
    const { body: attachedPhoto } = await uploadPhoto(user);
    await createTestReview(user, place, { photoIds: [attachedPhoto.id] });
    await uploadPhoto(user);

    clock.advanceTime({ hours: 23 });
    await runMaintenance();
    expect(photoStore.files.size).toBe(4);

    clock.advanceTime({ hours: 1 });
    await runMaintenance();
    expect([...photoStore.files.keys()]).toEqual([`${attachedPhoto.id}.jpg`, `${attachedPhoto.id}-thumbnail.jpg`]);
  });

  it("removes a deleted review's files at once", async () => {
    const { body: photo } = await uploadPhoto(user);
    const review = await createTestReview(user, place, { photoIds: [photo.id] });

    await user.delete(`/reviews/${review.id}`);

    expect(photoStore.files.size).toBe(0);
  });

  it('removes files that were being written when the account was deleted', async () => {
    vi.spyOn(photoStore, 'writeFile').mockImplementationOnce(async (fileName, content) => {
      await user.delete('/me').expect(204);
      photoStore.files.set(fileName, content);
    });

    expect(await uploadPhoto(user)).toBeApiError(401, 'unauthenticated');
    expect(photoStore.files.size).toBe(0);
  });

  it('does not serve a deleted photo whose files are still in the store', async () => {
    const { body: photo } = await uploadPhoto(user);
    photoStore.isAvailable = false;
    await user.delete('/me').expect(204);

    photoStore.isAvailable = true;

    expect(await guest.get(photo.url)).toBeApiError(404, 'not_found');
  });

  it('completes a deletion after a store outage', async () => {
    const { body: photo } = await uploadPhoto(user);
    const review = await createTestReview(user, place, { photoIds: [photo.id] });
    photoStore.isAvailable = false;
    await user.delete(`/reviews/${review.id}`).expect(204);
    await runMaintenance();

    photoStore.isAvailable = true;
    await runMaintenance();

    expect(photoStore.files.size).toBe(0);
  });
});
