import { createPageSchema, idParamsSchema, pageQuerySchema, savedRouteSchema, saveRouteBodySchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { createRoute, deleteRoute, getRoutePage, getUserRoute, replaceRoute } from './routes.service';

export const savedRouteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/routes',
    summary: 'Save a day route',
    access: 'user',
    body: saveRouteBodySchema,
    acceptsIdempotencyKey: true,
    status: 201,
    response: savedRouteSchema,
    handle: ({ dependencies, user, body, idempotencyKey }) => createRoute(dependencies, user.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/routes',
    summary: "List the user's saved routes, latest date first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(savedRouteSchema),
    handle: ({ dependencies, user, query }) => getRoutePage(dependencies, user.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/routes/:id',
    summary: "Get one of the user's saved routes",
    access: 'user',
    params: idParamsSchema,
    response: savedRouteSchema,
    handle: ({ dependencies: { pool, clock }, user, params }) => getUserRoute(pool, user.id, params.id, clock.now()),
  }),
  defineRoute({
    method: 'put',
    path: '/routes/:id',
    summary: 'Replace the date and stops of a saved route',
    access: 'user',
    params: idParamsSchema,
    body: saveRouteBodySchema,
    response: savedRouteSchema,
    handle: ({ dependencies, user, params, body }) => replaceRoute(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/routes/:id',
    summary: 'Delete a saved route',
    access: 'user',
    params: idParamsSchema,
    handle: ({ dependencies, user, params }) => deleteRoute(dependencies, user.id, params.id),
  }),
];
