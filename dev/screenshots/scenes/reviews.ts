import path from 'node:path';

import type { Page, Review, ReviewEligibility } from '@semt/domain';
import sharp from 'sharp';

import type { LocationScript } from '../../fake-device/fake-location-service';
import { getSamplePlaceId } from '../../seed/sample-place-id';
import { TEST_LOGINS } from '../../seed/test-logins';
import type { SignedInClient } from '../../server/dev-client';
import { pressButton, type Scene, type SceneContext, type SceneServer } from '../scene';

const PLACE_ID = getSamplePlaceId(TEST_LOGINS.cafeStaff.placeSlug);
const TAB_PATH = `/place/${PLACE_ID}?tab=reviews`;
const EDITOR_PATH = `/place/${PLACE_ID}/review`;
const { email } = TEST_LOGINS.explorer;
const AUTHOR_EMAIL = 'author@semt.test';
const PENDING_AUTHOR_EMAIL = 'pending-author@semt.test';
const GESTURE_SETTLE_TIME_MS = 1000;
const REVIEW_TEXT = 'Bahçesi sessiz, filtre kahvesi çok iyi. Hafta içi sabahları çalışmak için birebir.';

async function uploadIllustration(user: SignedInClient, fileName: string): Promise<string> {
  const image = await sharp(path.join(import.meta.dirname, '../../seed/illustrations', fileName))
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(image)]));
  const { data } = await user.post('/photos', form);
  return data.id;
}

/** Posts a verified review with photos, unless an earlier scene has. */
async function postSampleReview(server: SceneServer, authorEmail: string, text: string): Promise<void> {
  const author = await server.signIn(authorEmail);
  const { data: eligibility } = await author.get<ReviewEligibility>(`/places/${PLACE_ID}/review-eligibility`);
  if (eligibility.nextReviewAt) {
    return;
  }
  const { data: place } = await author.get(`/places/${PLACE_ID}`);
  const photoIds = await Promise.all(
    ['coffee-table.svg', 'reading-room.svg'].map((fileName) => uploadIllustration(author, fileName)),
  );
  await author.patch('/me', { displayName: 'İpek Aydın' });
  await author.post(`/places/${PLACE_ID}/verifications`, { lat: place.lat, lng: place.lng, accuracyMeters: 10 });
  await author.post(`/places/${PLACE_ID}/reviews`, { stars: 4, text, photoIds, tags: ['quiet', 'work_friendly'] });
}

function createPathWithReview(route: string, authorEmail = AUTHOR_EMAIL, text = REVIEW_TEXT): Scene['path'] {
  return (server) => postSampleReview(server, authorEmail, text).then(() => route);
}

async function blockAuthors(server: SceneServer): Promise<string> {
  const user = await server.signIn(TEST_LOGINS.operator.email);
  const { data } = await user.get<Page<Review>>(`/places/${PLACE_ID}/reviews`);
  await Promise.all(data.items.map(({ userId }) => user.put(`/me/blocked-users/${userId}`)));
  return '/profile/blocked-users';
}

async function fillForm(context: SceneContext): Promise<void> {
  const { page, texts } = context;
  await page.getByRole('radio').nth(3).click();
  await page.getByLabel(texts.reviewEditor.text.label).fill(REVIEW_TEXT);
  await pressButton(context, texts.reviewEditor.photos.library);
}

async function scrollToReviews({ page }: SceneContext): Promise<void> {
  await page.getByRole('progressbar').last().waitFor();
  await page
    .getByRole('tablist')
    .last()
    .evaluate((tabs) => tabs.scrollIntoView({ block: 'center' }));
  await page.getByRole('tablist').last().hover();
  await page.mouse.wheel(0, 280);
}

async function swipeAndZoom(context: SceneContext): Promise<void> {
  const { page } = context;
  await pressButton(context, /^Limonluk/);
  await page.waitForTimeout(GESTURE_SETTLE_TIME_MS);
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(10, 400, { steps: 10 });
  await page.mouse.up();
  await page.waitForTimeout(GESTURE_SETTLE_TIME_MS);
  await page.mouse.dblclick(180, 400);
}

function createVerificationScene(state: string, location: Partial<LocationScript>): Scene {
  return {
    name: `verification-${state}`,
    path: EDITOR_PATH,
    email,
    device: { location },
    async interact(context) {
      await context.page.getByText(context.texts.reviewEditor.tags.hint).scrollIntoViewIfNeeded();
      await pressButton(context, context.texts.verification.offer.action);
    },
  };
}

function createActionScene(action: 'report' | 'block'): Scene {
  return {
    name: `review-${action}`,
    path: TAB_PATH,
    email,
    async interact(context) {
      await scrollToReviews(context);
      await pressButton(context, context.texts.reviews.menu.title);
      await pressButton(context, context.texts.reviews[action].title);
    },
  };
}

export default [
  { name: 'reviews-tab', path: createPathWithReview(TAB_PATH), email, interact: scrollToReviews },
  { name: 'reviews-tab-empty', path: `/place/${getSamplePlaceId('ayasofya')}?tab=reviews` },
  createActionScene('report'),
  createActionScene('block'),
  { name: 'photo-viewer', path: `/place/${PLACE_ID}`, interact: (context) => pressButton(context, /^Limonluk/) },
  { name: 'photo-viewer-zoomed', path: `/place/${PLACE_ID}`, interact: swipeAndZoom },
  { name: 'review-editor', path: EDITOR_PATH, email, interact: fillForm },
  {
    name: 'review-editor-invalid',
    path: EDITOR_PATH,
    email,
    interact: (context) => pressButton(context, context.texts.reviewEditor.post),
  },
  {
    name: 'review-editor-rejected-photo',
    path: EDITOR_PATH,
    email,
    device: { photoPicker: { fileTypes: ['txt', 'png'] } },
    async interact(context) {
      await fillForm(context);
      await pressButton(context, context.texts.reviewEditor.post);
    },
  },
  { name: 'review-saved', path: createPathWithReview(EDITOR_PATH), email: AUTHOR_EMAIL },
  {
    name: 'review-pending',
    path: createPathWithReview(EDITOR_PATH, PENDING_AUTHOR_EMAIL, 'Tariflerini www.example.com adresinde anlattım.'),
    email: PENDING_AUTHOR_EMAIL,
  },
  createVerificationScene('explanation', { permission: 'prompt' }),
  createVerificationScene('sampling', { readings: [] }),
  createVerificationScene('denied', { permission: 'denied' }),
  { name: 'own-reviews', path: '/profile/reviews', email },
  { name: 'own-reviews-empty', path: '/profile/reviews', email: TEST_LOGINS.newExplorer.email },
  {
    name: 'review-delete',
    path: '/profile/reviews',
    email,
    interact: (context) => pressButton(context, context.texts.reviews.delete.action),
  },
  { name: 'blocked-users', path: blockAuthors, email: TEST_LOGINS.operator.email },
  { name: 'blocked-users-empty', path: '/profile/blocked-users', email },
] satisfies Scene[];
