import { z } from 'zod';

import { requireVariables } from '../environment';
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

/** Returns the S3 store when it is configured, and otherwise the directory store. */
export async function createPhotoStore(environment: z.infer<typeof photoStoreEnvironmentSchema>): Promise<PhotoStore> {
  if (!environment.S3_BUCKET && !environment.S3_ENDPOINT && !environment.S3_ACCESS_KEY_ID) {
    return new DirectoryPhotoStore(environment.PHOTO_DIRECTORY);
  }
  const variables = requireVariables('S3 photo storage', environment, [
    'S3_BUCKET',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);

  // Imported on demand, so that an instance with a photo directory does not hold the SDK in memory.
  const { S3PhotoStore } = await import('./s3-photo-store');
  return new S3PhotoStore({
    bucket: variables.S3_BUCKET,
    endpoint: environment.S3_ENDPOINT,
    region: environment.S3_REGION,
    credentials: { accessKeyId: variables.S3_ACCESS_KEY_ID, secretAccessKey: variables.S3_SECRET_ACCESS_KEY },
  });
}
