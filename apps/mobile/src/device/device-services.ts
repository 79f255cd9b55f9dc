import { createContext, use, type ComponentType } from 'react';

import type { AppleSignIn } from './apple-sign-in';
import type { LocationService } from './location-service';
import type { MapViewProps } from './map-view';
import type { PhotoPicker } from './photo-picker';
import type { PushService } from './push-service';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What only a phone can supply. An entry point chooses the implementations. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  appleSignIn: AppleSignIn;
  location: LocationService;
  photoPicker: PhotoPicker;
  push: PushService;
  /** Null when this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) {
    throw new Error('useDeviceServices was called outside DeviceServicesContext');
  }
  return deviceServices;
}
