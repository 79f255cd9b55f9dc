import type { PoolClient } from 'pg';

import { listStops, replaceStops, type StopRecord } from '../features/geography/stops.queries';
import { removeDuplicates } from './collections';
import { assertFewRemovals, type ImportOptions } from './import-run';
import { countChanges, separateSkipped, type ImportSummary, type Skipped } from './import-summary';

const SUBJECTS = { osm: 'Rail and ferry stops', iett: 'Bus stops' };

function getStopKey({ mode, lat, lng }: StopRecord): string {
  return `${mode} ${lat} ${lng}`;
}

export async function saveStops(
  client: PoolClient,
  source: keyof typeof SUBJECTS,
  results: (StopRecord | Skipped)[],
  options: ImportOptions,
): Promise<ImportSummary> {
  const subject = SUBJECTS[source];
  const { records, skipped } = separateSkipped(results);
  const stops = removeDuplicates(records, getStopKey);
  const storedStops = await listStops(client, source);
  assertFewRemovals(subject, storedStops.length - stops.length, storedStops.length, options);

  await replaceStops(client, source, stops);
  const changes = countChanges(storedStops, stops, getStopKey);
  return { subject, counts: { ...changes, merged: records.length - stops.length }, skipped };
}
