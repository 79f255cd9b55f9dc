import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../common-schemas';
import { calculateDistanceMeters, type Position } from '../geography';

export const LOCATION_LIMITS = { maxAccuracyMeters: 75, maxDistanceMeters: 150 } as const;

export const locationReadingSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyMeters: z.number(),
  isMocked: z.boolean().optional(),
});
export type LocationReading = z.infer<typeof locationReadingSchema>;

export interface PlaceExtent extends Position {
  radiusMeters: number;
}

export type LocationFailure =
  { code: 'location_mocked' } | { code: 'location_inaccurate' } | { code: 'location_too_far'; distanceMeters: number };

/** Returns null when the reading proves a visit. `distanceMeters` is measured from the place's edge. */
export function findLocationFailure(reading: LocationReading, place: PlaceExtent): LocationFailure | null {
  if (reading.isMocked) {
    return { code: 'location_mocked' };
  }
  // Android reports an unknown accuracy as 0, and iOS as a negative number.
  if (reading.accuracyMeters <= 0 || reading.accuracyMeters > LOCATION_LIMITS.maxAccuracyMeters) {
    return { code: 'location_inaccurate' };
  }
  const distanceMeters = Math.round(calculateDistanceMeters(reading, place) - place.radiusMeters);
  return distanceMeters > LOCATION_LIMITS.maxDistanceMeters ? { code: 'location_too_far', distanceMeters } : null;
}
