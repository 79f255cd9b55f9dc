import { z } from 'zod';

import { dislikedTagSchema } from '../accounts';
import {
  createEnumSetSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  TEXT_LIMITS,
  timeOfDaySchema,
} from '../common-schemas';
import { placeSummarySchema } from '../places';
import { ROUTE_LIMITS } from '../routes';
import { AMENITIES, CATEGORIES, CUISINES, VIBE_TAGS } from '../vocabulary';

const MAX_DISLIKE_COUNT = 5000;

const intentSchema = z.enum(['recommend', 'plan_route', 'add_dislike', 'out_of_scope']);
export type AssistantIntent = z.infer<typeof intentSchema>;

const nameSchema = createTextSchema(1, TEXT_LIMITS.search);
const dislikedTagsSchema = z.array(dislikedTagSchema).max(MAX_DISLIKE_COUNT);
const positionShape = { lat: latitudeSchema.optional(), lng: longitudeSchema.optional() };

export const criteriaSchema = z
  .object({
    categories: createEnumSetSchema(CATEGORIES).default([]),
    cuisines: createEnumSetSchema(CUISINES).default([]),
    tags: createEnumSetSchema(VIBE_TAGS).default([]),
    amenities: createEnumSetSchema(AMENITIES).default([]),
    area: nameSchema.nullable().default(null),
    isNearby: z.boolean().default(false),
    isOpenNow: z.boolean().default(false),
    excluded: dislikedTagsSchema.default([]),
    landmark: z.object({ id: idSchema, name: z.string() }).optional().describe('A named place to search around.'),
    shore: z.enum(['Europe', 'Asia']).optional().describe('Narrows a request that has no other location.'),
    isBooking: z.boolean().optional().describe('Prefers venues that take reservations.'),
    isDinner: z.boolean().optional().describe('Ranks restaurants lower that are known to be closed every evening.'),
    nameKeywords: z
      .array(z.string().regex(/^[a-z]{3,20}$/))
      .min(1)
      .max(100)
      .optional()
      .describe('Specialities, such as baklava, that are looked for in the names of places.'),
    pageIndex: z
      .int()
      .min(0)
      .max(1_000_000)
      .optional()
      .describe('How many times the user has asked for more of the same.'),
  })
  .meta({ id: 'Criteria' });
export type Criteria = z.infer<typeof criteriaSchema>;

export const assistantBodySchema = z.object({
  text: createTextSchema(1, TEXT_LIMITS.assistant),
  tasteTags: createEnumSetSchema(VIBE_TAGS).optional(),
  dislikedPlaceIds: z.array(idSchema).max(MAX_DISLIKE_COUNT).optional(),
  dislikedTags: dislikedTagsSchema.optional(),
  previousCriteria: criteriaSchema.nullish(),
  ...positionShape,
});
export type AssistantBody = z.infer<typeof assistantBodySchema>;

const assistantCardSchema = z.object({
  place: placeSummarySchema,
  reason: z.string().describe('States only stored facts.'),
  unconfirmedLabels: z
    .array(z.string())
    .describe("The requested criteria that no stored fact confirms, in the user's language."),
});
export type AssistantCard = z.infer<typeof assistantCardSchema>;

const requestedScheduleSchema = z.object({ date: dateSchema.nullable(), start: timeOfDaySchema.nullable() });
export type RequestedSchedule = z.infer<typeof requestedScheduleSchema>;

export const assistantAnswerSchema = z.object({
  intent: intentSchema,
  criteria: criteriaSchema,
  schedule: requestedScheduleSchema
    .nullable()
    .default(null)
    .describe('The date and start, in Istanbul time, that a plan_route text names.'),
  message: z.string(),
  cards: z.array(assistantCardSchema),
  addedDislikedTags: z.array(z.string()).describe('The dislikes that this request saved; deleting them undoes it.'),
  exampleRequests: z.array(z.string()).describe('Offered when the intent is out_of_scope.'),
});
export type AssistantAnswer = z.infer<typeof assistantAnswerSchema>;

export const planRouteBodySchema = z.object({
  date: dateSchema,
  start: timeOfDaySchema.optional(),
  area: nameSchema.nullish(),
  placeIds: z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .max(ROUTE_LIMITS.maxStopCount)
    .optional()
    .describe('Stops that the route must include.'),
  criteria: criteriaSchema.nullish(),
  ...positionShape,
});
export type PlanRouteBody = z.infer<typeof planRouteBodySchema>;
