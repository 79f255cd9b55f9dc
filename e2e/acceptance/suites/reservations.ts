import { screen } from '@testing-library/react-native';

import {
  press,
  renderScreen,
  restartApp,
  setAirplaneMode,
  waitUntilGone,
} from '../../../apps/mobile/test/render-screen';
import { getSamplePlaceId } from '../../../dev/seed/sample-place-id';
import { TEST_LOGINS } from '../../../dev/seed/test-logins';
import { server } from '../dev-server';

const VENUE_PATH = `/place/${getSamplePlaceId(TEST_LOGINS.restaurantStaff.placeSlug)}`;

/** The venue starts with all three features on. */
async function openVenue(placeName: string, features) {
  const placeId = getSamplePlaceId(placeName);
  const operator = await server.signIn(TEST_LOGINS.operator.email);
  await operator.patch(`/staff/places/${placeId}`, { features });
  await renderScreen(`/place/${placeId}`, { session: (await server.signIn()).session });
  await screen.findByRole('heading', { name: placeName });
}

it('shows Reserve at a venue that has reservations on', async () => {
  await openVenue('Pusula Altı Balık', { reservation: true });

  expect(screen.getByRole('button', { name: 'Reserve' })).toBeOnTheScreen();
});

it('shows no Reserve at a venue that has only reservations off', async () => {
  await openVenue('Ceneviz Kedisi', { reservation: false });

  expect(screen.queryByRole('button', { name: 'Reserve' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Menu' })).toBeOnTheScreen();
  expect(screen.getByText(/^Occupancy:/)).toBeOnTheScreen();
});

it('leaves no trace of the features that are off', async () => {
  await openVenue('Çapa ve Zeytin', { menu: false, reservation: false, occupancy: false });

  const featureWords = /reserv|menu|occupancy/i;
  expect(screen.queryAllByText(featureWords).map(({ props }) => props.children)).toEqual([]);
  expect(screen.queryAllByLabelText(featureWords)).toHaveLength(0);
});

it('shows a request for 4 people tomorrow at 19:00 as pending, and as confirmed once the push arrives', async () => {
  // Thursday in Istanbul, and still Wednesday on the phone in New York.
  await server.setClock('2027-01-07T05:00:00+03:00');
  expect(new Date('2027-01-07T05:00:00+03:00').getDate()).toBe(6);
  const user = await server.signIn();
  const staff = await server.signIn(TEST_LOGINS.restaurantStaff.email);
  await renderScreen(VENUE_PATH, { session: user.session, device: { hasDevServerPushes: true } });

  await press('Reserve');
  await press('Friday 8 January');
  await press('19:00');
  await press('More people');
  await press('More people');
  await press('Send request');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow, 19:00')).toBeOnTheScreen();
  const { items } = (await user.get('/reservations')).data;
  expect(items).toMatchObject([{ dateTime: '2027-01-08T16:00:00.000Z', partySize: 4, status: 'pending' }]);

  await staff.patch(`/staff/reservations/${items[0].id}`, { status: 'confirmed' });

  expect(await screen.findByText(/^Reservation confirmed/)).toBeOnTheScreen();
  await waitUntilGone('Pending');
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

it('shows a stored place in airplane mode, and answers Reserve with "No connection"', async () => {
  const device = await renderScreen(VENUE_PATH, { session: (await server.signIn()).session });
  await screen.findByRole('button', { name: 'Reserve' });

  setAirplaneMode(true);
  await restartApp(VENUE_PATH, device);
  expect(await screen.findByRole('heading', { name: 'Mavna Meyhanesi' })).toBeOnTheScreen();
  expect(screen.queryByText('No connection')).toBeNull();
  await press('Reserve');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('Reserve a table')).toBeNull();
});
