import {
  assistantBodySchema,
  criteriaSchema,
  planRouteBodySchema,
  scheduleRouteStops,
  STAY_MINUTES,
  type AssistantAnswer,
  type PlaceSummary,
  type RouteStop,
} from '@semt/domain';
import { ApiError } from '@semt/server/http/api-error';
import { parseInput } from '@semt/server/http/validation';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { requireSession } from '../requests';
import { getPlace } from './places';
import { assertRouteValid } from './routes';

const CARD_COUNT = 5;
const PLANNED_STOP_COUNT = 3;

export function createStops(places: PlaceSummary[], start = '10:00'): RouteStop[] {
  const stops = places.map((place) => ({ placeId: place.id, place, minutes: STAY_MINUTES[place.category] }));
  return scheduleRouteStops(stops, start);
}

function listCandidatePlaces({ places, user }: FakeData): PlaceSummary[] {
  return places.filter(({ id }) => !user.dislikedPlaceIds.includes(id));
}

/** It reads no text: every answer and plan consists of the first places that the user does not dislike. */
export function createAssistantRouter(data: FakeData): Router {
  const router = Router();
  router.use('/assistant', requireSession);

  router.post('/assistant', (request, response) => {
    const { previousCriteria } = parseInput(assistantBodySchema, request.body, 'body');
    const places = listCandidatePlaces(data).slice(0, CARD_COUNT);
    response.json({
      intent: 'recommend',
      criteria: previousCriteria ?? criteriaSchema.parse({}),
      schedule: null,
      message: 'Here is what I found.',
      cards: places.map((place) => ({ place, reason: `In ${place.district}`, unconfirmedLabels: [] })),
      addedDislikedTags: [],
      exampleRequests: [],
      ...data.scriptedAnswers.shift(),
    } satisfies AssistantAnswer);
  });
  router.post('/assistant/route', (request, response) => {
    const { date, start, placeIds = [] } = parseInput(planRouteBodySchema, request.body, 'body');
    const places = [...new Set([...placeIds.map((id) => getPlace(data, id)), ...listCandidatePlaces(data)])];
    if (places.length < PLANNED_STOP_COUNT) {
      throw new ApiError(
        'route_too_few_places',
        `placeCount=${places.length}, expected at least ${PLANNED_STOP_COUNT}`,
      );
    }
    const route = { date, stops: createStops(places.slice(0, Math.max(PLANNED_STOP_COUNT, placeIds.length)), start) };
    assertRouteValid(route);
    response.json(route);
  });
  return router;
}
