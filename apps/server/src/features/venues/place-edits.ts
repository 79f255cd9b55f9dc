import { isDeepStrictEqual } from 'node:util';

import { getPlaceKind, resolvePosition, type PlaceUpdate } from '@semt/domain';

import type { Database } from '../../database/query';
import { ApiError } from '../../http/api-error';
import type { PlaceLocation } from '../geography/area-locator';
import { locatePosition } from '../geography/geography.service';
import type { PlaceRecord } from '../places/place-records.queries';

export type PlaceEdit = PlaceUpdate & { isArchived?: boolean };

/** Adds only the fields whose value changes to `editedFields`, so that an import still updates the others. */
export function applyPlaceEdit(place: PlaceRecord, edit: PlaceEdit): PlaceRecord {
  const editedPlace = { ...place, ...edit, features: { ...place.features, ...edit.features } };
  if (getPlaceKind(editedPlace.category) === 'venue') {
    editedPlace.radiusMeters = 0;
  }
  const fieldNames = Object.keys(editedPlace) as (keyof PlaceRecord)[];
  const changedFields = fieldNames.filter((name) => !isDeepStrictEqual(place[name], editedPlace[name]));
  return { ...editedPlace, editedFields: [...new Set([...place.editedFields, ...changedFields])] };
}

export function hasLocationChanged(place: PlaceRecord, editedPlace: PlaceRecord): boolean {
  return place.lat !== editedPlace.lat || place.lng !== editedPlace.lng || place.district !== editedPlace.district;
}

export function locatePlace(
  database: Database,
  { lat, lng, district }: Pick<PlaceRecord, 'lat' | 'lng' | 'district'>,
): Promise<PlaceLocation> {
  const position = resolvePosition({ lat, lng });
  if (!position) {
    throw new ApiError('position_outside_city', `lat=${lat} lng=${lng} is over 100 km from Istanbul`);
  }
  return locatePosition(database, position, district);
}
