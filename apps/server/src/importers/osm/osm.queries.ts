import { executeStatement, queryRows, type Database } from '../../database/query';
import type { DatasetName } from './datasets';
import type { OsmElement } from './overpass-file';

export async function replaceElements(database: Database, dataset: DatasetName, elements: OsmElement[]): Promise<void> {
  await executeStatement(database, 'delete from osm_elements where dataset = $1', [dataset]);
  await executeStatement(
    database,
    `insert into osm_elements (dataset, element, sort_index)
     select $1, element.*
     from json_array_elements($2) with ordinality as element`,
    [dataset, JSON.stringify(elements)],
  );
}

export async function listElements(database: Database, dataset: DatasetName): Promise<OsmElement[]> {
  const rows = await queryRows<{ element: OsmElement }>(
    database,
    'select element from osm_elements where dataset = $1 order by sort_index',
    [dataset],
  );
  return rows.map(({ element }) => element);
}

export async function getPlaceIdsByOsmId(database: Database): Promise<Map<string, string>> {
  const rows = await queryRows<{ osmId: string; placeId: string }>(
    database,
    'select osm_id as "osmId", place_id as "placeId" from place_sources',
  );
  return new Map(rows.map(({ osmId, placeId }) => [osmId, placeId]));
}

export async function savePlaceSources(
  database: Database,
  sources: { osmId: string; placeId: string }[],
): Promise<void> {
  await executeStatement(
    database,
    `insert into place_sources (osm_id, place_id)
     select *
     from json_to_recordset($1) as source ("osmId" text, "placeId" uuid)
     on conflict (osm_id) do update
     set place_id = excluded.place_id`,
    [JSON.stringify(sources)],
  );
}
