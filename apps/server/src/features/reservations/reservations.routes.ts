import {
  createPageSchema,
  dateQuerySchema,
  idParamsSchema,
  reservationAnswerSchema,
  reservationListQuerySchema,
  reservationRequestSchema,
  reservationSchema,
  reservationTotalsSchema,
  slotListSchema,
  staffReservationListQuerySchema,
  staffReservationSchema,
} from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { createReservation, listPlaceSlots } from './reservation-creation';
import { cancelReservation, getUserReservation, listUserReservations } from './reservations.service';
import { answerReservation, getReservationTotals, listPlaceReservations } from './staff-reservations.service';

export const reservationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/places/:id/slots',
    summary: 'List the slots of a date; empty unless the date is from today to 30 days ahead',
    access: 'public',
    params: idParamsSchema,
    query: dateQuerySchema,
    response: slotListSchema,
    handle: ({ dependencies, params, query }) => listPlaceSlots(dependencies, params.id, query.date),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations',
    summary: 'Request a reservation',
    access: 'user',
    body: reservationRequestSchema,
    acceptsIdempotencyKey: true,
    status: 201,
    response: reservationSchema,
    handle: ({ dependencies, user, body, idempotencyKey }) =>
      createReservation(dependencies, user.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations',
    summary: "List the user's reservations",
    access: 'user',
    query: reservationListQuerySchema,
    response: createPageSchema(reservationSchema),
    handle: ({ dependencies, user, query }) => listUserReservations(dependencies, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reservations/:id',
    summary: "Get one of the user's reservations",
    access: 'user',
    params: idParamsSchema,
    response: reservationSchema,
    handle: ({ dependencies, user, params }) => getUserReservation(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/reservations/:id/cancel',
    summary: 'Cancel a reservation, until 2 hours before its start',
    access: 'user',
    params: idParamsSchema,
    response: reservationSchema,
    handle: ({ dependencies, user, params }) => cancelReservation(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/places/:id/reservations',
    summary: "List a venue's reservations, earliest first",
    access: 'staff',
    params: idParamsSchema,
    query: staffReservationListQuerySchema,
    response: createPageSchema(staffReservationSchema),
    handle: ({ dependencies, user, params, query }) => listPlaceReservations(dependencies, user.id, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/places/:id/reservation-totals',
    summary: "Count a date's guests, and the pending requests",
    access: 'staff',
    params: idParamsSchema,
    query: dateQuerySchema,
    response: reservationTotalsSchema,
    handle: ({ dependencies, params, query }) => getReservationTotals(dependencies, params.id, query.date),
  }),
  defineRoute({
    method: 'patch',
    path: '/staff/reservations/:id',
    summary: "Change a reservation's status, as staff of its venue or as an operator",
    // The path names no place, so the service checks the role once it has read the reservation.
    access: 'user',
    params: idParamsSchema,
    body: reservationAnswerSchema,
    response: staffReservationSchema,
    handle: ({ dependencies, user, params, body }) => answerReservation(dependencies, user, params.id, body),
  }),
];
