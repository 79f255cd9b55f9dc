import { formatTimeOfDay, getMinuteOfWeek, MINUTES_PER_DAY, MINUTES_PER_WEEK, parseTimeOfDay } from '../istanbul-time';
import type { OpeningPeriod } from './place-schemas';

/** Minutes since Sunday 00:00 in Istanbul; `start` is inclusive and `end` exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

export type OpeningStatus =
  | { state: 'unknown' }
  | { state: 'alwaysOpen' }
  | { state: 'open' | 'closed'; nextChange: { day: number; time: string; minutesUntil: number } };

export const LATE_CLOSING_TIME = '01:00';

export function isOpenLate({ open, close }: OpeningPeriod): boolean {
  return close === open || (close < open && close >= LATE_CLOSING_TIME);
}

function convertPeriodToRanges({ day, open, close }: OpeningPeriod): MinuteRange[] {
  const closingDay = close <= open ? day + 1 : day;
  const start = day * MINUTES_PER_DAY + parseTimeOfDay(open);
  const end = closingDay * MINUTES_PER_DAY + parseTimeOfDay(close);
  if (end <= MINUTES_PER_WEEK) {
    return [{ start, end }];
  }
  return [
    { start, end: MINUTES_PER_WEEK },
    { start: 0, end: end - MINUTES_PER_WEEK },
  ];
}

/** Returns sorted, disjoint ranges within one week. The badge, the open-now filter, slots and routes all use them. */
export function calculateOpenRanges(hours: OpeningPeriod[]): MinuteRange[] {
  const sortedRanges = hours.flatMap(convertPeriodToRanges).sort((first, second) => first.start - second.start);
  const mergedRanges: MinuteRange[] = [];
  for (const range of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns 0 when closed at `instant`, and Infinity for a place that never closes. */
export function getMinutesUntilClosing(openRanges: MinuteRange[], instant: Date): number {
  const minuteOfWeek = getMinuteOfWeek(instant);
  const currentRange = openRanges.find(({ start, end }) => start <= minuteOfWeek && minuteOfWeek < end);
  if (!currentRange) {
    return 0;
  }
  if (currentRange.end < MINUTES_PER_WEEK) {
    return currentRange.end - minuteOfWeek;
  }
  if (currentRange.start === 0) {
    return Infinity;
  }
  const minutesInNextWeek = openRanges.find(({ start }) => start === 0)?.end ?? 0;
  return MINUTES_PER_WEEK - minuteOfWeek + minutesInNextWeek;
}

function getMinutesUntilOpening(openRanges: MinuteRange[], instant: Date): number {
  const minuteOfWeek = getMinuteOfWeek(instant);
  return Math.min(...openRanges.map(({ start }) => (start - minuteOfWeek + MINUTES_PER_WEEK) % MINUTES_PER_WEEK));
}

export function getOpeningStatus(hours: OpeningPeriod[], now: Date): OpeningStatus {
  if (hours.length === 0) {
    return { state: 'unknown' };
  }
  const openRanges = calculateOpenRanges(hours);
  const minutesUntilClosing = getMinutesUntilClosing(openRanges, now);
  if (minutesUntilClosing === Infinity) {
    return { state: 'alwaysOpen' };
  }

  const isOpen = minutesUntilClosing > 0;
  const minutesUntil = isOpen ? minutesUntilClosing : getMinutesUntilOpening(openRanges, now);
  const changeMinute = (getMinuteOfWeek(now) + minutesUntil) % MINUTES_PER_WEEK;
  return {
    state: isOpen ? 'open' : 'closed',
    nextChange: { day: Math.floor(changeMinute / MINUTES_PER_DAY), time: formatTimeOfDay(changeMinute), minutesUntil },
  };
}
