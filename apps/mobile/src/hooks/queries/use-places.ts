import { menuSchema, placeSchema, type Menu, type Place, type PlaceListQuery, type PlaceSummary } from '@semt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query/query-keys';
import { getMenu, getPlace, listPlaces } from '@/services/places.service';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

export function usePlaceList(query: PlaceListQuery, { enabled = true } = {}): PagedQuery<PlaceSummary> {
  return usePagedQuery({
    queryKey: queryKeys.places.list(query),
    fetchPage: (cursor) => listPlaces({ ...query, cursor }),
    enabled,
  });
}

export function usePlaceDetail(placeId: string): UseQueryResult<Place> {
  return useQuery({
    queryKey: queryKeys.places.detail(placeId),
    queryFn: () => getPlace(placeId),
    meta: { offline: { schema: placeSchema, placeId } },
  });
}

export function useMenu({ id: placeId, features }: Place): UseQueryResult<Menu> {
  return useQuery({
    queryKey: queryKeys.places.menu(placeId),
    queryFn: () => getMenu(placeId),
    enabled: features.menu,
    meta: { offline: { schema: menuSchema, placeId } },
  });
}
