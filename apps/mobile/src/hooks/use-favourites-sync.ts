import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startFavouritesSync } from '@/lib/offline/favourites-sync';
import { useIsSignedIn } from '@/store/session-store';

import { useUser } from './queries/use-user';
import { useUserPlaces } from './queries/use-user-places';

const MAX_PREFETCHED_FAVOURITES = 500;

/** Loads the list's pages once per launch, so that the whole list is stored for offline use. */
function usePrefetchFavourites(): void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useUserPlaces('favourites', {
    staleTime: Infinity,
  });
  const loadedCount = data?.length ?? 0;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError && loadedCount < MAX_PREFETCHED_FAVOURITES) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [hasNextPage, isFetching, isError, loadedCount, fetchNextPage]);
}

/** Sends queued changes, and keeps the favourite ids and the list loaded, and so stored, on every screen. */
export function useFavouritesSync(): void {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  useUser();
  usePrefetchFavourites();
  useEffect(() => (isSignedIn ? startFavouritesSync(queryClient) : undefined), [isSignedIn, queryClient]);
}
