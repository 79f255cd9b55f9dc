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

/** Returns the best matches of the `tier` in scope, in order, as their sort key and lexemes. */
function buildTierMatchesSql(
  parameters: SqlParameters,
  { query, cursor, firstRank, isBroad }: MatchRequest,
  notInEarlierTiers: string,
  now: Date,
): string {
  const position = resolvePosition(query);
  const distanceSql = position ? `projected_position <-> ${buildPositionSql(parameters, position)}` : '0';
  const sortKeySql = `${parameters.add(firstRank, 'integer')} + tier_number - 1, -prominence_score, ${distanceSql}, id`;
  const conditions = ['lexemes @@ tier', ...buildFilterConditions(parameters, query, now)];
  if (cursor) {
    // The first page holds every match of the earlier tiers, so it can exclude them after the limit, which is cheaper.
    conditions.push(notInEarlierTiers);
    conditions.push(`(${sortKeySql}) > ${parameters.addRow(cursor, ['integer', 'integer', 'float8', 'uuid'])}`);
  }
  // The sort key's first column is constant within a tier.
  const branches = (isBroad ? PROMINENCE_RANGES : ['true']).map(
    (prominenceRange) => `(
      select ${sortKeySql}, lexemes
      from search_documents as places (id)
      where ${[prominenceRange, ...conditions].join(' and ')}
      order by 2, 3, 4
      limit ${PAGE_QUERY_LIMIT}
    )`,
  );
  return branches.join(' union all ');
}

/** A lateral join is a nested loop, which keeps each tier's order and reads a tier only while the page is not full. */
export function listMatches(database: Database, request: MatchRequest, now: Date): Promise<PlaceListRow[]> {
  const parameters = new SqlParameters();
  const tiersSql = parameters.add([...new Set(request.tiers)], 'tsquery[]');
  const notInEarlierTiers = `not lexemes @@ any((${tiersSql})[:tier_number - 1])`;
  const tierMatchesSql = buildTierMatchesSql(parameters, request, notInEarlierTiers, now);
  return queryRows<PlaceListRow>(
    database,
    `select ${PLACE_LIST_COLUMNS}, ${SORT_COLUMNS}
     from (
       select ${SORT_COLUMNS}
       from unnest(${tiersSql}) with ordinality as tiers (tier, tier_number)
       cross join lateral (${tierMatchesSql}) as matches (${SORT_COLUMNS}, lexemes)
       where ${notInEarlierTiers}
       order by tier_number
       limit ${PAGE_QUERY_LIMIT}
     ) as page
     join places on id = place_id
     order by ${SORT_COLUMNS}`,
    parameters.values,
  );
}
