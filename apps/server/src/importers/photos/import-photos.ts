import { runInTransaction } from '../../database/transaction';
import { refreshCoverPhotos } from '../../features/photos/gallery.queries';
import { processImage } from '../../features/photos/image-processing';
import { importPlacePhoto } from '../../features/photos/photo-import.service';
import type { PhotoDependencies } from '../../features/photos/photos.service';
import { lockPlaceRecords, savePlaces } from '../../features/places/place-records.queries';
import { ApiError } from '../../http/api-error';
import { SetupError } from '../../setup-error';
import { ImportError, readImportFile } from '../import-file';
import type { ImportOptions } from '../import-run';
import { separateSkipped, Skipped, type ImportSummary } from '../import-summary';
import { getPlaceIdsByOsmId } from '../osm/osm.queries';
import { addPhotoProminence } from '../osm/places/place-updates';
import { getPlaceIdsWithImportedPhoto, updatePhotoCredit } from './imported-photos.queries';
import { readPhotoList, type PhotoEntry } from './photo-list';

type PlacePhoto = PhotoEntry & { placeId: string };

async function assertImageReadable(imagePath: string): Promise<void> {
  try {
    await processImage(await readImportFile(imagePath));
  } catch (error) {
    throw error instanceof ApiError ? new ImportError(imagePath, error.message) : error;
  }
}

function rejectStorageFailure(error: unknown): never {
  throw error instanceof ApiError
    ? new SetupError(`${error.message}. Check PHOTO_DIRECTORY or the S3 settings, then repeat the command.`)
    : error;
}

async function savePhoto(
  dependencies: PhotoDependencies,
  { placeId, fileName, imagePath, credit }: PlacePhoto,
  isFirstPhoto: boolean,
): Promise<'added' | 'updated' | 'unchanged'> {
  const photo = { placeId, importKey: fileName, image: imagePath, credit };
  const isAdded = await importPlacePhoto(dependencies, photo).catch(rejectStorageFailure);

  return runInTransaction(dependencies.pool, async (client) => {
    // The lock keeps a concurrent edit by staff from being overwritten.
    const places = await lockPlaceRecords(client, [placeId]);
    if (isAdded && isFirstPhoto) {
      await savePlaces(client, places.map(addPhotoProminence));
    }
    if (await updatePhotoCredit(client, placeId, fileName, credit)) {
      await refreshCoverPhotos(client, [placeId]);
      return 'updated';
    }
    return isAdded ? 'added' : 'unchanged';
  });
}

export async function importPhotos(
  dependencies: PhotoDependencies,
  listPath: string,
  { reportProgress }: ImportOptions,
): Promise<ImportSummary[]> {
  const entries = await readPhotoList(listPath);
  const placeIds = await getPlaceIdsByOsmId(dependencies.pool);
  const { records: photos, skipped } = separateSkipped(
    entries.map((entry) => {
      const placeId = placeIds.get(entry.osmId);
      return placeId ? { ...entry, placeId } : new Skipped(`osm_id ${entry.osmId} is not an imported place`);
    }),
  );
  if (placeIds.size === 0) {
    throw new ImportError(listPath, 'The database has no imported places; run import-osm first');
  }

  // File storage has no rollback, so every image is decoded before the first one is stored.
  for (const [index, { imagePath }] of photos.entries()) {
    reportProgress(index / photos.length / 2, 'Checking images');
    await assertImageReadable(imagePath);
  }

  const counts = { added: 0, updated: 0, unchanged: 0 };
  const idsWithPhoto = await getPlaceIdsWithImportedPhoto(dependencies.pool);
  for (const [index, photo] of photos.entries()) {
    reportProgress(0.5 + index / photos.length / 2, 'Storing images');
    counts[await savePhoto(dependencies, photo, !idsWithPhoto.has(photo.placeId))] += 1;
    idsWithPhoto.add(photo.placeId);
  }
  return [{ subject: 'Photos', counts, skipped }];
}
