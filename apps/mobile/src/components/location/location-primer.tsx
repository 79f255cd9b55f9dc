import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionPrimer } from '@/components/ui';
import { useRequestLocation } from '@/hooks/mutations/use-request-location';
import { useUserLocation } from '@/hooks/queries/use-user-location';

/** Explains the location permission before the system asks. Hidden once the system can no longer ask. */
export function LocationPrimer(): ReactNode {
  const { t } = useTranslation();
  const { offReason } = useUserLocation();
  const { mutate: requestLocation, isPending } = useRequestLocation();

  if (offReason !== 'prompt') {
    return null;
  }
  return (
    <PermissionPrimer
      icon="navigate-outline"
      title={t('location.primer.title')}
      message={t('location.primer.message')}
      action={{ label: t('location.primer.action'), onPress: requestLocation }}
      isLoading={isPending}
    />
  );
}
