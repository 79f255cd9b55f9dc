import type { Criteria } from '@semt/domain';

import { queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { buildRankScoreSql } from '../personalisation/rank-score';
import type { TasteProfile } from '../personalisation/taste-profile.queries';
import { buildPositionSql, type StoredPlaceSummary } from '../places/place-columns';
import { buildIsOpenSql } from '../places/place-filters';
import { countKinds, listSufficientCategories, listSufficientCuisines, listSufficientKinds } from './criteria-match';
import {
  buildKindSql,
  buildMandatorySql,
  buildMatchedKindSql,
  buildMatchScoreSql,
  buildReachableSql,
  buildShoreSql,
  PLACE_FACTS_SQL,
} from './criteria-sql';
import type { Location } from './locations.queries';
import { buildShortlistSql } from './shortlist-sql';

const CANDIDATE_COUNT = 50;
const CANDIDATES_PER_UNREQUESTED_KIND = 10;
// Within one band of distance the user's taste decides the order. Bands end at 1, 4, 9… times this distance.
const FIRST_DISTANCE_BAND_METERS = 150;
const CLOSE_TO_USER_METERS = 1500;

export type SearchScope =
  | { type: 'area'; areaKey: string }
  | { type: 'circle'; center: Location; radiusMeters: number }
  | { type: 'city'; center?: Location };

export interface Search {
  criteria: Criteria;
  profile: TasteProfile;
  userLocation: Location | undefined;
  now: Date;
}

export interface Candidate {
  summary: StoredPlaceSummary;
  matchScore: number;
}

function countCandidatesPerKind(criteria: Criteria): number {
  const kindCount = countKinds(criteria);
  return kindCount === 0 ? CANDIDATES_PER_UNREQUESTED_KIND : Math.ceil(CANDIDATE_COUNT / kindCount);
}

function buildFilterSql(parameters: SqlParameters, { criteria, profile, now }: Search): string {
  const conditions = [buildMandatorySql(parameters, criteria, profile)];
  if (countKinds(criteria) > 0) {
    conditions.push(buildKindSql(parameters, listSufficientCategories(criteria), listSufficientCuisines(criteria)));
  }
  if (criteria.isOpenNow) {
    conditions.push(`(isempty(places.open_minutes) or ${buildIsOpenSql(parameters, now)})`);
  }
  // "is true" keeps the planner on the scope's index, which is the more selective one.
  return `not places.is_archived and (${conditions.join(' and ')}) is true`;
}

function buildAreaSql(parameters: SqlParameters, criteria: Criteria, areaKey: string): string {
  const kinds = listSufficientKinds(criteria);
  const isRequestedKind = kinds.length > 0 ? `${PLACE_FACTS_SQL} && ${parameters.add(kinds, 'text[]')}` : 'true';
  return `places.area_keys @> ${parameters.add([areaKey], 'text[]')} and ${isRequestedKind}`;
}

/** Lets the spatial index skip other categories. A place of any category can serve a cuisine. */
function buildCategorySql(parameters: SqlParameters, { categories, cuisines }: Criteria): string {
  const isOnlyCategories = categories.length > 0 && cuisines.length === 0;
  return isOnlyCategories ? `places.category = any(${parameters.add(categories, 'text[]')})` : 'true';
}

function buildCitySql(parameters: SqlParameters, search: Search, origin = search.userLocation): string {
  const filterSql = buildFilterSql(parameters, search);
  const placesPerKind = countCandidatesPerKind(search.criteria);
  const shortlistSql = buildShortlistSql(parameters, { ...search, origin, filterSql, placesPerKind });
  return `places.id = any(array(${shortlistSql})) and ${buildShoreSql(parameters, search.criteria)}`;
}

function buildScopeSql(parameters: SqlParameters, search: Search, scope: SearchScope): string {
  switch (scope.type) {
    case 'area':
      return buildAreaSql(parameters, search.criteria, scope.areaKey);
    case 'circle':
      return `${buildReachableSql(parameters, scope.center, scope.radiusMeters)}
        and ${buildCategorySql(parameters, search.criteria)}`;
    case 'city':
      return buildCitySql(parameters, search, scope.center);
  }
}

function buildDistanceSql(parameters: SqlParameters, origin: Location | undefined): string {
  return origin ? `projected_position <-> ${buildPositionSql(parameters, origin)}` : '0';
}

/** Distance outranks taste only when it was asked for. Otherwise it breaks ties, in coarse steps. */
function buildPreferenceSql(isDistanceRequested: boolean): string {
  const leadingKeys = isDistanceRequested
    ? `floor(sqrt(distance_meters / ${FIRST_DISTANCE_BAND_METERS})), rank_score desc, distance_meters`
    : `rank_score desc, floor(sqrt(distance_meters / ${CLOSE_TO_USER_METERS}))`;
  return `${leadingKeys}, rating_score desc, prominence_score desc, id`;
}

/** Returns the best places of the requested kinds in `scope`: by the request first, then by the rank score. */
export function listCandidates(database: Database, search: Search, scope: SearchScope): Promise<Candidate[]> {
  const { criteria, profile, userLocation } = search;
  const parameters = new SqlParameters();
  const center = scope.type === 'area' ? undefined : scope.center;
  const distance = buildDistanceSql(parameters, center ?? userLocation);
  const preference = buildPreferenceSql(center !== undefined || criteria.isNearby);
  return queryRows<Candidate>(
    database,
    `select (select summary from places where id = ranked.id), match_score as "matchScore"
     from (
       select *, row_number() over (partition by kind order by match_score desc, ${preference}) as kind_rank
       from (
         select id, rating_score, prominence_score, ${distance} as distance_meters,
                ${buildMatchedKindSql(parameters, criteria)} as kind,
                ${buildMatchScoreSql(parameters, criteria, search.now)} as match_score,
                ${buildRankScoreSql(parameters, profile)} as rank_score
         from places
         where ${buildScopeSql(parameters, search, scope)} and ${buildFilterSql(parameters, search)}
       ) as scored
     ) as ranked
     where kind_rank <= ${parameters.add(countCandidatesPerKind(criteria), 'integer')}
     order by match_score desc, ${countKinds(criteria) > 1 ? 'kind_rank,' : ''} ${preference}
     limit ${CANDIDATE_COUNT}`,
    parameters.values,
  );
}
