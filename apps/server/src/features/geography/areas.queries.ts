import { createNameKey, type Position } from '@semt/domain';

import { executeStatement, queryRows, type Database } from '../../database/query';
import { calculateAreaBox, getAreaCircles, type AreaRecord } from './area';
import type { BoundingBox } from './bounding-box';
import { getLandmass } from './landmass';

export interface Area extends Position, Pick<AreaRecord, 'name' | 'kind' | 'district'> {
  /** The key that matched. */
  lookupKey: string;
  landmass: string;
  placeCount: number;
}

function formatBox({ south, west, north, east }: BoundingBox): string {
  return `((${west},${south}),(${east},${north}))`;
}

/** Call it after saving places: `placeCount` counts those whose `areaNames` hold the area's name. */
export async function replaceAreas(database: Database, areas: AreaRecord[]): Promise<void> {
  const rows = areas.map((area) => ({
    ...area,
    lookupKeys: [...new Set([area.name, ...(area.aliases ?? [])].map(createNameKey))],
    landmass: getLandmass(area),
    circles: getAreaCircles(area),
    boundingBox: formatBox(calculateAreaBox(area)),
  }));
  await executeStatement(database, 'delete from areas');
  await executeStatement(
    database,
    `insert into areas (
       name, kind, lookup_keys, district, lat, lng, landmass, boundary, circles, bounding_box, place_count
     )
     select area.*, coalesce(place_count, 0)
     from jsonb_to_recordset($1) as area (
       name text, kind text, "lookupKeys" text[], district text, lat float8, lng float8, landmass text,
       boundary jsonb, circles jsonb, "boundingBox" box
     )
     left join (
       select unnest(area_names) as name, count(*) as place_count
       from places
       where not is_archived
       group by 1
     ) as counts using (name)`,
    [JSON.stringify(rows)],
  );
}

/** Returns one area for each known key of `lookupKeys` (see `createNameKey`): of homonyms, that with most places. */
export function findAreasByKeys(database: Database, lookupKeys: string[]): Promise<Area[]> {
  // The city has about a thousand areas; for hundreds of keys a hash join over all of them is faster than an index.
  return queryRows<Area>(
    database,
    `select distinct on (lookup_key)
       lookup_key as "lookupKey", name, kind, district, lat, lng, landmass, place_count as "placeCount"
     from areas, unnest(lookup_keys) as lookup_key
     where lookup_key in (select unnest($1::text[]))
     order by lookup_key, lookup_key = lookup_keys[1] desc, place_count desc, name`,
    [lookupKeys],
  );
}

export async function findArea(database: Database, name: string): Promise<Area | undefined> {
  const [area] = await findAreasByKeys(database, [createNameKey(name)]);
  return area;
}

export function listAreasInBox(database: Database, box: BoundingBox): Promise<AreaRecord[]> {
  return queryRows<AreaRecord>(
    database,
    `select name, kind, district, lat, lng, boundary, circles
     from areas
     where bounding_box && $1::box
     order by name`,
    [formatBox(box)],
  );
}
