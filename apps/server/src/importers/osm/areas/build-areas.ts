import { calculateDistanceMeters, createNameKey, type Position } from '@semt/domain';

import { QUARTER_RADIUS_METERS, type AreaRecord, type Circle } from '../../../features/geography/area';
import { createAreaLocator } from '../../../features/geography/area-locator';
import { getLandmass } from '../../../features/geography/landmass';
import type { StopRecord } from '../../../features/geography/stops.queries';
import { groupBy } from '../../collections';
import { separateSkipped, Skipped, type Conversion } from '../../import-summary';
import type { OsmElement } from '../overpass-file';
import { convertAreaPart, PART_KINDS, type AreaPart } from './area-parts';

type DistrictPart = AreaPart & { district: string };

/** People also use an area's name around the square, station or pier that bears it, whatever the boundary says. */
const NAMESAKE_RADIUS_METERS = 400;
const MAX_NAMESAKE_DISTANCE_METERS = 1500;
/** Longer than any island. A circle covers only the landmass of its centre. */
const ISLAND_RADIUS_METERS = 5000;

function createCircle({ lat, lng }: Position, radiusMeters: number): Circle {
  return { lat, lng, radiusMeters };
}

function isIsland(part: AreaPart): boolean {
  return part.name === getLandmass(part);
}

function getPartRadius(part: AreaPart, hasBoundary: boolean): number {
  if (isIsland(part)) {
    return ISLAND_RADIUS_METERS;
  }
  return hasBoundary && part.kind !== 'square' ? QUARTER_RADIUS_METERS / 2 : QUARTER_RADIUS_METERS;
}

function compareParts(first: AreaPart, second: AreaPart): number {
  const kinds = PART_KINDS.map(({ kind }) => kind);
  return kinds.indexOf(first.kind) - kinds.indexOf(second.kind);
}

/** Joins the parts that share a name within a district. A square or locality alone is no area, unless an island. */
function mergeParts(parts: [DistrictPart, ...DistrictPart[]], namesakeStops: StopRecord[]): (AreaRecord | Skipped)[] {
  const [main] = parts.sort(compareParts);
  if (['square', 'locality'].includes(main.kind) && !isIsland(main)) {
    return parts.map(() => new Skipped('square or locality that names no area'));
  }
  const { district, boundary } = main;
  const kind = main.kind === 'district' || main.kind === 'neighbourhood' ? main.kind : 'quarter';
  const points = parts.filter((part) => !part.boundary);
  const square = points.find((part) => part.kind === 'square');
  const mappedCenter = square ?? points[0] ?? main;
  const nearbyStops = namesakeStops.filter(
    (stop) => calculateDistanceMeters(stop, mappedCenter) <= MAX_NAMESAKE_DISTANCE_METERS,
  );
  // Visitors to a waterside quarter go to the streets by its pier, while its point is often up the hill.
  const pier = kind === 'district' ? undefined : nearbyStops.find(({ mode }) => mode === 'ferry');
  const { lat, lng } = square ?? pier ?? mappedCenter;
  const circles = [
    ...points.map((part) => createCircle(part, getPartRadius(part, Boolean(boundary)))),
    ...nearbyStops.map((stop) => createCircle(stop, NAMESAKE_RADIUS_METERS)),
  ];
  // A square has the everyday spelling: Sultanahmet, where the register has Sultan Ahmet.
  const { name } = kind === 'district' ? main : (square ?? main);
  return [{ name, kind, district, lat, lng, boundary, circles, aliases: parts.flatMap(({ aliases }) => aliases) }];
}

function assignDistricts(parts: AreaPart[]): (DistrictPart | Skipped)[] {
  const locate = createAreaLocator(
    parts.filter(({ kind }) => kind === 'district').map((part) => ({ ...part, kind: 'district', district: part.name })),
  );
  return parts.map((part) => {
    const district = part.kind === 'district' ? part.name : locate(part).district?.name;
    return district ? { ...part, district } : new Skipped('outside every district');
  });
}

export function buildAreas(elements: OsmElement[], stops: StopRecord[]): Conversion<AreaRecord> {
  const parts = separateSkipped(elements.map(convertAreaPart));
  const districtParts = separateSkipped(assignDistricts(parts.records));
  const stopsByName = groupBy(stops, ({ name }) => createNameKey(name));
  const partGroups = groupBy(districtParts.records, ({ district, name }) => `${district}/${createNameKey(name)}`);
  const areas = separateSkipped(
    [...partGroups.values()].flatMap((group) => mergeParts(group, stopsByName.get(createNameKey(group[0].name)) ?? [])),
  );
  const skipped = [...parts.skipped, ...districtParts.skipped, ...areas.skipped];
  return { records: areas.records, mergedCount: elements.length - skipped.length - areas.records.length, skipped };
}
