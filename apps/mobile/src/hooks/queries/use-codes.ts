import { codeSchema, type Code } from '@semt/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { queryKeys } from '@/lib/query/query-keys';
import { storeChangedCode } from '@/lib/query/store-changed-code';
import { getCode, listActiveCodes, listCodes } from '@/services/codes.service';
import { useIsSignedIn } from '@/store/session-store';

import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useRefreshRewards } from './use-rewards';

const REDEMPTION_POLL_INTERVAL_MS = 2500;
const ACTIVE_CODES_POLL_INTERVAL_MS = 15_000;

const activeCodesSchema = codeSchema.array();

/** Polls in the foreground while there is a code, because no push reports its redemption or expiry. */
export function useActiveCodes(): UseQueryResult<Code[]> {
  return useQuery({
    queryKey: queryKeys.rewards.activeCodes,
    queryFn: () => listActiveCodes(),
    enabled: useIsSignedIn(),
    staleTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data?.length) && ACTIVE_CODES_POLL_INTERVAL_MS,
    meta: { offline: { schema: activeCodesSchema } },
  });
}

export function usePastCodes(): PagedQuery<Code> {
  return usePagedQuery({
    queryKey: queryKeys.rewards.pastCodes,
    fetchPage: (cursor) => listCodes({ status: ['redeemed', 'expired', 'cancelled'], cursor }),
    staleTime: 0,
  });
}

/** Starts from the phone's copy of an active code, and polls while the code is active and its screen is focused. */
export function useCode(codeId: string): UseQueryResult<Code> {
  const queryClient = useQueryClient();
  const refreshRewards = useRefreshRewards();
  const isFocused = useIsFocused();
  const activeCodes = useActiveCodes();
  const storedCode = activeCodes.data?.find(({ id }) => id === codeId);
  const query = useQuery({
    queryKey: queryKeys.rewards.code(codeId),
    queryFn: () => getCode(codeId),
    enabled: !activeCodes.isPending,
    initialData: storedCode,
    initialDataUpdatedAt: activeCodes.dataUpdatedAt,
    staleTime: 0,
    refetchInterval: ({ state }) => isFocused && state.data?.status === 'active' && REDEMPTION_POLL_INTERVAL_MS,
  });

  const code = query.data;
  useEffect(() => {
    if (storedCode && code && code.status !== 'active') {
      storeChangedCode(queryClient, code);
      refreshRewards();
    }
  }, [storedCode, code, queryClient, refreshRewards]);

  return query;
}
