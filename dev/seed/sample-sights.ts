// The sights are real places: a fact that is not certain, such as hours or amenities, stays unknown.

import { SIGHT_CATEGORIES, VIBE_TAGS } from '@semt/domain';
import type { PlaceRecord } from '@semt/server/features/places/place-records.queries';
import { z } from 'zod';

import { locateInArea, namedPositionSchema } from './sample-geography';
import { getSamplePlaceId } from './sample-place-id';
import { scheduleCellSchema } from './schedules';
import { createListCellSchema, optionalCellSchema, readTable } from './table-reader';

const sightRowSchema = namedPositionSchema.extend({
  englishName: optionalCellSchema,
  alias: optionalCellSchema,
  category: z.enum(SIGHT_CATEGORIES),
  area: z.string(),
  radiusMeters: z.coerce.number(),
  prominenceScore: z.coerce.number(),
  schedule: scheduleCellSchema,
  tags: createListCellSchema(VIBE_TAGS),
  description: z.string(),
  englishDescription: z.string(),
});

function createSight({ alias, area, schedule, ...fields }: z.output<typeof sightRowSchema>): PlaceRecord {
  return {
    ...fields,
    ...locateInArea(area, fields),
    id: getSamplePlaceId(fields.name),
    aliases: alias ? [alias] : [],
    address: null,
    phone: null,
    website: null,
    cuisines: [],
    amenities: [],
    hours: schedule,
    features: { menu: false, reservation: false, occupancy: false },
    editedFields: [],
    isArchived: false,
  };
}

export const SAMPLE_SIGHTS = readTable('sights.csv', sightRowSchema).map(createSight);
