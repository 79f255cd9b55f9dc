import { z } from 'zod';

import { createEnumSetSchema, createTextSchema, idSchema, latitudeSchema, longitudeSchema } from '../common-schemas';
import { occupancySchema, openingPeriodSchema, placeFeaturesSchema, placeSchema } from '../places/place-schemas';
import { AMENITIES, CATEGORIES, CUISINES, OCCUPANCY_LEVELS, VIBE_TAGS } from '../vocabulary';
import { createOptionalTextSchema, optionalPhoneSchema, optionalWebsiteSchema } from './optional-text-schemas';

const MAX_OPENING_PERIOD_COUNT = 70;

const nameSchema = createTextSchema(1, 200);

export const placeUpdateSchema = z
  .object({
    name: nameSchema,
    englishName: createOptionalTextSchema(200),
    aliases: z.array(nameSchema).max(50),
    category: z.enum(CATEGORIES),
    description: createOptionalTextSchema(2000),
    englishDescription: createOptionalTextSchema(2000),
    address: createOptionalTextSchema(500),
    phone: optionalPhoneSchema,
    website: optionalWebsiteSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    radiusMeters: z.int().min(0).max(1000).describe('Extent of a large sight; 0 for a venue.'),
    district: nameSchema,
    hours: z.array(openingPeriodSchema).max(MAX_OPENING_PERIOD_COUNT),
    amenities: createEnumSetSchema(AMENITIES),
    tags: createEnumSetSchema(VIBE_TAGS),
    cuisines: createEnumSetSchema(CUISINES),
    features: placeFeaturesSchema.partial(),
  })
  .partial();
export type PlaceUpdate = z.infer<typeof placeUpdateSchema>;

export const placeCreationSchema = placeUpdateSchema.required({
  name: true,
  category: true,
  lat: true,
  lng: true,
  district: true,
});
export type PlaceCreation = z.infer<typeof placeCreationSchema>;

export const staffPlaceSchema = placeSchema
  .extend({
    assignedTags: z.array(z.enum(VIBE_TAGS)).describe('The editable tags: `tags` without those from reviewers.'),
    lastOccupancy: occupancySchema.nullable().describe('The latest report, even when it is stale.'),
  })
  .meta({ id: 'StaffPlace' });
export type StaffPlace = z.infer<typeof staffPlaceSchema>;

export const occupancyUpdateSchema = z.object({ level: z.enum(OCCUPANCY_LEVELS) });

export const occupancyReportSchema = occupancySchema.extend({ placeId: idSchema });
export type OccupancyReport = z.infer<typeof occupancyReportSchema>;

export const placeLabelSchema = placeSchema.pick({
  id: true,
  name: true,
  category: true,
  district: true,
  neighbourhood: true,
  isArchived: true,
});
export type PlaceLabel = z.infer<typeof placeLabelSchema>;

export const staffProfileSchema = z.object({
  email: z.string(),
  isOperator: z.boolean(),
  places: z.array(placeLabelSchema).describe('The places at which the caller is staff.'),
  supportEmail: z.string().describe('The address at which an account without a role asks for one.'),
});
export type StaffProfile = z.infer<typeof staffProfileSchema>;

export const staffListSchema = z.object({ items: z.array(z.object({ email: z.string() })) });
export type StaffList = z.infer<typeof staffListSchema>;
