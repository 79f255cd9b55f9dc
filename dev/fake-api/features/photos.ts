import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Photo } from '@semt/domain';
import { consumeUploadedFile, PHOTO_UPLOAD } from '@semt/server/features/photos/photo-upload';
import { ApiError, requireRecord } from '@semt/server/http/api-error';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { requireSession } from '../requests';

/** How a JPEG, PNG or WebP file starts, read as Latin-1. */
const IMAGE_SIGNATURE = /^(\xff\xd8|\x89PNG|RIFF)/;

export function getUploadedPhoto(data: FakeData, photoId: string): Photo {
  if (!data.photoFiles.has(photoId)) {
    throw new ApiError('photo_invalid', `photoId=${photoId} is not an upload`);
  }
  return { id: photoId, url: `/photos/${photoId}`, thumbnailUrl: `/photos/${photoId}`, credit: null };
}

export function createPhotosRouter(data: FakeData): Router {
  const router = Router();
  router.post('/photos', requireSession, PHOTO_UPLOAD.parser, async (request, response) => {
    const file = await consumeUploadedFile(request, (filePath) => readFile(filePath));
    if (!IMAGE_SIGNATURE.test(file.toString('latin1', 0, 4))) {
      throw new ApiError('photo_invalid', 'file is not a JPEG, PNG or WebP image');
    }
    const photoId = randomUUID();
    data.photoFiles.set(photoId, file);
    response.status(201).json(getUploadedPhoto(data, photoId));
  });
  router.get('/photos/:id', ({ params }, response) => {
    response.type('jpeg').send(requireRecord(data.photoFiles.get(params.id), 'photoId', params.id));
  });
  return router;
}
