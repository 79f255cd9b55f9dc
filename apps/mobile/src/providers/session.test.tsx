import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button, Text } from '@/components/ui';
import { useGuardedAction } from '@/hooks/use-guarded-action';
import { httpClient } from '@/lib/api/http-client';
import { useAllergenStore } from '@/store/allergen-store';
import { clearChat } from '@/store/conversation-store';
import { endSession, startSession, useSessionStore } from '@/store/session-store';

import { addPlace } from '../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../test/fake-api-server';
import { press, renderScreen, restartApp, setAirplaneMode, waitUntilGone } from '../../test/render-screen';

const api = serveFakeApi();

const OTHER_SESSION = { sessionToken: 'other-token', userId: 'other-user' };
const UNAUTHENTICATED_BODY = { error: { code: 'unauthenticated', message: 'The session has ended' } };

function SignInStub() {
  function signIn() {
    startSession(api.session);
    router.back();
  }
  return <Button label="Finish sign-in" onPress={signIn} />;
}

function GuardedScreen() {
  const [savedValues, setSavedValues] = useState([]);
  const saveValue = useGuardedAction('save', (value) => setSavedValues([...savedValues, value]));
  return (
    <>
      <Button label="Save" onPress={() => saveValue('tea')} />
      <Text>Saved: {savedValues.join() || 'nothing'}</Text>
    </>
  );
}

const extraRoutes = { 'sign-in': SignInStub, guarded: GuardedScreen };

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('stored session', () => {
  it('is sent as a bearer token after a restart', async () => {
    const device = await renderScreen('/explore');
    act(() => startSession(api.session));

    await restartApp('/', device);

    await screen.findByText('Nothing to suggest yet');
    expect(api.requests.findLast(({ path }) => path === '/home').headers.authorization).toBe('Bearer test-token');
  });

  it('is discarded after a reinstallation, which the keychain outlives', async () => {
    const device = await renderScreen('/', { session: api.session });
    await AsyncStorage.clear();

    await restartApp('/', device);

    expect(useSessionStore.getState().session).toBeNull();
  });
});

describe('end of a session', () => {
  it("removes the account's data from the screen", async () => {
    addPlace(api.data, { tags: ['quiet'] });
    await renderScreen('/', { session: api.session });
    await screen.findByText('For you');

    act(() => endSession());

    await screen.findByText('Popular in Istanbul');
    expect(screen.queryByText('For you')).toBeNull();
  });

  it("removes the account's token, cache and stores from the phone", async () => {
    const place = addPlace(api.data, { description: 'Visited in private' });
    const device = await renderScreen(`/place/${place.id}`, { session: api.session });
    act(() => void useAllergenStore.setState({ avoidedAllergens: ['peanut'] }));
    await waitFor(async () => expect(await readStoredText()).toContain('Visited in private'));
    await press('Back');

    act(() => endSession());

    await waitFor(async () => expect(await readStoredText()).not.toMatch(/Visited in private|peanut/));
    expect(await device.secureStorage.getItem('session.v1')).toBeNull();
  });

  it("withdraws an Undo that would restore the account's data", async () => {
    await renderScreen('/profile', { session: api.session });
    act(() => clearChat());
    await screen.findByText('Undo');

    act(() => endSession());

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('keeps the selected tab', async () => {
    await renderScreen('/', { session: api.session });
    await press('Explore', 'tab');

    act(() => endSession());

    expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
  });

  it('follows a 401, and opens sign-in', async () => {
    api.overrides.get('/places/:id', (_request, response) => response.status(401).json(UNAUTHENTICATED_BODY));

    await renderScreen('/place/any', { session: api.session, extraRoutes });

    expect(await screen.findByText('Finish sign-in')).toBeOnTheScreen();
    expect(screen.getByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
    expect(useSessionStore.getState().session).toBeNull();
  });

  it.each([200, 401])('keeps a reply with status %i that was in flight from the next account', async (status) => {
    api.overrides.get('/delayed', (_request, response) => response.status(status).json(UNAUTHENTICATED_BODY));
    startSession(api.session);

    const request = httpClient.get('/delayed');
    startSession(OTHER_SESSION);

    await expect(request).rejects.toMatchObject({ code: 'session_changed' });
    expect(useSessionStore.getState().session).toEqual(OTHER_SESSION);
  });
});

describe("a guest's link to an account screen", () => {
  it.each([
    '/codes',
    '/codes/any',
    '/onboarding',
    '/place/any/reserve',
    '/place/any/review',
    '/points',
    '/profile/blocked-users',
    '/profile/delete',
    '/profile/dislikes',
    '/profile/edit',
    '/profile/favourites',
    '/profile/notifications',
    '/profile/reviews',
    '/profile/visited',
    '/reservations',
    '/reservations/any',
    '/routes',
    '/routes/any',
    '/routes/draft',
    '/routes/plan',
  ])('offers sign-in at %s', async (route) => {
    await renderScreen(route);

    expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
  });
});

describe('guarded action', () => {
  it('runs at once for a signed-in user', async () => {
    await renderScreen('/guarded', { session: api.session, extraRoutes });

    await press('Save');

    expect(screen.getByText('Saved: tea')).toBeOnTheScreen();
  });

  it('runs once a guest has signed in', async () => {
    await renderScreen('/guarded', { extraRoutes });

    await press('Save');
    await press('Finish sign-in');

    expect(await screen.findByText('Saved: tea')).toBeOnTheScreen();
  });

  it('is dropped when the guest leaves sign-in, even if they sign in later', async () => {
    await renderScreen('/guarded', { extraRoutes });
    await press('Save');
    act(() => router.back());
    await waitUntilGone('Finish sign-in');

    act(() => startSession(api.session));

    expect(screen.getByText('Saved: nothing')).toBeOnTheScreen();
  });

  it('does not run for another place when its own screen failed to load after sign-in', async () => {
    const place = addPlace(api.data);
    addPlace(api.data, { name: 'Other place' });
    await renderScreen(`/place/${place.id}`, { extraRoutes });
    await press('Add to route');
    api.overrides.get(`/places/${place.id}`, (_request, response) => response.sendStatus(503));
    await press('Finish sign-in');
    await screen.findByText('Try again');
    await press('Back');

    await press(/Other place/);

    await screen.findByRole('heading', { name: 'Other place' });
    await press('Add to route');
    expect(await screen.findByText('View route')).toBeOnTheScreen();
  });

  it('shows "No connection" offline, before any sign-in prompt', async () => {
    await renderScreen('/guarded', { extraRoutes });
    setAirplaneMode(true);

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
    expect(screen.queryByText('Finish sign-in')).toBeNull();
  });
});
