import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { i18n } from '@/i18n/i18n';
import { OfflineCache } from '@/lib/offline/offline-cache';
import { persistQueries } from '@/lib/offline/query-persistence';
import { createQueryClient } from '@/lib/query/query-client';
import { useSessionStore } from '@/store/session-store';

/** Gives each session a QueryClient and an offline cache of its own, and discards those of the previous account. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSessionStore((state) => state.session);
  const offlineCache = useMemo(() => new OfflineCache(session?.userId ?? 'guest'), [session]);
  const queryClient = useMemo(() => createQueryClient(offlineCache), [offlineCache]);

  useEffect(() => {
    void offlineCache.removeOtherCaches();
    return persistQueries(queryClient, offlineCache);
  }, [queryClient, offlineCache]);

  useEffect(() => {
    // The server words its reasons in the language of the request.
    const refetchQueries = (): void => void queryClient.invalidateQueries();
    i18n.on('languageChanged', refetchQueries);
    return () => i18n.off('languageChanged', refetchQueries);
  }, [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
