import {
  badgeProgressListSchema,
  createPageSchema,
  pointTransactionSchema,
  rewardsSummarySchema,
  type BadgeProgress,
  type Page,
  type PointTransaction,
  type RewardsSummary,
} from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

const pointTransactionPageSchema = createPageSchema(pointTransactionSchema);

export async function getRewardsSummary(): Promise<RewardsSummary> {
  const { data } = await httpClient.get('/me/rewards');
  return rewardsSummarySchema.parse(data);
}

export async function reportDailyVisit(): Promise<RewardsSummary> {
  const { data } = await httpClient.post('/me/daily-visits');
  return rewardsSummarySchema.parse(data);
}

export async function listPointTransactions(cursor: string | undefined): Promise<Page<PointTransaction>> {
  const { data } = await httpClient.get('/me/point-transactions', { params: { cursor } });
  return pointTransactionPageSchema.parse(data);
}

export async function listBadgeProgress(): Promise<BadgeProgress[]> {
  const { data } = await httpClient.get('/me/badges');
  return badgeProgressListSchema.parse(data).items;
}
