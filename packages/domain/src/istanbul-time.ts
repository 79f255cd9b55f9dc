import { addMinutes } from 'date-fns/addMinutes';

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

// Europe/Istanbul is UTC+3 all year. A fixed offset gives the same result on Node and on Hermes, whose time zone
// support depends on the phone.
const ISTANBUL_OFFSET_MINUTES = 180;

/** Returns a Date whose UTC fields hold Istanbul's wall-clock time. */
function shiftToIstanbul(instant: Date): Date {
  return addMinutes(instant, ISTANBUL_OFFSET_MINUTES);
}

/** Returns `YYYY-MM-DD`. */
export function getIstanbulDate(instant: Date): string {
  return shiftToIstanbul(instant).toISOString().slice(0, 10);
}

/** Returns `HH:mm`. */
export function getIstanbulTime(instant: Date): string {
  return shiftToIstanbul(instant).toISOString().slice(11, 16);
}

/** Returns the whole minutes since Sunday 00:00 in Istanbul. */
export function getMinuteOfWeek(instant: Date): number {
  const wallClock = shiftToIstanbul(instant);
  return wallClock.getUTCDay() * MINUTES_PER_DAY + wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** A `minuteOfDay` of 1440 or more falls after the midnight that ends `date`. */
export function createIstanbulInstant(date: string, minuteOfDay: number): Date {
  return addMinutes(new Date(`${date}T00:00:00Z`), minuteOfDay - ISTANBUL_OFFSET_MINUTES);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getIstanbulDate(createIstanbulInstant(date, dayCount * MINUTES_PER_DAY));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

/** Converts `HH:mm` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes since any midnight to `HH:mm`. */
export function formatTimeOfDay(minutes: number): string {
  return addMinutes(0, minutes).toISOString().slice(11, 16);
}
