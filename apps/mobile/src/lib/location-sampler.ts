import { findLocationFailure, type LocationReading, type PlaceExtent } from '@semt/domain';

import type { LocationService, TimedLocationReading } from '@/device/location-service';

export const SAMPLING_DURATION_MS = 8000;
/** An older reading comes from the system's cache, and may be from elsewhere. */
const MAX_READING_AGE_MS = 10_000;

interface SamplingOptions {
  /** Ends the sampling early. */
  signal: AbortSignal;
  /** Called when the duration starts to run. Android may show a settings dialog before that. */
  onStart: () => void;
}

/** An unknown accuracy is reported as 0 or less, and ranks last. */
function getErrorMeters({ accuracyMeters }: LocationReading): number {
  return accuracyMeters > 0 ? accuracyMeters : Infinity;
}

/**
 * Resolves to the first fresh reading that passes the check at `place` or, after SAMPLING_DURATION_MS, to the most
 * accurate one. Resolves to null without a fresh reading.
 */
export async function sampleLocation(
  location: LocationService,
  place: PlaceExtent,
  { signal, onStart }: SamplingOptions,
): Promise<LocationReading | null> {
  let bestReading: LocationReading | null = null;
  let resolveResult: (reading: LocationReading | null) => void;
  const result = new Promise<LocationReading | null>((resolve) => (resolveResult = resolve));
  const resolveWithBestReading = (): void => resolveResult(bestReading);

  function handleReading({ timestampMs, ...reading }: TimedLocationReading): void {
    if (Date.now() - timestampMs > MAX_READING_AGE_MS) {
      return;
    }
    if (!findLocationFailure(reading, place)) {
      resolveResult(reading);
    } else if (!bestReading || getErrorMeters(reading) <= getErrorMeters(bestReading)) {
      bestReading = reading;
    }
  }

  // The watch rejects while location services are off.
  const watch = await location.watchPosition(handleReading, resolveWithBestReading).catch(() => null);
  if (!watch || signal.aborted) {
    watch?.remove();
    return null;
  }
  const timer = setTimeout(resolveWithBestReading, SAMPLING_DURATION_MS);
  signal.addEventListener('abort', resolveWithBestReading);
  onStart();
  return result.finally(() => {
    clearTimeout(timer);
    watch.remove();
  });
}
