import { screen } from '@testing-library/react-native';

import { press, renderScreen, typeText } from '../../../apps/mobile/test/render-screen';
import { getSamplePlaceId } from '../../../dev/seed/sample-place-id';
import { TEST_LOGINS } from '../../../dev/seed/test-logins';
import { server } from '../dev-server';

const PLACE_ID = getSamplePlaceId(TEST_LOGINS.cafeStaff.placeSlug);
const LATITUDE_OF_100_METERS = 0.000899;

/** Opens the editor from Place Detail as a new user, and fills it in. */
async function writeDraft(text: string, device = {}) {
  const user = await server.signIn();
  await renderScreen(`/place/${PLACE_ID}?tab=reviews`, { session: user.session, device });
  await press('Write a review');
  await press('5 stars', 'radio');
  await typeText('Your experience', text);
  return user;
}

async function postDraft() {
  await press('Post review');
  await screen.findByText('Your review is published. Thank you!');
}

async function listItems(user, path: string) {
  return (await user.get(path)).data.items;
}

it('verifies a review within 8 s and adds 30 points, 100 m from the place after a first reading of 200 m accuracy', async () => {
  const { lat, lng } = (await server.guest.get(`/places/${PLACE_ID}`)).data;
  const position = { lat: lat + LATITUDE_OF_100_METERS, lng };
  const readings = [{ accuracyMeters: 200 }, { accuracyMeters: 40, delayMs: 3000 }];
  const user = await writeDraft('Bahçesi çok güzel, sık sık geliyoruz.', { location: { position, readings } });
  await postDraft();
  expect(await listItems(user, '/me/point-transactions')).toMatchObject([{ type: 'review', amount: 20 }]);

  await press('Verify I’m here');

  expect(await screen.findByText('Verified: +30 added', {}, { timeout: 8000 })).toBeOnTheScreen();
  expect(screen.getByText('Verified visit')).toBeOnTheScreen();
  expect(await listItems(user, '/me/reviews')).toMatchObject([{ verified: true }]);
  expect(await listItems(user, '/me/point-transactions')).toMatchObject([
    { type: 'verifiedBonus', amount: 30 },
    { type: 'review', amount: 20 },
  ]);
});

it('saves a review unverified with 20 points only when the location permission is denied', async () => {
  const user = await writeDraft('Good filter coffee and a calm garden.', {
    location: { permission: 'prompt', promptAnswer: 'denied' },
  });
  await press('Verify I’m here');
  await press('Continue');
  await screen.findByText(/^Location access is off/);

  await postDraft();

  expect(screen.queryByText('Verified visit')).toBeNull();
  expect(await listItems(user, '/me/reviews')).toMatchObject([{ status: 'visible', verified: false }]);
  expect(await listItems(user, '/me/point-transactions')).toMatchObject([{ type: 'review', amount: 20 }]);
});

it('keeps the draft when a file is no image, and lists the review with its photo on Place Detail', async () => {
  const text = 'The lemon cake alone is worth the ferry.';
  await writeDraft(text, { photoPicker: { fileTypes: ['png', 'txt'] } });
  await press('Library');
  await screen.findByLabelText('Remove photo 2');
  await press('Post review');
  await screen.findByText(/^That photo couldn’t be read/);

  await press('Remove photo 2');
  await postDraft();
  await press('Done');

  expect(await screen.findByRole('tab', { name: 'Reviews' })).toBeOnTheScreen();
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});
