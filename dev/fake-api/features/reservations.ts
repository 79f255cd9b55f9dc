import { randomUUID } from 'node:crypto';

import {
  dateQuerySchema,
  findSlot,
  findStatusChangeError,
  getIstanbulDate,
  isUpcomingReservation,
  listSlots,
  MIN_RESERVATION_GAP_HOURS,
  OPEN_RESERVATION_STATUSES,
  pushRegistrationSchema,
  reservationListQuerySchema,
  reservationRequestSchema,
  type Place,
  type Reservation,
  type ReservationListQuery,
  type ReservationRequest,
} from '@semt/domain';
import { ApiError, requireRecord } from '@semt/server/http/api-error';
import { parseInput } from '@semt/server/http/validation';
import { differenceInHours } from 'date-fns/differenceInHours';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { createIdempotentHandler, requireSession, selectPage } from '../requests';
import { getPlace } from './places';

/** Adds the user's pending request for two people, unless `fields` says otherwise. */
export function addReservation(
  data: FakeData,
  place: Place,
  fields: Partial<Reservation> & Pick<Reservation, 'dateTime'>,
): Reservation {
  const reservation: Reservation = {
    id: randomUUID(),
    userId: data.user.id,
    placeId: place.id,
    place,
    date: getIstanbulDate(new Date(fields.dateTime)),
    partySize: 2,
    guestName: data.user.displayName,
    note: '',
    phone: null,
    status: 'pending',
    statusChangedBy: 'guest',
    reason: null,
    createdAt: data.clock.now().toISOString(),
    ...fields,
  };
  data.reservations.push(reservation);
  return reservation;
}

function getReservablePlace(data: FakeData, placeId: string): Place {
  const place = getPlace(data, placeId);
  if (!place.features.reservation) {
    throw new ApiError('feature_disabled', `placeId=${placeId} has features.reservation=false`);
  }
  return place;
}

function getReservation(data: FakeData, reservationId: string): Reservation {
  const reservation = data.reservations.find(({ id }) => id === reservationId);
  return requireRecord(reservation, 'reservationId', reservationId);
}

function createReservation(data: FakeData, request: ReservationRequest): Reservation {
  const place = getReservablePlace(data, request.placeId);
  const slot = findSlot(place.hours, new Date(request.dateTime), data.clock.now());
  if (!slot) {
    throw new ApiError('slot_unavailable', `dateTime=${request.dateTime} is not a listed slot`);
  }
  const reservationId = data.reservations.find(
    ({ placeId, status, dateTime }) =>
      placeId === place.id &&
      OPEN_RESERVATION_STATUSES.includes(status) &&
      Math.abs(differenceInHours(dateTime, slot.dateTime)) < MIN_RESERVATION_GAP_HOURS,
  )?.id;
  if (reservationId) {
    throw new ApiError('reservation_overlap', `dateTime=${slot.dateTime} overlaps a reservation`, { reservationId });
  }
  return addReservation(data, place, { ...request, ...slot, note: request.note ?? '' });
}

function listReservations(data: FakeData, { period, status }: ReservationListQuery): Reservation[] {
  const isUpcoming = period === 'upcoming';
  const reservations = data.reservations
    .filter((reservation) => !period || isUpcomingReservation(reservation, data.clock.now()) === isUpcoming)
    .filter((reservation) => !status || status.includes(reservation.status))
    .sort((first, second) => Date.parse(first.dateTime) - Date.parse(second.dateTime));
  return isUpcoming ? reservations : reservations.reverse();
}

export function createReservationsRouter(data: FakeData): Router {
  const router = Router();

  router.get('/places/:id/slots', (request, response) => {
    const { date } = parseInput(dateQuerySchema, request.query, 'query');
    response.json({ items: listSlots(getReservablePlace(data, request.params.id).hours, date, data.clock.now()) });
  });
  router.use('/reservations', requireSession);
  router.post(
    '/reservations',
    createIdempotentHandler((request) => {
      const body = parseInput(reservationRequestSchema, request.body, 'body');
      return createReservation(data, body);
    }),
  );
  router.get('/reservations', (request, response) => {
    const query = parseInput(reservationListQuerySchema, request.query, 'query');
    response.json(selectPage(listReservations(data, query), request));
  });
  router.get('/reservations/:id', (request, response) => response.json(getReservation(data, request.params.id)));
  router.post('/reservations/:id/cancel', (request, response) => {
    const reservation = getReservation(data, request.params.id);
    const errorCode = findStatusChangeError(reservation, 'cancelled', 'guest', data.clock.now());
    if (errorCode) {
      throw new ApiError(errorCode, `reservationId=${reservation.id} cannot be cancelled`);
    }
    response.json(Object.assign(reservation, { status: 'cancelled', statusChangedBy: 'guest', reason: null }));
  });
  router.put('/me/push-tokens/:token', requireSession, (request, response) => {
    parseInput(pushRegistrationSchema, request.body, 'body');
    response.sendStatus(204);
  });
  return router;
}
