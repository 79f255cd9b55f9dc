import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceDetail } from '@/components/place-detail/place-detail';
import { PlaceDetailFallback } from '@/components/place-detail/place-detail-fallback';
import { StaleDataBanner } from '@/components/ui';
import { usePlaceDetail } from '@/hooks/queries/use-places';

export default function PlaceDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const placeQuery = usePlaceDetail(id);

  if (!placeQuery.data) {
    return <PlaceDetailFallback query={placeQuery} />;
  }
  return (
    <PlaceDetail
      place={placeQuery.data}
      notice={placeQuery.isRefetchError && <StaleDataBanner query={placeQuery} />}
      onRefresh={placeQuery.refetch}
    />
  );
}
