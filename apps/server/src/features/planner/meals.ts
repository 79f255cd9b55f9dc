import type { MinuteRange } from '@semt/domain';

import type { PlannedStop } from './stop-options';

const MEAL_TIMES: MinuteRange[] = [
  { start: 12 * 60, end: 14 * 60 },
  { start: 19 * 60, end: 21 * 60 },
];
const MIN_MEAL_OVERLAP_MINUTES = 30;

function calculateOverlapMinutes(first: MinuteRange, second: MinuteRange): number {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

function getRouteRange(stops: PlannedStop[]): MinuteRange {
  return { start: stops[0]?.start ?? 0, end: stops.at(-1)?.end ?? 0 };
}

/** Returns lunch or dinner if `stop` is a restaurant at that time. */
export function findMealTime(stop: PlannedStop): MinuteRange | undefined {
  return stop.option.place.category === 'restaurant'
    ? MEAL_TIMES.find((mealTime) => calculateOverlapMinutes(mealTime, stop) >= MIN_MEAL_OVERLAP_MINUTES)
    : undefined;
}

/** Returns the largest share of a meal time, from 0 to 1, that the route spends without that meal. */
export function calculateMissedMealShare(stops: PlannedStop[]): number {
  const shares = MEAL_TIMES.filter((mealTime) => !stops.some((stop) => findMealTime(stop) === mealTime)).map(
    (mealTime) => calculateOverlapMinutes(mealTime, getRouteRange(stops)) / (mealTime.end - mealTime.start),
  );
  return Math.max(0, ...shares);
}
