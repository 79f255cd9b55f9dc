import { BADGE_KEYS, BADGE_TARGET_COUNTS, getIstanbulDate, type BadgeProgress } from '@semt/domain';
import type { PoolClient } from 'pg';

import type { Database } from '../../database/query';
import { getBadgeCounts, insertBadges, insertVisit, listEarnedBadges } from './badges.queries';

/** Records a location verification or a completed reservation, which the badges count as a visit. */
export async function recordVisit(client: PoolClient, userId: string, placeId: string, visitedAt: Date): Promise<void> {
  await insertVisit(client, userId, placeId, getIstanbulDate(visitedAt));
}

/** Awards each badge whose target the user has reached. Call it last in a transaction that holds the user's lock. */
export async function awardBadges(client: PoolClient, userId: string, now: Date): Promise<void> {
  const counts = await getBadgeCounts(client, userId);
  const reachedKeys = BADGE_KEYS.filter((key) => counts[key] >= BADGE_TARGET_COUNTS[key]);
  await insertBadges(client, userId, reachedKeys, now);
}

export async function listBadgeProgress(database: Database, userId: string): Promise<BadgeProgress[]> {
  const [counts, earnedBadges] = await Promise.all([
    getBadgeCounts(database, userId),
    listEarnedBadges(database, userId),
  ]);
  return BADGE_KEYS.map((key) => {
    const targetCount = BADGE_TARGET_COUNTS[key];
    const earnedAt = earnedBadges.find((badge) => badge.key === key)?.earnedAt ?? null;
    // An earned badge stays complete when its count later falls, as a streak's does.
    return { key, targetCount, earnedAt, currentCount: earnedAt ? targetCount : Math.min(counts[key], targetCount) };
  });
}
