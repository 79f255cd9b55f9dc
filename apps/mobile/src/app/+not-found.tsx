import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '@/components/ui';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('common.appName')}>
      <EmptyState
        icon="trail-sign-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
