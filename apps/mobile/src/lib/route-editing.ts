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
  type RouteStop,
} from '@semt/domain';

export const START_STEP_MINUTES = 30;
const DEFAULT_START = '10:00';
const LATEST_DEFAULT_START = '17:00';

export interface RouteSchedule {
  date: string;
  start: string;
}

/** Returns today from the next half hour, or tomorrow morning once the sights are closing. */
export function getDefaultSchedule(now: Date): RouteSchedule {
  const today = getIstanbulDate(now);
  const stepCount = Math.floor(parseTimeOfDay(getIstanbulTime(now)) / START_STEP_MINUTES) + 1;
  const startMinute = Math.max(stepCount * START_STEP_MINUTES, parseTimeOfDay(DEFAULT_START));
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
  return draft && createIstanbulInstant(draft.date, parseTimeOfDay(start)) > now
    ? { date: draft.date, start }
    : getDefaultSchedule(now);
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
