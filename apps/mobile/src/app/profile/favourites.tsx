import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { SavedPlaces } from '@/components/profile/saved-places';
import { Banner } from '@/components/ui';
import { useFavourites } from '@/hooks/queries/use-user-places';
import { useFavouritesQueueStore } from '@/store/favourites-queue-store';

/** A change that syncs within this time is not announced as pending. */
const PENDING_NOTICE_DELAY_MS = 2000;

export default function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFavourites();
  const count = useFavouritesQueueStore(({ changes }) => changes.length);
  const [debouncedCount] = useDebounce(count, PENDING_NOTICE_DELAY_MS);

  return (
    <SavedPlaces
      listName="favourites"
      query={query}
      emptyIcon="heart-outline"
      header={
        count > 0 &&
        debouncedCount > 0 && <Banner icon="sync-outline" message={t('profile.favourites.pending', { count })} />
      }
    />
  );
}
