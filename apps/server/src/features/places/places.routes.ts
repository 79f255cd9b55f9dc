import {
  createPageSchema,
  idParamsSchema,
  menuSchema,
  placeListQuerySchema,
  placeSchema,
  placeSummarySchema,
} from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { getMenu } from '../menus/menus.queries';
import { getPlace } from './places.queries';
import { listPlaces } from './places.service';

export const placeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/places',
    summary: 'List places: by match with q, else by distance with a position, else by rating',
    access: 'public',
    query: placeListQuerySchema,
    response: createPageSchema(placeSummarySchema),
    handle: ({ dependencies, query }) => listPlaces(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id',
    summary: 'Get a place',
    access: 'public',
    params: idParamsSchema,
    response: placeSchema,
    handle: ({ dependencies: { pool, clock }, params }) => getPlace(pool, params.id, clock.now()),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id/menu',
    summary: "Get a venue's whole menu; 404 while the menu is switched off",
    access: 'public',
    params: idParamsSchema,
    response: menuSchema,
    handle: ({ dependencies, params }) => getMenu(dependencies.pool, params.id),
  }),
];
