import type { Page, PlaceSummary } from '@semt/domain';
import { onlineManager, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { RequestError } from '@/lib/api/request-error';
import { queryKeys } from '@/lib/query/query-keys';
import { subscribeToReactivation } from '@/lib/query/reactivation';
import { updateCachedData, updateCachedUser } from '@/lib/query/update-cached-data';
import { toggleItem } from '@/lib/toggle-item';
import { setListEntry } from '@/services/user.service';
import { removeFavouriteChange, useFavouritesQueueStore, type FavouriteChange } from '@/store/favourites-queue-store';
import { showToast } from '@/store/toast-store';

const RETRY_INTERVAL_MS = 30_000;
const REFUSAL_STATUSES = [400, 403, 404, 409, 422];

function cacheAcceptedChange(queryClient: QueryClient, { place, isFavourite }: FavouriteChange): void {
  updateCachedUser(queryClient, (user) => ({
    favouritePlaceIds: toggleItem(user.favouritePlaceIds, place.id, isFavourite),
  }));
  updateCachedData<InfiniteData<Page<PlaceSummary>>>(queryClient, queryKeys.userPlaces.list('favourites'), (list) => ({
    ...list,
    pages: list.pages.map((page, pageIndex) => {
      const otherPlaces = page.items.filter(({ id }) => id !== place.id);
      return { ...page, items: isFavourite && pageIndex === 0 ? [place, ...otherPlaces] : otherPlaces };
    }),
  }));
  // Home is refetched at its next focus, so that its cards do not move while one is being pressed.
  void queryClient.invalidateQueries({ queryKey: queryKeys.home, refetchType: 'none' });
}

/** Returns whether the change is settled: accepted, or refused so that a retry cannot succeed. */
async function sendChange(queryClient: QueryClient, change: FavouriteChange): Promise<boolean> {
  try {
    await setListEntry('favourites', change.place.id, change.isFavourite);
    cacheAcceptedChange(queryClient, change);
    return true;
  } catch (error) {
    const isRefused = error instanceof RequestError && REFUSAL_STATUSES.some((status) => status === error.status);
    if (isRefused) {
      showToast({ message: i18n.t('profile.favourites.refused', { name: change.place.name }), tone: 'error' });
    }
    return isRefused;
  }
}

/** Sends the queued changes, one at a time, until the returned function is called. */
export function startFavouritesSync(queryClient: QueryClient): () => void {
  let isFlushing = false;

  async function flushQueue(): Promise<void> {
    const [change] = useFavouritesQueueStore.getState().changes;
    if (!change || isFlushing || !onlineManager.isOnline()) {
      return;
    }
    isFlushing = true;
    const isSettled = await sendChange(queryClient, change);
    isFlushing = false;
    if (isSettled) {
      // This notifies the store's subscribers, and so starts the next flush.
      removeFavouriteChange(change);
    }
  }

  const retryTimer = setInterval(flushQueue, RETRY_INTERVAL_MS);
  const unsubscribeFromQueue = useFavouritesQueueStore.subscribe(flushQueue);
  const unsubscribeFromReactivation = subscribeToReactivation(flushQueue);
  void flushQueue();

  return () => {
    clearInterval(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromReactivation();
  };
}
