import { idSchema, type PlaceListQuery, type Position } from '@semt/domain';
import pg from 'pg';
import { z } from 'zod';

import { queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { decodeCursor, PAGE_QUERY_LIMIT } from '../../http/paging';
import { buildPositionSql } from './place-columns';
import { buildFilterConditions } from './place-filters';
import { PLACE_LIST_COLUMNS, type PlaceListRow } from './place-page';

const ratingCursorSchema = z.tuple([z.int32(), z.int32(), idSchema]);
const distanceCursorSchema = z.tuple([z.number(), idSchema]);

/** Each amenity has partial indexes of its own, and a generic plan uses one only when the statement names its value. */
function buildIndexPredicate({ amenities = [] }: PlaceListQuery): string {
  const [amenity] = amenities;
  return amenity ? `not is_archived and ${pg.escapeLiteral(amenity)} = any(amenities)` : 'not is_archived';
}

/**
 * Returns a from clause with the rows of the page that `buildPageSql` selects under the query's filters. An index is
 * in order only within one category, so each category contributes a page of its own, and the caller merges them.
 */
function buildCandidatesSql(
  parameters: SqlParameters,
  { categories = [], ...filters }: PlaceListQuery,
  now: Date,
  buildPageSql: (conditions: string) => string,
): string {
  const conditions = [buildIndexPredicate(filters), ...buildFilterConditions(parameters, filters, now)].join(' and ');
  if (categories.length === 0) {
    return `(${buildPageSql(conditions)}) as candidates`;
  }
  return `unnest(${parameters.add([...new Set(categories)], 'text[]')}) as requested_category
    cross join lateral (${buildPageSql(`${conditions} and category = requested_category`)}) as candidates`;
}

export function listPlacesByRating(database: Database, query: PlaceListQuery, now: Date): Promise<PlaceListRow[]> {
  const parameters = new SqlParameters();
  const cursor = decodeCursor(ratingCursorSchema, query.cursor);
  const cursorSql = cursor && parameters.addRow(cursor, ['integer', 'integer', 'uuid']);
  const buildPageSql = (conditions: string): string =>
    `select ${PLACE_LIST_COLUMNS}, rating_score, prominence_score, id
     from places
     where ${conditions} ${cursorSql ? `and (rating_score, prominence_score, id) < ${cursorSql}` : ''}
     order by rating_score desc, prominence_score desc, id desc
     limit ${PAGE_QUERY_LIMIT}`;

  return queryRows<PlaceListRow>(
    database,
    `select candidates.*
     from ${buildCandidatesSql(parameters, query, now, buildPageSql)}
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
  const cursor = decodeCursor(distanceCursorSchema, query.cursor);
  const cursorSql = cursor && parameters.addRow(cursor, ['float8', 'uuid']);
  const distanceSql = `projected_position <-> ${buildPositionSql(parameters, position)}`;
  // A GiST index orders by distance alone, so the page keeps ties and the outer query orders them by id.
  const buildPageSql = (conditions: string): string =>
    `select ${PLACE_LIST_COLUMNS}, ${distanceSql} as distance_meters, id
     from places
     where ${conditions} ${cursorSql ? `and (${distanceSql}, id) > ${cursorSql}` : ''}
     order by distance_meters
     fetch first ${PAGE_QUERY_LIMIT} rows with ties`;

  return queryRows<PlaceListRow>(
    database,
    `select candidates.*
     from ${buildCandidatesSql(parameters, query, now, buildPageSql)}
     order by distance_meters, id
     limit ${PAGE_QUERY_LIMIT}`,
    parameters.values,
  );
}
