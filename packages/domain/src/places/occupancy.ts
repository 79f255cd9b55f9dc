import { subMinutes } from 'date-fns/subMinutes';

import type { Occupancy } from './place-schemas';

const OCCUPANCY_MAX_AGE_MINUTES = 60;

/** Returns the earliest `updatedAt` of a report that is still current at `now`. */
export function getOccupancyCutoff(now: Date): Date {
  return subMinutes(now, OCCUPANCY_MAX_AGE_MINUTES);
}

/** Returns null, which means unknown, for a missing or stale report. */
export function getCurrentOccupancy(occupancy: Occupancy | null, now: Date): Occupancy | null {
  return occupancy && new Date(occupancy.updatedAt) >= getOccupancyCutoff(now) ? occupancy : null;
}
