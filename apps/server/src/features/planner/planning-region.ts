import { getPlaceKind, SIGHT_CATEGORIES, type Criteria, type PlaceSummary } from '@semt/domain';

import type { Database } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { locateArea, locateLandmark } from '../assistant/locations';
import type { Location } from '../assistant/locations.queries';
import type { Search } from '../assistant/recommendations.queries';
import { findProminentLocation, type PlanningRegion } from './planner.queries';

async function getPlanningArea(
  database: Database,
  name: string,
  userLocation: Location | undefined,
): Promise<PlanningRegion['area']> {
  const { areaKey, hub } = await locateArea(database, name, userLocation);
  if (!hub) {
    throw new ApiError('route_area_unknown', `area=${name} is not a known district or quarter`, { area: name });
  }
  return { key: areaKey, hub };
}

function listSightCategories({ categories }: Criteria): readonly string[] {
  const requestedCategories = categories.filter((category) => getPlaceKind(category) === 'sight');
  return requestedCategories.length > 0 ? requestedCategories : SIGHT_CATEGORIES;
}

async function getDefaultAnchor(database: Database, { criteria, profile, userLocation }: Search): Promise<Location> {
  if (userLocation && (!criteria.shore || criteria.shore === userLocation.landmass)) {
    return userLocation;
  }
  const anchor = await findProminentLocation(database, listSightCategories(criteria), criteria, profile);
  if (!anchor) {
    throw new ApiError('route_too_few_places', 'No sight matches criteria and the dislikes of the user');
  }
  return anchor;
}

function assertOneLandmass(landmass: string, requiredPlaces: PlaceSummary[]): void {
  const place = requiredPlaces.find((requiredPlace) => requiredPlace.landmass !== landmass);
  if (place) {
    throw new ApiError(
      'route_crosses_water',
      `placeId=${place.id} (${place.name}) has landmass=${place.landmass}, expected ${landmass}`,
      { placeId: place.id, placeName: place.name },
    );
  }
}

/** Plans around the named place or area and the user's own stops; without any, around the user or a famous sight. */
export async function getPlanningRegion(
  database: Database,
  search: Search,
  requiredPlaces: PlaceSummary[],
): Promise<PlanningRegion> {
  const { criteria, userLocation, now } = search;
  const area = criteria.area === null ? undefined : await getPlanningArea(database, criteria.area, userLocation);
  const firstAnchor =
    (await locateLandmark(database, criteria, now)) ??
    area?.hub ??
    requiredPlaces[0] ??
    (await getDefaultAnchor(database, search));
  assertOneLandmass(firstAnchor.landmass, requiredPlaces);

  return { anchors: [...new Set([firstAnchor, ...requiredPlaces])], area };
}
