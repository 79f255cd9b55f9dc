import { calculateDistanceMeters, type Position } from '@semt/domain';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

import { calculateAreaBox, getAreaCircles, removeDistrictSuffix, type AreaRecord } from './area';
import { expandBox, isInBox } from './bounding-box';
import { getLandmass } from './landmass';

/** Piers and Kız Kulesi lie up to this far outside every boundary. */
export const MAX_OFFSHORE_METERS = 500;

interface AreaMatch {
  landmass: string;
  district: AreaRecord | undefined;
  neighbourhood: AreaRecord | undefined;
  /** The neighbourhood, and every other area below a district that covers the position. */
  localAreas: AreaRecord[];
}

export type AreaLocator = (position: Position) => AreaMatch;

export interface PlaceLocation {
  district: string;
  neighbourhood: string | null;
  areaNames: string[];
  landmass: string;
}

function findNearest(areas: AreaRecord[], measureMeters: (area: AreaRecord) => number): AreaRecord | undefined {
  return areas
    .map((area) => ({ area, distanceMeters: measureMeters(area) }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_OFFSHORE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)[0]?.area;
}

function findEnclosingArea(areas: AreaRecord[], position: Position): AreaRecord | undefined {
  const point = [position.lng, position.lat];
  return (
    areas.find(({ boundary }) => boundary && booleanPointInPolygon(point, boundary)) ??
    findNearest(areas, (area) =>
      area.boundary
        ? pointToPolygonDistance(point, area.boundary, { units: 'meters', method: 'planar' })
        : calculateDistanceMeters(position, area),
    )
  );
}

function isInAreaCircle(position: Position, area: AreaRecord, landmass: string): boolean {
  return getAreaCircles(area).some(
    (circle) => calculateDistanceMeters(position, circle) <= circle.radiusMeters && getLandmass(circle) === landmass,
  );
}

export function createAreaLocator(areas: AreaRecord[]): AreaLocator {
  const entries = areas.map((area) => ({ area, box: expandBox(calculateAreaBox(area), MAX_OFFSHORE_METERS) }));

  return (position) => {
    const landmass = getLandmass(position);
    const candidates = entries.filter(({ box }) => isInBox(position, box)).map(({ area }) => area);
    const districts = candidates.filter(({ kind }) => kind === 'district');
    const neighbourhoods = candidates.filter(({ kind }) => kind === 'neighbourhood');
    const neighbourhood = findEnclosingArea(neighbourhoods, position);
    const localAreas = candidates.filter(
      (area) => area === neighbourhood || (area.kind !== 'district' && isInAreaCircle(position, area, landmass)),
    );
    return { landmass, district: findEnclosingArea(districts, position), neighbourhood, localAreas };
  };
}

export function describeLocation({ landmass, neighbourhood, localAreas }: AreaMatch, district: string): PlaceLocation {
  return {
    district,
    neighbourhood: neighbourhood ? removeDistrictSuffix(neighbourhood) : null,
    areaNames: [...new Set([district, ...localAreas.map(({ name }) => name).sort()])],
    landmass,
  };
}
