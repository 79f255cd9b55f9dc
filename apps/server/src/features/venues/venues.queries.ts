import type { OccupancyLevel, PlaceLabel, StaffPlace } from '@semt/domain';

import { executeStatement, queryRow, queryRows, type Database } from '../../database/query';
import { PAGE_QUERY_LIMIT } from '../../http/paging';

export const PLACE_LABEL_COLUMNS = 'id, name, category, district, neighbourhood, is_archived as "isArchived"';

export function getStaffOnlyFields(
  database: Database,
  placeId: string,
): Promise<Pick<StaffPlace, 'assignedTags' | 'lastOccupancy'>> {
  return queryRow(
    database,
    `select assigned_tags as "assignedTags", summary -> 'occupancy' as "lastOccupancy"
     from places
     where id = $1`,
    [placeId],
  );
}

export async function updateOccupancy(
  database: Database,
  placeId: string,
  level: OccupancyLevel,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `update places
     set occupancy_level = $2, occupancy_updated_at = $3
     where id = $1`,
    [placeId, level, now],
  );
}

export function listArchivedPlaceLabels(database: Database, afterPlaceId: string | undefined): Promise<PlaceLabel[]> {
  return queryRows<PlaceLabel>(
    database,
    `select ${PLACE_LABEL_COLUMNS}
     from places
     where is_archived
       ${afterPlaceId ? 'and (name, id) > ((select name from places where id = $1), $1)' : ''}
     order by name, id
     limit ${PAGE_QUERY_LIMIT}`,
    afterPlaceId ? [afterPlaceId] : [],
  );
}
