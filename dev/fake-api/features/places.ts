import { randomUUID } from 'node:crypto';

import {
  calculateDistanceMeters,
  getCurrentOccupancy,
  getOpeningStatus,
  getPlaceKind,
  normalizeSearchText,
  OCCUPANCY_LEVELS,
  placeListQuerySchema,
  resolvePosition,
  type Menu,
  type MenuItem,
  type Place,
  type PlaceListQuery,
  type Position,
} from '@semt/domain';
import { requireRecord } from '@semt/server/http/api-error';
import { parseInput } from '@semt/server/http/validation';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { selectPage } from '../requests';

type PlaceFields = Partial<Omit<Place, 'features'>> & { features?: Partial<Place['features']> };

/** Adds a café in Kadıköy about which nothing but `fields` is known. */
export function addPlace(data: FakeData, { features, ...fields }: PlaceFields = {}): Place {
  const place: Place = {
    id: randomUUID(),
    kind: getPlaceKind(fields.category ?? 'cafe'),
    category: 'cafe',
    name: 'Test Place',
    englishName: null,
    aliases: [],
    description: null,
    englishDescription: null,
    address: null,
    phone: null,
    website: null,
    lat: 40.9868,
    lng: 29.0262,
    radiusMeters: 0,
    district: 'Kadıköy',
    neighbourhood: null,
    landmass: 'Asia',
    tags: [],
    cuisines: [],
    amenities: [],
    hours: [],
    ratingAvg: 0,
    ratingCount: 0,
    features: { menu: false, reservation: false, occupancy: false, ...features },
    occupancy: null,
    coverPhoto: null,
    photos: [],
    gallery: [],
    transit: [],
    isArchived: false,
    ...fields,
  };
  data.places.push(place);
  return place;
}

export function addMenuItem(data: FakeData, placeId: string, fields: Partial<MenuItem> = {}): void {
  const defaults = { category: 'Drinks', name: 'Tea', description: null, priceTRY: 40, allergens: null };
  data.menuItems.push({ id: randomUUID(), placeId, ...defaults, ...fields });
}

export function getPlace({ places }: FakeData, placeId: string): Place {
  return requireRecord(
    places.find(({ id }) => id === placeId),
    'placeId',
    placeId,
  );
}

/** By distance with a position, else by rating. */
export function sortPlaces(places: Place[], position: Position | null): Place[] {
  const getSortKey = (place: Place): number => (position ? calculateDistanceMeters(position, place) : -place.ratingAvg);
  return places.toSorted((first, second) => getSortKey(first) - getSortKey(second));
}

function matchesQuery(place: Place, query: PlaceListQuery, now: Date): boolean {
  const { q = '', categories = [], amenities = [], openNow, maxDistanceMeters = Infinity, maxOccupancy } = query;
  const position = resolvePosition(query);
  const searchedText = [place.name, place.englishName, ...place.aliases, place.neighbourhood, place.district].join(' ');
  const occupancy = getCurrentOccupancy(place.occupancy, now);
  const occupancyRank = occupancy ? OCCUPANCY_LEVELS.indexOf(occupancy.level) : Infinity;

  return (
    normalizeSearchText(searchedText).includes(normalizeSearchText(q)) &&
    (categories.length === 0 || categories.includes(place.category)) &&
    amenities.every((amenity) => place.amenities.includes(amenity)) &&
    (!openNow || ['open', 'alwaysOpen'].includes(getOpeningStatus(place.hours, now).state)) &&
    (!query.reservable || place.features.reservation) &&
    (!position || calculateDistanceMeters(position, place) <= maxDistanceMeters) &&
    (!maxOccupancy || occupancyRank <= OCCUPANCY_LEVELS.indexOf(maxOccupancy))
  );
}

export function createPlacesRouter(data: FakeData): Router {
  const router = Router();

  router.get('/places', (request, response) => {
    const query = parseInput(placeListQuerySchema, request.query, 'query');
    const places = data.places.filter((place) => matchesQuery(place, query, data.clock.now()));
    response.json(selectPage(sortPlaces(places, resolvePosition(query)), request));
  });

  router.get('/places/:id', (request, response) => {
    const place = getPlace(data, request.params.id);
    response.json({ ...place, occupancy: getCurrentOccupancy(place.occupancy, data.clock.now()) } satisfies Place);
  });

  router.get('/places/:id/menu', ({ params }, response) => {
    requireRecord(
      data.places.find(({ id, features }) => id === params.id && features.menu),
      'placeId',
      params.id,
    );
    const items = data.menuItems.filter(({ placeId }) => placeId === params.id);
    response.json({ items, updatedAt: data.clock.now().toISOString() } satisfies Menu);
  });

  return router;
}
