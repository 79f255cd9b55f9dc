import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { DeviceServicesContext } from '@/device/device-services';
import { enqueueStorageTask } from '@/lib/storage/storage-queue';

import { createFakeDeviceServices } from '../../../dev/fake-device/fake-device-services';
import { storeSession } from '../../../dev/fake-device/store-session';
import { resetStores, stores } from './store-registry';

export { setAirplaneMode } from './network';

// A cover has hundreds of SVG nodes, which every query would have to search.
jest.mock('@/components/artwork/place-scene', () => ({ PlaceScene: () => null }));
jest.mock('@/components/artwork/taste-scene', () => ({ TasteScene: () => null }));

const APP_DIRECTORY = path.resolve(__dirname, '../src/app');

configure({ asyncUtilTimeout: 15_000 });

// Responses arrive over real HTTP at moments that no act() call can enclose. Testing Library's own calls still use it.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

async function launchApp(route, deviceServices, extraRoutes = {}) {
  render(
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={getMockContext({ appDir: APP_DIRECTORY, overrides: extraRoutes })} location={route} />
    </DeviceServicesContext>,
  );
  await screen.findAllByText(/./);
}

/**
 * Launches the whole app at `route`, as a guest unless `session` is given. `device` holds FakeDeviceOptions, and
 * `extraRoutes` maps route names to components. Returns the fake device services.
 */
export async function renderScreen(route: string, { session, device, phoneLanguage = 'en', extraRoutes } = {}) {
  const deviceServices = createFakeDeviceServices(device);
  useLocales.mockReturnValue([{ languageCode: phoneLanguage }]);
  if (session) {
    await storeSession(deviceServices.secureStorage, session);
  }
  await launchApp(route, deviceServices, extraRoutes);
  return deviceServices;
}

/** Launches the app again on the same device: its storage remains and its memory does not. */
export async function restartApp(route: string, deviceServices) {
  screen.unmount();
  const storedRows = await enqueueStorageTask(async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  resetStores();
  await AsyncStorage.multiSet(storedRows);
  await Promise.all([...stores].map((store) => store.persist?.rehydrate()));
  await launchApp(route, deviceServices);
}

export function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  for (const state of ['background', 'active']) {
    act(() => listeners.forEach(([, listener]) => listener(state)));
  }
}

/** Waits until the control is there and enabled, then presses it. Of several matches it takes the last, as in a dialog. */
export async function press(name: string | RegExp, role = 'button') {
  const filter = { name, disabled: false, busy: false };
  let control;
  while (!control) {
    await screen.findAllByRole(role, filter);
    // A list can remount the row before the wait resolves, and a press on an unmounted element is ignored.
    control = screen.queryAllByRole(role, filter).at(-1);
  }
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitUntilGone(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
