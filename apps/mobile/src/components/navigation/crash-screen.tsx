import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { ThemeProvider } from '@/providers/theme-provider';

/** Replaces the root layout, and so its providers, after an error in rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <Screen>
        <EmptyState
          icon="construct-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Screen>
    </ThemeProvider>
  );
}
