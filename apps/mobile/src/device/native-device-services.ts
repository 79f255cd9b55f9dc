import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { DeviceServices } from './device-services';
import { nativeAppleSignIn } from './native-apple-sign-in';
import { nativeLocationService } from './native-location-service';
import { NativeMapView } from './native-map-view';
import { nativePhotoPicker } from './native-photo-picker';

// Android crashes when a map mounts without an API key. Expo Go has a key of its own.
const isMapAvailable =
  Platform.OS === 'ios' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

/** Without `push`, so that importing this module does not load expo-notifications, which Expo Go does not support. */
export const nativeDeviceServices: Omit<DeviceServices, 'push'> = {
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  appleSignIn: nativeAppleSignIn,
  location: nativeLocationService,
  photoPicker: nativePhotoPicker,
  MapView: isMapAvailable ? NativeMapView : null,
};
