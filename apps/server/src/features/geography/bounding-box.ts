import type { Position } from '@semt/domain';

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const METERS_PER_LATITUDE_DEGREE = 111_195;

export function expandBox({ south, west, north, east }: BoundingBox, marginMeters: number): BoundingBox {
  const latMargin = marginMeters / METERS_PER_LATITUDE_DEGREE;
  const lngMargin = latMargin / Math.cos((south * Math.PI) / 180);
  return { south: south - latMargin, west: west - lngMargin, north: north + latMargin, east: east + lngMargin };
}

export function createBoxAround({ lat, lng }: Position, radiusMeters: number): BoundingBox {
  return expandBox({ south: lat, west: lng, north: lat, east: lng }, radiusMeters);
}

export function mergeBoxes(boxes: BoundingBox[]): BoundingBox {
  return {
    south: Math.min(...boxes.map(({ south }) => south)),
    west: Math.min(...boxes.map(({ west }) => west)),
    north: Math.max(...boxes.map(({ north }) => north)),
    east: Math.max(...boxes.map(({ east }) => east)),
  };
}

export function isInBox({ lat, lng }: Position, { south, west, north, east }: BoundingBox): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
