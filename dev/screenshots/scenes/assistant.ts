import { getSamplePlaceId } from '../../seed/sample-place-id';
import { TEST_LOGINS } from '../../seed/test-logins';
import { pressButton, type Scene, type SceneContext, type SceneServer } from '../scene';

const { email } = TEST_LOGINS.explorer;

async function sendRequest(context: SceneContext, requestTexts: { en: string; tr: string }): Promise<void> {
  const { page, texts, locale } = context;
  await page.getByLabel(texts.assistant.input.label).fill(requestTexts[locale]);
  await pressButton(context, texts.assistant.input.send);
}

async function getSavedRoutePath(server: SceneServer): Promise<string> {
  const { data } = await (await server.signIn(email)).get('/routes');
  return `/routes/${data.items[0].id}`;
}

export default [
  { name: 'assistant-guest', path: '/assistant' },
  { name: 'assistant-welcome', path: '/assistant', email },
  {
    name: 'assistant-answer',
    path: '/assistant',
    email,
    async interact(context) {
      await pressButton(context, context.texts.assistant.examples.work);
      await pressButton(context, context.texts.routes.add.action);
    },
  },
  {
    name: 'assistant-dismissed',
    path: '/assistant',
    email: TEST_LOGINS.restaurantStaff.email,
    async interact(context) {
      await pressButton(context, context.texts.assistant.examples.work);
      await pressButton(context, context.texts.profile.dislikes.title);
    },
  },
  {
    name: 'assistant-dislike',
    path: '/assistant',
    email: TEST_LOGINS.cafeStaff.email,
    async interact(context) {
      await sendRequest(context, { en: 'I don’t like bars', tr: 'Kalabalık sevmiyorum' });
      await sendRequest(context, { en: 'Will it rain?', tr: 'Dolar kaç lira?' });
    },
  },
  {
    name: 'assistant-unavailable',
    path: '/assistant',
    email,
    async interact(context) {
      await context.disconnect();
      await pressButton(context, context.texts.assistant.examples.dinner);
    },
  },
  {
    name: 'route-plan-refused',
    path: `/place/${getSamplePlaceId('moda-iskelesi')}`,
    email,
    async interact(context) {
      const { page, texts } = context;
      await pressButton(context, texts.routes.add.action);
      await page.goto(new URL('/routes/plan', page.url()).href);
      await pressButton(context, 'Sultanahmet');
      await pressButton(context, texts.routes.plan.submit);
    },
  },
  {
    name: 'route-planned',
    path: '/assistant',
    email,
    async interact(context) {
      await pressButton(context, context.texts.assistant.examples.day);
      await context.page.getByRole('button', { name: context.texts.routes.editor.save }).waitFor();
    },
  },
  { name: 'route-list', path: '/routes', email },
  { name: 'route-saved', path: getSavedRoutePath, email },
  {
    name: 'route-schedule',
    path: getSavedRoutePath,
    email,
    interact: (context) => pressButton(context, /stops|durak/),
  },
  {
    name: 'route-add-stop',
    path: getSavedRoutePath,
    email,
    interact: (context) => pressButton(context, context.texts.routes.editor.addStop),
  },
  {
    name: 'route-invalid',
    path: getSavedRoutePath,
    email,
    async interact(context) {
      const { page, texts } = context;
      await pressButton(context, texts.routes.editor.addStop);
      await page.getByLabel(texts.routes.editor.search).fill('Galata Kulesi');
      await pressButton(context, /Galata (Kulesi|Tower)/);
      await pressButton(context, /Options for Galata|Galata.* için/);
      await page.getByRole('button', { name: texts.routes.editor.discardChanges }).scrollIntoViewIfNeeded();
    },
  },
] satisfies Scene[];
