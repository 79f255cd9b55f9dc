import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline } from 'react-icons/io5';

import { translateError } from '@/i18n/translate-error';

import { EmptyState } from './empty-state';
import { ListSkeleton } from './list-skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Keeps showing data after a failed refresh, so that an open form stays mounted. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return <ListSkeleton />;
  }
  return (
    <EmptyState icon={IoCloudOfflineOutline} title={t('common.loadFailed')} hint={translateError(query.error)}>
      <Button variant="default" onClick={() => query.refetch()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
