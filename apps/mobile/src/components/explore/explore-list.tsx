import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationOffBanner } from '@/components/location/location-off-banner';
import { PlaceListSkeleton } from '@/components/places/place-list-skeleton';
import { PlaceRow } from '@/components/places/place-row';
import { Banner, EmptyState, PagedList } from '@/components/ui';
import { useExploreResults } from '@/hooks/queries/use-explore-results';
import { useUserLocation } from '@/hooks/queries/use-user-location';
import { resetExploreSearch, useExploreStore } from '@/store/explore-store';

import { useUnknownValuesNote } from './use-unknown-values-note';

export function ExploreList(): ReactNode {
  const { t } = useTranslation();
  const results = useExploreResults();
  const { position, offReason } = useUserLocation();
  const unknownValuesNote = useUnknownValuesNote();
  const isSortedByRating = useExploreStore(({ searchText, area }) => !searchText.trim() && !area);
  // A new search mounts a new list, which would otherwise keep the previous scroll offset and row measurements.
  const searchKey = useExploreStore(({ inputText, ...search }) => JSON.stringify(search));

  return (
    <PagedList
      key={searchKey}
      query={results}
      renderItem={({ item }) => <PlaceRow place={item} position={position} />}
      skeleton={<PlaceListSkeleton />}
      errorTitle={t('explore.errorTitle')}
      header={
        (offReason ?? unknownValuesNote) && (
          <>
            {offReason && <LocationOffBanner offReason={offReason} isSortedByRating={isSortedByRating} />}
            {unknownValuesNote && <Banner message={unknownValuesNote} />}
          </>
        )
      }
      empty={
        <EmptyState
          icon="search-outline"
          title={t('explore.empty.title')}
          message={t('explore.empty.message')}
          action={{ label: t('explore.empty.action'), onPress: resetExploreSearch }}
        />
      }
    />
  );
}
