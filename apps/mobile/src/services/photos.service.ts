import { photoSchema, type Photo } from '@semt/domain';

import type { FilePart } from '@/device/photo-picker';
import { httpClient } from '@/lib/api/http-client';

/** Enough for a resized photo of 1 MB at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 90_000;

export async function uploadPhoto(file: FilePart): Promise<Photo> {
  const form = new FormData();
  // The DOM's FormData type lacks React Native's `uri` parts.
  form.append('file', file as Blob);
  const { data } = await httpClient.post('/photos', form, { timeout: UPLOAD_TIMEOUT_MS });
  return photoSchema.parse(data);
}
