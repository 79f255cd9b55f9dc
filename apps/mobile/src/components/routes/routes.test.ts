import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Share } from 'react-native';

import { NEW_DRAFT_ID, setRouteDraft } from '@/store/route-draft-store';

import { createStops } from '../../../../../dev/fake-api/features/assistant';
import { addPlace } from '../../../../../dev/fake-api/features/places';
import { addRoute } from '../../../../../dev/fake-api/features/routes';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, setAirplaneMode, typeText, waitUntilGone } from '../../../test/render-screen';

const api = serveFakeApi();

/** Returns a route on Friday 8 January, with 45 minutes at each place. */
function buildRoute(placeFields = [{ name: 'First' }, { name: 'Second' }]) {
  return { date: '2027-01-08', stops: createStops(placeFields.map((fields) => addPlace(api.data, fields))) };
}

async function openWithDraft(path, route, deviceOptions) {
  const device = await renderScreen(path, { session: api.session, device: deviceOptions });
  act(() => setRouteDraft(NEW_DRAFT_ID, route));
  return device;
}

function listStopNames() {
  return screen
    .getAllByLabelText(/^Options for/)
    .map(({ props }) => props.accessibilityLabel.replace('Options for ', ''));
}

describe('Add to route', () => {
  it('adds a sight from Place Detail', async () => {
    const { id } = addPlace(api.data, { name: 'Moda Parkı', category: 'park' });
    await renderScreen(`/place/${id}`, { session: api.session });

    await press('Add to route');
    await press('View route');

    expect(await screen.findByText('A route needs at least 2 stops')).toBeOnTheScreen();
    expect(listStopNames()).toEqual(['Moda Parkı']);
  });

  it('refuses a seventh stop', async () => {
    await openWithDraft(`/place/${addPlace(api.data).id}`, buildRoute(Array(6).fill({})));

    await press('Add to route');

    expect(await screen.findByText('A route can have up to 6 stops. Remove one first.')).toBeOnTheScreen();
  });
});

