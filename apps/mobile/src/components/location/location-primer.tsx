import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components/ui';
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
    <Card>
      <Text role="heading" variant="heading">
        {t('location.primer.title')}
      </Text>
      <Text variant="detail" color="textMuted">
        {t('location.primer.message')}
      </Text>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('location.primer.action')}
        isLoading={isPending}
        onPress={requestLocation}
      />
    </Card>
  );
}
