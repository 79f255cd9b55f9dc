import {
  createPageSchema,
  idParamsSchema,
  occupancyReportSchema,
  occupancyUpdateSchema,
  pageQuerySchema,
  placeCreationSchema,
  placeLabelSchema,
  placeUpdateSchema,
  staffPlaceSchema,
} from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { createPlace, editPlace, getStaffPlace, listArchivedPlaces, reportOccupancy } from './venues.service';

export const venueRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/staff/places/:id',
    summary: 'Get a place for editing',
    access: 'staff',
    params: idParamsSchema,
    response: staffPlaceSchema,
    handle: ({ dependencies: { pool, clock }, params }) => getStaffPlace(pool, params.id, clock.now()),
  }),
  defineRoute({
    method: 'patch',
    path: '/staff/places/:id',
    summary: "Edit a place's features and details; a later import keeps the changed fields",
    access: 'staff',
    params: idParamsSchema,
    body: placeUpdateSchema,
    response: staffPlaceSchema,
    handle: ({ dependencies, user, params, body }) => editPlace(dependencies, user.id, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/places/:id/occupancy',
    summary: 'Report how full a venue is',
    access: 'staff',
    params: idParamsSchema,
    body: occupancyUpdateSchema,
    response: occupancyReportSchema,
    handle: ({ dependencies, user, params, body }) => reportOccupancy(dependencies, user.id, params.id, body.level),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/places',
    summary: 'Add a place',
    access: 'operator',
    body: placeCreationSchema,
    acceptsIdempotencyKey: true,
    status: 201,
    response: staffPlaceSchema,
    handle: ({ dependencies, user, body, idempotencyKey }) => createPlace(dependencies, user.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/places/:id/archive',
    summary: 'Archive a place: it leaves every list and its future reservations are cancelled',
    access: 'operator',
    params: idParamsSchema,
    response: staffPlaceSchema,
    handle: ({ dependencies, user, params }) =>
      editPlace(dependencies, user.id, params.id, { isArchived: true }, 'place.archive'),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/places/:id/restore',
    summary: 'Restore an archived place',
    access: 'operator',
    params: idParamsSchema,
    response: staffPlaceSchema,
    handle: ({ dependencies, user, params }) =>
      editPlace(dependencies, user.id, params.id, { isArchived: false }, 'place.restore'),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/archived-places',
    summary: 'List archived places by name',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(placeLabelSchema),
    handle: ({ dependencies, query }) => listArchivedPlaces(dependencies.pool, query.cursor),
  }),
];