describe('Plan my day', () => {
  it('restores the draft that a new plan replaced', async () => {
    ['A', 'B', 'C'].forEach((name) => addPlace(api.data, { name }));
    await openWithDraft('/routes/plan', buildRoute());
    await press('Second');
    await press('Create route');
    await screen.findByRole('button', { name: 'Save route' });
    expect(listStopNames()).toEqual(['First', 'A', 'B']);

    await press('Undo');

    expect(listStopNames()).toEqual(['First', 'Second']);
  });

  it.each([
    ['route_area_unknown', {}, /^We don’t know that area/],
    ['route_places_closed', {}, /^Too few places are open then/],
    ['route_crosses_water', { placeName: 'Pera' }, /^Pera is across the water/],
    ['route_invalid', { cause: 'closed_on_day', day: 1, placeName: 'Pera' }, 'Pera: Closed on Monday'],
  ])('names the cause of %s', async (code, details, expectedText) => {
    const error = { code, message: code, details };
    api.overrides.post('/assistant/route', (_request, response) => response.status(422).json({ error }));
    await renderScreen('/routes/plan', { session: api.session });

    await press('Create route');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('blocks saving on a day when a stop is closed', async () => {
    const museum = { englishName: 'Pera Museum', hours: [{ day: 5, open: '09:00', close: '18:00' }] };
    await openWithDraft('/routes/draft', buildRoute([museum, {}]));

    await press(/Friday 8 January/);
    await press('Monday 11 January');
    await press('Done');

    expect(screen.getByText('Closed on Monday')).toBeOnTheScreen();
    expect(screen.getByText('Pera Museum: Closed on Monday')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  it('labels a water crossing and unknown hours, and lets both be saved', async () => {
    await openWithDraft('/routes/draft', buildRoute([{}, { landmass: 'Europe' }]));

    expect(await screen.findByText('Water crossing · allow 30 min')).toBeOnTheScreen();
    expect(screen.getAllByText('Hours unknown')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Save route' })).toBeEnabled();
  });

  it('saves a route on a phone without a map', async () => {
    await openWithDraft('/routes/draft', buildRoute(), { hasMap: false });

    await press('Save route');

    expect(await screen.findByText('Route saved')).toBeOnTheScreen();
  });

  it('undoes the removal of a stop', async () => {
    await openWithDraft('/routes/draft', buildRoute());
    await press('Options for First');
    await press('Remove');
    expect(listStopNames()).toEqual(['Second']);

    await press('Undo');

    expect(listStopNames()).toEqual(['First', 'Second']);
  });

  it('opens directions to a stop', async () => {
    await openWithDraft('/routes/draft', buildRoute());

    await press('Options for First');
    await press('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=40.9868,29.0262');
  });

  it('shares the times, names and links of the stops', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openWithDraft('/routes/draft', buildRoute());

    await press('Share');

    expect(share.mock.calls[0][0].message).toMatch(
      /^Friday 8 January\n\n10:00–10:45 First\nhttp\S+\/place\/\S+\n\n10:45–11:30 Second\n/,
    );
  });

  it('creates one route when a save with a lost response is repeated after a restart', async () => {
    api.dropNextResponse('/routes');
    const device = await openWithDraft('/routes/draft', buildRoute());
    await press('Save route');
    await screen.findByText('No connection');

    await restartApp('/routes/draft', device);
    await press('Save route');

    expect(await screen.findByRole('heading', { name: 'Saved route' })).toBeOnTheScreen();
    expect(api.data.routes).toHaveLength(1);
  });
});

describe('saved routes', () => {
  it('saves a moved stop, a longer stay and an added stop', async () => {
    const route = addRoute(api.data, buildRoute());
    addPlace(api.data, { name: 'Third' });
    await renderScreen(`/routes/${route.id}`, { session: api.session });

    await press('Options for Second');
    await press('Move up');
    await press('Longer stay');
    await press('Add a stop');
    await press(/Third/);
    await press('Save changes');

    await waitUntilGone('Save changes');
    expect(route.stops.map(({ place, start, minutes }) => [place.name, start, minutes])).toEqual([
      ['Second', '10:00', 60],
      ['First', '11:00', 45],
      ['Third', '11:45', 45],
    ]);
  });

  it('keeps the new draft while a saved route is edited', async () => {
    const { id } = addRoute(api.data, buildRoute());
    await openWithDraft(`/routes/${id}`, buildRoute([{ name: 'Drafted' }]));
    await press('Options for First');
    await press('Move down');

    act(() => router.navigate('/routes/draft'));

    await screen.findByText('Drafted');
    expect(listStopNames()).toEqual(['Drafted']);
  });

  it('opens a completed route offline', async () => {
    addRoute(api.data, { ...buildRoute(), isCompleted: true });
    const device = await renderScreen('/routes', { session: api.session });
    await screen.findByText('Completed');

    setAirplaneMode(true);
    await restartApp('/routes', device);
    await press(/Friday 8 January/);

    expect(await screen.findByRole('button', { name: 'Options for Second' })).toBeOnTheScreen();
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  it('deletes a route after confirmation', async () => {
    addRoute(api.data, buildRoute());
    await renderScreen('/routes', { session: api.session });
    await press(/Friday 8 January/);

    await press('Delete route');
    await screen.findByText('Delete this route?');
    await press('Delete route');

    expect(await screen.findByText('No saved routes yet')).toBeOnTheScreen();
    expect(api.data.routes).toEqual([]);
  });
});

it('renders no search result again until typing pauses', async () => {
  addPlace(api.data, { name: 'Third' });
  await openWithDraft('/routes/draft', buildRoute());
  await press('Add a stop');
  const resultProps = (await screen.findByText('Third')).props;

  await typeText('Search for a place', 'x');

  expect(screen.getByText('Third').props).toBe(resultProps);
  await waitUntilGone('Third');
});
