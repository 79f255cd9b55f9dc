import type { Streak } from '@semt/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryOptionalRow, type Database } from '../../database/query';

interface RewardsRow {
  signedUpAt: string;
  availablePoints: number;
  lifetimePoints: number;
  pendingPoints: number;
  streak: Streak | null;
}

/** One statement, so that available and pending points come from the same snapshot. */
export function findRewards(database: Database, userId: string): Promise<RewardsRow | undefined> {
  return queryOptionalRow<RewardsRow>(
    database,
    `select users.created_at as "signedUpAt",
            coalesce(balance.available_points, 0) as "availablePoints",
            coalesce(balance.lifetime_points, 0) as "lifetimePoints",
            (select coalesce(sum(held_points), 0) from codes where user_id = $1 and status = 'active') as "pendingPoints",
            (select json_build_object('current', day_count, 'lastDay', last_day) from streaks where user_id = $1) as streak
     from users
     left join point_balances as balance on balance.user_id = users.id
     where users.id = $1`,
    [userId],
  );
}

export async function saveStreak(client: PoolClient, userId: string, streak: Streak): Promise<void> {
  await executeStatement(
    client,
    `insert into streaks (user_id, day_count, last_day)
     values ($1, $2, $3)
     on conflict (user_id) do update
     set day_count = excluded.day_count, last_day = excluded.last_day`,
    [userId, streak.current, streak.lastDay],
  );
}
