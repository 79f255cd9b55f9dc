import type { Position } from '@semt/domain';

import type { Database } from '../../database/query';
import { createAreaLocator, describeLocation, MAX_OFFSHORE_METERS, type PlaceLocation } from './area-locator';
import { findArea, listAreasInBox } from './areas.queries';
import { createBoxAround } from './bounding-box';

/** `districtName` is a person's entry: it is kept, in its stored spelling when it names a known district. */
export async function locatePosition(
  database: Database,
  position: Position,
  districtName: string,
): Promise<PlaceLocation> {
  const nearbyAreas = await listAreasInBox(database, createBoxAround(position, MAX_OFFSHORE_METERS));
  const namedArea = await findArea(database, districtName);
  const match = createAreaLocator(nearbyAreas)(position);
  return describeLocation(match, namedArea?.kind === 'district' ? namedArea.name : districtName);
}
