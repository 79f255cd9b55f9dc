import { calculateOpenRanges, createNameKey, type OpeningPeriod, type Place } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryRows, type Database } from '../../database/query';
import { saveSearchDocuments, saveSpellings } from '../search/search-index.queries';

/** The fields of a place that an import or a person sets. `tags` excludes the tags that come from reviewers. */
export type PlaceRecord = Pick<
  Place,
  | 'id'
  | 'category'
  | 'name'
  | 'englishName'
  | 'aliases'
  | 'description'
  | 'englishDescription'
  | 'address'
  | 'phone'
  | 'website'
  | 'lat'
  | 'lng'
  | 'radiusMeters'
  | 'district'
  | 'neighbourhood'
  | 'landmass'
  | 'cuisines'
  | 'amenities'
  | 'tags'
  | 'hours'
  | 'features'
  | 'isArchived'
> & {
  /** Every area that contains the place: its district, its neighbourhood and informal quarters such as Moda. */
  areaNames: string[];
  prominenceScore: number;
  /** Names of the fields above that a person edited. */
  editedFields: string[];
};

function formatOpenMinutes(hours: OpeningPeriod[]): string {
  const ranges = calculateOpenRanges(hours).map(({ start, end }) => `[${start},${end})`);
  return `{${ranges.join(',')}}`;
}

/** Inserts or replaces places by id. It is the only writer of these columns, so the derived ones always agree. */
export async function savePlaces(database: Database, places: PlaceRecord[]): Promise<void> {
  const rows = places.map((place) => ({
    ...place,
    ...place.features,
    openMinutes: formatOpenMinutes(place.hours),
    districtKey: createNameKey(place.district),
    areaKeys: place.areaNames.map(createNameKey),
  }));
  await executeStatement(
    database,
    `insert into places (
       id, category, name, english_name, aliases, description, english_description, address, phone, website, lat, lng,
       radius_meters, district, neighbourhood, area_names, landmass, cuisines, amenities, assigned_tags, hours,
       open_minutes, prominence_score, is_menu_enabled, is_reservation_enabled, is_occupancy_enabled, edited_fields,
       is_archived, district_key, area_keys
     )
     select *
     from jsonb_to_recordset($1) as place (
       id uuid, category text, name text, "englishName" text, aliases text[], description text,
       "englishDescription" text, address text, phone text, website text, lat float8, lng float8,
       "radiusMeters" integer, district text, neighbourhood text, "areaNames" text[], landmass text, cuisines text[],
       amenities text[], tags text[], hours jsonb, "openMinutes" int4multirange, "prominenceScore" integer,
       menu boolean, reservation boolean, occupancy boolean, "editedFields" text[], "isArchived" boolean,
       "districtKey" text, "areaKeys" text[]
     )
     on conflict (id) do update
     set category = excluded.category, name = excluded.name, english_name = excluded.english_name,
         aliases = excluded.aliases, description = excluded.description,
         english_description = excluded.english_description, address = excluded.address, phone = excluded.phone,
         website = excluded.website, lat = excluded.lat, lng = excluded.lng, radius_meters = excluded.radius_meters,
         district = excluded.district, neighbourhood = excluded.neighbourhood, area_names = excluded.area_names,
         landmass = excluded.landmass, cuisines = excluded.cuisines, amenities = excluded.amenities,
         assigned_tags = excluded.assigned_tags, hours = excluded.hours, open_minutes = excluded.open_minutes,
         prominence_score = excluded.prominence_score, is_menu_enabled = excluded.is_menu_enabled,
         is_reservation_enabled = excluded.is_reservation_enabled,
         is_occupancy_enabled = excluded.is_occupancy_enabled, edited_fields = excluded.edited_fields,
         is_archived = excluded.is_archived, district_key = excluded.district_key, area_keys = excluded.area_keys`,
    [JSON.stringify(rows)],
  );
  await saveSearchDocuments(database, places);
  await saveSpellings(database, places);
}

/**
 * Reads the places with `placeIds`, or every place, and locks them in id order, so that the `savePlaces` that follows
 * cannot overwrite a concurrent edit.
 */
export function lockPlaceRecords(client: PoolClient, placeIds?: string[]): Promise<PlaceRecord[]> {
  return queryRows<PlaceRecord>(
    client,
    `select id, category, name, english_name as "englishName", aliases, description,
            english_description as "englishDescription", address, phone, website, lat, lng,
            radius_meters as "radiusMeters", district, neighbourhood, area_names as "areaNames", landmass, cuisines,
            amenities, assigned_tags as tags, hours, prominence_score as "prominenceScore",
            summary -> 'features' as features, edited_fields as "editedFields", is_archived as "isArchived"
     from places
     ${placeIds ? 'where id = any($1)' : ''}
     order by id
     for no key update`,
    placeIds ? [placeIds] : [],
  );
}
