import { VOCABULARY_LABELS } from '@semt/domain';

import { getSamplePlaceId } from '../../seed/sample-place-id';
import { TEST_LOGINS } from '../../seed/test-logins';
import type { Scene, SceneContext, SceneServer } from '../scene';

const EXPLORER_EMAIL = TEST_LOGINS.explorer.email;
const NEW_EMAIL = TEST_LOGINS.newExplorer.email;
const DISLIKES_EMAIL = 'dislikes@semt.test';
const DISLIKED_PLACE_ID = getSamplePlaceId('mavna-meyhanesi');

/** The dev server has no Apple configuration. */
async function enableAppleSignIn({ page }: SceneContext): Promise<void> {
  const json = { isAppleSignInEnabled: true, supportEmail: 'destek@semt.test' };
  await page.route('**/auth/options', (route) => route.fulfill({ json }));
  await page.reload();
  await page.getByText('Continue with Apple').waitFor();
}

async function submitWrongCode({ page, texts }: SceneContext): Promise<void> {
  await page.getByLabel(texts.signIn.code.label).fill('K7MP 4XQ2');
  await page.getByRole('button', { name: texts.signIn.code.submit, exact: true }).click();
}

async function fillOnboarding({ page, texts, locale }: SceneContext): Promise<void> {
  await page.getByLabel(texts.onboarding.name.label, { exact: true }).fill('Defne');
  for (const tag of ['quiet', 'view', 'nature'] as const) {
    await page.getByRole('checkbox', { name: VOCABULARY_LABELS[locale].tag[tag] }).click();
  }
}

async function addDislikes(server: SceneServer, path: string): Promise<string> {
  const user = await server.signIn(DISLIKES_EMAIL);
  await user.put(`/me/disliked-places/${DISLIKED_PLACE_ID}`);
  await user.put(`/me/visited/${DISLIKED_PLACE_ID}`);
  for (const tag of ['tag:lively', 'category:bar', 'cuisine:seafood', 'area:Taksim']) {
    await user.put(`/me/disliked-tags/${tag}`);
  }
  return path;
}

export default [
  { name: 'sign-in', path: '/sign-in' },
  { name: 'sign-in-apple', path: '/sign-in', device: { appleSignIn: 'authorized' }, interact: enableAppleSignIn },
  { name: 'sign-in-code', path: '/auth/code?email=defne@example.com', interact: submitWrongCode },
  { name: 'sign-in-link-expired', path: '/auth/link?token=expired' },
  { name: 'sign-in-link-signed-in', path: '/auth/link?token=unused', email: EXPLORER_EMAIL },
  { name: 'onboarding', path: '/onboarding', email: NEW_EMAIL, interact: fillOnboarding },
  { name: 'home-new-account', path: '/', email: NEW_EMAIL },
  { name: 'profile', path: '/profile', email: EXPLORER_EMAIL },
  { name: 'profile-guest', path: '/profile' },
  { name: 'profile-edit', path: '/profile/edit', email: EXPLORER_EMAIL },
  { name: 'profile-favourites', path: '/profile/favourites', email: EXPLORER_EMAIL },
  { name: 'profile-visited-empty', path: '/profile/visited', email: NEW_EMAIL },
  { name: 'profile-dislikes', path: (server) => addDislikes(server, '/profile/dislikes'), email: DISLIKES_EMAIL },
  {
    name: 'profile-language',
    path: '/profile',
    interact: ({ page, texts }) => page.getByText(texts.profile.language.title, { exact: true }).click(),
  },
  { name: 'profile-about', path: '/profile/about' },
  {
    name: 'profile-sign-out',
    path: '/profile',
    email: EXPLORER_EMAIL,
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.profile.signOut.action }).click(),
  },
  { name: 'profile-delete', path: '/profile/delete', email: EXPLORER_EMAIL },
  {
    name: 'place-disliked',
    path: (server) => addDislikes(server, `/place/${DISLIKED_PLACE_ID}`),
    email: DISLIKES_EMAIL,
    interact: ({ page, texts }) => page.getByText(texts.profile.dislikes.active).scrollIntoViewIfNeeded(),
  },
] satisfies Scene[];
