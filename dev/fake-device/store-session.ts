import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/device/device-services';
import { HAS_LAUNCHED_KEY, SESSION_KEY } from '@/store/session-persistence';
import type { StoredSession } from '@/store/session-store';

/** Leaves the storage as an earlier sign-in would, so that the app starts signed in. */
export async function storeSession(secureStorage: SecureStorage, session: StoredSession): Promise<void> {
  await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}
