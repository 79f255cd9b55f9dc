import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { CrashScreen, RootCrashScreen } from '@/components/navigation/crash-screen';
import { CelebrationHost } from '@/components/rewards/celebration-host';
import { ToastHost } from '@/components/ui/toast-host';
import { useAppStartup } from '@/hooks/use-app-startup';
import { RootProviders } from '@/providers/root-providers';
import { renderScreenLayout, SessionBoundary } from '@/providers/session-boundary';
import { SessionEffects } from '@/providers/session-effects';

export const ErrorBoundary = RootCrashScreen;

// A screen that a link or a push opens on a cold start has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <RootProviders>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
      <SessionBoundary>
        <SessionEffects />
        <CelebrationHost />
      </SessionBoundary>
      <ToastHost />
    </RootProviders>
  );
}
