import type { DeviceServices } from '@/device/device-services';

import { DevServerPushService } from './dev-server-push-service';
import { createFakeAppleSignIn, type AppleSignInOutcome } from './fake-apple-sign-in';
import { FakeLocationService, type LocationScript } from './fake-location-service';
import { FakeMapView } from './fake-map-view';
import { FakePhotoPicker, type PhotoScript } from './fake-photo-picker';
import { FakePushService, type PushScript } from './fake-push-service';
import { FakeSecureStorage } from './fake-secure-storage';

/** Plain data, so that a screenshot scene can send it to the browser. */
export interface FakeDeviceOptions {
  appleSignIn?: AppleSignInOutcome;
  location?: Partial<LocationScript>;
  photoPicker?: Partial<PhotoScript>;
  push?: Partial<PushScript>;
  /** True delivers the pushes that the dev server records. */
  hasDevServerPushes?: boolean;
  /** False stands for an Android build without a map key. */
  hasMap?: boolean;
}

interface FakeDeviceServices extends DeviceServices {
  location: FakeLocationService;
  photoPicker: FakePhotoPicker;
  push: FakePushService;
}

export function createFakeDeviceServices(options: FakeDeviceOptions = {}): FakeDeviceServices {
  return {
    secureStorage: new FakeSecureStorage(),
    appleSignIn: createFakeAppleSignIn(options.appleSignIn),
    location: new FakeLocationService(options.location),
    photoPicker: new FakePhotoPicker(options.photoPicker),
    push: options.hasDevServerPushes ? new DevServerPushService(options.push) : new FakePushService(options.push),
    MapView: options.hasMap === false ? null : FakeMapView,
  };
}
