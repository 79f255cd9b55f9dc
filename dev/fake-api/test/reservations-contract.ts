import { createPageSchema, reservationSchema, slotListSchema } from '@semt/domain';
import { expect, it } from 'vitest';

import { createDailyHours } from '../../../apps/server/test/test-records';

const TOMORROW_EVENING = '2027-01-08T16:00:00.000Z';

export default function defineReservationsContract(api) {
  async function buildRequest(fields = {}, features = { reservation: true }) {
    const place = await api.addPlace({ hours: createDailyHours('12:00', '01:00'), features });
    return { placeId: place.id, dateTime: TOMORROW_EVENING, partySize: 4, ...fields };
  }

  async function createReservation(fields) {
    const request = await buildRequest(fields);
    return reservationSchema.parse((await api.user.post('/reservations').send(request).expect(201)).body);
  }

  async function listReservations(query) {
    const { body } = await api.user.get(`/reservations?${query}`).expect(200);
    return createPageSchema(reservationSchema).parse(body).items;
  }

  it("lists a slot after midnight under the evening's date", async () => {
    const { placeId } = await buildRequest();

    const { body } = await api.guest.get(`/places/${placeId}/slots?date=2027-01-08`).expect(200);

    expect(slotListSchema.parse(body).items.at(-1)).toEqual({
      dateTime: '2027-01-08T21:30:00.000Z',
      date: '2027-01-08',
    });
  });

  it('answers a new reservation by id and under upcoming', async () => {
    const reservation = await createReservation();

    expect(reservation).toMatchObject({ status: 'pending', partySize: 4, note: '', phone: null });
    expect((await api.user.get(`/reservations/${reservation.id}`).expect(200)).body).toMatchObject(reservation);
    expect(await listReservations('period=upcoming')).toEqual([reservation]);
  });

  it('lists a cancelled reservation under past, by status', async () => {
    const { id } = await createReservation();

    await api.user.post(`/reservations/${id}/cancel`).expect(200);

    expect(await listReservations('period=past&status=cancelled')).toMatchObject([{ id }]);
    expect(await listReservations('period=past&status=completed')).toEqual([]);
  });

  it('returns the first reservation for a repeated idempotency key', async () => {
    const request = await buildRequest();
    const sendRequest = () => api.user.post('/reservations').set('Idempotency-Key', 'key-1').send(request).expect(201);

    expect((await sendRequest()).body.id).toBe((await sendRequest()).body.id);
  });

  it('names the reservation that a request overlaps', async () => {
    const { id, placeId } = await createReservation();

    const response = await api.user
      .post('/reservations')
      .send({ placeId, dateTime: '2027-01-08T17:30:00Z', partySize: 2 });

    expect(response).toBeApiError(409, 'reservation_overlap');
    expect(response.body.error.details.reservationId).toBe(id);
  });

  it.each([
    ['invalid_value', { partySize: 21 }, true],
    ['slot_unavailable', { dateTime: '2027-01-08T05:00:00.000Z' }, true],
    ['feature_disabled', {}, false],
  ])('refuses a reservation with %s', async (expectedCode, fields, isEnabled) => {
    const request = await buildRequest(fields, { reservation: isEnabled });

    expect((await api.user.post('/reservations').send(request)).body.error.code).toBe(expectedCode);
  });

  it('refuses a late cancellation', async () => {
    const { id } = await createReservation({ dateTime: '2027-01-07T10:00:00.000Z' });

    expect(await api.user.post(`/reservations/${id}/cancel`)).toBeApiError(409, 'cancellation_too_late');
  });

  it('accepts a push token from a user only', async () => {
    await api.user.put('/me/push-tokens/abc%3A1').send({ platform: 'android' }).expect(204);

    expect(await api.guest.put('/me/push-tokens/abc').send({ platform: 'ios' })).toBeApiError(401, 'unauthenticated');
  });
}
