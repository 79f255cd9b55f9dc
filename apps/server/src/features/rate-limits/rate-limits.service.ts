import { hash } from 'node:crypto';

import { createIstanbulInstant, getIstanbulDate, MINUTES_PER_DAY } from '@semt/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Database } from '../../database/query';
import { ApiError } from '../../http/api-error';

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

function createLimiter(database: Database, limit: number, durationSeconds: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit,
    duration: durationSeconds,
  });
}

/**
 * Counts one use by `subject` (a user id, e-mail address or IP address) and answers 429 past the limit. A day is an
 * Istanbul calendar day. Inside a transaction the use is counted only if the transaction commits.
 */
export async function consumeRateLimit(
  database: Database,
  name: keyof typeof RATE_LIMITS,
  subject: string,
  now: Date,
): Promise<void> {
  const { limit, window } = RATE_LIMITS[name];
  const today = getIstanbulDate(now);
  const secondsUntilMidnight = differenceInSeconds(createIstanbulInstant(today, MINUTES_PER_DAY), now, {
    roundingMethod: 'ceil',
  });
  const durationSeconds = { minute: 60, hour: 3600, day: secondsUntilMidnight }[window];

  // The key is hashed, so that the table holds no address or user id.
  const key = hash('sha256', `${name}:${today}:${subject}`);
  const { consumedPoints, msBeforeNext } = await createLimiter(database, limit, durationSeconds).penalty(key);
  if (consumedPoints > limit) {
    throw new ApiError('rate_limited', `${name} exceeds the limit of ${limit} per ${window}`, {
      limit,
      window,
      retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
    });
  }
}
