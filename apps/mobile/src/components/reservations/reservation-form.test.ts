import { fireEvent, screen } from '@testing-library/react-native';

import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, setAirplaneMode, typeText, waitUntilGone } from '../../../test/render-screen';
import { addVenue, addVenueReservation } from '../../../test/test-venue';

const api = serveFakeApi();

async function openForm(place = addVenue(api.data)) {
  await renderScreen(`/place/${place.id}/reserve`, { session: api.session });
  await screen.findByText('Send request');
}

async function fillForm(place) {
  await openForm(place);
  await press('Friday 8 January');
  await press('19:00');
  await typeText('Note (optional)', 'Window, please');
}

it('offers the dates from today to 30 days ahead', async () => {
  await openForm();

  const dates = screen.getAllByLabelText(/^\w+day \d+ /);
  expect(dates).toHaveLength(31);
  expect(dates[0]).toHaveAccessibleName('Thursday 7 January');
  expect(dates[30]).toHaveAccessibleName('Saturday 6 February');
});

it('requests a slot after midnight as Friday night, with the phone and note', async () => {
  await fillForm();
  expect(screen.getByText('After midnight')).toBeOnTheScreen();

  await press('00:30');
  await typeText('Phone (optional)', '0532 000 00 00');
  await press('Send request');

  expect(await screen.findByText('Friday night, 00:30')).toBeOnTheScreen();
  expect(screen.getByText('8 January 2027')).toBeOnTheScreen();
  expect(api.data.reservations).toMatchObject([
    { dateTime: '2027-01-08T21:30:00.000Z', partySize: 2, phone: '0532 000 00 00', note: 'Window, please' },
  ]);
});

it("lists the rest of yesterday's period under its night", async () => {
  api.data.clock.setTime(new Date('2027-01-11T00:10:00+03:00'));
  await openForm();

  await press('01:00');

  expect(screen.getByText('Sunday night')).toBeOnTheScreen();
  expect(screen.getByText('10 Jan · Sunday night, 01:00 · 2 people')).toBeOnTheScreen();
});

it('offers to add a name to an account without one', async () => {
  api.data.user.displayName = '';
  await openForm();

  expect(await screen.findByText('Add name')).toBeOnTheScreen();
});

it('keeps the party size from 1 to 20', async () => {
  await openForm();

  fireEvent.press(screen.getByLabelText('Fewer people'));
  expect(screen.getByText('1 person')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fewer people')).toBeDisabled();

  const increaseButton = screen.getByLabelText('More people');
  Array.from({ length: 20 }).forEach(() => fireEvent.press(increaseButton));
  expect(screen.getByText('20 people')).toBeOnTheScreen();
});

it('says that a slot less than 2 hours away cannot be cancelled', async () => {
  await openForm();

  await press('13:30');
  expect(screen.getByText(/won’t be able to cancel/)).toBeOnTheScreen();

  await press('14:30');
  expect(screen.queryByText(/won’t be able to cancel/)).toBeNull();
});

it('says that a day is closed, and offers the next open one', async () => {
  await openForm();

  await press('Monday 11 January, Closed');
  expect(await screen.findByText('The venue is closed on this day.')).toBeOnTheScreen();

  await press('See Tuesday 12 January');
  expect(await screen.findByText('19:00')).toBeOnTheScreen();
});

it('starts on tomorrow once today is finished, and says so for today', async () => {
  api.data.clock.setTime(new Date('2027-01-07T21:30:00+03:00'));
  await openForm(addVenue(api.data, { hours: [4, 5].map((day) => ({ day, open: '12:00', close: '22:00' })) }));
  expect(screen.getByLabelText('Friday 8 January')).toBeSelected();

  await press('Thursday 7 January');

  expect(await screen.findByText('No times left on this day.')).toBeOnTheScreen();
});

it.each([
  ['Phone (optional)', '0532', 'Enter a phone number of 7 to 15 digits.'],
  ['Note (optional)', 'a'.repeat(1001), 'A note can have up to 1,000 characters.'],
])('sends nothing while %s is invalid', async (label, text, expectedError) => {
  await fillForm();

  await typeText(label, text);
  await press('Send request');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(api.requests.map(({ method, originalUrl }) => `${method} ${originalUrl}`)).not.toContain('POST /reservations');
});

it('keeps the note and drops the slot when the server refuses it', async () => {
  await fillForm();
  api.data.clock.setTime(new Date('2027-01-08T18:45:00+03:00'));

  await press('Send request');

  expect(await screen.findByText('That time is no longer available. Pick another.')).toBeOnTheScreen();
  await waitUntilGone('19:00');
  expect(screen.getByDisplayValue('Window, please')).toBeOnTheScreen();
});

it('opens the reservation that a request overlaps', async () => {
  await fillForm(addVenueReservation(api.data, { partySize: 7 }).place);

  await press('Send request');
  await press('View');

  expect(await screen.findByText('7 people')).toBeOnTheScreen();
});

it('makes one reservation when a request is repeated after a lost response', async () => {
  api.dropNextResponse('/reservations');
  await fillForm();

  await press('Send request');
  await screen.findByText('No connection');
  await press('Send request');

  expect(await screen.findByText('Waiting for the venue')).toBeOnTheScreen();
  expect(api.data.reservations).toHaveLength(1);
});

it('keeps the note without a connection, and asks before discarding it', async () => {
  await fillForm();
  setAirplaneMode(true);

  await press('Send request');
  await screen.findByText('No connection');
  await press('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('leads a link to the form back to the place when reservations are off', async () => {
  const place = addVenue(api.data, { features: { reservation: false } });

  await renderScreen(`/place/${place.id}/reserve`, { session: api.session });

  expect(await screen.findByText('Directions')).toBeOnTheScreen();
  expect(screen.queryByText(/reserv/i)).toBeNull();
});
