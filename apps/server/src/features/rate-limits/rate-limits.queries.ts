import { executeStatement, queryRow, type Database } from '../../database/query';

interface RateLimitWindow {
  useCount: number;
  expiresAt: string;
}

/** Counts one use in the open window of `key`, or starts a window that ends at `expiresAt`. */
export function incrementUseCount(
  database: Database,
  key: string,
  expiresAt: Date,
  now: Date,
): Promise<RateLimitWindow> {
  return queryRow<RateLimitWindow>(
    database,
    `insert into rate_limits as stored (key, use_count, expires_at)
     values ($1, 1, $2)
     on conflict (key) do update
     set use_count = case when stored.expires_at > $3 then stored.use_count + 1 else 1 end,
         expires_at = case when stored.expires_at > $3 then least(stored.expires_at, $2) else $2 end
     returning use_count as "useCount", expires_at as "expiresAt"`,
    [key, expiresAt, now],
  );
}

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'delete from rate_limits where expires_at <= $1', [now]);
}
