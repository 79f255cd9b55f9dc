import { createPageSchema, photoSchema, type Page, type Photo } from '@semt/domain';

import { requestJson, sendRequest } from '@/api/api-client';

export function listPhotos(placeId: string): Promise<Page<Photo>> {
  return requestJson(createPageSchema(photoSchema), `/staff/places/${placeId}/photos`);
}

export function uploadPhoto(placeId: string, file: File): Promise<Photo> {
  const upload = new FormData();
  upload.set('file', file);
  return requestJson(photoSchema, `/staff/places/${placeId}/photos`, { method: 'POST', upload });
}

export async function removePhoto(placeId: string, photoId: string): Promise<void> {
  await sendRequest(`/staff/places/${placeId}/photos/${photoId}`, { method: 'DELETE' });
}
