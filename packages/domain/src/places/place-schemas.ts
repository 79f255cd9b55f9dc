import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  positionQuerySchema,
  queryListSchema,
  queryNumberSchema,
  TEXT_LIMITS,
  timeOfDaySchema,
} from '../common-schemas';
import {
  AMENITIES,
  CATEGORIES,
  CUISINES,
  OCCUPANCY_LEVELS,
  PLACE_KINDS,
  TRANSIT_MODES,
  VIBE_TAGS,
} from '../vocabulary';

export const openingPeriodSchema = z
  .object({ day: z.int().min(0).max(6), open: timeOfDaySchema, close: timeOfDaySchema })
  .meta({ id: 'OpeningPeriod', description: 'Day 0 is Sunday. A period with close <= open ends the next day.' });
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

export const placeFeaturesSchema = z.object({ menu: z.boolean(), reservation: z.boolean(), occupancy: z.boolean() });
export type PlaceFeatures = z.infer<typeof placeFeaturesSchema>;

export const occupancySchema = z.object({ level: z.enum(OCCUPANCY_LEVELS), updatedAt: instantSchema });
export type Occupancy = z.infer<typeof occupancySchema>;

const photoCreditSchema = z.object({
  author: z.string(),
  licence: z.string().nullable(),
  sourceUrl: z.string().nullable(),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

export const photoSchema = z
  .object({ id: idSchema, url: z.string(), thumbnailUrl: z.string(), credit: photoCreditSchema.nullable() })
  .meta({ id: 'Photo', description: 'The URLs are relative to the server.' });
export type Photo = z.infer<typeof photoSchema>;

const nearbyStopSchema = z.object({
  mode: z.enum(TRANSIT_MODES),
  stopName: z.string(),
  meters: z.int().describe('Estimated walking distance.'),
});
export type NearbyStop = z.infer<typeof nearbyStopSchema>;

export const placeSummarySchema = z
  .object({
    id: idSchema,
    kind: z.enum(PLACE_KINDS),
    category: z.enum(CATEGORIES),
    name: z.string(),
    englishName: z.string().nullable(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    district: z.string(),
    neighbourhood: z.string().nullable(),
    landmass: z.string().describe('Europe, Asia, or the name of an island.'),
    tags: z.array(z.enum(VIBE_TAGS)),
    cuisines: z.array(z.enum(CUISINES)),
    amenities: z.array(z.enum(AMENITIES)),
    hours: z.array(openingPeriodSchema).describe('Empty when the hours are unknown.'),
    ratingAvg: z.number().describe('0 while ratingCount is 0.'),
    ratingCount: z.int(),
    features: placeFeaturesSchema,
    occupancy: occupancySchema.nullable().describe('Null when the feature is off or the report is stale.'),
    coverPhoto: photoSchema.nullable(),
  })
  .meta({ id: 'PlaceSummary' });
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const placeSchema = placeSummarySchema
  .extend({
    aliases: z.array(z.string()),
    description: z.string().nullable(),
    englishDescription: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    website: z.string().nullable(),
    radiusMeters: z.int().describe('Extent of a large sight; 0 for a venue.'),
    photos: z.array(z.string()).describe('The `url` of each entry in `gallery`.'),
    gallery: z.array(photoSchema),
    transit: z.array(nearbyStopSchema),
    isArchived: z.boolean(),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const placeListQuerySchema = z.object({
  q: createTextSchema(0, TEXT_LIMITS.search).optional(),
  categories: queryListSchema.pipe(z.array(z.enum(CATEGORIES))).optional(),
  amenities: queryListSchema.pipe(z.array(z.enum(AMENITIES))).optional(),
  district: createTextSchema(1, TEXT_LIMITS.search).optional(),
  openNow: z.stringbool().optional(),
  reservable: z.stringbool().optional(),
  maxDistanceMeters: queryNumberSchema.pipe(z.number().positive().max(200_000)).optional(),
  maxOccupancy: z.enum(OCCUPANCY_LEVELS).optional(),
  ...positionQuerySchema.shape,
  ...pageQuerySchema.shape,
});
export type PlaceListQuery = z.infer<typeof placeListQuerySchema>;
