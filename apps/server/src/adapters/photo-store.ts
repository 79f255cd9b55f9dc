import { z } from 'zod';

import { SetupError } from '../setup-error';
import { DirectoryPhotoStore } from './directory-photo-store';

/** Holds JPEG files by name. Every method rejects when the storage is unavailable. */
export interface PhotoStore {
  writeFile(fileName: string, content: Buffer): Promise<void>;
  /** Resolves to undefined for a missing file. */
  readFile(fileName: string): Promise<Buffer | undefined>;
  /** Also succeeds for a missing file. */
  deleteFile(fileName: string): Promise<void>;
}

export const photoStoreEnvironmentSchema = z.object({
  PHOTO_DIRECTORY: z.string().default('.data/photos'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

/** Returns the S3 store when S3_BUCKET is set, and otherwise the directory store. */
export async function createPhotoStore(environment: z.infer<typeof photoStoreEnvironmentSchema>): Promise<PhotoStore> {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = environment;
  const { S3_ENDPOINT: endpoint, S3_REGION: region } = environment;
  if (!bucket && !accessKeyId && !secretAccessKey && !endpoint) {
    return new DirectoryPhotoStore(environment.PHOTO_DIRECTORY);
  }
  if (!bucket || !accessKeyId || !secretAccessKey) {
    throw new SetupError('S3 photo storage needs all of S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }

  // Imported on demand, so that an instance with a photo directory does not hold the SDK in memory.
  const { S3PhotoStore } = await import('./s3-photo-store');
  return new S3PhotoStore({ bucket, endpoint, region, credentials: { accessKeyId, secretAccessKey } });
}
