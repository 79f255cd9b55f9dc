import { calculateDistanceMeters, type Category, type Criteria, type PlaceSummary, type RouteLeg } from '@semt/domain';

import { findMealTime } from './meals';
import { OPEN_AIR_CATEGORIES, type PlannedStop } from './stop-options';

/** For scale, an ordinary café has an appeal of about 1 point and a world-famous sight about 6. */
const POINTS = {
  stop: 2,
  requiredStop: 8,
  requestedKind: 6,
  requestedOrder: 2,
  meal: 4,
  wrongTime: -6,
  consecutiveVenue: -1.25,
  consecutiveCategory: -6,
  walkingMinute: -0.06,
  longWalkMinuteSquared: -0.025,
  waitingMinute: -0.06,
  backtrackMeter: -0.003,
};
const REPEAT_POINTS: Partial<Record<Category, number>> = {
  historic: -0.5,
  museum: -1.5,
  gallery: -1,
  restaurant: -3.5,
};
const DEFAULT_REPEAT_POINTS = -4;
const BREAK_CATEGORIES: (Category | undefined)[] = ['cafe', 'dessert'];

const LONG_WALK_MINUTES = 20;
const BREAKFAST_END_MINUTE = 11 * 60;
const EARLIEST_START_MINUTES: Partial<Record<Category, number>> = { dessert: 12 * 60, bar: 17 * 60 };

// In Istanbul, from January to December.
const DUSK_HOURS = [18, 18.5, 19, 19.5, 20, 20.5, 20.5, 20, 19.25, 18.5, 17.75, 17.5];
const BEACH_MONTHS = [5, 6, 7, 8, 9];

function isWrongTime({ option: { place }, start, end }: PlannedStop, date: string): boolean {
  const month = Number(date.slice(5, 7));
  const isAfterDark = OPEN_AIR_CATEGORIES.includes(place.category) && end > (DUSK_HOURS[month - 1] ?? 0) * 60;
  const isOutOfSeason = place.category === 'beach' && !BEACH_MONTHS.includes(month);
  return isAfterDark || isOutOfSeason || start < (EARLIEST_START_MINUTES[place.category] ?? 0);
}

function scoreTimeOfDay(earlierStops: PlannedStop[], stop: PlannedStop, date: string): number {
  const { category, cuisines } = stop.option.place;
  if (category === 'restaurant') {
    const mealTime = findMealTime(stop);
    if (mealTime && !earlierStops.some((earlierStop) => findMealTime(earlierStop) === mealTime)) {
      return POINTS.meal;
    }
    return cuisines.includes('breakfast') && stop.start < BREAKFAST_END_MINUTE ? 0 : POINTS.wrongTime;
  }
  const isDessertFirst = category === 'dessert' && earlierStops.length === 0;
  return isDessertFirst || isWrongTime(stop, date) ? POINTS.wrongTime : 0;
}

function scoreVariety(earlierPlaces: PlaceSummary[], place: PlaceSummary): number {
  const repeatCount = earlierPlaces.filter(({ category }) => category === place.category).length;
  const precedingVenueCount = earlierPlaces.length - 1 - earlierPlaces.findLastIndex(({ kind }) => kind === 'sight');
  const previousCategory = earlierPlaces.at(-1)?.category;
  const isSecondBreak = BREAK_CATEGORIES.includes(previousCategory) && BREAK_CATEGORIES.includes(place.category);
  return (
    repeatCount * (REPEAT_POINTS[place.category] ?? DEFAULT_REPEAT_POINTS) +
    (place.kind === 'venue' ? precedingVenueCount ** 2 * POINTS.consecutiveVenue : 0) +
    (previousCategory === place.category || isSecondBreak ? POINTS.consecutiveCategory : 0)
  );
}

/** Rewards the first stop of each requested category and cuisine, and categories in the requested order. */
function scoreRequest(
  earlierPlaces: PlaceSummary[],
  { option: { place }, start }: PlannedStop,
  criteria: Criteria,
): number {
  const missingCategories = criteria.categories.filter((category) =>
    earlierPlaces.every((other) => other.category !== category),
  );
  const hasMissingCuisine = criteria.cuisines
    .filter((cuisine) => cuisine !== 'breakfast' || earlierPlaces.length === 0 || start < BREAKFAST_END_MINUTE)
    .some(
      (cuisine) =>
        place.cuisines.includes(cuisine) && earlierPlaces.every((other) => !other.cuisines.includes(cuisine)),
    );
  return (
    (hasMissingCuisine || missingCategories.includes(place.category) ? POINTS.requestedKind : 0) +
    (missingCategories[0] === place.category ? POINTS.requestedOrder : 0)
  );
}

/** A leg doubles back by as much as an earlier stop was nearer to its end than its start is. */
function scoreLeg(earlierPlaces: PlaceSummary[], place: PlaceSummary, leg: RouteLeg): number {
  const nearestMeters = Math.min(...earlierPlaces.map((other) => calculateDistanceMeters(other, place)));
  return (
    leg.minutes * POINTS.walkingMinute +
    Math.max(0, leg.minutes - LONG_WALK_MINUTES) ** 2 * POINTS.longWalkMinuteSquared +
    (leg.distanceMeters - nearestMeters) * POINTS.backtrackMeter
  );
}

/** Returns what appending `stop` adds to a route. A negative score means that the day is better without it. */
export function scoreStop(
  earlierStops: PlannedStop[],
  stop: PlannedStop,
  { leg, waitingMinutes }: { leg: RouteLeg | undefined; waitingMinutes: number },
  { criteria, date }: { criteria: Criteria; date: string },
): number {
  const { place, appealScore, isRequired } = stop.option;
  const earlierPlaces = earlierStops.map(({ option }) => option.place);
  return (
    (isRequired ? POINTS.requiredStop : POINTS.stop + appealScore) +
    scoreTimeOfDay(earlierStops, stop, date) +
    scoreVariety(earlierPlaces, place) +
    scoreRequest(earlierPlaces, stop, criteria) +
    (leg ? scoreLeg(earlierPlaces, place, leg) : 0) +
    waitingMinutes * POINTS.waitingMinute
  );
}
