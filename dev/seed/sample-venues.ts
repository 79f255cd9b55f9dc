// The venues are fictional. Each has a concept, which supplies its category, cuisines, description and menu.

import { AMENITIES, CUISINES, VENUE_CATEGORIES, VIBE_TAGS } from '@semt/domain';
import type { PlaceRecord } from '@semt/server/features/places/place-records.queries';
import { z } from 'zod';

import { locateInArea, namedPositionSchema } from './sample-geography';
import { getSamplePlaceId } from './sample-place-id';
import { scheduleCellSchema } from './schedules';
import { createListCellSchema, getRowByName, readTable } from './table-reader';

export interface SampleVenue extends PlaceRecord {
  concept: string;
}

/** No Turkish subscriber number starts with 0. */
const UNASSIGNABLE_PHONE = '+90 212 000 00 00';

const CONCEPTS = readTable(
  'venue-concepts.csv',
  z.object({
    name: z.string(),
    category: z.enum(VENUE_CATEGORIES),
    cuisines: createListCellSchema(CUISINES),
    description: z.string(),
    englishDescription: z.string(),
  }),
);

const venueRowSchema = namedPositionSchema.extend({
  concept: z.string(),
  area: z.string(),
  schedule: scheduleCellSchema,
  features: createListCellSchema(['menu', 'reservation', 'occupancy']),
  tags: createListCellSchema(VIBE_TAGS),
  amenities: createListCellSchema(AMENITIES),
});

function createVenue({ area, schedule, features, ...fields }: z.output<typeof venueRowSchema>): SampleVenue {
  const location = locateInArea(area, fields);
  return {
    ...getRowByName(CONCEPTS, fields.concept),
    ...fields,
    ...location,
    id: getSamplePlaceId(fields.name),
    englishName: null,
    aliases: [],
    address: `${area}, ${location.district}/İstanbul`,
    phone: features.includes('reservation') ? UNASSIGNABLE_PHONE : null,
    website: null,
    radiusMeters: 0,
    hours: schedule,
    features: {
      menu: features.includes('menu'),
      reservation: features.includes('reservation'),
      occupancy: features.includes('occupancy'),
    },
    prominenceScore: features.length + fields.amenities.length,
    editedFields: [],
    isArchived: false,
  };
}

export const SAMPLE_VENUES = readTable('venues.csv', venueRowSchema).map(createVenue);
