import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { translateError } from '@/i18n/translate-error';
import { useFormatters } from '@/i18n/use-formatters';
import { hasErrorCode } from '@/lib/api/request-error';
import { useServerClockStore } from '@/store/server-clock-store';

import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { SkeletonGroup } from './skeleton';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'dataUpdatedAt' | 'error' | 'isRefetchError' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

export interface QueryFallbackProps<Data> {
  query: Query<Data>;
  /** Skeleton blocks in the shape of the content. */
  skeleton: ReactNode;
  /** Names the content that failed: "The menu could not be loaded". */
  errorTitle: string;
}

/** What a query without data shows: its skeleton, or its offline or error state with a retry. */
export function QueryFallback<Data>({ query, skeleton, errorTitle }: QueryFallbackProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (!query.error) {
    return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  }
  const retry = { label: t('common.retry'), onPress: query.refetch };
  if (hasErrorCode(query.error, 'no_connection')) {
    const message = t('common.offlineMessage', { errorTitle });
    return (
      <EmptyState icon="cloud-offline-outline" title={t('errors.no_connection')} message={message} action={retry} />
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" title={errorTitle} message={translateError(query.error)} action={retry} />
  );
}

/** Says how old the data on screen is. Render it when `query.isRefetchError`. */
export function StaleDataBanner<Data>({ query }: { query: Query<Data> }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  // `dataUpdatedAt` is on the phone's clock, and `useNow` on the server's.
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const age = formatAge(new Date(query.dataUpdatedAt + offsetMs), useNow());

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(hasErrorCode(query.error, 'no_connection') ? 'common.stale.offline' : 'common.stale.failed', { age })}
      action={{ label: t(query.isFetching ? 'common.loading' : 'common.refresh'), onPress: query.refetch }}
    />
  );
}

interface QueryStateProps<Data> extends QueryFallbackProps<Data> {
  /** Returns an EmptyState for data that has nothing to show. */
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever it has any, with its age after a failed refresh, and its fallback otherwise. */
export function QueryState<Data>({ children, ...fallbackProps }: QueryStateProps<Data>): ReactNode {
  const { query } = fallbackProps;
  if (query.data === undefined) {
    return <QueryFallback {...fallbackProps} />;
  }
  return (
    <>
      {query.isRefetchError && <StaleDataBanner query={query} />}
      {children(query.data)}
    </>
  );
}
