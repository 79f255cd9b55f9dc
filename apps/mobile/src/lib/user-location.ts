import { calculateDistanceMeters, resolvePosition, type Position } from '@semt/domain';

import type { LocationService } from '@/device/location-service';

// A smaller move keeps the previous position, so that GPS noise does not reload every list.
const MIN_MOVE_METERS = 50;

/** Why there is no position. `outsideCity` is over 100 km from Istanbul. */
export type LocationOffReason = 'prompt' | 'denied' | 'unavailable' | 'outsideCity';

export type UserLocation = { position: Position; offReason: null } | { position: null; offReason: LocationOffReason };

export async function readUserLocation(
  locationService: LocationService,
  previous: UserLocation | undefined,
): Promise<UserLocation> {
  const permission = await locationService.getPermission();
  if (permission === 'prompt' || permission === 'denied') {
    return { position: null, offReason: permission };
  }
  const fix = await locationService.getCurrentPosition().catch(() => null);
  if (!fix) {
    return { position: null, offReason: 'unavailable' };
  }
  const position = resolvePosition(fix);
  if (!position) {
    return { position: null, offReason: 'outsideCity' };
  }
  if (previous?.position && calculateDistanceMeters(previous.position, position) < MIN_MOVE_METERS) {
    return previous;
  }
  return { position, offReason: null };
}
