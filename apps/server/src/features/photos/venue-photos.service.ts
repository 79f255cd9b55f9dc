import { PHOTO_LIMITS, type Photo } from '@semt/domain';

import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/api-error';
import { recordAuditEntry } from '../audit/audit.queries';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';
import { lockGalleries, refreshCoverPhotos } from './gallery.queries';
import type { ImageInput } from './image-processing';
import { discardPhotos } from './photos.queries';
import { deleteDiscardedPhotos, storePhoto } from './photos.service';
import { attachPlacePhoto, listVenuePhotos } from './place-photos.queries';

export async function addVenuePhoto(
  dependencies: Dependencies,
  actorId: string,
  placeId: string,
  image: ImageInput,
): Promise<Photo> {
  const { pool, clock } = dependencies;
  await consumeRateLimit(pool, 'photos', actorId, clock.now());
  const photo = await storePhoto(dependencies, image, { source: 'venue' });

  return runInTransaction(pool, async (client) => {
    // Lock the place row so that concurrent uploads cannot exceed maxVenuePhotoCount.
    await lockGalleries(client, [placeId]);
    const limit = PHOTO_LIMITS.maxVenuePhotoCount;
    if ((await listVenuePhotos(client, placeId)).length >= limit) {
      throw new ApiError('invalid_value', `placeId=${placeId} has reached the limit of ${limit} venue photos`, {
        limit,
      });
    }
    await attachPlacePhoto(client, photo.id, placeId);
    await refreshCoverPhotos(client, [placeId]);
    await recordAuditEntry(client, { actorId, action: 'photo.add', recordId: photo.id }, clock.now());
    return photo;
  });
}

export async function removeVenuePhoto(
  dependencies: Dependencies,
  actorId: string,
  placeId: string,
  photoId: string,
): Promise<void> {
  const { pool, clock } = dependencies;
  await runInTransaction(pool, async (client) => {
    const photo = (await listVenuePhotos(client, placeId)).find(({ id }) => id === photoId);
    requireRecord(photo, 'photoId', photoId);
    await discardPhotos(client, 'id', photoId);
    await refreshCoverPhotos(client, [placeId]);
    await recordAuditEntry(client, { actorId, action: 'photo.remove', recordId: photoId }, clock.now());
  });
  await deleteDiscardedPhotos(dependencies, [photoId]);
}
