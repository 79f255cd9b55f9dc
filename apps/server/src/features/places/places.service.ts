import { resolvePosition, type Page, type PlaceListQuery, type PlaceSummary } from '@semt/domain';

import type { Database } from '../../database/query';
import type { Dependencies } from '../../dependencies';
import type { SerializedJson } from '../../http/serialized-json';
import { searchPlaces } from '../search/search.service';
import { listPlacesByDistance, listPlacesByRating } from './place-list.queries';
import { serializePlacePage, type PlaceListRow } from './place-page';

function listPlaceRows(database: Database, query: PlaceListQuery, now: Date): Promise<PlaceListRow[]> {
  if (query.q) {
    return searchPlaces(database, query, now);
  }
  const position = resolvePosition(query);
  return position ? listPlacesByDistance(database, query, position, now) : listPlacesByRating(database, query, now);
}

export async function listPlaces(
  { pool, clock }: Dependencies,
  query: PlaceListQuery,
): Promise<SerializedJson<Page<PlaceSummary>>> {
  const now = clock.now();
  return serializePlacePage(await listPlaceRows(pool, query, now), now);
}
