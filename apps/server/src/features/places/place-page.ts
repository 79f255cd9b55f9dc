import { getPlaceKind, type Category, type Page, type PlaceSummary } from '@semt/domain';

import { createPage } from '../../http/paging';
import { SerializedJson } from '../../http/serialized-json';
import { createPlaceSummary } from './place-columns';

/** The columns of `places` that a PlaceListRow starts with. */
export const PLACE_LIST_COLUMNS =
  'summary::text as "summaryJson", category, is_occupancy_enabled as "isOccupancyEnabled"';

/** The row's further columns are its sort key, in order. */
export interface PlaceListRow {
  summaryJson: string;
  category: Category;
  isOccupancyEnabled: boolean;
}

function getSortKey({ summaryJson, category, isOccupancyEnabled, ...sortColumns }: PlaceListRow): unknown[] {
  return Object.values(sortColumns);
}

/** Only an occupancy report expires, so any other stored summary is sent without parsing and serialising it again. */
function serializePlaceSummary({ summaryJson, category, isOccupancyEnabled }: PlaceListRow, now: Date): string {
  if (isOccupancyEnabled) {
    return JSON.stringify(createPlaceSummary(JSON.parse(summaryJson), now));
  }
  return `{"kind":"${getPlaceKind(category)}",${summaryJson.slice(1)}`;
}

export function serializePlacePage(rows: PlaceListRow[], now: Date): SerializedJson<Page<PlaceSummary>> {
  const { items, nextCursor } = createPage(rows, getSortKey);
  const summaries = items.map((row) => serializePlaceSummary(row, now));
  return new SerializedJson(`{"items":[${summaries.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
