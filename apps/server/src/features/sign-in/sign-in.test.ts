import { signInResultSchema } from '@semt/domain';
import { describe, expect, it } from 'vitest';

import { listTablesContaining } from '../../../test/database-scan';
import { createTestClient } from '../../../test/test-client';
import { startTestServer } from '../../../test/test-server';
import { createSignInHelpers, parseMailSecrets } from '../../../test/test-sign-in';

const EMAIL = 'gezgin@semt.test';
const WRONG_CODE = '00000000';

const { guest, server, mailer, pool, clock, createTestUser, runMaintenance } = await startTestServer();
const { requestSignInMail, verifyToken, verifyCode } = createSignInHelpers({ guest, mailer });

function submitWrongCodes(attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(EMAIL, WRONG_CODE).expect(422)));
}

describe.each([
  ['link', ({ token }) => verifyToken(token), 'sign_in_link_invalid'],
  ['code', ({ code }) => verifyCode(EMAIL, code), 'sign_in_code_invalid'],
])('the mailed %s', (_name, verifySecret, expectedErrorCode) => {
  it('creates an account with a working session', async () => {
    const response = await verifySecret(await requestSignInMail(EMAIL));

    const { sessionToken, user } = signInResultSchema.parse(response.body);
    expect(user).toMatchObject({ email: EMAIL, displayName: '', tasteTags: [], locale: 'en' });
    expect((await createTestClient(server, sessionToken).get('/me')).body).toEqual(user);
  });

  it('gives one session for two parallel requests', async () => {
    const secrets = await requestSignInMail(EMAIL);

    const responses = await Promise.all([verifySecret(secrets), verifySecret(secrets)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('consumes both secrets of its mail', async () => {
    const secrets = await requestSignInMail(EMAIL);

    await verifySecret(secrets).expect(200);

    expect(await verifyToken(secrets.token)).toBeApiError(422, 'sign_in_link_invalid');
    expect(await verifyCode(EMAIL, secrets.code)).toBeApiError(422, 'sign_in_code_invalid');
  });

  it('works until just before 15 minutes', async () => {
    const secrets = await requestSignInMail(EMAIL);
    clock.advanceTime({ minutes: 14, seconds: 59 });
    await runMaintenance();

    expect((await verifySecret(secrets)).status).toBe(200);
  });

  it('expires at 15 minutes', async () => {
    const secrets = await requestSignInMail(EMAIL);
    clock.advanceTime({ minutes: 15 });

    expect(await verifySecret(secrets)).toBeApiError(422, expectedErrorCode);
  });

  it('stays valid after a second mail', async () => {
    const firstSecrets = await requestSignInMail(EMAIL);
    await requestSignInMail(EMAIL);

    expect((await verifySecret(firstSecrets)).status).toBe(200);
  });
});

it('leaves the token valid when its link is opened twice', async () => {
  const { token } = await requestSignInMail(EMAIL);

  await guest.get('/auth/link').query({ token }).expect(200);
  await guest.get('/auth/link').query({ token }).expect(200);

  expect((await verifyToken(token)).status).toBe(200);
});

it.each(['GEZGIN@Semt.test ', 'GEZGİN@semt.test'])('signs %j in to the lower-case account', async (email) => {
  const user = await createTestUser({ email: EMAIL });
  await guest.post('/auth/magic-link').send({ email });

  const response = await verifyCode(email, parseMailSecrets(mailer.listMails(EMAIL)[0]).code);

  expect(response.body.user).toMatchObject({ id: user.id, displayName: 'Deniz' });
});

it('creates one account for parallel first sign-ins', async () => {
  const secrets = [await requestSignInMail(EMAIL), await requestSignInMail(EMAIL)];

  const [first, second] = await Promise.all(secrets.map(({ token }) => verifyToken(token)));

  expect(first.body.user.id).toBe(second.body.user.id);
});

it('ignores case and separators in a code', async () => {
  const { code } = await requestSignInMail(EMAIL);

  const response = await verifyCode(EMAIL, `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

  expect(response.status).toBe(200);
});

it("refuses another address's code", async () => {
  await requestSignInMail(EMAIL);
  const { code } = await requestSignInMail('other@semt.test');

  expect(await verifyCode(EMAIL, code)).toBeApiError(422, 'sign_in_code_invalid');
});

it.each([
  [4, 200],
  [5, 422],
])('answers the right code after %i wrong ones with %i', async (wrongCodeCount, expectedStatus) => {
  const { code } = await requestSignInMail(EMAIL);
  await submitWrongCodes(wrongCodeCount);

  expect((await verifyCode(EMAIL, code)).status).toBe(expectedStatus);
});

it('compares only five of many parallel attempts with each open code', async () => {
  await requestSignInMail(EMAIL);
  await requestSignInMail(EMAIL);

  await submitWrongCodes(20);

  const { rows } = await pool.query('select attempt_count from email_challenges');
  expect(rows).toEqual([{ attempt_count: 5 }, { attempt_count: 5 }]);
});

it("keeps the link valid after someone exhausts the code's attempts", async () => {
  const { token } = await requestSignInMail(EMAIL);
  await submitWrongCodes(5);

  expect((await verifyToken(token)).status).toBe(200);
});

it('stores no token or code in clear text', async () => {
  const { body } = await verifyToken((await requestSignInMail(EMAIL)).token);
  const { token, code } = await requestSignInMail(EMAIL);

  expect(await listTablesContaining(pool, [body.sessionToken, token, code])).toEqual([]);
});

it('deletes the address of an expired mail during maintenance', async () => {
  await requestSignInMail(EMAIL);
  clock.advanceTime({ minutes: 15 });
  expect(await listTablesContaining(pool, [EMAIL])).toEqual(['email_challenges']);

  await runMaintenance();

  expect(await listTablesContaining(pool, [EMAIL])).toEqual([]);
});
