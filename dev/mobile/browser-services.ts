import './browser-preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/device/device-services';
import type { StoredSession } from '@/store/session-store';

import { createFakeDeviceServices, type FakeDeviceOptions } from '../fake-device/fake-device-services';
import { storeSession } from '../fake-device/store-session';

declare global {
  /** Set by the screenshot runner before the page loads. */
  var previewOptions: { device?: FakeDeviceOptions; session?: StoredSession } | undefined;
}

export async function createBrowserServices(): Promise<DeviceServices> {
  const { device, session } = globalThis.previewOptions ?? { device: { hasDevServerPushes: true } };
  // In a browser AsyncStorage is localStorage, which keeps the session across a reload.
  const secureStorage = AsyncStorage;
  if (session) {
    await storeSession(secureStorage, session);
  }
  return { ...createFakeDeviceServices(device), secureStorage };
}
