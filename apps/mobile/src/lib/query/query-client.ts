import { MutationCache, QueryClient } from '@tanstack/react-query';

import { translateError } from '@/i18n/translate-error';
import { hasErrorCode } from '@/lib/api/request-error';
import type { OfflineCache } from '@/lib/offline/offline-cache';
import { createQueryRestorer, type OfflinePolicy } from '@/lib/offline/query-persistence';
import { showToast } from '@/store/toast-store';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { offline?: OfflinePolicy };
    /** A failed mutation shows a toast, unless its screen shows the error itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

function createMutationCache(): MutationCache {
  return new MutationCache({
    onError(error, _variables, _onMutateResult, mutation) {
      if (!mutation.meta?.hasInlineError && !hasErrorCode(error, 'session_changed')) {
        showToast({ message: translateError(error), tone: 'error' });
      }
    },
  });
}

/** Without a connection a request fails at once: nothing is paused, replayed or retried behind the user's back. */
export function createQueryClient(offlineCache: OfflineCache): QueryClient {
  return new QueryClient({
    mutationCache: createMutationCache(),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        persister: createQueryRestorer(offlineCache),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
