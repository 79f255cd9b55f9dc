import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startFavouritesSync } from '@/lib/offline/favourites-sync';
import { useIsSignedIn } from '@/store/session-store';

import { useUser } from './queries/use-user';
import { useUserPlaces } from './queries/use-user-places';

/** Sends queued changes, and keeps the favourite ids and the list loaded, and so stored, on every screen. */
export function useFavouritesSync(): void {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  useUser();
  useUserPlaces('favourites');
  useEffect(() => (isSignedIn ? startFavouritesSync(queryClient) : undefined), [isSignedIn, queryClient]);
}
