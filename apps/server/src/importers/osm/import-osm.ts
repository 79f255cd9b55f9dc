import type { Pool, PoolClient } from 'pg';

import { createAreaLocator } from '../../features/geography/area-locator';
import { refreshTransit } from '../../features/geography/stops.queries';
import { runImport, type ImportOptions } from '../import-run';
import { separateSkipped, type ImportSummary } from '../import-summary';
import { saveStops } from '../save-stops';
import { renameHomonyms } from './areas/area-names';
import { buildAreas } from './areas/build-areas';
import { saveAreas } from './areas/save-areas';
import { DATASET_NAMES, readDatasets, type Datasets } from './datasets';
import { listElements, replaceElements } from './osm.queries';
import { buildPlaces } from './places/build-places';
import { saveSourcePlaces } from './places/save-places';
import { convertStop } from './stops';

/** Stores the data sets that `input` holds, and takes the others from earlier runs. */
async function completeDatasets(client: PoolClient, input: Datasets): Promise<Datasets> {
  const datasets = { ...input };
  for (const name of DATASET_NAMES) {
    if (input[name].length > 0) {
      await replaceElements(client, name, input[name]);
    } else {
      datasets[name] = await listElements(client, name);
    }
  }
  return datasets;
}

/** Derives everything from all three data sets, so the result does not depend on the order in which they arrived. */
async function saveDatasets(client: PoolClient, datasets: Datasets, options: ImportOptions): Promise<ImportSummary[]> {
  options.reportProgress(0.2, 'Deriving places');
  const places = buildPlaces(datasets.places);
  const stops = datasets.stops.map(convertStop);

  options.reportProgress(0.35, 'Deriving areas');
  const areas = buildAreas(datasets.areas, separateSkipped(stops).records);
  const placePositions = places.records.map(({ fields }) => fields);
  const namedAreas = renameHomonyms(areas.records, placePositions);

  const summaries = [
    await saveSourcePlaces(client, places, createAreaLocator(namedAreas), options),
    await saveStops(client, 'osm', stops, options),
  ];
  if (datasets.areas.length > 0) {
    summaries.push(await saveAreas(client, { ...areas, records: namedAreas }, options));
  }

  options.reportProgress(0.95, 'Finding nearest stops');
  await refreshTransit(client);
  return summaries;
}

export async function importOsm(pool: Pool, filePaths: string[], options: ImportOptions): Promise<ImportSummary[]> {
  const input = await readDatasets(filePaths);
  options.reportProgress(0.1, 'Saving elements');
  return runImport(pool, async (client) => saveDatasets(client, await completeDatasets(client, input), options));
}
