import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceListSkeleton } from '@/components/places/place-list-skeleton';
import { Banner, QueryFallback, ScrollScreen, StaleDataBanner } from '@/components/ui';
import { useSaveRoute } from '@/hooks/mutations/use-route-mutations';
import { useSavedRoute } from '@/hooks/queries/use-routes';

import { DeleteRouteButton } from './delete-route-button';
import { RouteEditor } from './route-editor';
import { RouteStatus } from './route-status';

export function SavedRouteDetail({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSavedRoute(routeId);
  const saveMutation = useSaveRoute(routeId);

  if (!query.data) {
    return (
      <ScrollScreen title={t('routes.saved.detailTitle')}>
        <QueryFallback query={query} skeleton={<PlaceListSkeleton />} errorTitle={t('routes.saved.detailErrorTitle')} />
      </ScrollScreen>
    );
  }

  const header = (
    <>
      {query.isRefetchError && <StaleDataBanner query={query} />}
      <RouteStatus route={query.data} />
    </>
  );
  return (
    <RouteEditor
      draftId={routeId}
      initialRoute={query.data}
      header={header}
      saveState={saveMutation}
      onSave={saveMutation.mutate}
      onRefresh={query.refetch}
    >
      {!query.data.isCompleted && <Banner tone="accent" icon="ribbon-outline" message={t('routes.saved.badgeNote')} />}
      <DeleteRouteButton routeId={routeId} />
    </RouteEditor>
  );
}
