import {
  createNameKey,
  getMinuteOfWeek,
  getOccupancyCutoff,
  OCCUPANCY_LEVELS,
  resolvePosition,
  type OccupancyLevel,
  type PlaceListQuery,
} from '@semt/domain';

import type { SqlParameters } from '../../database/sql-parameters';
import { buildWithinDistanceSql } from './place-columns';

/** Returns a condition on `places` that is false when the hours are unknown. */
export function buildIsOpenSql(parameters: SqlParameters, instant: Date): string {
  return `places.open_minutes @> ${parameters.add(getMinuteOfWeek(instant), 'integer')}`;
}

function buildMaxOccupancySql(parameters: SqlParameters, maxOccupancy: OccupancyLevel, now: Date): string {
  const levels = OCCUPANCY_LEVELS.slice(0, OCCUPANCY_LEVELS.indexOf(maxOccupancy) + 1);
  return `(
    select occupancy_level = any(${parameters.add(levels, 'text[]')})
       and occupancy_updated_at >= ${parameters.add(getOccupancyCutoff(now), 'timestamptz')}
    from places as reports
    where reports.id = places.id
  )`;
}

/**
 * The planner would expect `condition` to match less than a page, and would sort every match instead of reading the
 * filter's partial index in order.
 */
function hideFromPlanner(condition: string): string {
  return `coalesce(${condition}, false)`;
}

/**
 * Returns one condition for each filter that `query` sets. A distance needs a position. The conditions apply to
 * `places`, and to `search_documents` under that alias.
 */
export function buildFilterConditions(parameters: SqlParameters, query: PlaceListQuery, now: Date): string[] {
  const position = resolvePosition(query);
  const conditions: string[] = [];
  if (query.categories?.length) {
    conditions.push(`places.category = any(${parameters.add(query.categories, 'text[]')})`);
  }
  if (query.district) {
    conditions.push(`places.district_key = ${parameters.add(createNameKey(query.district), 'text')}`);
  }
  if (query.amenities?.length) {
    conditions.push(hideFromPlanner(`places.amenities @> ${parameters.add(query.amenities, 'text[]')}`));
  }
  if (query.openNow) {
    conditions.push(`not isempty(places.open_minutes) and ${hideFromPlanner(buildIsOpenSql(parameters, now))}`);
  }
  if (query.reservable) {
    conditions.push('places.id in (select id from places where is_reservation_enabled)');
  }
  if (query.maxOccupancy) {
    const isBelowMaximum = buildMaxOccupancySql(parameters, query.maxOccupancy, now);
    conditions.push(`places.is_occupancy_enabled and ${hideFromPlanner(isBelowMaximum)}`);
  }
  if (query.maxDistanceMeters && position) {
    conditions.push(buildWithinDistanceSql(parameters, position, query.maxDistanceMeters));
  }
  return conditions;
}
