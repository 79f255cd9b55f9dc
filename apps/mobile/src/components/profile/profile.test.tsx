import { screen, waitFor } from '@testing-library/react-native';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, setAirplaneMode, typeText, waitUntilGone } from '../../../test/render-screen';

const api = serveFakeApi();

function listDeletedPaths() {
  return api.requests.filter(({ method }) => method === 'DELETE').map(({ originalUrl }) => originalUrl);
}

it.each(['/profile', '/profile/favourites'])('invites a guest at %s to sign in', async (route) => {
  await renderScreen(route);

  await press('Sign in');
  await press('Browse as a guest');

  expect(await screen.findByRole('heading', { name: 'Make Istanbul yours' })).toBeOnTheScreen();
});

it('shows the error state for a profile that fails validation, and still offers sign-out', async () => {
  api.data.user.tasteTags = null;

  await renderScreen('/profile', { session: api.session });

  expect(await screen.findByText('Your profile couldn’t be loaded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('credits the data sources and gives the support address', async () => {
  await renderScreen('/profile');

  await press('About Semt');

  expect(await screen.findByText('destek@semt.test')).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

describe('editing', () => {
  it('shows the saved name and tastes', async () => {
    await renderScreen('/profile', { session: api.session });
    await press('Edit profile');

    await typeText('Your name', ' Defne ');
    await press('Quiet', 'checkbox');
    await press('Save');

    expect(await screen.findByText('Defne')).toBeOnTheScreen();
    expect(screen.getByText('Great view, Artsy')).toBeOnTheScreen();
  });

  it('refuses a name of 81 characters', async () => {
    await renderScreen('/profile/edit', { session: api.session });

    await typeText('Your name', 'a'.repeat(81));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 80 characters.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before a typed name is discarded', async () => {
    await renderScreen('/profile/edit', { session: api.session });
    await typeText('Your name', 'Defne');

    await press('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

it.each([false, true])("changes the language and the account's locale, with isOffline=%s", async (isOffline) => {
  await renderScreen('/profile', { session: api.session });
  await screen.findByText('Deniz');
  setAirplaneMode(isOffline);

  await press(/Language/);
  await press('Türkçe', 'radio');

  await screen.findByRole('heading', { name: 'Profil' });
  setAirplaneMode(false);
  await waitFor(() => expect(api.data.user.locale).toBe('tr'));
});

describe('visits and dislikes', () => {
  it('removes a place from the visited list once it is unmarked', async () => {
    api.data.user.visitedPlaceIds = [addPlace(api.data, { name: 'Limonluk' }).id];
    await renderScreen('/profile/visited', { session: api.session });
    await press(/Limonluk/);
    await screen.findByRole('button', { name: 'Been here', selected: true });

    await press('Been here');
    await press('Back');

    expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
  });

  it('undoes "Not for me"', async () => {
    const place = addPlace(api.data);
    await renderScreen(`/place/${place.id}`, { session: api.session });
    await press('Not for me');
    await screen.findByText(/You said this place isn’t for you/);
    expect(api.data.user.dislikedPlaceIds).toEqual([place.id]);

    await press('Undo');

    await waitUntilGone(/You said this place isn’t for you/);
    expect(api.data.user.dislikedPlaceIds).toEqual([]);
  });

  it.each(['Been here', 'Not for me'])('answers "%s" with "No connection" offline', async (label) => {
    await renderScreen(`/place/${addPlace(api.data).id}`, { session: api.session });
    await screen.findByText(label);
    setAirplaneMode(true);

    await press(label);

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  });

  it('removes a disliked place and a disliked tag', async () => {
    api.data.user.dislikedPlaceIds = [addPlace(api.data, { name: 'Mavna' }).id];
    api.data.user.dislikedTags = ['tag:lively', 'area:19 Mayıs'];
    await renderScreen('/profile/dislikes', { session: api.session });

    await press('Suggest again: Mavna');
    await press('Suggest again: 19 Mayıs');

    await waitUntilGone(/Mavna|19 Mayıs/);
    expect(screen.getByText('Lively')).toBeOnTheScreen();
    expect(api.data.user).toMatchObject({ dislikedPlaceIds: [], dislikedTags: ['tag:lively'] });
  });
});

describe('leaving', () => {
  it('signs out on the phone and on the server', async () => {
    await renderScreen('/profile', { session: api.session });

    await press('Sign out');
    await press('Sign out');

    await screen.findByRole('heading', { name: 'Make Istanbul yours' });
    await waitFor(() => expect(listDeletedPaths()).toEqual(['/auth/session']));
  });

  it('deletes the account only after listing the losses and a confirmation', async () => {
    await renderScreen('/profile', { session: api.session });
    await press('Delete account');
    await screen.findByText('Your points, level, streak and badges');
    await press('Delete my account');
    expect(listDeletedPaths()).toEqual([]);

    await press('Delete for good');

    await screen.findByRole('heading', { name: 'Profile' });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(listDeletedPaths()).toEqual(['/me']);
  });

  it('stays signed in when the deletion fails', async () => {
    api.overrides.delete('/me', (_request, response) => response.sendStatus(502));
    await renderScreen('/profile/delete', { session: api.session });

    await press('Delete my account');
    await press('Delete for good');

    await screen.findByText(/Semt can’t be reached right now/);
    expect(await screen.findByRole('button', { name: 'Keep my account' })).toBeOnTheScreen();
  });
});
