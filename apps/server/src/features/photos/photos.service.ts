import type { Photo } from '@semt/domain';
import { addHours } from 'date-fns/addHours';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';
import { processImage, type ImageInput } from './image-processing';
import { claimExpiredPhotos, deletePhotoRow, insertPhoto, isPhotoOfUser, type PhotoOrigin } from './photos.queries';

const UNATTACHED_LIFETIME_HOURS = 24;
const DELETION_BATCH_SIZE = 500;

export type PhotoDependencies = Pick<Dependencies, 'pool' | 'clock' | 'logger' | 'photoStore'>;

function getFileNames(photoId: string): { fullSize: string; thumbnail: string } {
  return { fullSize: `${photoId}.jpg`, thumbnail: `${photoId}-thumbnail.jpg` };
}

/** Returns the result of a photo store call, or logs its error and answers 503. */
export async function awaitPhotoStore<Result>({ logger }: PhotoDependencies, call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    logger.error({ error }, 'Photo store call failed');
    throw new ApiError('service_unavailable', 'Photo storage is unavailable');
  }
}

/** Processes and stores `image` as an unattached photo, which expires unless it is attached within 24 hours. */
export async function storePhoto(
  dependencies: PhotoDependencies,
  image: ImageInput,
  origin: PhotoOrigin,
): Promise<Photo> {
  const { pool, clock, photoStore } = dependencies;
  const { fullSize, thumbnail } = await processImage(image);
  const photo = await insertPhoto(pool, origin, addHours(clock.now(), UNATTACHED_LIFETIME_HOURS));

  const fileNames = getFileNames(photo.id);
  const writes = [
    photoStore.writeFile(fileNames.fullSize, fullSize),
    photoStore.writeFile(fileNames.thumbnail, thumbnail),
  ];
  await awaitPhotoStore(dependencies, Promise.all(writes));
  return photo;
}

export async function uploadReviewPhoto(
  dependencies: PhotoDependencies,
  userId: string,
  image: ImageInput,
): Promise<Photo> {
  await consumeRateLimit(dependencies.pool, 'photos', userId, dependencies.clock.now());
  const photo = await storePhoto(dependencies, image, { source: 'review', userId });

  // An account deletion during the write found no files to remove yet.
  if (!(await isPhotoOfUser(dependencies.pool, photo.id, userId))) {
    await deleteDiscardedPhotos(dependencies, [photo.id]);
    throw new ApiError('unauthenticated', `userId=${userId} was deleted during the upload`);
  }
  return photo;
}

/**
 * Deletes the files, and then the rows, of photos that a committed transaction discarded.
 * It never rejects: after a failure the rows remain, and `deleteExpiredPhotos` tries again.
 */
export async function deleteDiscardedPhotos(
  { pool, logger, photoStore }: PhotoDependencies,
  photoIds: string[],
): Promise<void> {
  try {
    for (const photoId of photoIds) {
      await Promise.all(Object.values(getFileNames(photoId)).map((fileName) => photoStore.deleteFile(fileName)));
      await deletePhotoRow(pool, photoId);
    }
  } catch (error) {
    logger.warn({ error }, 'Photo deletion is deferred to the maintenance job');
  }
}

export async function deleteExpiredPhotos(dependencies: PhotoDependencies): Promise<void> {
  const photoIds = await claimExpiredPhotos(dependencies.pool, dependencies.clock.now(), DELETION_BATCH_SIZE);
  await deleteDiscardedPhotos(dependencies, photoIds);
}
