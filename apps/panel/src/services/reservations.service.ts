import {
  createPageSchema,
  reservationTotalsSchema,
  staffReservationSchema,
  type Page,
  type ReservationAnswer,
  type ReservationTotals,
  type StaffReservation,
  type StaffReservationListQuery,
} from '@semt/domain';

import { requestJson } from '@/api/api-client';

export function listReservations(
  placeId: string,
  { status = [], date = '', cursor = '' }: StaffReservationListQuery,
): Promise<Page<StaffReservation>> {
  const query = { status: status.join(), date, cursor };
  return requestJson(createPageSchema(staffReservationSchema), `/staff/places/${placeId}/reservations`, { query });
}

export function getReservationTotals(placeId: string, date: string): Promise<ReservationTotals> {
  return requestJson(reservationTotalsSchema, `/staff/places/${placeId}/reservation-totals`, { query: { date } });
}

export function answerReservation(reservationId: string, json: ReservationAnswer): Promise<StaffReservation> {
  return requestJson(staffReservationSchema, `/staff/reservations/${reservationId}`, { method: 'PATCH', json });
}
