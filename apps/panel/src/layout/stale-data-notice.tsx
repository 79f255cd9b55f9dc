import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/request-error';
import { Notice } from '@/components/notice';

/** Shows while any data on the page has failed to refresh. */
export function StaleDataNotice(): ReactNode {
  const { t } = useTranslation();
  const cache = useQueryClient().getQueryCache();
  const subscribeToCache = useCallback(
    (listener: () => void) => cache.subscribe(notifyManager.batchCalls(listener)),
    [cache],
  );
  const hasStaleData = useSyncExternalStore(subscribeToCache, () =>
    cache.findAll({ type: 'active' }).some(({ state }) => state.data && state.error && !isRefusal(state.error)),
  );
  return hasStaleData && <Notice tone="warning">{t('common.stale')}</Notice>;
}
