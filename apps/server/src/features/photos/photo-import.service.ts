import type { PhotoCredit } from '@semt/domain';

import { runInTransaction } from '../../database/transaction';
import { lockGalleries, refreshCoverPhotos } from './gallery.queries';
import type { ImageInput } from './image-processing';
import { storePhoto, type PhotoDependencies } from './photos.service';
import { attachPlacePhoto, hasImportedPhoto } from './place-photos.queries';

interface ImportedPhoto {
  placeId: string;
  /** Identifies the image among the place's imports, such as its source URL or file name. */
  importKey: string;
  image: ImageInput;
  credit: PhotoCredit | null;
}

/** Adds the image to the place's gallery. Returns false when the place already has a photo with `importKey`. */
export async function importPlacePhoto(
  dependencies: PhotoDependencies,
  { placeId, importKey, image, credit }: ImportedPhoto,
): Promise<boolean> {
  if (await hasImportedPhoto(dependencies.pool, placeId, importKey)) {
    return false;
  }
  const photo = await storePhoto(dependencies, image, { source: 'import', credit });

  return runInTransaction(dependencies.pool, async (client) => {
    // A concurrent import may have added the same key while the image was processed.
    await lockGalleries(client, [placeId]);
    if (await hasImportedPhoto(client, placeId, importKey)) {
      return false;
    }
    await attachPlacePhoto(client, photo.id, placeId, importKey);
    await refreshCoverPhotos(client, [placeId]);
    return true;
  });
}
