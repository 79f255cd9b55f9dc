import type { Criteria } from '@semt/domain';

import { queryRows, type Database } from '../../database/query';
import { SqlParameters } from '../../database/sql-parameters';
import { buildNotDislikedSql, buildRankScoreSql } from '../personalisation/rank-score';
import type { TasteProfile } from '../personalisation/taste-profile.queries';
import { buildPositionSql, buildWithinDistanceSql, type StoredPlaceSummary } from '../places/place-columns';
import { buildIsOpenSql } from '../places/place-filters';
import { countKinds, listSufficientCategories, listSufficientCuisines } from './criteria-match';
import {
  buildKindSql,
  buildMandatorySql,
  buildMatchedKindSql,
  buildMatchScoreSql,
  buildNameMatchesSql,
  buildOverlapCountSql,
  buildReachableSql,
} from './criteria-sql';
import type { Location } from './locations.queries';

const CANDIDATE_COUNT = 50;
const CANDIDATES_PER_UNREQUESTED_KIND = 10;
const BEST_PROFILE_COUNT = 40;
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

/** Narrows the city, through indexes, to the best places by category and tags and those with a requested sparse fact. */
function buildCitySql(parameters: SqlParameters, { criteria, profile, userLocation, now }: Search): string {
  const categories = parameters.add(listSufficientCategories(criteria), 'text[]');
  const isAnyKind = parameters.add(criteria.categories.length + criteria.cuisines.length === 0, 'boolean');
  const nameMatches = criteria.nameKeywords && `union all ${buildNameMatchesSql(parameters, criteria.nameKeywords)}`;
  return `(
    places.id = any(array(
      select best.id
      from (
        select category, tags
        from place_profiles as places
        where ${isAnyKind} or category = any(${categories})
        order by ${buildOverlapCountSql(parameters, 'tags', criteria.tags)} desc,
                 ${buildRankScoreSql(parameters, profile)} desc
        fetch first ${BEST_PROFILE_COUNT} rows with ties
      ) as profiles
      cross join lateral (
        select id
        from places
        where category = profiles.category and tags = profiles.tags
          and not is_archived and ${buildNotDislikedSql(parameters, profile)}
        order by prominence_score desc, id
        limit ${parameters.add(countCandidatesPerKind(criteria), 'integer')}
      ) as best
      ${nameMatches ?? ''}
    ))
    or places.cuisines && ${parameters.add(listSufficientCuisines(criteria), 'text[]')}
    or places.amenities && ${parameters.add(criteria.amenities, 'text[]')}
    or ${criteria.isOpenNow ? buildIsOpenSql(parameters, now) : 'false'}
    or ${userLocation ? buildWithinDistanceSql(parameters, userLocation, CLOSE_TO_USER_METERS) : 'false'}
  )`;
}

function buildScopeSql(parameters: SqlParameters, search: Search, scope: SearchScope): string {
  switch (scope.type) {
    case 'area':
      return `places.area_keys @> ${parameters.add([scope.areaKey], 'text[]')}`;
    case 'circle':
      return buildReachableSql(parameters, scope.center, scope.radiusMeters);
    case 'city':
      return buildCitySql(parameters, search);
  }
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
