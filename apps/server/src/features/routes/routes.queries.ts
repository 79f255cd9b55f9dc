import type { RouteStopInput, SavedRoute } from '@semt/domain';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../../database/query';
import { PAGE_QUERY_LIMIT } from '../../http/paging';
import { IS_ROUTE_COMPLETED } from '../badges/badges.queries';
import { createPlaceSummary, type StoredPlaceSummary } from '../places/place-columns';

type RouteRow = Omit<SavedRoute, 'stops'> & { stops: (RouteStopInput & { place: StoredPlaceSummary })[] };

const ROUTE_COLUMNS = `
  id, user_id as "userId", date, created_at as "createdAt", ${IS_ROUTE_COMPLETED} as "isCompleted",
  to_json(array(
    select json_build_object(
      'placeId', place_id, 'start', to_char(start_time, 'HH24:MI'), 'minutes', minutes, 'place', places.summary
    )
    from route_stops
    join places on places.id = place_id
    where route_id = routes.id
    order by sort_index
  )) as stops`;

function createSavedRoute(row: RouteRow, now: Date): SavedRoute {
  return { ...row, stops: row.stops.map((stop) => ({ ...stop, place: createPlaceSummary(stop.place, now) })) };
}

export async function findUserRoute(
  database: Database,
  userId: string,
  routeId: string,
  now: Date,
): Promise<SavedRoute | undefined> {
  const row = await queryOptionalRow<RouteRow>(
    database,
    `select ${ROUTE_COLUMNS}
     from routes
     where id = $2 and user_id = $1`,
    [userId, routeId],
  );
  return row && createSavedRoute(row, now);
}

export async function listUserRoutes(
  database: Database,
  userId: string,
  now: Date,
  after?: [date: string, id: string],
): Promise<SavedRoute[]> {
  const rows = await queryRows<RouteRow>(
    database,
    `select ${ROUTE_COLUMNS}
     from routes
     where user_id = $1 ${after ? 'and (date, id) < ($2, $3)' : ''}
     order by date desc, id desc
     limit ${PAGE_QUERY_LIMIT}`,
    [userId, ...(after ?? [])],
  );
  return rows.map((row) => createSavedRoute(row, now));
}

export async function insertRoute(database: Database, userId: string, date: string, now: Date): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `insert into routes (user_id, date, created_at)
     values ($1, $2, $3)
     returning id`,
    [userId, date, now],
  );
  return id;
}

export async function insertRouteStops(database: Database, routeId: string, stops: RouteStopInput[]): Promise<void> {
  await executeStatement(
    database,
    `insert into route_stops (route_id, place_id, start_time, minutes, sort_index)
     select $1, stops.*
     from unnest($2::uuid[], $3::time[], $4::integer[]) with ordinality as stops`,
    [
      routeId,
      stops.map(({ placeId }) => placeId),
      stops.map(({ start }) => start),
      stops.map(({ minutes }) => minutes),
    ],
  );
}

/** Sets the route's date and deletes its stops. */
export async function resetRoute(database: Database, routeId: string, date: string): Promise<void> {
  await executeStatement(
    database,
    `with deleted_stops as (delete from route_stops where route_id = $1)
     update routes
     set date = $2
     where id = $1`,
    [routeId, date],
  );
}

export function deleteUserRoute(
  database: Database,
  userId: string,
  routeId: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow<{ id: string }>(
    database,
    `delete from routes
     where id = $2 and user_id = $1
     returning id`,
    [userId, routeId],
  );
}
