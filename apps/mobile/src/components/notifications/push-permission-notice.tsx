import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, PermissionPrimer } from '@/components/ui';
import { useRequestPushPermission } from '@/hooks/mutations/use-request-push-permission';
import { usePushPermission } from '@/hooks/queries/use-push-permission';

/** Explains the permission before the system asks, and leads to the system settings once it has been denied. */
export function PushPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const { mutate: requestPermission, isPending } = useRequestPushPermission();

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t('notifications.denied')}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (permission !== 'prompt') {
    return null;
  }
  return (
    <PermissionPrimer
      icon="notifications-outline"
      title={t('notifications.primer.title')}
      message={t('notifications.primer.message')}
      action={{ label: t('notifications.primer.action'), onPress: requestPermission }}
      isLoading={isPending}
    />
  );
}
