import type { PoolClient } from 'pg';

import type { AreaRecord } from '../../../features/geography/area';
import { listAreasInBox, replaceAreas } from '../../../features/geography/areas.queries';
import { assertFewRemovals, type ImportOptions } from '../../import-run';
import { countChanges, type Conversion, type ImportSummary } from '../../import-summary';

const WORLD_BOX = { south: -90, west: -180, north: 90, east: 180 };

export async function saveAreas(
  client: PoolClient,
  { records: areas, mergedCount, skipped }: Conversion<AreaRecord>,
  options: ImportOptions,
): Promise<ImportSummary> {
  const storedAreas = await listAreasInBox(client, WORLD_BOX);
  assertFewRemovals('Areas', storedAreas.length - areas.length, storedAreas.length, options);

  await replaceAreas(client, areas);
  const changes = countChanges(storedAreas, await listAreasInBox(client, WORLD_BOX), ({ name }) => name);
  return { subject: 'Areas', counts: { ...changes, merged: mergedCount }, skipped };
}
