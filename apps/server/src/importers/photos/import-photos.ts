import { processImage } from '../../features/photos/image-processing';
import { importPlacePhoto } from '../../features/photos/photo-import.service';
import type { PhotoDependencies } from '../../features/photos/photos.service';
import { ApiError } from '../../http/api-error';
import { ImportError, readImportFile } from '../import-file';
import type { ImportOptions } from '../import-run';
import { separateSkipped, Skipped, type ImportSummary } from '../import-summary';
import { getPlaceIdsByOsmId } from '../osm/osm.queries';
import { readPhotoList } from './photo-list';

async function assertImageReadable(imagePath: string): Promise<void> {
  try {
    await processImage(await readImportFile(imagePath));
  } catch (error) {
    throw error instanceof ApiError ? new ImportError(imagePath, error.message) : error;
  }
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
      return placeId ? { ...entry, placeId } : new Skipped('osm_id is not an imported place');
    }),
  );
  if (photos.length === 0) {
    throw new ImportError(listPath, 'No osm_id is an imported place; run import-osm first');
  }

  // File storage has no rollback, so every image is decoded before the first one is stored.
  for (const [index, { imagePath }] of photos.entries()) {
    reportProgress(index / photos.length / 2, 'Checking images');
    await assertImageReadable(imagePath);
  }

  const counts = { added: 0, unchanged: 0 };
  for (const [index, { placeId, fileName, imagePath, credit }] of photos.entries()) {
    reportProgress(0.5 + index / photos.length / 2, 'Storing images');
    const isAdded = await importPlacePhoto(dependencies, { placeId, importKey: fileName, image: imagePath, credit });
    counts[isAdded ? 'added' : 'unchanged'] += 1;
  }
  return [{ subject: 'Photos', counts, skipped }];
}
