import {
  addDaysToDate,
  createIstanbulInstant,
  formatTimeOfDay,
  getIstanbulDate,
  getIstanbulTime,
  parseTimeOfDay,
  scheduleRouteStops,
  STAY_MINUTES,
  type PlaceSummary,
  type PlannedRoute,
  type RequestedSchedule,
  type RouteStop,
} from '@semt/domain';

export const START_STEP_MINUTES = 30;
const DEFAULT_START = '10:00';
const LATEST_DEFAULT_START = '17:00';

export interface RouteSchedule {
  date: string;
  start: string;
}

function getNextStartMinute(now: Date): number {
  return (Math.floor(parseTimeOfDay(getIstanbulTime(now)) / START_STEP_MINUTES) + 1) * START_STEP_MINUTES;
}

function isFutureSchedule({ date, start }: RouteSchedule, now: Date): boolean {
  return createIstanbulInstant(date, parseTimeOfDay(start)) > now;
}

/** Returns today from the next half hour, or tomorrow morning once the sights are closing. */
export function getDefaultSchedule(now: Date): RouteSchedule {
  const today = getIstanbulDate(now);
  const startMinute = Math.max(getNextStartMinute(now), parseTimeOfDay(DEFAULT_START));
  return startMinute > parseTimeOfDay(LATEST_DEFAULT_START)
    ? { date: addDaysToDate(today, 1), start: DEFAULT_START }
    : { date: today, start: formatTimeOfDay(startMinute) };
}

export function getRouteStart(stops: RouteStop[]): string {
  return stops[0]?.start ?? DEFAULT_START;
}

/** Returns the date and start of `draft` while they lie ahead, and the default otherwise. */
export function getPlanningSchedule(draft: PlannedRoute | undefined, now: Date): RouteSchedule {
  const start = getRouteStart(draft?.stops ?? []);
  return draft && isFutureSchedule({ date: draft.date, start }, now)
    ? { date: draft.date, start }
    : getDefaultSchedule(now);
}

/** Replaces a missing `date` and a missing or past `start`. Returns undefined when `date` has no start after `now`. */
export function resolveRequestedSchedule(requested: RequestedSchedule, now: Date): RouteSchedule | undefined {
  const today = getIstanbulDate(now);
  const dates = requested.date ? [requested.date] : [today, addDaysToDate(today, 1)];
  const starts = [requested.start ?? DEFAULT_START, DEFAULT_START, formatTimeOfDay(getNextStartMinute(now))];
  return starts
    .flatMap((start) => dates.map((date) => ({ date, start })))
    .find((schedule) => isFutureSchedule(schedule, now));
}

/** The stops before `changedIndex` keep their times, which may include a planned wait for a place to open. */
function rescheduleStops(stops: RouteStop[], changedIndex: number, routeStart: string): RouteStop[] {
  const anchorIndex = Math.max(changedIndex - 1, 0);
  const anchorStart = stops[changedIndex - 1]?.start ?? routeStart;
  return [...stops.slice(0, anchorIndex), ...scheduleRouteStops(stops.slice(anchorIndex), anchorStart)];
}

/** `routeStart` applies only to a first stop. */
export function appendStop(stops: RouteStop[], place: PlaceSummary, routeStart = DEFAULT_START): RouteStop[] {
  const stop = { placeId: place.id, place, start: routeStart, minutes: STAY_MINUTES[place.category] };
  return rescheduleStops([...stops, stop], stops.length, routeStart);
}

export function removeStop(stops: RouteStop[], stopIndex: number): RouteStop[] {
  const remainingStops = stops.filter((_stop, index) => index !== stopIndex);
  return rescheduleStops(remainingStops, stopIndex, getRouteStart(stops));
}

export function moveStop(stops: RouteStop[], fromIndex: number, toIndex: number): RouteStop[] {
  const reorderedStops = [...stops];
  reorderedStops.splice(toIndex, 0, ...reorderedStops.splice(fromIndex, 1));
  return rescheduleStops(reorderedStops, Math.min(fromIndex, toIndex), getRouteStart(stops));
}

export function setStayMinutes(stops: RouteStop[], stopIndex: number, minutes: number): RouteStop[] {
  const changedStops = stops.map((stop, index) => (index === stopIndex ? { ...stop, minutes } : stop));
  return rescheduleStops(changedStops, stopIndex + 1, getRouteStart(stops));
}
