import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, it, vi } from 'vitest';

import { startFakeS3Server } from '../../test/fake-s3-server';
import { createPhotoStore, photoStoreEnvironmentSchema } from './photo-store';

// The SDK otherwise announces that its later releases need Node 22.
vi.stubEnv('AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED', 'true');

const CONTENT = Buffer.from([0xff, 0xd8, 0x00, 0x80]);

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'semt-photo-store-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

const S3_VARIABLES = {
  S3_ENDPOINT: await startFakeS3Server('photos'),
  S3_BUCKET: 'photos',
  S3_ACCESS_KEY_ID: 'test-key',
  S3_SECRET_ACCESS_KEY: 'test-secret',
};

function createTestStore(variables) {
  return createPhotoStore(photoStoreEnvironmentSchema.parse(variables));
}

describe.each([
  ['directory', await createTestStore({ PHOTO_DIRECTORY: path.join(temporaryDirectory, 'photos') })],
  ['S3', await createTestStore(S3_VARIABLES)],
])('the %s store', (_name, store) => {
  it('reads the bytes that it wrote', async () => {
    await store.writeFile('written.jpg', CONTENT);

    expect(await store.readFile('written.jpg')).toEqual(CONTENT);
  });

  it('reads a deleted file as undefined', async () => {
    await store.writeFile('deleted.jpg', CONTENT);

    await store.deleteFile('deleted.jpg');

    expect(await store.readFile('deleted.jpg')).toBeUndefined();
  });

  it('deletes a missing file without an error', async () => {
    await expect(store.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});

it('reports a missing bucket as an error, not as a missing file', async () => {
  const store = await createTestStore({ ...S3_VARIABLES, S3_BUCKET: 'unknown' });

  await expect(store.readFile('written.jpg')).rejects.toMatchObject({ name: 'NoSuchBucket' });
});

it('names the missing variable of an incomplete S3 configuration', async () => {
  await expect(createTestStore({ ...S3_VARIABLES, S3_BUCKET: undefined })).rejects.toThrow('S3_BUCKET');
});
