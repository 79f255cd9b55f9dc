import type { Position } from '@semt/domain';

import { queryRow, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { buildNotDislikedSql, buildRankScoreSql } from '../personalisation/rank-score';
import type { TasteProfile } from '../personalisation/taste-profile.queries';
import { buildPositionSql, type StoredPlaceSummary } from '../places/place-columns';
import { buildIsOpenSql } from '../places/place-filters';

/** More than a carousel shows, so that the variety rule has a choice. */
const CANDIDATE_COUNT = 20;
const MAX_CANDIDATES_PER_CATEGORY = 10;
const RANKED_PLACE_COUNT = 40;
/** Taste reorders nearby places only within a band of distance. */
const DISTANCE_BAND_METERS = 1000;

/**
 * Places without any signal follow by prominence; PostgreSQL reads them only when the first branch returns too few.
 * `limit 1` keeps the join a nested loop, which stops after CANDIDATE_COUNT places.
 */
function buildPopularSql(notDisliked: string): string {
  return `(
    select summary
    from place_popularity
    cross join lateral (
      select summary from places where id = place_id and not is_archived and ${notDisliked} limit 1
    ) as places
    where signal_count > 0
    order by signal_count desc, prominence_score desc, place_id
    limit ${CANDIDATE_COUNT}
  ) union all (
    select summary
    from places
    where not is_archived and ${notDisliked}
      and coalesce((select signal_count = 0 from place_popularity where place_id = places.id), true)
    order by prominence_score desc, id
    limit ${CANDIDATE_COUNT}
  )
  limit ${CANDIDATE_COUNT}`;
}

/**
 * Reads the profiles in score order, and stops once they have supplied RANKED_PLACE_COUNT places. Without `offset 0`
 * the planner computes each score twice, and with the score's condition outside the subquery it adds a useless Memoize.
 */
function buildRecommendedSql(notDisliked: string, rankScore: string): string {
  return `with profiles as (
      select category, tags, ${rankScore} as score
      from place_profiles as places
      order by score desc
      offset 0
    ), best_places as (
      select id, category, score, prominence_score
      from profiles
      cross join lateral (
        select id, prominence_score
        from places
        where profiles.score > 0 and category = profiles.category and tags = profiles.tags
          and not is_archived and ${notDisliked}
        order by prominence_score desc, id
        limit ${MAX_CANDIDATES_PER_CATEGORY}
      ) as places
      order by score desc, prominence_score desc, id
      limit ${RANKED_PLACE_COUNT}
    )
    select (select summary from places where id = ranked.id)
    from (
      select id, score, prominence_score,
             row_number() over (partition by category order by score desc, prominence_score desc, id) as category_rank
      from best_places
    ) as ranked
    where category_rank <= ${MAX_CANDIDATES_PER_CATEGORY}
    order by score desc, prominence_score desc, id
    limit ${CANDIDATE_COUNT}`;
}

function buildNearbySql(conditions: string, rankScore: string, position: string): string {
  return `select summary
    from (
      select id, category, tags, summary, projected_position <-> ${position} as distance_meters
      from places
      where not is_archived and ${conditions}
      order by distance_meters
      fetch first ${RANKED_PLACE_COUNT} rows with ties
    ) as places
    order by floor(distance_meters / ${DISTANCE_BAND_METERS}), ${rankScore} desc, distance_meters, id
    limit ${CANDIDATE_COUNT}`;
}

export async function listRecommendedCandidates(
  database: Database,
  profile: TasteProfile,
): Promise<StoredPlaceSummary[]> {
  if (profile.tasteTags.length === 0 && Object.keys(profile.categoryAffinities).length === 0) {
    return [];
  }
  const parameters = new SqlParameters();
  const recommended = buildRecommendedSql(
    buildNotDislikedSql(parameters, profile),
    buildRankScoreSql(parameters, profile),
  );
  const { summaries } = await queryRow<{ summaries: StoredPlaceSummary[] }>(
    database,
    `select to_json(array(${recommended})) as summaries`,
    parameters.values,
  );
  return summaries;
}

export function getPopularAndNearbyCandidates(
  database: Database,
  profile: TasteProfile,
  position: Position | null,
  now: Date,
): Promise<Record<'popular' | 'nearby', StoredPlaceSummary[]>> {
  const parameters = new SqlParameters();
  const notDisliked = buildNotDislikedSql(parameters, profile);
  const nearby = position
    ? buildNearbySql(
        `${notDisliked} and (isempty(open_minutes) or ${buildIsOpenSql(parameters, now)})`,
        buildRankScoreSql(parameters, profile),
        buildPositionSql(parameters, position),
      )
    : 'select null::json where false';
  return queryRow(
    database,
    `select to_json(array(${buildPopularSql(notDisliked)})) as popular, to_json(array(${nearby})) as nearby`,
    parameters.values,
  );
}
