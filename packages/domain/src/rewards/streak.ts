import { addDaysToDate } from '../istanbul-time';
import type { Streak } from './reward-schemas';

export const DAILY_VISIT_POINTS = 5;
export const STREAK_BONUS_POINTS = 25;
export const STREAK_BONUS_INTERVAL_DAYS = 7;

/** Returns the streak after the first visit of `today`, an Istanbul date later than `streak.lastDay`. */
export function advanceStreak(streak: Streak, today: string): Streak {
  const isConsecutiveDay = addDaysToDate(streak.lastDay, 1) === today;
  return { current: isConsecutiveDay ? streak.current + 1 : 1, lastDay: today };
}

export function calculateStreakPoints({ current }: Streak): number {
  return DAILY_VISIT_POINTS + (current % STREAK_BONUS_INTERVAL_DAYS === 0 ? STREAK_BONUS_POINTS : 0);
}
