import { getCurrentOccupancy, getPlaceKind, type PlaceSummary, type Position } from '@semt/domain';

import type { SqlParameters } from '../../database/sql-parameters';

/** The value of the `places.summary` column. Its `occupancy` may be stale. */
export type StoredPlaceSummary = Omit<PlaceSummary, 'kind'>;

export function createPlaceSummary(summary: StoredPlaceSummary, now: Date): PlaceSummary {
  // In Node 20, a literal that starts with a spread and then adds a key is several times slower.
  return { kind: getPlaceKind(summary.category), ...summary, occupancy: getCurrentOccupancy(summary.occupancy, now) };
}

/** Returns the SQL for `position` in the plane of `places.projected_position`, where `<->` gives metres. */
export function buildPositionSql(parameters: SqlParameters, { lat, lng }: Position): string {
  const coordinates = [lat, lng].map((degrees) => parameters.addPlaceholder(degrees, 'float8'));
  return `(select project_position(${coordinates.join(', ')}))`;
}

/** Returns an indexed condition on `places`. */
export function buildWithinDistanceSql(parameters: SqlParameters, position: Position, distanceMeters: number): string {
  const radius = parameters.add(distanceMeters, 'float8');
  return `places.projected_position <@ circle(${buildPositionSql(parameters, position)}, ${radius})`;
}
