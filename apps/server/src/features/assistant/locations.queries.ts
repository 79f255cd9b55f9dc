import type { PlaceSummary } from '@semt/domain';

import { queryOptionalRow, type Database } from '../../database/query';
import type { Area } from '../geography/areas.queries';
import { matchFullName } from '../search/match-tiers';
import { createLexeme } from '../search/search-lexemes';
import type { NamedLandmark } from './parser/names';

const GRID_CELL_METERS = 600;

export type Location = Pick<PlaceSummary, 'lat' | 'lng' | 'landmass'>;

/** Returns the most prominent place whose whole name or alias is the earliest matching key. */
export function findLandmark(database: Database, lookupKeys: string[]): Promise<NamedLandmark | undefined> {
  return queryOptionalRow<NamedLandmark>(
    database,
    `select place_id as id, (select name from places where id = place_id) as name, lookup_key as "lookupKey"
     from unnest($1::text[], $2::tsquery[]) with ordinality as names (lookup_key, query, sort_index)
     cross join lateral (
       select place_id
       from search_documents
       where lexemes @@ names.query
       order by prominence_score desc, place_id
       limit 1
     ) as best
     order by sort_index
     limit 1`,
    [lookupKeys, lookupKeys.map((key) => matchFullName([key]))],
  );
}

/** Returns the middle of the busiest grid cell, for an area that places name but no import has described. */
export function findAreaHub(database: Database, areaKey: string): Promise<Location | undefined> {
  return queryOptionalRow<Location>(
    database,
    `select avg(lat) as lat, avg(lng) as lng, landmass
     from places
     where not is_archived and area_keys @> array[$1::text]
     group by landmass, floor(projected_position[0] / ${GRID_CELL_METERS}), floor(projected_position[1] / ${GRID_CELL_METERS})
     order by sum(5 + prominence_score) desc, lat
     limit 1`,
    [areaKey],
  );
}

/** Returns the most prominent place named after a quarter that the map data lacks, such as Çamlıca. */
export function findNamesakeLocation(database: Database, areaKey: string): Promise<Location | undefined> {
  return queryOptionalRow<Location>(
    database,
    `select lat, lng, landmass
     from places
     where id in (select place_id from search_documents where lexemes @@ $1::tsquery)
     order by prominence_score desc, id
     limit 1`,
    [`'${createLexeme('nameWord', areaKey)}'`],
  );
}

/** Returns the quarter of another district that has both the name of `district` and the ferry pier of that name. */
export function findQuarterByPier(
  database: Database,
  district: Area,
): Promise<(Location & { name: string }) | undefined> {
  return queryOptionalRow<Location & { name: string }>(
    database,
    `select name, lat, lng, landmass
     from areas
     where $1 = any(lookup_keys)
       and district <> $2
       and exists(
         select
         from stops
         where mode = 'ferry' and stops.name = $2 and point(stops.lng, stops.lat) <@ bounding_box
       )
     order by name
     limit 1`,
    [district.lookupKey, district.name],
  );
}
