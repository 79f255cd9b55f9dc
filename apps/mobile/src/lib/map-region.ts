import { calculateDistanceMeters, ISTANBUL_CENTER, type Position } from '@semt/domain';

import type { MapRegion } from '@/device/map-view';

const CITY_REGION: MapRegion = { ...ISTANBUL_CENTER, latDelta: 0.16, lngDelta: 0.16 };
const MIN_SPAN_DEGREES = 0.006;
const MARGIN_FACTOR = 1.4;

function calculateExtent(coordinates: number[]): { center: number; span: number } {
  const minimum = Math.min(...coordinates);
  const maximum = Math.max(...coordinates);
  return { center: (minimum + maximum) / 2, span: Math.max((maximum - minimum) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

/** Returns a region that shows every position with a margin, or the city centre for none. */
export function calculateBoundingRegion(positions: Position[]): MapRegion {
  if (positions.length === 0) {
    return CITY_REGION;
  }
  const latitude = calculateExtent(positions.map(({ lat }) => lat));
  const longitude = calculateExtent(positions.map(({ lng }) => lng));
  return { lat: latitude.center, lng: longitude.center, latDelta: latitude.span, lngDelta: longitude.span };
}

/** Returns the distance from the region's centre to its corner. */
export function calculateRegionRadiusMeters(region: MapRegion): number {
  const corner = { lat: region.lat + region.latDelta / 2, lng: region.lng + region.lngDelta / 2 };
  return Math.ceil(calculateDistanceMeters(region, corner));
}
