import { homeSchema, type Home } from '@semt/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { queryKeys } from '@/lib/query/query-keys';
import { getHome } from '@/services/home.service';

import { useFetchUserPosition } from './use-user-location';

export function useHome(): UseQueryResult<Home> {
  const fetchUserPosition = useFetchUserPosition();
  const queryClient = useQueryClient();

  // A changed favourite invalidates Home without refetching it.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({
        queryKey: queryKeys.home,
        fetchStatus: 'idle',
        predicate: ({ state }) => state.isInvalidated,
      });
    }, [queryClient]),
  );

  return useQuery({
    // The position is not in the key, so that the stored Home shows before the phone has a fix.
    queryKey: queryKeys.home,
    queryFn: async () => getHome(await fetchUserPosition()),
    refetchOnWindowFocus: 'always',
    meta: { offline: { schema: homeSchema } },
  });
}
