import { createDailyHours } from './test-records';

/** Friday 8 January 2027, 19:00 in Istanbul: the day after the test clock starts. */
export const TOMORROW_19_00 = '2027-01-08T16:00:00.000Z';

export function requestReservation(user, venue, overrides = {}) {
  return user.post('/reservations').send({ placeId: venue.id, dateTime: TOMORROW_19_00, partySize: 4, ...overrides });
}

export function setReservationStatus(staff, reservation, status, reason = undefined) {
  return staff.patch(`/staff/reservations/${reservation.id}`).send({ status, reason });
}

export function createReservationFactories({ createTestPlace, createTestStaff, createTestUser }) {
  /** Returns a venue that takes reservations daily from 12:00 to 02:00, and a member of its staff. */
  async function createTestVenue(overrides = {}) {
    const venue = await createTestPlace({
      name: 'Moda Meyhanesi',
      hours: createDailyHours('12:00', '02:00'),
      features: { reservation: true },
      ...overrides,
    });
    return { venue, staff: await createTestStaff(venue) };
  }

  async function createPendingReservation(overrides = {}) {
    const { venue, staff } = await createTestVenue();
    const user = await createTestUser();
    const { body: reservation } = await requestReservation(user, venue, overrides).expect(201);
    return { venue, staff, user, reservation };
  }

  async function createConfirmedReservation(overrides = {}) {
    const records = await createPendingReservation(overrides);
    await setReservationStatus(records.staff, records.reservation, 'confirmed').expect(200);
    return records;
  }

  return { createTestVenue, createPendingReservation, createConfirmedReservation };
}
