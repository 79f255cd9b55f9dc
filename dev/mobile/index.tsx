import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';

// Imported dynamically, because the native modules throw when a browser loads them.
const deviceServicesPromise =
  Platform.OS === 'web'
    ? import('./browser-services').then(({ createBrowserServices }) => createBrowserServices())
    : import('./phone-services').then(({ createPhoneServices }) => createPhoneServices());

function AppWithServices(): ReactNode {
  return <AppRoot deviceServices={use(deviceServicesPromise)} />;
}

function DevApp(): ReactNode {
  return (
    <Suspense>
      <AppWithServices />
    </Suspense>
  );
}

registerRootComponent(DevApp);
