import { randomUUID } from 'node:crypto';

import { listRouteViolations, saveRouteBodySchema, type PlannedRoute, type SavedRoute } from '@semt/domain';
import { createViolationError } from '@semt/server/features/routes/route-errors';
import { requireRecord } from '@semt/server/http/api-error';
import { parseInput } from '@semt/server/http/validation';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { createIdempotentHandler, requireSession, selectPage } from '../requests';
import { getPlace } from './places';

export function addRoute(data: FakeData, fields: PlannedRoute & Partial<SavedRoute>): SavedRoute {
  const createdAt = data.clock.now().toISOString();
  const route = { id: randomUUID(), userId: data.user.id, isCompleted: false, createdAt, ...fields };
  data.routes.push(route);
  return route;
}

export function assertRouteValid(route: PlannedRoute): void {
  const [violation] = listRouteViolations(route);
  if (violation) {
    throw createViolationError(violation);
  }
}

function parseRoute(data: FakeData, body: unknown): PlannedRoute {
  const { date, stops } = parseInput(saveRouteBodySchema, body, 'body');
  const route = { date, stops: stops.map((stop) => ({ ...stop, place: getPlace(data, stop.placeId) })) };
  assertRouteValid(route);
  return route;
}

function getRoute(data: FakeData, routeId: string): SavedRoute {
  const route = data.routes.find(({ id }) => id === routeId);
  return requireRecord(route, 'routeId', routeId);
}

export function createRoutesRouter(data: FakeData): Router {
  const router = Router();
  router.use('/routes', requireSession);

  router.get('/routes', (request, response) => {
    const routes = [...data.routes].sort((first, second) => second.date.localeCompare(first.date));
    response.json(selectPage(routes, request));
  });
  router.post(
    '/routes',
    createIdempotentHandler((request) => addRoute(data, parseRoute(data, request.body))),
  );
  router.get('/routes/:id', (request, response) => response.json(getRoute(data, request.params.id)));
  router.put('/routes/:id', (request, response) => {
    response.json(Object.assign(getRoute(data, request.params.id), parseRoute(data, request.body)));
  });
  router.delete('/routes/:id', (request, response) => {
    data.routes.splice(data.routes.indexOf(getRoute(data, request.params.id)), 1);
    response.sendStatus(204);
  });
  return router;
}
