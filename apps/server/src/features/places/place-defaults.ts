import type { PlaceRecord } from './place-records.queries';

/** The fields of a place about which only the name, category and location are known. */
export const NEW_PLACE_DEFAULTS = {
  englishName: null,
  aliases: [],
  description: null,
  englishDescription: null,
  address: null,
  phone: null,
  website: null,
  radiusMeters: 0,
  cuisines: [],
  amenities: [],
  tags: [],
  hours: [],
  features: { menu: false, reservation: false, occupancy: false },
  prominenceScore: 0,
  editedFields: [],
  isArchived: false,
} satisfies Partial<PlaceRecord>;
