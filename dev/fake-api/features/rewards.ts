import {
  advanceStreak,
  affectsLifetimePoints,
  BADGE_KEYS,
  BADGE_TARGET_COUNTS,
  calculateStreakPoints,
  getIstanbulDate,
  getLevel,
  type BadgeProgress,
  type Code,
  type PointTransaction,
  type RewardsSummary,
  type Streak,
} from '@semt/domain';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { requireSession, selectPage } from '../requests';

export function addPointTransaction(
  data: FakeData,
  fields: Partial<PointTransaction> & Pick<PointTransaction, 'type' | 'amount'>,
): void {
  data.pointTransactions.unshift({
    id: String(data.pointTransactions.length + 1),
    userId: data.user.id,
    campaignId: null,
    campaignTitle: null,
    placeName: null,
    createdAt: data.clock.now().toISOString(),
    ...fields,
  });
}

export function releaseCode(data: FakeData, code: Code, status: 'expired' | 'cancelled'): void {
  const { campaignId, campaign, heldPoints } = code;
  code.status = status;
  addPointTransaction(data, { type: 'codeRelease', amount: heldPoints, campaignId, campaignTitle: campaign.title });
}

export function expireCodes(data: FakeData): void {
  data.codes
    .filter(({ status, expiresAt }) => status === 'active' && new Date(expiresAt) <= data.clock.now())
    .forEach((code) => releaseCode(data, code, 'expired'));
}

/** The streak starts on the day on which it is first read. */
function getStreak(data: FakeData): Streak {
  data.streak ??= { current: 1, lastDay: getIstanbulDate(data.clock.now()) };
  return data.streak;
}

function sumAmounts(transactions: PointTransaction[]): number {
  return transactions.reduce((sum, { amount }) => sum + amount, 0);
}

export function getRewardsSummary(data: FakeData): RewardsSummary {
  expireCodes(data);
  const lifetimePoints = sumAmounts(data.pointTransactions.filter(({ type }) => affectsLifetimePoints(type)));
  const activeCodes = data.codes.filter(({ status }) => status === 'active');
  return {
    availablePoints: sumAmounts(data.pointTransactions),
    pendingPoints: activeCodes.reduce((sum, { heldPoints }) => sum + heldPoints, 0),
    lifetimePoints,
    level: getLevel(lifetimePoints),
    streak: getStreak(data),
    badges: data.badges,
  };
}

function listBadgeProgress(data: FakeData): BadgeProgress[] {
  return BADGE_KEYS.map((key) => {
    const targetCount = BADGE_TARGET_COUNTS[key];
    const earnedAt = data.badges.find((badge) => badge.key === key)?.earnedAt ?? null;
    const currentCount = key === 'streak_7' ? Math.min(getStreak(data).current, targetCount) : 0;
    return { key, targetCount, currentCount: earnedAt ? targetCount : currentCount, earnedAt };
  });
}

export function createRewardsRouter(data: FakeData): Router {
  const router = Router();
  router.get('/me/rewards', requireSession, (_request, response) => response.json(getRewardsSummary(data)));
  router.post('/me/daily-visits', requireSession, (_request, response) => {
    const today = getIstanbulDate(data.clock.now());
    if (today > getStreak(data).lastDay) {
      data.streak = advanceStreak(getStreak(data), today);
      addPointTransaction(data, { type: 'streak', amount: calculateStreakPoints(data.streak) });
    }
    response.json(getRewardsSummary(data));
  });
  router.get('/me/point-transactions', requireSession, (request, response) => {
    expireCodes(data);
    response.json(selectPage(data.pointTransactions, request));
  });
  router.get('/me/badges', requireSession, (_request, response) => response.json({ items: listBadgeProgress(data) }));
  return router;
}
