import { idSchema, type PlaceListQuery, type Position } from '@semt/domain';
import { z } from 'zod';

import { queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { decodeCursor, PAGE_QUERY_LIMIT } from '../../http/paging';
import { buildPositionSql, type StoredPlaceSummary } from './place-columns';
import { buildFilterConditions } from './place-filters';

export interface PlaceListRow {
  summary: StoredPlaceSummary;
  sortKey: unknown[];
}

const ratingCursorSchema = z.tuple([z.int32(), z.int32(), idSchema]);
const distanceCursorSchema = z.tuple([z.number(), idSchema]);

export function listPlacesByRating(database: Database, query: PlaceListQuery, now: Date): Promise<PlaceListRow[]> {
  const parameters = new SqlParameters();
  const conditions = ['not is_archived', ...buildFilterConditions(parameters, query, now)];
  const cursor = decodeCursor(ratingCursorSchema, query.cursor);
  if (cursor) {
    conditions.push(
      `(rating_score, prominence_score, id) < ${parameters.addRow(cursor, ['integer', 'integer', 'uuid'])}`,
    );
  }
  return queryRows<PlaceListRow>(
    database,
    `select summary, json_build_array(rating_score, prominence_score, id) as "sortKey"
     from places
     where ${conditions.join(' and ')}
     order by rating_score desc, prominence_score desc, id desc
     limit ${PAGE_QUERY_LIMIT}`,
    parameters.values,
  );
}

export function listPlacesByDistance(
  database: Database,
  query: PlaceListQuery,
  position: Position,
  now: Date,
): Promise<PlaceListRow[]> {
  const parameters = new SqlParameters();
  const distance = `projected_position <-> ${buildPositionSql(parameters, position)}`;
  const conditions = ['not is_archived', ...buildFilterConditions(parameters, query, now)];
  const cursor = decodeCursor(distanceCursorSchema, query.cursor);
  if (cursor) {
    conditions.push(`(${distance}, id) > ${parameters.addRow(cursor, ['float8', 'uuid'])}`);
  }
  // The GiST index orders by distance alone, so the inner query keeps ties and the outer one orders them by id.
  return queryRows<PlaceListRow>(
    database,
    `select summary, json_build_array(distance_meters, id) as "sortKey"
     from (
       select id, summary, ${distance} as distance_meters
       from places
       where ${conditions.join(' and ')}
       order by distance_meters
       fetch first ${PAGE_QUERY_LIMIT} rows with ties
     ) as nearest
     order by distance_meters, id
     limit ${PAGE_QUERY_LIMIT}`,
    parameters.values,
  );
}
