import { isDeepStrictEqual } from 'node:util';

import type { PoolClient } from 'pg';

import type { AreaLocator } from '../../../features/geography/area-locator';
import { lockPlaceRecords, savePlaces, type PlaceRecord } from '../../../features/places/place-records.queries';
import { assertFewRemovals, type ImportOptions } from '../../import-run';
import { countChanges, type Conversion, type ImportSummary } from '../../import-summary';
import { getPlaceIdsWithImportedPhoto } from '../../photos/imported-photos.queries';
import { getPlaceIdsByOsmId, savePlaceSources } from '../osm.queries';
import type { SourcePlace } from './build-places';
import { assignPlaceIds } from './place-ids';
import { addPhotoProminence, archivePlaceRecord, createPlaceRecord } from './place-updates';

interface StoredPlaces {
  byId: Map<string, PlaceRecord>;
  /** Holds only imported places. */
  byOsmId: Map<string, PlaceRecord>;
}

const BATCH_SIZE = 1000;

async function lockStoredPlaces(client: PoolClient): Promise<StoredPlaces> {
  // Without the lock, an edit that staff make during the import would be overwritten.
  const byId = new Map((await lockPlaceRecords(client)).map((place) => [place.id, place]));
  const byOsmId = new Map<string, PlaceRecord>();
  for (const [osmId, placeId] of await getPlaceIdsByOsmId(client)) {
    const place = byId.get(placeId);
    if (place) {
      byOsmId.set(osmId, place);
    }
  }
  return { byId, byOsmId };
}

async function saveInBatches(client: PoolClient, places: PlaceRecord[], options: ImportOptions): Promise<void> {
  for (let index = 0; index < places.length; index += BATCH_SIZE) {
    options.reportProgress(0.5 + (0.4 * index) / places.length, 'Saving places');
    await savePlaces(client, places.slice(index, index + BATCH_SIZE));
  }
}

function isListed({ isArchived }: PlaceRecord): boolean {
  return !isArchived;
}

export async function saveSourcePlaces(
  client: PoolClient,
  { records: sources, mergedCount, skipped }: Conversion<SourcePlace>,
  locate: AreaLocator,
  options: ImportOptions,
): Promise<ImportSummary> {
  const stored = await lockStoredPlaces(client);
  const importedPlaces = [...new Set(stored.byOsmId.values())];
  const sourcesById = assignPlaceIds(sources, stored.byOsmId);
  const idsWithPhoto = await getPlaceIdsWithImportedPhoto(client);
  const presentPlaces = [...sourcesById]
    .map(([id, source]) => createPlaceRecord(id, source, stored.byId.get(id), locate))
    .map((place) => (idsWithPhoto.has(place.id) ? addPhotoProminence(place) : place));
  const absentPlaces = importedPlaces.filter(({ id }) => !sourcesById.has(id)).map(archivePlaceRecord);
  const places = [...presentPlaces, ...absentPlaces];

  const listedBefore = importedPlaces.filter(isListed);
  const { removed: archived, ...changes } = countChanges(listedBefore, places.filter(isListed), ({ id }) => id);
  assertFewRemovals('Places', archived, listedBefore.length, options);

  const changedPlaces = places.filter((place) => !isDeepStrictEqual(place, stored.byId.get(place.id)));
  const changedSources = [...sourcesById]
    .flatMap(([placeId, { osmIds }]) => osmIds.map((osmId) => ({ osmId, placeId })))
    .filter(({ osmId, placeId }) => stored.byOsmId.get(osmId)?.id !== placeId);
  await saveInBatches(client, changedPlaces, options);
  await savePlaceSources(client, changedSources);
  return { subject: 'Places', counts: { ...changes, archived, merged: mergedCount }, skipped };
}
