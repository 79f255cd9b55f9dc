import type { PlaceSummary } from '@semt/domain';
import { useShallow } from 'zustand/shallow';

import { buildPlaceListQuery } from '@/lib/explore-query';
import { useExploreStore } from '@/store/explore-store';

import type { PagedQuery } from './use-paged-query';
import { usePlaceList } from './use-places';
import { useUserLocation } from './use-user-location';

export function useExploreResults(): PagedQuery<PlaceSummary> {
  // Without `inputText`, so that a keystroke renders only the search field.
  const search = useExploreStore(useShallow(({ inputText, ...otherState }) => otherState));
  const { position, isPending } = useUserLocation();
  return usePlaceList(buildPlaceListQuery(search, position), { enabled: !isPending });
}
