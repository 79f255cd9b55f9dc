import type { LocationReading, Position } from '@semt/domain';

/** `prompt`: the system dialog can still be shown. `denied`: only the system settings can grant it. */
export type LocationPermission = 'prompt' | 'denied' | 'approximate' | 'precise';

export interface TimedLocationReading extends LocationReading {
  /** Epoch milliseconds on the phone's clock. A reading can come from the system's cache. */
  timestampMs: number;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves within a few seconds; null when location services are off or give no fix. */
  getCurrentPosition(): Promise<Position | null>;
  /** Streams readings at the highest accuracy. Resolves once the stream has started. */
  watchPosition(onReading: (reading: TimedLocationReading) => void, onError: () => void): Promise<{ remove(): void }>;
}
