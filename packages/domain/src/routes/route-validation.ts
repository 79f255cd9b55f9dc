import { createIstanbulInstant, formatTimeOfDay, getIstanbulDate, getWeekday } from '../istanbul-time';
import { calculateOpenRanges, getMinutesUntilClosing, type PlaceSummary } from '../places';
import { addStartMinutes, calculateRouteMinutes, getArrivalLeg } from './route-schedule';

export const ROUTE_LIMITS = { minStopCount: 2, maxStopCount: 6, maxMinutes: 600, maxLegMeters: 3000 } as const;

interface ValidatedStop {
  place: Pick<PlaceSummary, 'id' | 'name' | 'lat' | 'lng' | 'landmass' | 'hours'>;
  start: string;
  minutes: number;
}

/** `day` is 0 for Sunday, and `time` is `HH:mm`. */
type StopViolation =
  | { cause: 'closed_on_day'; day: number }
  | { cause: 'closed_at_start'; day: number; time: string }
  | { cause: 'closes_during_stop'; day: number; time: string }
  | { cause: 'too_far'; distanceMeters: number; limit: number }
  | { cause: 'too_long'; totalMinutes: number; limit: number };

/** Also the `details` of a `route_invalid` error. */
export type RouteViolation =
  | { cause: 'too_few_stops' | 'too_many_stops'; stopCount: number; limit: number }
  | (StopViolation & { stopIndex: number; placeId: string; placeName: string });

function checkStopCount(stopCount: number): RouteViolation[] {
  if (stopCount < ROUTE_LIMITS.minStopCount) {
    return [{ cause: 'too_few_stops', stopCount, limit: ROUTE_LIMITS.minStopCount }];
  }
  if (stopCount > ROUTE_LIMITS.maxStopCount) {
    return [{ cause: 'too_many_stops', stopCount, limit: ROUTE_LIMITS.maxStopCount }];
  }
  return [];
}

/** Unknown hours are no violation. */
function checkOpeningHours(date: string, stop: ValidatedStop & { startMinute: number }): StopViolation[] {
  const { hours } = stop.place;
  const startInstant = createIstanbulInstant(date, stop.startMinute);
  const minutesUntilClosing = getMinutesUntilClosing(calculateOpenRanges(hours), startInstant);
  if (hours.length === 0 || minutesUntilClosing >= stop.minutes) {
    return [];
  }

  const day = getWeekday(getIstanbulDate(startInstant));
  if (minutesUntilClosing > 0) {
    return [{ cause: 'closes_during_stop', day, time: formatTimeOfDay(stop.startMinute + minutesUntilClosing) }];
  }
  return hours.some((period) => period.day === day)
    ? [{ cause: 'closed_at_start', day, time: stop.start }]
    : [{ cause: 'closed_on_day', day }];
}

function checkDistance(stops: ValidatedStop[], stopIndex: number): StopViolation[] {
  const distanceMeters = getArrivalLeg(stops, stopIndex)?.distanceMeters ?? 0;
  const limit = ROUTE_LIMITS.maxLegMeters;
  return distanceMeters > limit ? [{ cause: 'too_far', distanceMeters, limit }] : [];
}

/** Reports only the stop during which the route passes the limit. */
function checkDuration(stops: ValidatedStop[], stopIndex: number): StopViolation[] {
  const limit = ROUTE_LIMITS.maxMinutes;
  const isFirstStopPastLimit =
    calculateRouteMinutes(stops.slice(0, stopIndex)) <= limit &&
    calculateRouteMinutes(stops.slice(0, stopIndex + 1)) > limit;
  return isFirstStopPastLimit ? [{ cause: 'too_long', totalMinutes: calculateRouteMinutes(stops), limit }] : [];
}

/** Checks the four rules that block saving: stop count, opening hours, distance between stops and total duration. */
export function listRouteViolations({ date, stops }: { date: string; stops: ValidatedStop[] }): RouteViolation[] {
  const stopViolations = addStartMinutes(stops).flatMap((stop, stopIndex) =>
    [...checkOpeningHours(date, stop), ...checkDistance(stops, stopIndex), ...checkDuration(stops, stopIndex)].map(
      (violation) => ({ ...violation, stopIndex, placeId: stop.place.id, placeName: stop.place.name }),
    ),
  );
  return [...checkStopCount(stops.length), ...stopViolations];
}
