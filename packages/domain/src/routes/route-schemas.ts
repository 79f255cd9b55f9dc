import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, timeOfDaySchema } from '../common-schemas';
import { MINUTES_PER_DAY } from '../istanbul-time';
import { placeSummarySchema } from '../places';

const routeStopInputSchema = z.object({
  placeId: idSchema,
  start: timeOfDaySchema.describe("Istanbul time. A start before the previous stop's start falls after midnight."),
  minutes: z.int().min(1).max(MINUTES_PER_DAY),
});
export type RouteStopInput = z.infer<typeof routeStopInputSchema>;

const routeStopSchema = routeStopInputSchema.extend({ place: placeSummarySchema }).meta({ id: 'RouteStop' });
export type RouteStop = z.infer<typeof routeStopSchema>;

export const saveRouteBodySchema = z.object({ date: dateSchema, stops: z.array(routeStopInputSchema).max(100) });
export type SaveRouteBody = z.infer<typeof saveRouteBodySchema>;

export const plannedRouteSchema = z.object({ date: dateSchema, stops: z.array(routeStopSchema) });
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

export const savedRouteSchema = plannedRouteSchema
  .extend({
    id: idSchema,
    userId: idSchema,
    isCompleted: z.boolean().describe("Whether the user visited every stop on the route's date."),
    createdAt: instantSchema,
  })
  .meta({ id: 'Route' });
export type SavedRoute = z.infer<typeof savedRouteSchema>;
