import type { LocationReading, Position } from '@semt/domain';

import type { LocationPermission, LocationService, TimedLocationReading } from '@/device/location-service';

const MODA: Position = { lat: 40.9845, lng: 29.0262 };

/** Fields that are left out come from the script's position, with an accuracy of 10 m. */
interface ScriptedReading extends Partial<LocationReading> {
  /** From the start of the watch. */
  delayMs?: number;
  /** Age on arrival, as of a reading from the system's cache. */
  ageMs?: number;
}

export interface LocationScript {
  permission: LocationPermission;
  /** What the user chooses in the system dialog. */
  promptAnswer: LocationPermission;
  /** Null when the phone has no fix. */
  position: Position | null;
  /** Emitted by each call of `watchPosition`. */
  readings: ScriptedReading[];
  /** Makes the stream fail this long after the start of the watch. */
  failureDelayMs?: number;
}

export class FakeLocationService implements LocationService {
  /** A test may change it at any time. */
  readonly script: LocationScript;

  constructor(script: Partial<LocationScript> = {}) {
    this.script = { permission: 'precise', promptAnswer: 'precise', position: MODA, readings: [{}], ...script };
  }

  async getPermission(): Promise<LocationPermission> {
    return this.script.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.script.permission === 'prompt') {
      this.script.permission = this.script.promptAnswer;
    }
    return this.script.permission;
  }

  async getCurrentPosition(): Promise<Position | null> {
    return this.script.position;
  }

  async watchPosition(
    onReading: (reading: TimedLocationReading) => void,
    onError: () => void,
  ): Promise<{ remove(): void }> {
    const { position, readings, failureDelayMs } = this.script;
    const timers = readings.map(({ delayMs = 0, ageMs = 0, ...reading }) =>
      setTimeout(() => {
        if (position) {
          onReading({ ...position, accuracyMeters: 10, timestampMs: Date.now() - ageMs, ...reading });
        }
      }, delayMs),
    );
    if (failureDelayMs !== undefined) {
      timers.push(setTimeout(onError, failureDelayMs));
    }
    return { remove: () => timers.forEach(clearTimeout) };
  }
}
