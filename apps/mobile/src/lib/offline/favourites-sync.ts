import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { RequestError } from '@/lib/api/request-error';
import { queryKeys } from '@/lib/query/query-keys';
import { updateCachedUser } from '@/lib/query/update-cached-user';
import { toggleItem } from '@/lib/toggle-item';
import { setListEntry } from '@/services/user.service';
import { removeFavouriteChanges, useFavouritesQueueStore, type FavouriteChange } from '@/store/favourites-queue-store';
import { showToast } from '@/store/toast-store';

const RETRY_INTERVAL_MS = 30_000;
const REFUSAL_STATUSES = [400, 403, 404, 409, 422];

/** Returns whether the change is settled: accepted, or refused so that a retry cannot succeed. */
async function sendChange(queryClient: QueryClient, { place, isFavourite }: FavouriteChange): Promise<boolean> {
  try {
    await setListEntry('favourites', place.id, isFavourite);
    updateCachedUser(queryClient, (user) => ({
      favouritePlaceIds: toggleItem(user.favouritePlaceIds, place.id, isFavourite),
    }));
    return true;
  } catch (error) {
    const isRefused = error instanceof RequestError && REFUSAL_STATUSES.some((status) => status === error.status);
    if (isRefused) {
      showToast({ message: i18n.t('profile.favourites.refused', { name: place.name }), tone: 'error' });
    }
    return isRefused;
  }
}

/** Sends `changes` in order, up to the first that must be retried. Returns whether all are settled. */
async function sendChanges(queryClient: QueryClient, changes: FavouriteChange[]): Promise<boolean> {
  const settledChanges = [];
  for (const change of changes) {
    if (!(await sendChange(queryClient, change))) {
      break;
    }
    settledChanges.push(change);
  }
  if (settledChanges.length > 0) {
    // Home is refetched at its next focus, so that its cards do not move under the user's finger.
    void queryClient.invalidateQueries({ queryKey: queryKeys.home, refetchType: 'none' });
    // Awaited, so that a row does not disappear between the queue and the server's list.
    await queryClient.invalidateQueries({ queryKey: queryKeys.userPlaces('favourites') });
    removeFavouriteChanges(settledChanges);
  }
  return settledChanges.length === changes.length;
}

/** Flushes the queue, one flush at a time, until the returned function is called. */
export function startFavouritesSync(queryClient: QueryClient): () => void {
  let isFlushing = false;
  let isStopped = false;

  async function flushQueue(): Promise<void> {
    const { changes } = useFavouritesQueueStore.getState();
    if (isFlushing || isStopped || changes.length === 0 || !onlineManager.isOnline()) {
      return;
    }
    isFlushing = true;
    const areAllSettled = await sendChanges(queryClient, changes);
    isFlushing = false;
    if (areAllSettled) {
      await flushQueue();
    }
  }

  const retryTimer = setInterval(flushQueue, RETRY_INTERVAL_MS);
  const subscriptions = [
    useFavouritesQueueStore.subscribe(flushQueue),
    onlineManager.subscribe(flushQueue),
    focusManager.subscribe(flushQueue),
  ];
  void flushQueue();

  return () => {
    isStopped = true;
    clearInterval(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
