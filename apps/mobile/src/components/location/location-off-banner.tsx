import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, type ButtonAction } from '@/components/ui';
import { useRequestLocation } from '@/hooks/mutations/use-request-location';
import type { LocationOffReason } from '@/lib/user-location';

interface LocationOffBannerProps {
  offReason: LocationOffReason;
  isSortedByRating?: boolean;
}

export function LocationOffBanner({ offReason, isSortedByRating = false }: LocationOffBannerProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: requestLocation } = useRequestLocation();
  const actions: Partial<Record<LocationOffReason, ButtonAction>> = {
    prompt: { label: t('location.turnOn'), onPress: requestLocation },
    denied: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
  };
  const explanation = t(`location.off.${offReason}`);

  return (
    <Banner
      tone="accent"
      icon="navigate-outline"
      message={isSortedByRating ? `${t('location.ratingOrder')} ${explanation}` : explanation}
      action={actions[offReason]}
    />
  );
}
