import { placeSummarySchema, type PlaceSummary } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '@/lib/query/query-keys';
import { listUserPlaces, type PlaceListName } from '@/services/user.service';
import { useFavouritesQueueStore, type FavouriteChange } from '@/store/favourites-queue-store';
import { useIsSignedIn } from '@/store/session-store';

import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { userQueryOptions } from './use-user';

export function useUserPlaces(listName: PlaceListName, options?: { staleTime: number }): PagedQuery<PlaceSummary> {
  return usePagedQuery({
    queryKey: queryKeys.userPlaces.list(listName),
    fetchPage: (cursor) => listUserPlaces(listName, cursor),
    enabled: useIsSignedIn(),
    offlineItemSchema: listName === 'favourites' ? placeSummarySchema : undefined,
    ...options,
  });
}

function applyChanges(places: PlaceSummary[] | undefined, changes: FavouriteChange[]): PlaceSummary[] | undefined {
  const changedIds = new Set(changes.map(({ place }) => place.id));
  const addedPlaces = changes.filter(({ isFavourite }) => isFavourite).map(({ place }) => place);
  if (!places && addedPlaces.length === 0) {
    return undefined;
  }
  return [...addedPlaces.reverse(), ...(places ?? []).filter(({ id }) => !changedIds.has(id))];
}

/** The server's list with the queued changes applied, newest first. */
export function useFavourites(): PagedQuery<PlaceSummary> {
  const query = useUserPlaces('favourites');
  const changes = useFavouritesQueueStore((state) => state.changes);
  const data = useMemo(() => applyChanges(query.data, changes), [query.data, changes]);
  return { ...query, data } as PagedQuery<PlaceSummary>;
}

/** Renders again only when the value for `placeId` changes. */
export function useIsFavourite(placeId: string): boolean {
  const queuedValue = useFavouritesQueueStore(
    ({ changes }) => changes.find(({ place }) => place.id === placeId)?.isFavourite,
  );
  const { data: savedValue } = useQuery({
    ...userQueryOptions,
    // Reads the cache only, so that a row that scrolls into view sends no request.
    enabled: false,
    select: (user) => user.favouritePlaceIds.includes(placeId),
  });
  return queuedValue ?? savedValue ?? false;
}
