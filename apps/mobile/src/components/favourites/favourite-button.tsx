import type { PlaceSummary } from '@semt/domain';
import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useIsFavourite } from '@/hooks/queries/use-user-places';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { enqueueFavouriteChange } from '@/store/favourites-queue-store';
import type { ColorName } from '@/theme/colors';

export function FavouriteButton({ place, background }: { place: PlaceSummary; background?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(place.id);
  // The place is an argument, so any heart on the screen can resume the action after sign-in.
  const setFavourite = useGuardedAction('favourite', enqueueFavouriteChange, { isAllowedOffline: true });

  function toggleFavourite(): void {
    void Haptics.selectionAsync();
    setFavourite(place, !isFavourite);
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'error' : 'text'}
      background={background}
      label={t(isFavourite ? 'profile.favourites.remove' : 'profile.favourites.add')}
      onPress={toggleFavourite}
    />
  );
}
