import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { press, renderScreen, setAirplaneMode, typeText } from '../../../apps/mobile/test/render-screen';
import { getSamplePlaceId } from '../../../dev/seed/sample-place-id';
import { server } from '../dev-server';

const PLACE_ID = getSamplePlaceId('mavna-meyhanesi');

async function readMail(email) {
  const { data } = await server.guest.get('/dev/mail', { params: { to: email } });
  return data.items[0].text;
}

async function signInWithCode(email) {
  await typeText('E-mail', email);
  await press('Continue with e-mail');
  await screen.findByText('Check your mail');
  await typeText('Sign-in code', /\s([2-9A-Z]{4} ?[2-9A-Z]{4})$/m.exec(await readMail(email))[1]);
  await press('Sign in');
}

it('leads from a mailed link to a Home with popular places and the onboarding prompt', async () => {
  await server.guest.post('/auth/magic-link', { email: 'first-link@semt.test' });
  const [linkPath] = /\/auth\/link\?\S+/.exec(await readMail('first-link@semt.test'));
  await renderScreen(linkPath);

  await press('Skip');

  expect(await screen.findByRole('heading', { name: 'Popular in Istanbul' })).toBeOnTheScreen();
  expect(screen.getByText('Tell us what you like')).toBeOnTheScreen();
});

it("saves a guest's favourite after sign-in and onboarding, and recommends by the chosen tastes", async () => {
  await renderScreen(`/place/${PLACE_ID}`);
  await press('Add to favourites');
  await signInWithCode('defne@semt.test');
  for (const label of ['Quiet', 'Artsy', 'Close to nature']) {
    await press(label, 'checkbox');
  }

  await press('Start exploring');

  await screen.findByRole('button', { name: 'Remove from favourites' });
  const user = await server.signIn('defne@semt.test');
  await waitFor(async () => expect((await user.get('/me')).data.favouritePlaceIds).toEqual([PLACE_ID]));
  await press('Back');
  expect(await screen.findByRole('heading', { name: 'For you' })).toBeOnTheScreen();
});

it("gives the next account none of the previous account's saved or queued favourites", async () => {
  const firstUser = await server.signIn();
  await firstUser.put(`/me/favourites/${getSamplePlaceId('ayasofya')}`);
  await renderScreen(`/place/${PLACE_ID}`, { session: firstUser.session });
  await screen.findByText('Mavna Meyhanesi');
  setAirplaneMode(true);
  await press('Add to favourites');
  act(() => router.dismissTo('/profile'));
  await press('Sign out');
  await screen.findByText(/1 change to your favourites hasn’t synced yet/);
  await press('Sign out');
  setAirplaneMode(false);

  await press('Sign in');
  await signInWithCode('second@semt.test');
  await press('Skip');
  await press('Favourites');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  const secondUser = await server.signIn('second@semt.test');
  expect((await secondUser.get('/me')).data.favouritePlaceIds).toEqual([]);
});
