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

import { apiClient } from '@/lib/api/api-client';

const pointTransactionPageSchema = createPageSchema(pointTransactionSchema);

export async function getRewardsSummary(): Promise<RewardsSummary> {
  const { data } = await apiClient.get('/me/rewards');
  return rewardsSummarySchema.parse(data);
}

export async function reportDailyVisit(): Promise<RewardsSummary> {
  const { data } = await apiClient.post('/me/daily-visits');
  return rewardsSummarySchema.parse(data);
}

export async function listPointTransactions(cursor: string | undefined): Promise<Page<PointTransaction>> {
  const { data } = await apiClient.get('/me/point-transactions', { params: { cursor } });
  return pointTransactionPageSchema.parse(data);
}

export async function listBadgeProgress(): Promise<BadgeProgress[]> {
  const { data } = await apiClient.get('/me/badges');
  return badgeProgressListSchema.parse(data).items;
}
