import { idSchema, resolvePosition, type PlaceListQuery } from '@semt/domain';
import { z } from 'zod';

import { queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { PAGE_QUERY_LIMIT } from '../../http/paging';
import { buildPositionSql } from '../places/place-columns';
import { buildFilterConditions } from '../places/place-filters';
import { PLACE_LIST_COLUMNS, type PlaceListRow } from '../places/place-page';

const SORT_COLUMNS = 'match_rank, negated_prominence, distance_meters, place_id';
/** The first range has a partial index, with about a tenth of the city. */
const PROMINENCE_RANGES = ['prominence_score >= 10', 'prominence_score < 10'];
export const searchCursorSchema = z.tuple([z.int32(), z.int32(), z.number(), idSchema]);

interface MatchRequest {
  query: PlaceListQuery;
  cursor: z.infer<typeof searchCursorSchema> | undefined;
  tiers: string[];
  /** The rank of the first tier. */
  firstRank: number;
  /** Reads each tier's prominent places first, which often fill the page. The result is the same either way. */
  isBroad: boolean;
}

/** A lateral join is a nested loop, which keeps each tier's order and reads a tier only while the page is not full. */
export function listMatches(
  database: Database,
  { query, cursor, tiers, firstRank, isBroad }: MatchRequest,
  now: Date,
): Promise<PlaceListRow[]> {
  const parameters = new SqlParameters();
  const position = resolvePosition(query);
  const tiersSql = parameters.add([...new Set(tiers)], 'tsquery[]');
  const distanceSql = position ? `projected_position <-> ${buildPositionSql(parameters, position)}` : '0';
  const sortKeySql = `${parameters.add(firstRank, 'integer')} + tier_number - 1, -prominence_score, ${distanceSql}, id`;
  const conditions = [
    'lexemes @@ tier',
    `not lexemes @@ any((${tiersSql})[:tier_number - 1])`,
    ...buildFilterConditions(parameters, query, now),
    ...(cursor ? [`(${sortKeySql}) > ${parameters.addRow(cursor, ['integer', 'integer', 'float8', 'uuid'])}`] : []),
  ];
  const branches = (isBroad ? PROMINENCE_RANGES : ['true']).map(
    (prominenceRange) => `(
      select ${sortKeySql}
      from search_documents as places (id)
      where ${[prominenceRange, ...conditions].join(' and ')}
      order by 2, 3, 4
      limit ${PAGE_QUERY_LIMIT}
    )`,
  );
  return queryRows<PlaceListRow>(
    database,
    `select ${PLACE_LIST_COLUMNS}, ${SORT_COLUMNS}
     from (
       select matches.*
       from unnest(${tiersSql}) with ordinality as tiers (tier, tier_number)
       cross join lateral (${branches.join(' union all ')}) as matches (${SORT_COLUMNS})
       order by tier_number
       limit ${PAGE_QUERY_LIMIT}
     ) as page
     join places on id = place_id
     order by ${SORT_COLUMNS}`,
    parameters.values,
  );
}
