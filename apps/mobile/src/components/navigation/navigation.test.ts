import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { CelebrationHost } from '@/components/rewards/celebration-host';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, returnToForeground, setAirplaneMode, typeText } from '../../../test/render-screen';

// A component outside every screen, for the root error boundary.
jest.mock('@/components/rewards/celebration-host', () => ({ CelebrationHost: jest.fn(() => null) }));

const api = serveFakeApi();
let place;

beforeEach(() => {
  place = addPlace(api.data, { name: 'Limonluk' });
});

function throwRenderingError() {
  throw new Error('Rendering failed');
}

describe('the way to Home', () => {
  it('leads from a place that a link opened on a cold start', async () => {
    await renderScreen(`/place/${place.id}`);
    await screen.findByRole('heading', { name: 'Limonluk' });

    await act(async () => router.back());

    expect(await screen.findByText('Popular in Istanbul')).toBeOnTheScreen();
  });

  it('leads from an unknown link', async () => {
    await renderScreen('/unknown');

    await press('Go to Home');

    expect(await screen.findByText('Popular in Istanbul')).toBeOnTheScreen();
  });

  it('leads from a screen that has thrown in rendering', async () => {
    console.error.mockImplementation(() => undefined);
    await renderScreen('/broken', { extraRoutes: { broken: throwRenderingError } });
    await screen.findByText('Something went wrong');

    await press('Back');

    expect(await screen.findByText('Popular in Istanbul')).toBeOnTheScreen();
  });

  it('leads from an error outside every screen', async () => {
    console.error.mockImplementation(() => undefined);
    CelebrationHost.mockImplementation(throwRenderingError);
    await renderScreen('/');
    await screen.findByText('Something went wrong');
    CelebrationHost.mockImplementation(() => null);

    await press('Try again');

    expect(await screen.findByText('Popular in Istanbul')).toBeOnTheScreen();
  });
});

describe.each([
  ['a sheet', /Language/, 'Close'],
  ['a dialog', /Sign out/, 'Cancel'],
])('%s', (_description, rowName, closeLabel) => {
  async function openModal() {
    await renderScreen('/profile', { session: api.session });
    await press(rowName);
    return screen.findByLabelText(closeLabel);
  }

  it("closes with Android's back button", async () => {
    fireEvent(await openModal(), 'requestClose');

    expect(screen.queryByLabelText(closeLabel)).toBeNull();
  });

  it('does not cover a screen that a link opens', async () => {
    await openModal();

    await act(async () => router.navigate(`/place/${place.id}`));

    expect(screen.queryByLabelText(closeLabel, { includeHiddenElements: true })).toBeNull();
  });
});

describe('a screen reader', () => {
  const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

  it("speaks a field's error", async () => {
    await renderScreen('/sign-in');
    await typeText('E-mail', 'deniz');

    await press('Continue with e-mail');

    await waitFor(() => expect(listAnnouncements()).toEqual(['Enter an address like you@example.com.']));
  });

  it('speaks an error toast', async () => {
    await renderScreen(`/place/${place.id}`);
    await screen.findByRole('heading', { name: 'Limonluk' });
    setAirplaneMode(true);

    await press('Add to favourites');

    await waitFor(() => expect(listAnnouncements()).toEqual(['No connection']));
  });
});

it('reads the network state again on a return to the foreground', async () => {
  await renderScreen('/profile');

  returnToForeground();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
