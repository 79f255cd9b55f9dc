import {
  advanceStreak,
  getIstanbulDate,
  getLevel,
  type Page,
  type PointTransaction,
  type RewardsSummary,
} from '@semt/domain';
import { z } from 'zod';

import type { Database } from '../../database/query';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/api-error';
import { createPage, decodeCursor } from '../../http/paging';
import { listEarnedBadges } from '../badges/badges.queries';
import { awardBadges } from '../badges/badges.service';
import { expireOverdueCodes, lockUserAndExpireCodes } from '../codes/code-expiry.service';
import { listLedgerEntries } from '../ledger/ledger.queries';
import { awardStreakPoints } from '../ledger/ledger.service';
import { findRewards, saveStreak } from './rewards.queries';

const ledgerCursorSchema = z.tuple([z.int()]);

async function readRewardsSummary(database: Database, userId: string): Promise<RewardsSummary> {
  const { signedUpAt, streak, ...points } = requireRecord(await findRewards(database, userId), 'userId', userId);
  return {
    ...points,
    level: getLevel(points.lifetimePoints),
    // The sign-up day is the first day of the streak, and awards nothing.
    streak: streak ?? { current: 1, lastDay: getIstanbulDate(new Date(signedUpAt)) },
    badges: await listEarnedBadges(database, userId),
  };
}

export async function getRewardsSummary(dependencies: Dependencies, userId: string): Promise<RewardsSummary> {
  await expireOverdueCodes(dependencies, userId);
  return readRewardsSummary(dependencies.pool, userId);
}

export function recordDailyVisit({ pool, clock }: Dependencies, userId: string): Promise<RewardsSummary> {
  return runInTransaction(pool, async (client) => {
    const now = clock.now();
    // The lock keeps two devices from both advancing the streak.
    await lockUserAndExpireCodes(client, userId, now);

    const summary = await readRewardsSummary(client, userId);
    const today = getIstanbulDate(now);
    if (today <= summary.streak.lastDay) {
      return summary;
    }

    const streak = advanceStreak(summary.streak, today);
    await saveStreak(client, userId, streak);
    await awardStreakPoints(client, userId, streak, now);
    await awardBadges(client, userId, now);
    return readRewardsSummary(client, userId);
  });
}

export async function getPointTransactionPage(
  dependencies: Dependencies,
  userId: string,
  cursor?: string,
): Promise<Page<PointTransaction>> {
  const [beforeId] = decodeCursor(ledgerCursorSchema, cursor) ?? [];
  await expireOverdueCodes(dependencies, userId);
  return createPage(await listLedgerEntries(dependencies.pool, userId, beforeId), ({ id }) => [Number(id)]);
}
