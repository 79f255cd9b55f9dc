import { addHours } from 'date-fns/addHours';

/** Text lengths are in Unicode code points, after trimming. */
export const REVIEW_LIMITS = { minTextLength: 20, maxTextLength: 1000, maxPhotoCount: 5, intervalDays: 30 } as const;

export const PHOTO_LIMITS = { maxMegabytes: 25, maxMegapixels: 100, maxVenuePhotoCount: 20 } as const;

const VERIFICATION_WINDOW_HOURS = 24;

/** Returns when the author may review the same place again, or null if that is already allowed. */
export function getNextReviewTime(previousCreatedAt: string, now: Date): Date | null {
  const nextReviewTime = addHours(previousCreatedAt, REVIEW_LIMITS.intervalDays * 24);
  return now < nextReviewTime ? nextReviewTime : null;
}

/** A review and a verification belong together when the second follows the first, at `firstInstant`, within 24 hours. */
export function isWithinVerificationWindow(firstInstant: string, now: Date): boolean {
  return now <= addHours(firstInstant, VERIFICATION_WINDOW_HOURS);
}
