import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getServerUrl } from '@/lib/api/server-url';

/** Tells TanStack Query about connectivity and returns to the foreground, until the returned function is called. */
export function subscribeToDeviceEvents(): () => void {
  // The default probe goes to Google. `configure` drops existing listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: getServerUrl('/reachability'),
    reachabilityTest: async ({ status }) => status === 204,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until they are known.
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      // iOS reports no network change that happened in the background.
      void NetInfo.refresh();
    }
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
