import { getPlaceKind } from '@semt/domain';

import { describeLocation, type AreaLocator } from '../../../features/geography/area-locator';
import type { PlaceRecord } from '../../../features/places/place-records.queries';
import { convertToTitleCase } from '../../source-text';
import type { SourcePlace } from './build-places';

const UNKNOWN_DISTRICT = 'İstanbul';
const PHOTO_POINTS = 20;
const MIN_PHOTOGRAPHED_SIGHT_POINTS = 80;
const NO_FEATURES = { menu: false, reservation: false, occupancy: false };

function getEditedValues(stored: PlaceRecord): Partial<PlaceRecord> {
  return Object.fromEntries(Object.entries(stored).filter(([field]) => stored.editedFields.includes(field)));
}

/** Returns the source's values, except those that a person has set on `stored`. */
export function createPlaceRecord(
  id: string,
  source: SourcePlace,
  stored: PlaceRecord | undefined,
  locate: AreaLocator,
): PlaceRecord {
  const editedValues = stored ? getEditedValues(stored) : {};
  const fields = { ...source.fields, ...editedValues };
  const match = locate(fields);
  const district = match.district?.name ?? convertToTitleCase(source.addressDistrict || UNKNOWN_DISTRICT);
  return {
    id,
    isArchived: false,
    ...describeLocation(match, editedValues.district ?? district),
    ...fields,
    radiusMeters: getPlaceKind(fields.category) === 'sight' ? fields.radiusMeters : 0,
    // Reservations need hours, so a venue that takes them keeps its hours when the source drops them.
    hours: stored?.features.reservation && fields.hours.length === 0 ? stored.hours : fields.hours,
    features: stored?.features ?? NO_FEATURES,
    editedFields: stored?.editedFields ?? [],
  };
}

/** A sight that someone chose a photo for is well known, even where the map data holds only its name. */
export function addPhotoProminence(place: PlaceRecord): PlaceRecord {
  const minPoints = getPlaceKind(place.category) === 'sight' ? MIN_PHOTOGRAPHED_SIGHT_POINTS : 0;
  return { ...place, prominenceScore: Math.max(place.prominenceScore + PHOTO_POINTS, minPoints) };
}

/** A venue that takes reservations has guests who expect it, so only an operator archives it. */
export function archivePlaceRecord(stored: PlaceRecord): PlaceRecord {
  return stored.features.reservation ? stored : { ...stored, isArchived: true, ...getEditedValues(stored) };
}
