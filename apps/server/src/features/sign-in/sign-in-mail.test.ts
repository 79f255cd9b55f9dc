import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { parseMailSecrets } from '../../../test/test-sign-in';
import { consumeRateLimit } from '../rate-limits/rate-limits.service';

const EMAIL = 'gezgin@semt.test';

const { guest, mailer, pool, clock, createTestUser } = await startTestServer();

function requestMagicLink(email) {
  return guest.post('/auth/magic-link').send({ email });
}

it('puts the same link and code in the text and the HTML', async () => {
  await requestMagicLink(EMAIL);

  const [mail] = mailer.listMails(EMAIL);
  const { token, code } = parseMailSecrets(mail);
  expect(mail.html).toContain(`href="https://semt.test/auth/link?token=${token}"`);
  expect(mail.html).toContain(`>${code}<`);
});

it.each([
  ['tr-TR', 'Semt giriş bağlantın'],
  ['de-DE', 'Sign in to Semt'],
])('words the mail to a new address for Accept-Language %s', async (language, expectedSubject) => {
  await requestMagicLink(EMAIL).set('Accept-Language', language);

  expect(mailer.listMails(EMAIL)[0].subject).toBe(expectedSubject);
});

it("words the mail to an account in the account's locale", async () => {
  await createTestUser({ email: EMAIL, locale: 'tr' });

  await requestMagicLink(EMAIL);

  expect(mailer.listMails(EMAIL)[0].subject).toBe('Semt giriş bağlantın');
});

it.each([EMAIL, 'unknown@semt.test'])('does not reveal whether %s has an account', async (email) => {
  await createTestUser({ email: EMAIL });

  expect(await requestMagicLink(email)).toMatchObject({ status: 202, text: '' });
});

it.each([undefined, 'gezgin', 'a@semt.test, b@semt.test', 'a@semt.test\r\nBcc: b@semt.test'])(
  'refuses the address %j',
  async (email) => {
    expect(await requestMagicLink(email)).toBeApiError(422, 'invalid_value');
  },
);

it('refuses the eleventh mail to an address within an hour', async () => {
  await Promise.all(Array.from({ length: 10 }, () => requestMagicLink(EMAIL).expect(202)));

  const response = await requestMagicLink(EMAIL.toUpperCase());

  expect(response).toBeApiError(429, 'rate_limited');
  expect(response.headers['retry-after']).toBe('3600');
});

it('refuses the 301st mail from an IP address within an hour', async () => {
  await Promise.all(
    Array.from({ length: 299 }, () => consumeRateLimit(pool, 'signInMailsPerIpAddress', '127.0.0.1', clock.now())),
  );
  await requestMagicLink('first@semt.test').expect(202);

  expect(await requestMagicLink('second@semt.test')).toBeApiError(429, 'rate_limited');
});
