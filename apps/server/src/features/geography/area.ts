import type { Position } from '@semt/domain';
import { bbox } from '@turf/bbox';
import type { MultiPolygon } from 'geojson';

import { createBoxAround, mergeBoxes, type BoundingBox } from './bounding-box';

export interface Circle extends Position {
  radiusMeters: number;
}

/** A district, an official neighbourhood, or a quarter such as Moda. `lat` and `lng` are its centre. */
export interface AreaRecord extends Position {
  /** Unique display name. */
  name: string;
  kind: 'district' | 'neighbourhood' | 'quarter';
  /** For a district, its own name. */
  district: string;
  aliases?: string[];
  boundary?: MultiPolygon | null;
  /** Circles that belong to the area besides `boundary`. */
  circles?: Circle[];
}

export const QUARTER_RADIUS_METERS = 500;

/** An area that has only a centre covers one circle around it. */
export function getAreaCircles({ lat, lng, boundary, circles }: AreaRecord): Circle[] {
  return circles ?? (boundary ? [] : [{ lat, lng, radiusMeters: QUARTER_RADIUS_METERS }]);
}

export function calculateAreaBox(area: AreaRecord): BoundingBox {
  const boxes = getAreaCircles(area).map((circle) => createBoxAround(circle, circle.radiusMeters));
  if (area.boundary) {
    const [west, south, east, north] = bbox(area.boundary);
    boxes.push({ south, west, north, east });
  }
  return mergeBoxes([createBoxAround(area, 0), ...boxes]);
}

export function addDistrictSuffix({ name, district }: AreaRecord): string {
  return `${name} (${district})`;
}

export function removeDistrictSuffix({ name, district }: AreaRecord): string {
  return name.replace(` (${district})`, '');
}
