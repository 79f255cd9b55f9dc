import { expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { createSignInHelpers, parseMailSecrets } from '../../test/test-sign-in';

const EMAIL = 'gezgin@semt.test';

const { guest, mailer, createTestUser } = await startTestServer();
const { requestSignInMail, verifyCode } = createSignInHelpers({ guest, mailer });

function submitForm(fields) {
  return guest.post('/delete-account').type('form').send(fields);
}

async function requestDeletionCode() {
  await submitForm({ email: EMAIL }).expect(200);
  return parseMailSecrets(mailer.listMails(EMAIL)[0]).code;
}

it('says what will be lost before it asks for the address', async () => {
  const { text } = await guest.get('/delete-account');

  expect(text).toMatch(/What you will lose.*Your points.*<form/s);
});

it('deletes the account with the mailed code', async () => {
  const user = await createTestUser({ email: EMAIL });

  const response = await submitForm({ email: EMAIL, verificationCode: await requestDeletionCode() });

  expect(response.text).toContain('Your account is deleted');
  expect(await user.get('/me')).toBeApiError(401, 'unauthenticated');
});

it('keeps the account and shows the form again for a sign-in code', async () => {
  const user = await createTestUser({ email: EMAIL });
  const { code } = await requestSignInMail(EMAIL);

  const response = await submitForm({ email: EMAIL, verificationCode: code });

  expect(response).toMatchObject({ status: 422, text: expect.stringMatching(/verificationCode.*This code is wrong/s) });
  expect((await user.get('/me')).status).toBe(200);
});

it('does not accept a deletion code for sign-in', async () => {
  const code = await requestDeletionCode();

  expect(await verifyCode(EMAIL, code)).toBeApiError(422, 'sign_in_code_invalid');
});

it('shows the same code form with and without an account', async () => {
  const responseWithoutAccount = await submitForm({ email: EMAIL });
  await createTestUser({ email: EMAIL });

  expect(await submitForm({ email: EMAIL })).toMatchObject({ status: 200, text: responseWithoutAccount.text });
});

it("tells the address's owner when it has no account", async () => {
  const response = await submitForm({ email: EMAIL, verificationCode: await requestDeletionCode() });

  expect(response.text).toContain('This address has no Semt account');
});

it('keeps an invalid address in its field, escaped', async () => {
  const response = await submitForm({ email: '"gezgin"' });

  expect(response.status).toBe(422);
  expect(response.text).toMatch(/value="&quot;gezgin&quot;".*Enter a valid e-mail address/s);
});

it('says when the mail cannot be sent', async () => {
  vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));

  const response = await submitForm({ email: EMAIL });

  expect(response).toMatchObject({ status: 503, text: expect.stringContaining('Try again in a few minutes') });
});

it('shares the hourly limit of sign-in mails', async () => {
  await Promise.all(Array.from({ length: 10 }, () => requestSignInMail(EMAIL)));

  const response = await submitForm({ email: EMAIL });

  expect(response).toMatchObject({ status: 429, text: expect.stringContaining('too many codes') });
});
