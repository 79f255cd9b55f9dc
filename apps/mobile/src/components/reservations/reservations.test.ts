import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, setAirplaneMode, waitUntilGone } from '../../../test/render-screen';
import { addVenueReservation } from '../../../test/test-venue';

const api = serveFakeApi();

async function openReservation(fields, options) {
  const reservation = addVenueReservation(api.data, fields);
  await renderScreen(`/reservations/${reservation.id}`, { session: api.session, ...options });
  await screen.findByText('Mavna');
  return reservation;
}

describe("a reservation's page", () => {
  it('cancels a reservation for 19:00 at 16:59, after a confirmation', async () => {
    api.data.clock.setTime(new Date('2027-01-08T16:59:00+03:00'));
    const reservation = await openReservation({ status: 'confirmed' });

    await press('Cancel reservation');
    expect(reservation.status).toBe('confirmed');
    await press('Yes, cancel it');

    expect(await screen.findByText('You cancelled')).toBeOnTheScreen();
    expect(await screen.findByText('Reserve again')).toBeOnTheScreen();
  });

  it('offers to call instead at 17:01', async () => {
    api.data.clock.setTime(new Date('2027-01-08T17:01:00+03:00'));
    await openReservation({ status: 'confirmed' });

    await press('Call the venue');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+902120000000');
    expect(screen.queryByText('Cancel reservation')).toBeNull();
  });

  it("shows the venue's answer when it precedes the cancellation", async () => {
    const reservation = await openReservation();
    await press('Cancel reservation');
    api.overrides.post('/reservations/:id/cancel', (_request, _response, next) => {
      Object.assign(reservation, { status: 'declined', statusChangedBy: 'staff' });
      next();
    });

    await press('Yes, cancel it');

    expect(await screen.findByText('This reservation has changed in the meantime.')).toBeOnTheScreen();
    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'declined', statusChangedBy: 'staff', reason: 'Fully booked' }, ['Declined', 'Fully booked']],
    [{ status: 'declined', statusChangedBy: 'system' }, ['Unanswered']],
    [{ status: 'cancelled', statusChangedBy: 'staff', reason: 'Power cut' }, ['Cancelled by the venue', 'Power cut']],
    [{ status: 'completed', statusChangedBy: 'staff' }, ['Completed', 'You earned 50 points']],
    [{ status: 'noShow', statusChangedBy: 'staff' }, ['No-show']],
  ])('describes %j', async (fields, expectedTexts) => {
    await openReservation(fields);

    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
    expect(screen.queryByText('Cancel reservation')).toBeNull();
  });

  it('names the night in Turkish', async () => {
    await openReservation({ dateTime: '2027-01-08T21:30:00.000Z', date: '2027-01-08' }, { phoneLanguage: 'tr' });

    expect(screen.getByText('Cuma gecesi, 00:30')).toBeOnTheScreen();
  });
});

describe('My reservations', () => {
  it('opens from Profile, with upcoming reservations grouped by status', async () => {
    addVenueReservation(api.data, {}, { name: 'Venue A' });
    addVenueReservation(api.data, { dateTime: '2027-01-09T16:00:00.000Z', status: 'confirmed' }, { name: 'Venue B' });
    addVenueReservation(api.data, { dateTime: '2027-01-10T16:00:00.000Z' }, { name: 'Venue C' });
    await renderScreen('/profile', { session: api.session });

    await press('My reservations');
    await screen.findByText('Venue C');

    const texts = screen
      .getAllByText(/^(Venue .|Confirmed tables|Waiting for an answer)$/)
      .map(({ props }) => props.children);
    expect(texts).toEqual(['Confirmed tables', 'Venue B', 'Waiting for an answer', 'Venue A', 'Venue C']);
  });

  it('selects past reservations by status', async () => {
    addVenueReservation(api.data, { status: 'completed' }, { name: 'Venue A' });
    addVenueReservation(api.data, { status: 'declined' }, { name: 'Venue B' });
    await renderScreen('/reservations', { session: api.session });
    await screen.findByText('No upcoming reservations');

    await press('Past', 'tab');
    await screen.findByText('Venue B');
    fireEvent.press(screen.getByLabelText('Completed'));

    await waitUntilGone('Venue B');
    expect(await screen.findByText('Venue A')).toBeOnTheScreen();
  });

  it('opens a reservation offline that only Home has loaded', async () => {
    addVenueReservation(api.data, { status: 'confirmed', note: 'Window, please' });
    const device = await renderScreen('/', { session: api.session });
    await screen.findByText('Your next reservation');

    setAirplaneMode(true);
    await restartApp('/reservations', device);
    await press(/Mavna/);

    expect(await screen.findByText('Window, please')).toBeOnTheScreen();
    expect(await screen.findByText('You’re offline. Last updated just now.')).toBeOnTheScreen();
  });
});

it('shows the soonest open reservation on Home', async () => {
  addVenueReservation(api.data, { dateTime: '2027-01-10T16:00:00.000Z' });
  addVenueReservation(api.data, { dateTime: '2027-01-09T17:00:00.000Z', status: 'confirmed', partySize: 5 });
  addVenueReservation(api.data, { status: 'cancelled' });
  await renderScreen('/', { session: api.session });

  await press(/Saturday, 20:00 · 5 people/);

  expect(await screen.findByText('Your table is reserved')).toBeOnTheScreen();
});
