export interface Position {
  lat: number;
  lng: number;
}

export const ISTANBUL_CENTER: Position = { lat: 41.0082, lng: 28.9784 };

const EARTH_RADIUS_METERS = 6_371_000;
const SERVICE_RADIUS_METERS = 100_000;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(from: Position, to: Position): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const longitudeWeight = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeWeight * longitudeTerm)));
}

/** Returns null, which means location off, for a missing position or one over 100 km from Istanbul. */
export function resolvePosition({ lat, lng }: Partial<Position>): Position | null {
  if (lat === undefined || lng === undefined) {
    return null;
  }
  return calculateDistanceMeters(ISTANBUL_CENTER, { lat, lng }) <= SERVICE_RADIUS_METERS ? { lat, lng } : null;
}
