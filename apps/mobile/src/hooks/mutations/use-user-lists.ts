import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/lib/query/query-keys';
import { updateCachedUser } from '@/lib/query/update-cached-data';
import { toggleItem } from '@/lib/toggle-item';
import { setListEntry } from '@/services/user.service';
import { showToast } from '@/store/toast-store';

interface PlaceListChange {
  placeId: string;
  isListed: boolean;
}
type PlaceListMutation = UseMutationResult<void, Error, PlaceListChange>;

const USER_FIELDS = {
  visited: 'visitedPlaceIds',
  'disliked-places': 'dislikedPlaceIds',
} as const;

/** Sends the change, then updates the profile, the list and Home. */
async function savePlaceListChange(
  queryClient: QueryClient,
  listName: keyof typeof USER_FIELDS,
  { placeId, isListed }: PlaceListChange,
): Promise<void> {
  await setListEntry(listName, placeId, isListed);
  const field = USER_FIELDS[listName];
  updateCachedUser(queryClient, (user) => ({ [field]: toggleItem(user[field], placeId, isListed) }));
  void queryClient.invalidateQueries({ queryKey: queryKeys.userPlaces.list(listName) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.home });
}

export function useSetPlaceInList(listName: keyof typeof USER_FIELDS): PlaceListMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change) => savePlaceListChange(queryClient, listName, change),
    // Serial, so that two quick presses reach the server in order.
    scope: { id: listName },
  });
}

/** "Not for me": a new dislike is confirmed by a toast that can undo it. */
export function useDislikePlace(): PlaceListMutation {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation: PlaceListMutation = useMutation({
    mutationFn: (change) => savePlaceListChange(queryClient, 'disliked-places', change),
    scope: { id: 'disliked-places' },
    onSuccess(_result, { placeId, isListed }) {
      if (isListed) {
        const action = { label: t('common.undo'), onPress: () => mutation.mutate({ placeId, isListed: false }) };
        showToast({ message: t('profile.dislikes.added'), action });
      }
    },
  });
  return mutation;
}

export function useSetDislikedTag(): UseMutationResult<void, Error, { tag: string; isListed: boolean }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ tag, isListed }) => setListEntry('disliked-tags', tag, isListed),
    onSuccess(_result, { tag, isListed }) {
      updateCachedUser(queryClient, (user) => ({ dislikedTags: toggleItem(user.dislikedTags, tag, isListed) }));
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
    },
  });
}
