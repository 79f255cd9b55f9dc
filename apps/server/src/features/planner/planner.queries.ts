import type { Criteria } from '@semt/domain';

import { queryOptionalRow, queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { listSufficientCuisines } from '../assistant/criteria-match';
import { buildMandatorySql, buildOverlapCountSql, buildReachableSql, buildShoreSql } from '../assistant/criteria-sql';
import type { Location } from '../assistant/locations.queries';
import { buildRankScoreSql } from '../personalisation/rank-score';
import type { TasteProfile } from '../personalisation/taste-profile.queries';
import { buildPositionSql, type StoredPlaceSummary } from '../places/place-columns';
import { OPEN_AIR_CATEGORIES } from './stop-options';

const SEARCH_RADIUS_METERS = 4000;
const CANDIDATES_PER_CATEGORY = 12;
const POINTS_PER_KILOMETER = 2.25;
const CORE_RADIUS_KILOMETERS = 1;
const EXTRA_POINTS_PER_OUTER_KILOMETER = 3;
const MIN_CHAIN_BRANCH_COUNT = 4;

// Outside the area the penalty steepens, so that a famous sight does not draw the route into another quarter.
const DISTANCE_PENALTY_SQL = `${POINTS_PER_KILOMETER} * kilometers
  + ${EXTRA_POINTS_PER_OUTER_KILOMETER} * greatest(kilometers - ${CORE_RADIUS_KILOMETERS}, 0) * (not is_in_area)::integer`;

/** Where a route is planned: close to any of `anchors`, and preferably in the area. */
export interface PlanningRegion {
  anchors: Location[];
  area?: { key: string; hub: Location };
}

interface StopCandidate {
  summary: StoredPlaceSummary;
  /** What a visit is worth, in the points of stop-score.ts. */
  appealScore: number;
  isInArea: boolean;
}

/** Prominence counts most for a sight, and size for a park. Budget restaurants and chains rank lower. */
function buildAppealSql(parameters: SqlParameters, criteria: Criteria, profile: TasteProfile): string {
  return `prominence_score / 20.0 + greatest(prominence_score - 100, 0) / 40.0
    + case when category = 'park' then least(radius_meters, 250) / 100.0 - 1 else 0.5 end
    - (category = 'restaurant' and 'budget' = any(tags))::integer * 0.75
    + ('view' = any(tags))::integer
    + (rating_score - 3000) / 1000.0
    + 0.75 * ${buildRankScoreSql(parameters, profile)}
    + 1.5 * (${buildOverlapCountSql(parameters, 'tags', criteria.tags)})
    + 1.5 * (${buildOverlapCountSql(parameters, 'amenities', criteria.amenities)})
    + 3 * (cuisines && ${parameters.add(listSufficientCuisines(criteria), 'text[]')})::integer
    - 2.5 * (not isempty(open_minutes) and exists(
        select
        from places as branches
        where branches.name = places.name and not branches.is_archived
        offset ${MIN_CHAIN_BRANCH_COUNT - 1}
      ))::integer`;
}

/** Selects the places whose hours are known or, in the open air, assumed. Each branch has its own spatial index. */
function buildVisitablePlacesSql(parameters: SqlParameters): string {
  const conditions = [
    'not isempty(open_minutes)',
    ...OPEN_AIR_CATEGORIES.map(
      (category) => `isempty(open_minutes) and category = ${parameters.add(category, 'text')}`,
    ),
  ];
  return conditions.map((condition) => `select * from places where ${condition}`).join(' union all ');
}

/** Returns the best places of each category. */
export function listStopCandidates(
  database: Database,
  region: PlanningRegion,
  criteria: Criteria,
  profile: TasteProfile,
): Promise<StopCandidate[]> {
  const parameters = new SqlParameters();
  const distances = region.anchors.map((anchor) => `projected_position <-> ${buildPositionSql(parameters, anchor)}`);
  const circles = region.anchors.map((anchor) => buildReachableSql(parameters, anchor, SEARCH_RADIUS_METERS));
  return queryRows<StopCandidate>(
    database,
    `with scored as materialized (
       select id, category, ${buildAppealSql(parameters, criteria, profile)} as appeal_score,
              ${DISTANCE_PENALTY_SQL} as distance_penalty, is_in_area
       from (${buildVisitablePlacesSql(parameters)}) as places,
         lateral (
           select least(${distances.join(', ')}) / 1000 as kilometers,
                  area_keys && ${parameters.add(region.area ? [region.area.key] : [], 'text[]')} as is_in_area
         ) as location
       where not is_archived
         and (${circles.join(' or ')})
         and ${buildMandatorySql(parameters, criteria, profile)}
     )
     select (select summary from places where id = ranked.id), is_in_area as "isInArea",
            appeal_score + is_in_area::integer - distance_penalty as "appealScore"
     from (
       select *, row_number() over (partition by category order by appeal_score - distance_penalty desc, id) as category_rank
       from scored
     ) as ranked
     where category_rank <= ${CANDIDATES_PER_CATEGORY}
     order by "appealScore" desc, id`,
    parameters.values,
  );
}

/** Returns the location of the city's most prominent place among `categories`. */
export function findProminentLocation(
  database: Database,
  categories: readonly string[],
  criteria: Criteria,
  profile: TasteProfile,
): Promise<Location | undefined> {
  const parameters = new SqlParameters();
  return queryOptionalRow<Location>(
    database,
    `select lat, lng, landmass
     from places
     where not is_archived
       and category = any(${parameters.add(categories, 'text[]')})
       and ${buildMandatorySql(parameters, criteria, profile)}
       and ${buildShoreSql(parameters, criteria)}
     order by prominence_score desc, id
     limit 1`,
    parameters.values,
  );
}
