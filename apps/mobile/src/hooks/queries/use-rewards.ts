import { rewardsSummarySchema, type BadgeProgress, type PointTransaction, type RewardsSummary } from '@semt/domain';
import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '@/lib/query/query-keys';
import { getRewardsSummary, listBadgeProgress, listPointTransactions } from '@/services/rewards.service';
import { useIsSignedIn } from '@/store/session-store';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

export const rewardsSummaryQueryOptions = queryOptions({
  queryKey: queryKeys.rewards.summary,
  queryFn: getRewardsSummary,
  meta: { offline: { schema: rewardsSummarySchema } },
});

/** Has no data for a guest. */
export function useRewardsSummary(): UseQueryResult<RewardsSummary> {
  return useQuery({ ...rewardsSummaryQueryOptions, enabled: useIsSignedIn() });
}

export function useBadgeProgress(): UseQueryResult<BadgeProgress[]> {
  return useQuery({ queryKey: queryKeys.rewards.badges, queryFn: listBadgeProgress });
}

export function usePointTransactions(): PagedQuery<PointTransaction> {
  return usePagedQuery({ queryKey: queryKeys.rewards.history, fetchPage: listPointTransactions, staleTime: 0 });
}

/** Returns a stable function that refetches points, badges, history and codes. */
export function useRefreshRewards(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void queryClient.invalidateQueries({ queryKey: queryKeys.rewards.all }), [queryClient]);
}
