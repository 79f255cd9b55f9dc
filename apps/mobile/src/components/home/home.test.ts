import { screen, waitFor } from '@testing-library/react-native';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, returnToForeground, setAirplaneMode } from '../../../test/render-screen';

const api = serveFakeApi();

const WITHOUT_LOCATION = { device: { location: { permission: 'prompt' } } };

beforeEach(() => {
  addPlace(api.data, { name: 'Ayasofya', englishName: 'Hagia Sophia', category: 'historic', tags: ['view'] });
});

it('shows a guest popular places and hides the empty carousels', async () => {
  await renderScreen('/', WITHOUT_LOCATION);

  expect(await screen.findByText('Hagia Sophia')).toBeOnTheScreen();
  expect(screen.queryByText(/For you|Nearby now/)).toBeNull();
});

it('gives the reason for a recommendation', async () => {
  await renderScreen('/', { session: api.session, ...WITHOUT_LOCATION });

  expect(await screen.findByText('For you')).toBeOnTheScreen();
  expect(screen.getByText('Great view')).toBeOnTheScreen();
});

it("greets in the phone's language, by the server's time in Istanbul", async () => {
  api.data.clock.setTime(new Date('2027-03-01T05:00:00Z'));

  await renderScreen('/', { phoneLanguage: 'tr', ...WITHOUT_LOCATION });

  expect(await screen.findByText('Ayasofya')).toBeOnTheScreen();
  expect(screen.getByText('Günaydın')).toBeOnTheScreen();
});

it("requests Home once, in the app's language", async () => {
  await renderScreen('/', { phoneLanguage: 'tr' });
  await screen.findByText('Şu an yakınında');

  const homeRequests = api.requests.filter(({ path }) => path === '/home');
  expect(homeRequests.map(({ headers }) => headers['accept-language'])).toEqual(['tr']);
});

it('asks for the location only after explaining it, then shows nearby places', async () => {
  const { location } = await renderScreen('/', WITHOUT_LOCATION);
  await screen.findByText('See what’s around you');
  expect(location.script.permission).toBe('prompt');

  await press('Use my location');

  expect(await screen.findByText('Nearby now')).toBeOnTheScreen();
});

it('shows nearby places on return from granting the permission in Settings', async () => {
  const { location } = await renderScreen('/', { device: { location: { permission: 'denied' } } });
  await screen.findByText('Hagia Sophia');

  location.script.permission = 'approximate';
  returnToForeground();

  expect(await screen.findByText('Nearby now')).toBeOnTheScreen();
});

it('shows the stored Home while the server has not answered', async () => {
  const device = await renderScreen('/', WITHOUT_LOCATION);
  await screen.findByText('Hagia Sophia');
  api.overrides.use(() => undefined);

  await restartApp('/', device);

  expect(await screen.findByText('Hagia Sophia')).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

it('shows the stored Home and points before any response or position', async () => {
  const device = await renderScreen('/', { session: api.session });
  await screen.findByText('For you');
  await screen.findByText('Bronze');
  api.overrides.use(() => undefined);
  jest.spyOn(device.location, 'getCurrentPosition').mockReturnValue(new Promise(() => undefined));

  await restartApp('/', device);

  expect(await screen.findByText('For you')).toBeOnTheScreen();
  expect(await screen.findByText('Bronze')).toBeOnTheScreen();
});

it('awaits only /home on a first launch', async () => {
  api.overrides.use(({ path }, _response, next) => path === '/home' && next());

  await renderScreen('/', { session: api.session });

  expect(await screen.findByText('For you')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.requests.map(({ path }) => path).sort()).toEqual([
      '/codes',
      '/home',
      '/me',
      '/me/favourites',
      '/me/rewards',
      '/reservations',
      '/routes',
    ]),
  );
});

it("sends one request for a guest's first launch", async () => {
  await renderScreen('/');
  await screen.findByText('Nearby now');

  expect(api.requests.map(({ path }) => path)).toEqual(['/home']);
});

it('shows the error state for a reply that fails validation', async () => {
  api.overrides.get('/home', (_request, response) => response.json({ popularPlaces: [{ name: 'Incomplete' }] }));

  await renderScreen('/');

  expect(await screen.findByText('Suggestions couldn’t be loaded')).toBeOnTheScreen();
});

it('loads by itself when the connection returns', async () => {
  setAirplaneMode(true);
  await renderScreen('/', WITHOUT_LOCATION);
  await screen.findByText('No connection');

  setAirplaneMode(false);

  expect(await screen.findByText('Hagia Sophia')).toBeOnTheScreen();
});
