import type { PlaceListQuery, Position } from '@semt/domain';

import type { ExploreFilters, ExploreSearch } from '@/store/explore-store';

import { calculateRegionRadiusMeters } from './map-region';

const MAX_AREA_RADIUS_METERS = 100_000;

function buildProximityQuery({ area, filters }: ExploreSearch, position: Position | null): PlaceListQuery {
  if (area) {
    // A map zoomed far out would exceed the server's limit.
    const maxDistanceMeters = Math.min(calculateRegionRadiusMeters(area), MAX_AREA_RADIUS_METERS);
    return { lat: area.lat, lng: area.lng, maxDistanceMeters };
  }
  return position ? { ...position, maxDistanceMeters: filters.maxDistanceMeters ?? undefined } : {};
}

export function buildPlaceListQuery(search: ExploreSearch, position: Position | null): PlaceListQuery {
  const { searchText, categories, filters } = search;
  return {
    q: searchText.trim(),
    categories,
    amenities: filters.amenities,
    openNow: filters.isOpenNow || undefined,
    reservable: filters.isReservable || undefined,
    maxOccupancy: filters.isNotCrowded ? 'moderate' : undefined,
    ...buildProximityQuery(search, position),
  };
}

/** The distance filter has no effect without a position, so it does not count then. */
export function countActiveFilters(filters: ExploreFilters, position: Position | null): number {
  const { isOpenNow, isNotCrowded, isReservable, maxDistanceMeters, amenities } = filters;
  return [isOpenNow, isNotCrowded, isReservable, position && maxDistanceMeters, ...amenities].filter(Boolean).length;
}
