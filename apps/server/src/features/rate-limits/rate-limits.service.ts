import { hash } from 'node:crypto';

import { createIstanbulInstant, getIstanbulDate, MINUTES_PER_DAY } from '@semt/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { min } from 'date-fns/min';

import type { Database } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { incrementUseCount } from './rate-limits.queries';

const RATE_LIMITS = {
  signInMailsPerAddress: { limit: 10, window: 'hour' },
  signInMailsPerIpAddress: { limit: 300, window: 'hour' },
  appleNoncesPerIpAddress: { limit: 1000, window: 'hour' },
  assistantRequests: { limit: 60, window: 'minute' },
  reviews: { limit: 30, window: 'day' },
  reviewReports: { limit: 100, window: 'day' },
  verifications: { limit: 200, window: 'day' },
  photos: { limit: 200, window: 'day' },
  reservations: { limit: 40, window: 'day' },
  codes: { limit: 30, window: 'day' },
  routes: { limit: 100, window: 'day' },
} as const;

const WINDOW_MINUTES = { minute: 1, hour: 60, day: MINUTES_PER_DAY };

/**
 * Counts one use by `subject` (a user id, e-mail address or IP address) and answers 429 past the limit. A window starts
 * at its first use and ends no later than midnight in Istanbul. Inside a transaction the use counts only on commit.
 */
export async function consumeRateLimit(
  database: Database,
  name: keyof typeof RATE_LIMITS,
  subject: string,
  now: Date,
): Promise<void> {
  const { limit, window } = RATE_LIMITS[name];
  const today = getIstanbulDate(now);
  const midnight = createIstanbulInstant(today, MINUTES_PER_DAY);
  const windowEnd = min([addMinutes(now, WINDOW_MINUTES[window]), midnight]);

  // The key is hashed, so that the table holds no address or user id.
  const key = hash('sha256', `${name}:${today}:${subject}`);
  const { useCount, expiresAt } = await incrementUseCount(database, key, windowEnd, now);
  if (useCount > limit) {
    throw new ApiError('rate_limited', `${name} exceeds the limit of ${limit} per ${window}`, {
      limit,
      window,
      retryAfterSeconds: differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }),
    });
  }
}
