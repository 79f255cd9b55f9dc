import type { DeviceServices } from '@/device/device-services';
import { nativeDeviceServices } from '@/device/native-device-services';

import { DevServerPushService } from '../fake-device/dev-server-push-service';
import { FakeLocationService } from '../fake-device/fake-location-service';

/** The native services. EXPO_PUBLIC_FAKE_POSITION=LAT,LNG puts a phone that is elsewhere in Istanbul. */
export function createPhoneServices(): DeviceServices {
  const [lat, lng] = process.env.EXPO_PUBLIC_FAKE_POSITION?.split(',').map(Number) ?? [];
  return {
    ...nativeDeviceServices,
    // Expo Go cannot receive this app's pushes.
    push: new DevServerPushService(),
    location: lat && lng ? new FakeLocationService({ position: { lat, lng } }) : nativeDeviceServices.location,
  };
}
