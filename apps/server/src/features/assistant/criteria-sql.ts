import { LATE_CLOSING_TIME, MINUTES_PER_DAY, parseTimeOfDay, VENUE_CATEGORIES, type Criteria } from '@semt/domain';

import type { SqlParameters } from '../../database/sql-parameters';
import { buildNotDislikedSql } from '../personalisation/rank-score';
import type { TasteProfile } from '../personalisation/taste-profile.queries';
import { buildWithinDistanceSql } from '../places/place-columns';
import { buildIsOpenSql } from '../places/place-filters';
import { createLexeme } from '../search/search-lexemes';
import { listDietCuisines, listSufficientCategories } from './criteria-match';
import type { Location } from './locations.queries';

// Every other criterion weighs 1.
const DIET_WEIGHT = 5;

function listMinutesOfWeek(minuteOfDay: number): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => day * MINUTES_PER_DAY + minuteOfDay);
}

/** The last minute before the late closing time, on each day of the week. */
const LATE_MINUTES = listMinutesOfWeek(parseTimeOfDay(LATE_CLOSING_TIME) - 1);
const DINNER_MINUTES = listMinutesOfWeek(parseTimeOfDay('20:00'));

/** An indexed expression on `places`. */
export const PLACE_FACTS_SQL = 'list_place_facts(category, cuisines, tags, amenities, open_minutes)';

/** Returns a condition on `places` that leaves out what is near but across the water. */
export function buildReachableSql(parameters: SqlParameters, center: Location, radiusMeters: number): string {
  return `${buildWithinDistanceSql(parameters, center, radiusMeters)}
    and places.landmass = ${parameters.add(center.landmass, 'text')}`;
}

export function buildShoreSql(parameters: SqlParameters, { shore }: Criteria): string {
  return shore ? `places.landmass = ${parameters.add(shore, 'text')}` : 'true';
}

/** Returns the conditions on `places` that are never relaxed. */
export function buildMandatorySql(parameters: SqlParameters, criteria: Criteria, profile: TasteProfile): string {
  const access = criteria.amenities.includes('wheelchair') ? `and places.amenities @> '{wheelchair}'` : '';
  return `${buildNotDislikedSql(parameters, profile)} ${access}`;
}

/** Returns how many of `values` an array column of `places` holds. */
export function buildOverlapCountSql(
  parameters: SqlParameters,
  column: 'tags' | 'amenities',
  values: string[],
): string {
  const requestedValues = parameters.add(values, 'text[]');
  return `case when places.${column} && ${requestedValues}
    then (select count(*) from unnest(places.${column}) as value where value = any(${requestedValues}))
    else 0 end`;
}

export function buildNameMatchesSql(parameters: SqlParameters, nameKeywords: string[]): string {
  const query = nameKeywords.map((keyword) => `'${createLexeme('nameWord', keyword)}':*`).join('|');
  return `select place_id from search_documents where lexemes @@ ${parameters.add(query, 'tsquery')}`;
}

export function buildKindSql(parameters: SqlParameters, categories: string[], cuisines: string[]): string {
  return `(places.category = any(${parameters.add(categories, 'text[]')})
    or places.cuisines && ${parameters.add(cuisines, 'text[]')})`;
}

/** Without the tag late_night, a venue's late hours count as the tag, and other known hours count against the place. */
function buildLateHoursScoreSql(parameters: SqlParameters): string {
  return `case
    when 'late_night' = any(places.tags) or isempty(places.open_minutes) then 0
    when places.category = any(${parameters.add(VENUE_CATEGORIES, 'text[]')})
      and places.open_minutes @> any(${parameters.add(LATE_MINUTES, 'integer[]')}) then 1
    else -1 end`;
}

function buildDinnerHoursScoreSql(parameters: SqlParameters): string {
  return `case
    when places.category <> 'restaurant' or isempty(places.open_minutes) then 0
    when places.open_minutes @> any(${parameters.add(DINNER_MINUTES, 'integer[]')}) then 0
    else -1 end`;
}

export function buildMatchScoreSql(parameters: SqlParameters, criteria: Criteria, now: Date): string {
  const diets = listDietCuisines(criteria);
  const otherCuisines = criteria.cuisines.filter((cuisine) => !diets.includes(cuisine));
  return [
    `${DIET_WEIGHT} * (places.cuisines && ${parameters.add(diets, 'text[]')})::integer`,
    `${buildKindSql(parameters, listSufficientCategories(criteria), otherCuisines)}::integer`,
    buildOverlapCountSql(parameters, 'tags', criteria.tags),
    buildOverlapCountSql(parameters, 'amenities', criteria.amenities),
    criteria.tags.includes('late_night') ? buildLateHoursScoreSql(parameters) : 0,
    criteria.isDinner ? buildDinnerHoursScoreSql(parameters) : 0,
    criteria.isBooking ? 'places.is_reservation_enabled::integer' : 0,
    criteria.isOpenNow ? `(${buildIsOpenSql(parameters, now)})::integer` : 0,
    criteria.nameKeywords ? `(places.id in (${buildNameMatchesSql(parameters, criteria.nameKeywords)}))::integer` : 0,
  ].join(' + ');
}

/** Returns the place's category or, where the request offers a choice of cuisines, the one that the place serves. */
export function buildMatchedKindSql(parameters: SqlParameters, { cuisines }: Criteria): string {
  if (cuisines.length < 2) {
    return 'places.category';
  }
  return `coalesce(
    (select min(cuisine) from unnest(places.cuisines) as cuisine where cuisine = any(${parameters.add(cuisines, 'text[]')})),
    places.category
  )`;
}
