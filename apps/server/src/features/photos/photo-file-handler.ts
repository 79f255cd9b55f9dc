import { idSchema } from '@semt/domain';
import type { RequestHandler } from 'express';

import { requireRecord } from '../../http/api-error';
import { isPhotoAccessible } from './photos.queries';
import { awaitPhotoStore, type PhotoDependencies } from './photos.service';

const PHOTO_FILE_NAME = /^([0-9a-f-]{36})(?:-thumbnail)?\.jpg$/;

async function readPhotoFile(
  dependencies: PhotoDependencies,
  fileName: string,
  accessKey: string | undefined,
): Promise<Buffer | undefined> {
  const { pool, clock, photoStore } = dependencies;
  const photoId = idSchema.safeParse(PHOTO_FILE_NAME.exec(fileName)?.[1]).data;
  if (!photoId || !(await isPhotoAccessible(pool, photoId, accessKey, clock.now()))) {
    return undefined;
  }
  return awaitPhotoStore(dependencies, photoStore.readFile(fileName));
}

export function createPhotoFileHandler(dependencies: PhotoDependencies): RequestHandler<{ fileName: string }> {
  return async ({ params: { fileName }, query }, response) => {
    const accessKey = idSchema.safeParse(query.key).data;
    const content = requireRecord(await readPhotoFile(dependencies, fileName, accessKey), 'fileName', fileName);

    response.set({
      'Content-Type': 'image/jpeg',
      // A file never changes. The 30 days bound how long a cache keeps a deleted photo.
      'Cache-Control': 'public, max-age=2592000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.send(content);
  };
}
