import { expect, test } from './support/fixtures';

test('revalidates the page on every route', async ({ request }) => {
  const response = await request.get('/panel/admin/campaigns');

  expect(response.headers()).toMatchObject({ 'cache-control': 'no-cache', 'content-type': 'text/html; charset=utf-8' });
});

test('serves hashed assets compressed and immutable', async ({ request }) => {
  const markup = await (await request.get('/panel')).text();

  const response = await request.get(markup.match(/\/panel\/assets\/[\w-]+\.js/)[0], {
    headers: { 'Accept-Encoding': 'gzip' },
  });

  expect(response.headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'gzip',
  });
});

test('answers 404 for a missing asset', async ({ request }) => {
  expect((await request.get('/panel/assets/missing.js')).status()).toBe(404);
});

test('offers a reload when a lazy route cannot be loaded', async ({ page, panel }) => {
  await page.route('**/operator-routes-*.js', (route) => route.abort());

  await panel.openPage('/admin/places');

  await expect(panel.getButton('Reload the page')).toBeVisible();
});
