import { createNameKey, resolvePosition, type Criteria, type Position } from '@semt/domain';

import type { Database } from '../../database/query';
import { findArea } from '../geography/areas.queries';
import { getLandmass } from '../geography/landmass';
import { listPlaceSummaries } from '../places/places.queries';
import { findAreaHub, type Location } from './locations.queries';

interface LocatedArea {
  /** The value in `places.area_keys`. */
  areaKey: string;
  /** Undefined for a name that neither an imported area nor any place has. */
  hub: Location | undefined;
}

export async function locateArea(database: Database, name: string): Promise<LocatedArea> {
  const area = await findArea(database, name);
  const areaKey = createNameKey(area?.name ?? name);
  return { areaKey, hub: area ?? (await findAreaHub(database, areaKey)) };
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
