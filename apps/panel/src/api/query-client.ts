import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './query-keys';
import { hasErrorCode, isRefusal } from './request-error';

export function createQueryClient(): QueryClient {
  // The routes are guarded by the profile, so a fresh one closes the pages of a removed role.
  function refreshRolesIfForbidden(error: Error): void {
    if (hasErrorCode(error, 'forbidden')) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refreshRolesIfForbidden }),
    mutationCache: new MutationCache({ onError: refreshRolesIfForbidden }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) => retryCount < 1 && !isRefusal(error),
      },
      // An offline write fails at once instead of waiting in a queue.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
