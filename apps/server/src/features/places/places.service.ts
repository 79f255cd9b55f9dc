import { resolvePosition, type Page, type PlaceListQuery, type PlaceSummary } from '@semt/domain';

import type { Database } from '../../database/query';
import type { Dependencies } from '../../dependencies';
import { createPage } from '../../http/paging';
import { searchPlaces } from '../search/search.service';
import { createPlaceSummary } from './place-columns';
import { listPlacesByDistance, listPlacesByRating, type PlaceListRow } from './place-list.queries';

function listPlaceRows(database: Database, query: PlaceListQuery, now: Date): Promise<PlaceListRow[]> {
  if (query.q) {
    return searchPlaces(database, query, now);
  }
  const position = resolvePosition(query);
  return position ? listPlacesByDistance(database, query, position, now) : listPlacesByRating(database, query, now);
}

export async function listPlaces({ pool, clock }: Dependencies, query: PlaceListQuery): Promise<Page<PlaceSummary>> {
  const now = clock.now();
  const { items, nextCursor } = createPage(await listPlaceRows(pool, query, now), ({ sortKey }) => sortKey);
  return { items: items.map(({ summary }) => createPlaceSummary(summary, now)), nextCursor };
}
