import {
  calculateOpenRanges,
  createIstanbulInstant,
  getMinuteOfWeek,
  getMinutesUntilClosing,
  MINUTES_PER_WEEK,
  ROUTE_LIMITS,
  STAY_MINUTES,
  type Category,
  type MinuteRange,
  type PlaceSummary,
} from '@semt/domain';

export const OPEN_AIR_CATEGORIES: Category[] = ['park', 'beach', 'viewpoint'];

/** When an open-air place without hours counts as open. */
const DAYTIME: MinuteRange = { start: 8 * 60, end: 19 * 60 };

/** Every minute in the planner counts from the midnight that begins `date`. */
export interface PlanningDay {
  date: string;
  startMinute: number;
}

/** A place that the route may visit. */
export interface StopOption {
  place: PlaceSummary;
  appealScore: number;
  /** Whether the user added it. */
  isRequired: boolean;
  /** Whether it is in or beside the requested area; true for every place when none is requested. */
  isAtArea: boolean;
  openRanges: MinuteRange[];
}

export interface PlannedStop extends MinuteRange {
  option: StopOption;
}

/** Returns when `place` can be visited within the route's maximum duration, earliest first. */
export function listVisitingRanges(
  place: PlaceSummary,
  { date, startMinute }: PlanningDay,
  isRequired: boolean,
): MinuteRange[] {
  if (place.hours.length === 0) {
    return [isRequired ? { start: 0, end: Infinity } : DAYTIME];
  }
  const weeklyRanges = calculateOpenRanges(place.hours);
  const startMinuteOfWeek = getMinuteOfWeek(createIstanbulInstant(date, startMinute));
  const minutesUntilOpenings = weeklyRanges.map(
    ({ start }) => (start - startMinuteOfWeek + MINUTES_PER_WEEK) % MINUTES_PER_WEEK,
  );
  return [0, ...minutesUntilOpenings]
    .filter((minutes) => minutes < ROUTE_LIMITS.maxMinutes)
    .map((minutes) => startMinute + minutes)
    .map((start) => ({ start, end: start + getMinutesUntilClosing(weeklyRanges, createIstanbulInstant(date, start)) }))
    .filter(({ start, end }) => end > start)
    .sort((first, second) => first.start - second.start);
}

/** Returns the earliest whole visit that starts at or after `arrivalMinute`. */
export function scheduleVisit(option: StopOption, arrivalMinute: number): PlannedStop | undefined {
  const stayMinutes = STAY_MINUTES[option.place.category];
  const range = option.openRanges.find(({ start, end }) => Math.max(start, arrivalMinute) + stayMinutes <= end);
  if (!range) {
    return undefined;
  }
  const start = Math.max(range.start, arrivalMinute);
  return { option, start, end: start + stayMinutes };
}
