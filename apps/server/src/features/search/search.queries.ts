import { idSchema, resolvePosition, type PlaceListQuery } from '@semt/domain';
import { z } from 'zod';

import { queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { PAGE_QUERY_LIMIT } from '../../http/paging';
import { buildPositionSql } from '../places/place-columns';
import { buildFilterConditions } from '../places/place-filters';
import type { PlaceListRow } from '../places/place-list.queries';
import { matchAny } from './match-tiers';

const SORT_KEY_SQL = 'match_rank, negated_prominence, distance_meters, place_id';
const SORT_KEY_TYPES = ['integer', 'integer', 'float8', 'uuid'];
export const searchCursorSchema = z.tuple([z.int32(), z.int32(), z.number(), idSchema]);

interface MatchRequest {
  query: PlaceListQuery;
  cursor: z.infer<typeof searchCursorSchema> | undefined;
  tiers: string[];
  /** The rank of the first tier. */
  firstRank: number;
}

export function listMatches(
  database: Database,
  { query, cursor, tiers, firstRank }: MatchRequest,
  now: Date,
): Promise<PlaceListRow[]> {
  const parameters = new SqlParameters();
  const position = resolvePosition(query);
  const filters = buildFilterConditions(parameters, query, now);
  const rankCases = tiers.map(
    (tier, index) => `when lexemes @@ ${parameters.add(tier, 'tsquery')} then ${firstRank + index}`,
  );
  return queryRows<PlaceListRow>(
    database,
    `select (select summary from places where id = place_id), json_build_array(${SORT_KEY_SQL}) as "sortKey"
     from (
       select ${SORT_KEY_SQL}
       from (
         select place_id, case ${rankCases.join(' ')} end as match_rank, -documents.prominence_score as negated_prominence,
                ${position ? `documents.projected_position <-> ${buildPositionSql(parameters, position)}` : '0'} as distance_meters
         from search_documents as documents
         ${filters.length > 0 ? `join places on places.id = place_id and ${filters.join(' and ')}` : ''}
         where lexemes @@ ${parameters.add(matchAny(tiers), 'tsquery')}
       ) as matches
       ${cursor ? `where (${SORT_KEY_SQL}) > ${parameters.addRow(cursor, SORT_KEY_TYPES)}` : ''}
       order by ${SORT_KEY_SQL}
       limit ${PAGE_QUERY_LIMIT}
     ) as page
     order by ${SORT_KEY_SQL}`,
    parameters.values,
  );
}
