import { calculateDistanceMeters, createNameKey, resolvePosition, type Criteria, type Position } from '@semt/domain';

import type { Database } from '../../database/query';
import { findArea, type Area } from '../geography/areas.queries';
import { getLandmass } from '../geography/landmass';
import { listPlaceSummaries } from '../places/places.queries';
import { findAreaHub, findNamesakeLocation, findQuarterByPier, type Location } from './locations.queries';
import { findListedAreaName } from './parser/names';

interface LocatedArea {
  /** The value in `places.area_keys`. */
  areaKey: string;
  /** Undefined for an unknown name. */
  hub: Location | undefined;
}

/** Arnavutköy is a district and a quarter on the Bosphorus. The name means the one with its pier, or the nearer one. */
async function selectHomonym(
  database: Database,
  area: Area,
  userLocation: Location | undefined,
): Promise<Location & { name: string }> {
  const quarter = area.kind === 'district' && (await findQuarterByPier(database, area));
  if (!quarter) {
    return area;
  }
  const isDistrictNearer =
    userLocation && calculateDistanceMeters(userLocation, area) < calculateDistanceMeters(userLocation, quarter);
  return isDistrictNearer ? area : quarter;
}

export async function locateArea(
  database: Database,
  name: string,
  userLocation: Location | undefined,
): Promise<LocatedArea> {
  const listedName = findListedAreaName(name);
  const area = (await findArea(database, name)) ?? (listedName && (await findArea(database, listedName)));
  if (area) {
    const hub = await selectHomonym(database, area, userLocation);
    return { areaKey: createNameKey(hub.name), hub };
  }
  const areaKey = createNameKey(listedName ?? name);
  const hub = await findAreaHub(database, areaKey);
  return { areaKey, hub: !hub && listedName ? await findNamesakeLocation(database, areaKey) : hub };
}

export async function locateLandmark(
  database: Database,
  { landmark }: Criteria,
  now: Date,
): Promise<Location | undefined> {
  const [place] = landmark ? await listPlaceSummaries(database, [landmark.id], now) : [];
  return place;
}

export function locateUser(body: Partial<Position>): Location | undefined {
  const position = resolvePosition(body);
  return position ? { ...position, landmass: getLandmass(position) } : undefined;
}
