import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/device/device-services';
import { enqueueStorageTask } from '@/lib/storage/storage-queue';
import { parseStoredJson } from '@/lib/storage/stored-json';

import { removeAccountStores } from './persisted-store';
import { startSession, storedSessionSchema, subscribeToSignOut, useSessionStore } from './session-store';

export const SESSION_KEY = 'session.v1';
export const HAS_LAUNCHED_KEY = 'has-launched';

export function restoreSession(secureStorage: SecureStorage): Promise<void> {
  return enqueueStorageTask(async () => {
    // The iOS keychain outlives an uninstall and AsyncStorage does not, so a missing flag means a new installation.
    if ((await AsyncStorage.getItem(HAS_LAUNCHED_KEY)) === null) {
      await secureStorage.removeItem(SESSION_KEY);
      await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
    }
    const session = parseStoredJson(storedSessionSchema, await secureStorage.getItem(SESSION_KEY));
    if (session) {
      startSession(session);
    }
  });
}

/** Writes each change of the session to `secureStorage`, until the returned function is called. */
export function persistSession(secureStorage: SecureStorage): () => void {
  const unsubscribeFromSignOut = subscribeToSignOut(() => enqueueStorageTask(removeAccountStores));
  const unsubscribeFromSession = useSessionStore.subscribe(({ session }) =>
    enqueueStorageTask(() =>
      session ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session)) : secureStorage.removeItem(SESSION_KEY),
    ),
  );
  return () => {
    unsubscribeFromSignOut();
    unsubscribeFromSession();
  };
}
