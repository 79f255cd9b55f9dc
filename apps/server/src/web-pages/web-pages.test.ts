import { hash, randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server';

const { guest, createTestPlace } = await startTestServer();

it.each([
  ['/terms', 'tr', 'Kullanım koşulları'],
  ['/terms', 'en', 'Terms of use'],
  ['/privacy', 'tr', 'Gizlilik ve KVKK aydınlatma metni'],
  ['/privacy', 'en', 'Privacy notice'],
  ['/support?lang=tr', 'en', 'Destek'],
  ['/support?lang=xx', 'en', 'Support'],
])('serves %s for Accept-Language %s as %s', async (path, language, expectedTitle) => {
  const response = await guest.get(path).set('Accept-Language', language);

  expect(response).toMatchObject({ status: 200, type: 'text/html' });
  expect(response.text).toContain(`<h1>${expectedTitle}</h1>`);
});

it.each(['/terms', '/privacy', '/support'])('names the configured controller and contact on %s', async (path) => {
  const { text } = await guest.get(path);

  expect(text).toContain('Semt Örnek A.Ş., Kadıköy, İstanbul');
  expect(text).toContain('href="mailto:destek@semt.test"');
});

it('allows its inline styles by hash', async () => {
  const { text, headers } = await guest.get('/support');

  const styles = text.match(/<style>(.*)<\/style>/s)[1];
  expect(headers['content-security-policy']).toContain(`style-src 'sha256-${hash('sha256', styles, 'base64')}'`);
});

it('does not upgrade requests, so that forms and photos work over plain HTTP', async () => {
  const { headers } = await guest.get('/delete-account');

  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
});

it.each([
  ['abc-123_XYZ', 'abc-123_XYZ'],
  ['"><b>&x', '%22%3E%3Cb%3E%26x'],
])('links the sign-in token %s to the app', async (token, expectedParameter) => {
  const { text } = await guest.get('/auth/link').query({ token });

  expect(text).toContain(`href="semt://auth/link?token=${expectedParameter}"`);
});

it('keeps the sign-in token out of caches and referrers', async () => {
  const { headers } = await guest.get('/auth/link?token=abc');

  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
});

it('keeps the sign-in token in the language link', async () => {
  const { text } = await guest.get('/auth/link?token=abc');

  expect(text).toContain('href="?token=abc&amp;lang=tr"');
});

it('explains a sign-in link without a token', async () => {
  const response = await guest.get('/auth/link');

  expect(response).toMatchObject({ status: 422, text: expect.stringContaining('This link is incomplete') });
});

it('describes a shared place in Open Graph tags', async () => {
  const place = await createTestPlace({
    name: 'Ayasofya',
    englishName: 'Hagia Sophia',
    category: 'museum',
    district: 'Fatih',
  });

  const { text } = await guest.get(`/place/${place.id}`);

  expect(text).toContain('<meta property="og:title" content="Hagia Sophia" />');
  expect(text).toContain('<meta property="og:description" content="Museum · Fatih" />');
  expect(text).toContain(`<meta property="og:url" content="https://semt.test/place/${place.id}" />`);
});

it('links a shared place to the app', async () => {
  const place = await createTestPlace();

  expect((await guest.get(`/place/${place.id}`)).text).toContain(`href="semt://place/${place.id}"`);
});

it("escapes a place's name", async () => {
  const place = await createTestPlace({ name: '"Çay" <b>& Simit' });

  const { text } = await guest.get(`/place/${place.id}`);

  expect(text).toContain('<h1>&quot;Çay&quot; &lt;b&gt;&amp; Simit</h1>');
  expect(text).not.toContain('<b>');
});

it.each([
  ['an unknown', randomUUID()],
  ['a malformed', 'abc'],
])('answers 404 with a page for %s place id', async (_name, placeId) => {
  expect(await guest.get(`/place/${placeId}`)).toMatchObject({ status: 404, type: 'text/html' });
});
