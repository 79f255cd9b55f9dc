import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useDeviceServices } from '@/device/device-services';
import { useLanguageSync } from '@/i18n/use-locale';
import { subscribeToDeviceEvents } from '@/lib/query/device-events';
import { useLanguageStore } from '@/store/language-store';
import { useServerClockStore } from '@/store/server-clock-store';
import { persistSession, restoreSession } from '@/store/session-persistence';
import { FONT_ASSETS } from '@/theme/typography';

/** Returns true once the fonts and the stored state are loaded. It waits for no request. */
export function useAppStartup(): boolean {
  const { secureStorage } = useDeviceServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useLanguageSync();
  useEffect(() => subscribeToDeviceEvents(), []);
  useEffect(() => persistSession(secureStorage), [secureStorage]);
  useEffect(() => {
    void Promise.all([
      restoreSession(secureStorage),
      useLanguageStore.persist.rehydrate(),
      useServerClockStore.persist.rehydrate(),
    ]).then(() => setIsStateRestored(true));
  }, [secureStorage]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}
