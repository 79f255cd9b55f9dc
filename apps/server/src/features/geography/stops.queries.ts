import type { Position, TransitMode } from '@semt/domain';

import { executeStatement, queryRows, type Database } from '../../database/query';
import { METERS_PER_LATITUDE_DEGREE } from './bounding-box';
import { getLandmass } from './landmass';

export interface StopRecord extends Position {
  mode: TransitMode;
  name: string;
}

const MAX_WALKING_METERS = 1500;
const WALKING_DETOUR_FACTOR = 1.3;
const WALKING_METERS_PER_DEGREE = METERS_PER_LATITUDE_DEGREE * WALKING_DETOUR_FACTOR;

export function listStops(database: Database, source: string): Promise<StopRecord[]> {
  return queryRows<StopRecord>(database, 'select mode, name, lat, lng from stops where source = $1', [source]);
}

/** Replaces the stops of one `source`, such as `osm`. Call `refreshTransit` afterwards. */
export async function replaceStops(database: Database, source: string, stops: StopRecord[]): Promise<void> {
  await executeStatement(database, 'delete from stops where source = $1', [source]);
  await executeStatement(
    database,
    `insert into stops (source, mode, name, lat, lng, landmass)
     select $1, stop.*
     from jsonb_to_recordset($2) as stop (mode text, name text, lat float8, lng float8, landmass text)`,
    [source, JSON.stringify(stops.map((stop) => ({ ...stop, landmass: getLandmass(stop) })))],
  );
}

/** Stores the nearest stop of each mode on the same landmass, nearest first, for `placeIds` or else for every place. */
export async function refreshTransit(database: Database, placeIds?: string[]): Promise<void> {
  await executeStatement(
    database,
    `with computed as materialized (
       select places.id, (
         select coalesce(jsonb_agg(nearest order by meters, mode), '[]')
         from (
           select distinct on (mode) mode, stops.name as "stopName", round(degrees * $1)::integer as meters
           from stops,
             lateral (
               select point(stops.lng * lng_scale, stops.lat) <-> point(places.lng * lng_scale, places.lat) as degrees
             ) as distance
           where point(stops.lng, stops.lat) <@ box(
               point(places.lng - $2 / lng_scale, places.lat - $2),
               point(places.lng + $2 / lng_scale, places.lat + $2)
             )
             and degrees <= $2
             and stops.landmass = places.landmass
           order by mode, degrees, stops.name
         ) as nearest
       ) as transit
       from places, cosd(places.lat) as lng_scale
       ${placeIds ? 'where places.id = any($3)' : ''}
     )
     update places
     set transit = computed.transit
     from computed
     where places.id = computed.id and places.transit <> computed.transit`,
    [WALKING_METERS_PER_DEGREE, MAX_WALKING_METERS / WALKING_METERS_PER_DEGREE, ...(placeIds ? [placeIds] : [])],
  );
}
