import type { Place } from '@semt/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback, ScrollScreen, Skeleton } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/request-error';
import { openExplore } from '@/store/explore-store';

const SKELETON = (
  <>
    <Skeleton height={200} radius="cover" />
    <Skeleton width="70%" height={32} />
    <Skeleton width="50%" height={18} />
    <Skeleton height={72} radius="card" />
    <Skeleton height={160} radius="card" />
  </>
);

/** Place Detail while there is no place to show. */
export function PlaceDetailFallback({ query }: { query: UseQueryResult<Place> }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title="">
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          icon="trail-sign-outline"
          title={t('place.notFound.title')}
          message={t('place.notFound.message')}
          action={{ label: t('place.notFound.action'), onPress: openExplore }}
        />
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} errorTitle={t('place.errorTitle')} />
      )}
    </ScrollScreen>
  );
}
