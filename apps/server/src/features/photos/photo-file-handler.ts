import type { RequestHandler } from 'express';

import { requireRecord } from '../../http/api-error';
import { awaitPhotoStore, type PhotoDependencies } from './photos.service';

const PHOTO_FILE_NAME = /^[0-9a-f-]{36}(-thumbnail)?\.jpg$/;

export function createPhotoFileHandler(dependencies: PhotoDependencies): RequestHandler<{ fileName: string }> {
  return async ({ params: { fileName } }, response) => {
    const storedFile = PHOTO_FILE_NAME.test(fileName)
      ? await awaitPhotoStore(dependencies, dependencies.photoStore.readFile(fileName))
      : undefined;
    const content = requireRecord(storedFile, 'fileName', fileName);

    response.set({
      'Content-Type': 'image/jpeg',
      // A file never changes. The 30 days bound how long a cache keeps a deleted photo.
      'Cache-Control': 'public, max-age=2592000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.send(content);
  };
}
