import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { Linking } from 'react-native';

import { PlaceRating } from '@/components/places/place-rating';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, setAirplaneMode, typeText, waitUntilGone } from '../../../test/render-screen';

// Each row renders one, so its call count is the number of row renders.
jest.mock('@/components/places/place-rating', () => ({ PlaceRating: jest.fn(() => null) }));

const api = serveFakeApi();

const BERLIN = { lat: 52.52, lng: 13.405 };
const BALAT = { lat: 41.0292, lng: 28.9489 };

beforeEach(() => {
  addPlace(api.data, { name: 'Moda Kahvesi', neighbourhood: 'Moda', amenities: ['wifi', 'pets'] });
  addPlace(api.data, { name: 'Balat Sofrası', category: 'restaurant', district: 'Fatih', ...BALAT });
});

async function renderExplore(device) {
  await renderScreen('/explore', { device });
  await screen.findByText('Moda Kahvesi');
}

function listPlaceQueries() {
  return api.listRequests('/places').map(({ query }) => ({ ...query }));
}

function scrollToEnd() {
  act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());
}

describe('list', () => {
  it("shows a place's category, area, distance and unknown hours", async () => {
    await renderExplore();

    expect(screen.getByRole('button', { name: /Moda Kahvesi/ })).toHaveTextContent(
      /Café · Moda, Kadıköy.*260 m.*Hours unknown/,
    );
  });

  it('loads the next page at its end', async () => {
    Array.from({ length: 19 }, () => addPlace(api.data));
    await renderExplore();

    scrollToEnd();

    expect(await screen.findByText('Balat Sofrası')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    api.overrides.get(
      '/places',
      jest
        .fn((_request, _response, next) => next())
        .mockImplementationOnce((_request, response) => response.sendStatus(502)),
    );
    await renderScreen('/explore');
    await screen.findByText('Semt can’t be reached right now. Please try again shortly.');

    await press('Try again');

    expect(await screen.findByText('Moda Kahvesi')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('sends one request, and renders no row, while the user types', async () => {
    await renderExplore();
    const searchField = screen.getByLabelText('Search');
    PlaceRating.mockClear();

    ['b', 'ba', 'bal'].forEach((text) => fireEvent.changeText(searchField, text));

    expect(PlaceRating).toHaveBeenCalledTimes(0);
    await waitUntilGone('Moda Kahvesi');
    await screen.findByText('Balat Sofrası');
    expect(listPlaceQueries().map(({ q }) => q)).toEqual([undefined, 'bal']);
  });

  it('sends reserved characters as text', async () => {
    await renderExplore();

    await typeText('Search', ' çay & simit+%100? ');

    await screen.findByText('No places found');
    expect(listPlaceQueries().at(-1).q).toBe('çay & simit+%100?');
  });

  it('starts over from the empty state', async () => {
    await renderExplore();
    await typeText('Search', 'nowhere');

    await press('Start over');

    expect(await screen.findByText('Moda Kahvesi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });

  it('says "No connection" offline', async () => {
    await renderExplore();
    setAirplaneMode(true);

    await typeText('Search', 'balat');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('opens on the category that was pressed on Home', async () => {
    await renderScreen('/');

    await press(/^Restaurant$/);

    expect(await screen.findByRole('button', { name: 'Restaurant', selected: true })).toBeOnTheScreen();
    expect(await screen.findByText('Balat Sofrası')).toBeOnTheScreen();
    expect(screen.queryByText('Moda Kahvesi')).toBeNull();
  });

  it('opens on the venues that take reservations from Home', async () => {
    addPlace(api.data, { name: 'Mavna', features: { menu: false, reservation: true, occupancy: false } });
    await renderScreen('/');

    await press('Reserve a table');

    await screen.findByRole('button', { name: 'Filters (1)' });
    expect(await screen.findByText('Mavna')).toBeOnTheScreen();
    expect(screen.queryByText('Balat Sofrası')).toBeNull();
  });

  it('sends and counts each chosen filter', async () => {
    await renderExplore();

    for (const name of ['Filters', 'Wi-Fi', 'Pets welcome', '1 km', 'Open now', 'Not crowded', 'Show results']) {
      await press(name);
    }

    await screen.findByText('No places found');
    expect(screen.getByRole('button', { name: 'Filters (5)' })).toBeOnTheScreen();
    expect(listPlaceQueries()).toContainEqual({
      amenities: 'wifi,pets',
      maxDistanceMeters: '1000',
      openNow: 'true',
      maxOccupancy: 'moderate',
      lat: '40.9845',
      lng: '29.0262',
    });
  });

  it('says that places with an unknown value are hidden', async () => {
    await renderExplore();

    for (const name of ['Filters', 'Open now', 'Wi-Fi', 'Show results']) {
      await press(name);
    }

    expect(screen.getByText('Places with no information on hours or amenities aren’t shown.')).toBeOnTheScreen();
  });

  it('shows every place again after Clear', async () => {
    await renderExplore();
    await press('Filters');
    await press('Wi-Fi');
    await waitUntilGone('Balat Sofrası');

    await press('Clear');

    expect(await screen.findByText('Balat Sofrası')).toBeOnTheScreen();
  });
});

describe('location off', () => {
  it.each([
    [{ permission: 'prompt' }, /Sorted by rating. Location is off/],
    [{ position: null }, /Sorted by rating. Your location couldn’t be found/],
    [{ position: BERLIN }, /Sorted by rating. You’re away from Istanbul/],
  ])('sends no position and shows a banner for %j', async (location, expectedText) => {
    await renderExplore({ location });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listPlaceQueries()).toEqual([{}]);
  });

  it('leads to Settings once the system no longer asks', async () => {
    await renderExplore({ location: { permission: 'prompt', promptAnswer: 'denied' } });

    await press('Turn on');
    await press('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('map', () => {
  it('shows a card for the selected pin', async () => {
    await renderExplore();
    await press('Map');
    expect(screen.queryByText('Restaurant · Fatih')).toBeNull();

    await press('Balat Sofrası');

    expect(screen.getByText('Restaurant · Fatih')).toBeOnTheScreen();
  });

  it('searches the area that the user moved to', async () => {
    await renderExplore();
    await press('Map');
    fireEvent(screen.getByTestId('map'), 'regionChange', { ...BALAT, latDelta: 0.01, lngDelta: 0.01 });

    await press('Search this area');

    expect(await screen.findByLabelText('Balat Sofrası')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Moda Kahvesi')).toBeNull();
  });

  it('is not offered by a build without a map key', async () => {
    await renderExplore({ hasMap: false });

    expect(screen.queryByText('Map')).toBeNull();
  });
});
