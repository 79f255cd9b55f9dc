import { calculateDistanceMeters } from '../geography';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay } from '../istanbul-time';
import type { PlaceSummary } from '../places';
import type { Category } from '../vocabulary';

const WALKING_MINUTES_PER_KILOMETER = 20;
// An allowance for waiting and sailing; no timetable is stored.
const WATER_CROSSING_MINUTES = 30;
const START_STEP_MINUTES = 5;

/** The length of a visit that the planner and the editor start from. */
export const STAY_MINUTES: Record<Category, number> = {
  cafe: 45,
  restaurant: 75,
  bar: 75,
  dessert: 30,
  museum: 75,
  gallery: 45,
  historic: 45,
  park: 40,
  beach: 90,
  viewpoint: 25,
  bazaar: 50,
};

type PlaceLocation = Pick<PlaceSummary, 'lat' | 'lng' | 'landmass'>;

interface UnscheduledStop {
  place: PlaceLocation;
  minutes: number;
}

interface ScheduledStop extends UnscheduledStop {
  start: string;
}

export interface RouteLeg {
  mode: 'walk' | 'waterCrossing';
  /** In a straight line. */
  distanceMeters: number;
  minutes: number;
}

export function calculateRouteLeg(from: PlaceLocation, to: PlaceLocation): RouteLeg {
  const distanceMeters = Math.ceil(calculateDistanceMeters(from, to));
  if (from.landmass !== to.landmass) {
    return { mode: 'waterCrossing', distanceMeters, minutes: WATER_CROSSING_MINUTES };
  }
  return { mode: 'walk', distanceMeters, minutes: Math.ceil((distanceMeters * WALKING_MINUTES_PER_KILOMETER) / 1000) };
}

/** Returns the leg that arrives at `stops[index]`, or null for the first stop. */
export function getArrivalLeg(stops: { place: PlaceLocation }[], index: number): RouteLeg | null {
  const previousStop = stops[index - 1];
  const stop = stops[index];
  return previousStop && stop ? calculateRouteLeg(previousStop.place, stop.place) : null;
}

/** Rounds an arrival up, so that a plan shows 11:35 and not 11:33. */
export function roundUpStartMinute(arrivalMinute: number): number {
  return Math.ceil(arrivalMinute / START_STEP_MINUTES) * START_STEP_MINUTES;
}

/** Starts the first stop at `start` and each later stop on arrival. */
export function scheduleRouteStops<Stop extends UnscheduledStop>(
  stops: Stop[],
  start: string,
): (Stop & { start: string })[] {
  let endMinute = parseTimeOfDay(start);
  return stops.map((stop, index) => {
    const leg = getArrivalLeg(stops, index);
    const startMinute = leg ? roundUpStartMinute(endMinute + leg.minutes) : endMinute;
    endMinute = startMinute + stop.minutes;
    return { ...stop, start: formatTimeOfDay(startMinute) };
  });
}

/** Adds `startMinute`: minutes since the midnight that begins the route's date, so 1440 or more after midnight. */
export function addStartMinutes<Stop extends { start: string }>(stops: Stop[]): (Stop & { startMinute: number })[] {
  let startMinute = 0;
  return stops.map((stop) => {
    const minutesSincePreviousStart = parseTimeOfDay(stop.start) - (startMinute % MINUTES_PER_DAY);
    startMinute += (minutesSincePreviousStart + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return { ...stop, startMinute };
  });
}

/** Returns the minutes from the first start to the last end. A leg counts even if the start times leave no room. */
export function calculateRouteMinutes(stops: ScheduledStop[]): number {
  const timedStops = addStartMinutes(stops);
  const endMinute = timedStops.reduce((previousEndMinute, stop, index) => {
    const arrivalMinute = previousEndMinute + (getArrivalLeg(stops, index)?.minutes ?? 0);
    return Math.max(arrivalMinute, stop.startMinute) + stop.minutes;
  }, 0);
  return endMinute - (timedStops[0]?.startMinute ?? 0);
}
