import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PlaceCover } from '@/components/places/place-cover';
import { useFavouritesQueueStore } from '@/store/favourites-queue-store';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, returnToForeground, setAirplaneMode } from '../../../test/render-screen';

// Each render of a row renders its cover once.
jest.mock('@/components/places/place-cover', () => ({ PlaceCover: jest.fn(() => null) }));

const api = serveFakeApi();

function listWriteMethods() {
  return api.requests.filter(({ path }) => path.startsWith('/me/favourites/')).map(({ method }) => method);
}

async function waitUntilSynced() {
  await waitFor(() => expect(useFavouritesQueueStore.getState().changes).toEqual([]));
}

async function renderPlace() {
  const place = addPlace(api.data, { name: 'Limonluk' });
  const device = await renderScreen(`/place/${place.id}`, { session: api.session });
  await screen.findByText('Limonluk');
  return { place, device };
}

it('renders no row again when a heart is toggled', async () => {
  const places = ['Limonluk', 'Mavna', 'Pera'].map((name) => addPlace(api.data, { name }));
  api.data.user.visitedPlaceIds = places.map(({ id }) => id);
  await renderScreen('/profile/visited', { session: api.session, device: { location: { permission: 'denied' } } });
  await screen.findByText('Pera');
  await screen.findByText('Popular in Istanbul', { includeHiddenElements: true });
  PlaceCover.mockClear();

  await press('Add to favourites');
  await waitUntilSynced();

  expect(screen.getAllByRole('button', { name: 'Remove from favourites' })).toHaveLength(1);
  expect(api.data.user.favouritePlaceIds).toEqual([places[2].id]);
  expect(PlaceCover).not.toHaveBeenCalled();
});

it('refreshes Home on the return to it after a change', async () => {
  const { place } = await renderPlace();
  await screen.findByText('Popular in Istanbul', { includeHiddenElements: true });
  await press('Add to favourites');
  await waitUntilSynced();
  place.tags = ['quiet'];

  await press('Back');

  expect(await screen.findByText('For you')).toBeOnTheScreen();
});

it('syncs a favourite once that was set, cleared and set again offline', async () => {
  const { place } = await renderPlace();
  setAirplaneMode(true);

  await press('Add to favourites');
  await press('Remove from favourites');
  await press('Add to favourites');
  setAirplaneMode(false);

  await waitUntilSynced();
  expect(listWriteMethods()).toEqual(['PUT']);
  expect(api.data.user.favouritePlaceIds).toEqual([place.id]);
});

it('lists stored and queued favourites after a restart offline, and syncs later', async () => {
  api.data.user.favouritePlaceIds = [addPlace(api.data, { name: 'Mavna' }).id];
  const { device } = await renderPlace();
  act(() => router.navigate('/profile/favourites'));
  await screen.findByText('Mavna');
  await press('Back');
  setAirplaneMode(true);
  await press('Add to favourites');

  await restartApp('/profile/favourites', device);

  await screen.findByText('Mavna');
  expect(screen.getByText('Limonluk')).toBeOnTheScreen();
  expect(screen.getByText('1 change will sync once you’re connected.')).toBeOnTheScreen();
  setAirplaneMode(false);
  await waitUntilSynced();
  expect(api.data.user.favouritePlaceIds).toHaveLength(2);
});

it('stores every page of the list without the list being opened', async () => {
  api.data.user.favouritePlaceIds = Array.from(
    { length: 45 },
    (_, index) => addPlace(api.data, { name: `Favourite ${index + 1}` }).id,
  );

  await renderScreen('/profile/about', { session: api.session });

  await waitFor(async () => {
    const listKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('user-places'));
    expect((await AsyncStorage.getItem(listKey)).match(/Favourite \d+/g)).toHaveLength(45);
  });
});

it('syncs every queued place in order', async () => {
  const places = ['Limonluk', 'Mavna'].map((name) => addPlace(api.data, { name }));
  api.data.user.visitedPlaceIds = places.map(({ id }) => id);
  await renderScreen('/profile/visited', { session: api.session });
  await screen.findByText('Mavna');
  setAirplaneMode(true);

  await press('Add to favourites');
  await press('Add to favourites');
  setAirplaneMode(false);

  await waitUntilSynced();
  expect(api.data.user.favouritePlaceIds).toEqual([places[0].id, places[1].id]);
});

it('sends a change made during a request only after that request', async () => {
  let resumeRequest;
  api.overrides.put('/me/favourites/:id', (_request, _response, next) => void (resumeRequest = next));
  await renderPlace();
  await press('Add to favourites');
  await waitFor(() => expect(resumeRequest).toBeDefined());

  await press('Remove from favourites');
  resumeRequest();

  await waitUntilSynced();
  expect(listWriteMethods()).toEqual(['PUT', 'DELETE']);
  expect(api.data.user.favouritePlaceIds).toEqual([]);
});

it('drops a change that the server refuses, and says so', async () => {
  await renderPlace();
  api.data.places = [];

  await press('Add to favourites');

  await waitUntilSynced();
  expect(screen.getByText('Your favourites couldn’t be updated for Limonluk.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

it('keeps a change after a server error, and sends it again', async () => {
  const body = { error: { code: 'internal_error', message: 'The database is down' } };
  api.overrides.put('/me/favourites/:id', (_request, response, next) =>
    listWriteMethods().length === 1 ? response.status(500).json(body) : next(),
  );
  const { place } = await renderPlace();

  await press('Add to favourites');

  await waitFor(() => {
    returnToForeground();
    expect(api.data.user.favouritePlaceIds).toEqual([place.id]);
  });
  expect(listWriteMethods()).toEqual(['PUT', 'PUT']);
});

it('shows a stored place and its heart after two restarts while the server drops every connection', async () => {
  const { place, device } = await renderPlace();
  await press('Add to favourites');
  await waitUntilSynced();
  api.overrides.use((request) => request.socket.destroy());

  await restartApp(`/place/${place.id}`, device);
  await screen.findByText(/Last updated/);
  await restartApp(`/place/${place.id}`, device);

  expect(await screen.findByText('Limonluk')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});
