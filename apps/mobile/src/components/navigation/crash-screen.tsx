import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import { ThemeProvider } from '@/providers/theme-provider';

function CrashMessage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

/** Replaces one screen after an error in its rendering. The back button and the tabs keep working. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="">
      <CrashMessage {...props} />
    </Screen>
  );
}

/** Replaces the root layout, and so its providers, after an error outside any screen. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <Screen>
        <CrashMessage {...props} />
      </Screen>
    </ThemeProvider>
  );
}
