import { addMinutes } from 'date-fns/addMinutes';

import { addDaysToDate, createIstanbulInstant, getIstanbulDate, getWeekday, MINUTES_PER_DAY } from '../istanbul-time';
import { calculateOpenRanges, getMinutesUntilClosing } from '../places/opening-hours';
import type { OpeningPeriod } from '../places/place-schemas';
import type { Slot } from './reservation-schemas';

export const MAX_RESERVATION_DAYS_AHEAD = 30;

const SLOT_INTERVAL_MINUTES = 30;
const MIN_MINUTES_AHEAD = 30;
const MIN_MINUTES_BEFORE_CLOSING = 30;

/** Returns the previous date while one of its periods is still running, and otherwise the calendar date. */
function getSlotDate(hours: OpeningPeriod[], instant: Date): string {
  const calendarDate = getIstanbulDate(instant);
  const previousDate = addDaysToDate(calendarDate, -1);
  const previousWeekday = getWeekday(previousDate);
  const previousRanges = calculateOpenRanges(hours.filter(({ day }) => day === previousWeekday));
  return getMinutesUntilClosing(previousRanges, instant) > 0 ? previousDate : calendarDate;
}

function selectSlots(hours: OpeningPeriod[], candidates: Date[], date: string, now: Date): Slot[] {
  const today = getIstanbulDate(now);
  if (date < today || date > addDaysToDate(today, MAX_RESERVATION_DAYS_AHEAD)) {
    return [];
  }

  const openRanges = calculateOpenRanges(hours);
  return candidates
    .filter((instant) => instant >= addMinutes(now, MIN_MINUTES_AHEAD))
    .filter((instant) => getMinutesUntilClosing(openRanges, instant) >= MIN_MINUTES_BEFORE_CLOSING)
    .map((instant) => ({ dateTime: instant.toISOString(), date: getSlotDate(hours, instant) }))
    .filter((slot) => slot.date === date || slot.date < today);
}

/** A period can run into the next day, so the candidates span two days. */
function listCandidates(date: string): Date[] {
  const candidateCount = (2 * MINUTES_PER_DAY) / SLOT_INTERVAL_MINUTES;
  return Array.from({ length: candidateCount }, (_, index) =>
    createIstanbulInstant(date, index * SLOT_INTERVAL_MINUTES),
  );
}

/** Returns the slots that can be requested for `date`. Today includes the rest of a period that began yesterday. */
export function listSlots(hours: OpeningPeriod[], date: string, now: Date): Slot[] {
  return selectSlots(hours, listCandidates(date), date, now);
}

/** Returns the listed slot that starts at `instant`, if there is one. */
export function findSlot(hours: OpeningPeriod[], instant: Date, now: Date): Slot | undefined {
  const today = getIstanbulDate(now);
  const slotDate = getSlotDate(hours, instant);
  const date = slotDate < today ? today : slotDate;
  const candidates = listCandidates(date).filter((candidate) => candidate.getTime() === instant.getTime());
  return selectSlots(hours, candidates, date, now)[0];
}
