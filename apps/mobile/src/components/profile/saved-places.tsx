import type { PlaceSummary } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/navigation/signed-in-only';
import { PlaceListSkeleton } from '@/components/places/place-list-skeleton';
import { PlaceRow } from '@/components/places/place-row';
import { EmptyState, PagedList, Screen, type IconName } from '@/components/ui';
import type { PagedQuery } from '@/hooks/queries/use-paged-query';
import { useUserLocation } from '@/hooks/queries/use-user-location';

interface SavedPlacesProps {
  listName: 'favourites' | 'visited';
  query: PagedQuery<PlaceSummary>;
  emptyIcon: IconName;
  header?: ReactNode;
}

export function SavedPlaces({ listName, query, emptyIcon, header }: SavedPlacesProps): ReactNode {
  const { t } = useTranslation();
  const { position } = useUserLocation();

  return (
    <SignedInOnly>
      <Screen title={t(`profile.${listName}.title`)}>
        <PagedList
          query={query}
          header={header}
          renderItem={({ item }) => <PlaceRow place={item} position={position} />}
          skeleton={<PlaceListSkeleton />}
          errorTitle={t('profile.listErrorTitle')}
          empty={
            <EmptyState
              icon={emptyIcon}
              title={t(`profile.${listName}.emptyTitle`)}
              message={t(`profile.${listName}.emptyMessage`)}
              action={{ label: t('profile.explore'), onPress: () => router.dismissTo('/explore') }}
            />
          }
        />
      </Screen>
    </SignedInOnly>
  );
}
