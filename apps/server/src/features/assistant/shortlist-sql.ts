import { CATEGORIES, type Criteria } from '@semt/domain';

import type { SqlParameters } from '../../database/sql-parameters';
import { buildNotDislikedSql, buildRankScoreSql } from '../personalisation/rank-score';
import type { TasteProfile } from '../personalisation/taste-profile.queries';
import { buildPositionSql } from '../places/place-columns';
import { listSufficientCategories, listSufficientCuisines, listSufficientKinds } from './criteria-match';
import { buildNameMatchesSql, buildOverlapCountSql, buildShoreSql, PLACE_FACTS_SQL } from './criteria-sql';
import type { Location } from './locations.queries';

const BEST_PROFILE_COUNT = 40;
const PLACES_PER_FACT_SET = 300;
const NEAREST_PLACE_COUNT = 300;

interface ShortlistRequest {
  criteria: Criteria;
  profile: TasteProfile;
  origin: Location | undefined;
  /** The condition on `places` that every candidate must meet. */
  filterSql: string;
  placesPerKind: number;
}

/** Lists each requested kind with all requested facts, with each sparse fact, and, for a cuisine, alone. */
function listFactSets(criteria: Criteria): string[][] {
  const cuisines = listSufficientCuisines(criteria);
  const kinds = listSufficientKinds(criteria);
  const sparseFacts = [...criteria.amenities, ...(criteria.isOpenNow ? ['hours'] : [])];
  const allFacts = [...criteria.tags, ...sparseFacts];
  const factSets = [allFacts, ...sparseFacts.map((fact) => [fact])].filter((facts) => facts.length > 0);
  if (kinds.length === 0) {
    return factSets;
  }
  return [
    ...kinds.flatMap((kind) => factSets.map((facts) => [kind, ...facts])),
    ...cuisines.map((cuisine) => [cuisine]),
  ];
}

/** Finds every match of a rare request. A common one also has matches in the other parts of the shortlist. */
function buildFactMatchesSql(parameters: SqlParameters, { criteria, filterSql }: ShortlistRequest): string {
  const factSets = JSON.stringify(listFactSets(criteria).map((facts) => ({ facts })));
  return `select matches.id
    from (select distinct facts from json_to_recordset(${parameters.add(factSets, 'json')}) as (facts text[])) as requested
    cross join lateral (
      select id
      from places
      where ${PLACE_FACTS_SQL} @> requested.facts and ${filterSql}
      limit ${PLACES_PER_FACT_SET}
    ) as matches`;
}

function buildBestProfilesSql(parameters: SqlParameters, request: ShortlistRequest, categoriesSql: string): string {
  const { criteria, profile, placesPerKind } = request;
  return `select best.id
    from (
      select category, tags
      from place_profiles as places
      where category = any(${categoriesSql})
      order by ${buildOverlapCountSql(parameters, 'tags', criteria.tags)} desc,
               ${buildRankScoreSql(parameters, profile)} desc, cardinality(tags), category, tags
      limit ${BEST_PROFILE_COUNT}
    ) as profiles
    cross join lateral (
      select id
      from places
      where category = profiles.category and tags = profiles.tags
        and not is_archived and ${buildNotDislikedSql(parameters, profile)} and ${buildShoreSql(parameters, criteria)}
      order by prominence_score desc, id
      limit ${parameters.add(placesPerKind, 'integer')}
    ) as best`;
}

function buildBestRatedSql(parameters: SqlParameters, request: ShortlistRequest, categoriesSql: string): string {
  return `select best.id
    from unnest(${categoriesSql}) as requested_category
    cross join lateral (
      select id
      from places
      where category = requested_category and not is_archived and ${buildNotDislikedSql(parameters, request.profile)}
        and ${buildShoreSql(parameters, request.criteria)}
      order by rating_score desc, prominence_score desc, id desc
      limit ${parameters.add(request.placesPerKind, 'integer')}
    ) as best`;
}

function buildNearestSql(parameters: SqlParameters, origin: Location): string {
  return `select id
    from places
    where not is_archived
    order by projected_position <-> ${buildPositionSql(parameters, origin)}
    limit ${NEAREST_PLACE_COUNT}`;
}

/** Leaves out a disliked category, in which a search for places that are not disliked would read every row. */
function listSearchedCategories({ criteria, profile }: ShortlistRequest): string[] {
  const requested = [...listSufficientCategories(criteria), ...(criteria.cuisines.length > 0 ? ['restaurant'] : [])];
  const categories = requested.length > 0 ? requested : CATEGORIES;
  return categories.filter((category) => !profile.dislikedTags.includes(`category:${category}`));
}

/** Selects the ids of the places that a city-wide request ranks. Their number does not grow with the city. */
export function buildShortlistSql(parameters: SqlParameters, request: ShortlistRequest): string {
  const { criteria, origin } = request;
  const categoriesSql = parameters.add(listSearchedCategories(request), 'text[]');
  const parts = [
    buildFactMatchesSql(parameters, request),
    buildBestProfilesSql(parameters, request, categoriesSql),
    buildBestRatedSql(parameters, request, categoriesSql),
    ...(origin ? [buildNearestSql(parameters, origin)] : []),
    ...(criteria.nameKeywords
      ? [
          `${buildNameMatchesSql(parameters, criteria.nameKeywords)} order by prominence_score desc, place_id limit ${PLACES_PER_FACT_SET}`,
        ]
      : []),
  ];
  return parts.map((part) => `(${part})`).join(' union all ');
}
