import type { DeviceServices } from '@/device/device-services';

import { createFakeAppleSignIn, type AppleSignInOutcome } from './fake-apple-sign-in';
import { FakeLocationService, type LocationScript } from './fake-location-service';
import { FakeMapView } from './fake-map-view';
import { FakeSecureStorage } from './fake-secure-storage';

/** Plain data, so that a screenshot scene can send it to the browser. */
export interface FakeDeviceOptions {
  appleSignIn?: AppleSignInOutcome;
  location?: Partial<LocationScript>;
  /** False stands for an Android build without a map key. */
  hasMap?: boolean;
}

interface FakeDeviceServices extends DeviceServices {
  location: FakeLocationService;
}

export function createFakeDeviceServices(options: FakeDeviceOptions = {}): FakeDeviceServices {
  return {
    secureStorage: new FakeSecureStorage(),
    appleSignIn: createFakeAppleSignIn(options.appleSignIn),
    location: new FakeLocationService(options.location),
    MapView: options.hasMap === false ? null : FakeMapView,
  };
}
