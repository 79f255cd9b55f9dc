import type { Position } from '@semt/domain';

import { expandBox, isInBox, type BoundingBox } from './bounding-box';

const PIER_LENGTH_METERS = 200;

/** The Princes' Islands. A small island precedes the large one whose margin overlaps it. */
const ISLANDS: { name: string; box: BoundingBox }[] = [
  { name: 'Sedef Adası', box: { south: 40.8467, west: 29.1405, north: 40.8558, east: 29.1482 } },
  { name: 'Kaşık Adası', box: { south: 40.8812, west: 29.0761, north: 40.8857, east: 29.0788 } },
  { name: 'Balıkçı Adası', box: { south: 40.818, west: 29.111, north: 40.8207, east: 29.1139 } },
  { name: 'Sivriada', box: { south: 40.8739, west: 28.9692, north: 40.8772, east: 28.9747 } },
  { name: 'Yassıada', box: { south: 40.8632, west: 28.9902, north: 40.8666, east: 28.997 } },
  { name: 'Kınalıada', box: { south: 40.9025, west: 29.0392, north: 40.9145, east: 29.0571 } },
  { name: 'Burgazada', box: { south: 40.8739, west: 29.0523, north: 40.8867, east: 29.0725 } },
  { name: 'Heybeliada', box: { south: 40.8674, west: 29.0747, north: 40.8848, east: 29.1041 } },
  { name: 'Büyükada', box: { south: 40.8376, west: 29.1072, north: 40.8751, east: 29.1391 } },
].map(({ name, box }) => ({ name, box: expandBox(box, PIER_LENGTH_METERS) }));

/** The middle of the Bosphorus from south to north, extended to both poles so that every latitude has a segment. */
const CONTINENTAL_BOUNDARY: Position[] = [
  { lat: -90, lng: 28.9 },
  { lat: 40.8, lng: 28.9 },
  { lat: 41.0, lng: 28.997 },
  { lat: 41.022, lng: 28.995 },
  { lat: 41.04, lng: 29.022 },
  { lat: 41.05, lng: 29.042 },
  { lat: 41.069, lng: 29.051 },
  { lat: 41.075, lng: 29.0485 },
  { lat: 41.079, lng: 29.059 },
  { lat: 41.083, lng: 29.062 },
  { lat: 41.1, lng: 29.06 },
  { lat: 41.12, lng: 29.083 },
  { lat: 41.13, lng: 29.08 },
  { lat: 41.15, lng: 29.06 },
  { lat: 41.175, lng: 29.08 },
  { lat: 41.2, lng: 29.108 },
  { lat: 41.23, lng: 29.14 },
  { lat: 90, lng: 29.14 },
];

function isWestOfBosphorus({ lat, lng }: Position): boolean {
  return CONTINENTAL_BOUNDARY.some((start, index) => {
    const end = CONTINENTAL_BOUNDARY[index + 1];
    if (!end || lat < start.lat || lat > end.lat) {
      return false;
    }
    return lng < start.lng + ((end.lng - start.lng) * (lat - start.lat)) / (end.lat - start.lat);
  });
}

/** Returns Europe, Asia or the name of an island. It needs no imported data. */
export function getLandmass(position: Position): string {
  const island = ISLANDS.find(({ box }) => isInBox(position, box));
  return island?.name ?? (isWestOfBosphorus(position) ? 'Europe' : 'Asia');
}
