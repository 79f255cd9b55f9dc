import { addPlace } from '../../../dev/fake-api/features/places';
import { addReservation } from '../../../dev/fake-api/features/reservations';

/** Adds a venue that takes reservations from 12:00 to 02:00, except on Mondays. */
export function addVenue(data, fields = {}) {
  return addPlace(data, {
    name: 'Mavna',
    phone: '+90 212 000 00 00',
    hours: [0, 2, 3, 4, 5, 6].map((day) => ({ day, open: '12:00', close: '02:00' })),
    features: { reservation: true },
    ...fields,
  });
}

/** Adds a pending request for Friday 8 January 2027 at 19:00, at a new venue. */
export function addVenueReservation(data, fields = {}, venueFields = {}) {
  return addReservation(data, addVenue(data, venueFields), { dateTime: '2027-01-08T16:00:00.000Z', ...fields });
}
