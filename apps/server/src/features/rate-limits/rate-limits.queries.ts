import { executeStatement, type Database } from '../../database/query';

/** Compares with the system time, because rate-limiter-flexible writes `expire` from it. */
export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await executeStatement(database, 'delete from rate_limits where expire < $1', [Date.now()]);
}
