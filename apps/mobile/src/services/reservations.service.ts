import {
  createPageSchema,
  reservationSchema,
  slotListSchema,
  type Page,
  type Reservation,
  type ReservationListQuery,
  type ReservationRequest,
  type Slot,
} from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

const reservationPageSchema = createPageSchema(reservationSchema);

export async function listPlaceSlots(placeId: string, date: string): Promise<Slot[]> {
  const { data } = await httpClient.get(`/places/${placeId}/slots`, { params: { date } });
  return slotListSchema.parse(data).items;
}

export async function createReservation(request: ReservationRequest, idempotencyKey: string): Promise<Reservation> {
  const { data } = await httpClient.post('/reservations', request, { headers: { 'Idempotency-Key': idempotencyKey } });
  return reservationSchema.parse(data);
}

export async function listReservations(query: ReservationListQuery): Promise<Page<Reservation>> {
  const { data } = await httpClient.get('/reservations', { params: query });
  return reservationPageSchema.parse(data);
}

export async function getReservation(reservationId: string): Promise<Reservation> {
  const { data } = await httpClient.get(`/reservations/${encodeURIComponent(reservationId)}`);
  return reservationSchema.parse(data);
}

export async function cancelReservation(reservationId: string): Promise<Reservation> {
  const { data } = await httpClient.post(`/reservations/${reservationId}/cancel`);
  return reservationSchema.parse(data);
}
