import { idSchema, resolvePosition, type PlaceListQuery } from '@semt/domain';
import { z } from 'zod';

import { queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { PAGE_QUERY_LIMIT } from '../../http/paging';
import { buildPositionSql } from '../places/place-columns';
import { buildFilterConditions } from '../places/place-filters';
import type { PlaceListRow } from '../places/place-list.queries';

const SORT_COLUMNS = 'match_rank, negated_prominence, distance_meters, place_id';
export const searchCursorSchema = z.tuple([z.int32(), z.int32(), z.number(), idSchema]);

interface MatchRequest {
  query: PlaceListQuery;
  cursor: z.infer<typeof searchCursorSchema> | undefined;
  tiers: string[];
  /** The rank of the first tier. */
  firstRank: number;
}

/** Each tier is a branch of a union, and PostgreSQL runs a branch only while the page is not full. */
export function listMatches(
  database: Database,
  { query, cursor, tiers, firstRank }: MatchRequest,
  now: Date,
): Promise<PlaceListRow[]> {
  const parameters = new SqlParameters();
  const position = resolvePosition(query);
  const distanceSql = position ? `projected_position <-> ${buildPositionSql(parameters, position)}` : '0';
  const filters = buildFilterConditions(parameters, query, now);
  const cursorSql = cursor && parameters.addRow(cursor, ['integer', 'integer', 'float8', 'uuid']);
  const tierConditions = tiers.map((tier) => `lexemes @@ ${parameters.add(tier, 'tsquery')}`);

  const branches = tierConditions.map((tierCondition, index) => {
    const sortKeySql = `${firstRank + index}, -prominence_score, ${distanceSql}, id`;
    const notInEarlierTiers = tierConditions.slice(0, index).map((condition) => `not ${condition}`);
    return `(
      select ${sortKeySql}
      from search_documents as places (id)
      where ${[tierCondition, ...filters, ...notInEarlierTiers].join(' and ')}
        ${cursorSql ? `and (${sortKeySql}) > ${cursorSql}` : ''}
      order by 2, 3, 4
      limit ${PAGE_QUERY_LIMIT}
    )`;
  });
  return queryRows<PlaceListRow>(
    database,
    `select (select summary from places where id = place_id), json_build_array(${SORT_COLUMNS}) as "sortKey"
     from (${branches.join(' union all ')} limit ${PAGE_QUERY_LIMIT}) as page (${SORT_COLUMNS})
     order by ${SORT_COLUMNS}`,
    parameters.values,
  );
}
