import { generateKeyPairSync } from 'node:crypto';

import { decodeJwt, UnsecuredJWT } from 'jose';
import { beforeEach, expect, it } from 'vitest';

import { startFakeAppleServer } from '../../../test/fake-apple-server';
import { createTestClient } from '../../../test/test-client';
import { startTestServer } from '../../../test/test-server';

const apple = await startFakeAppleServer();
const { guest, server, clock, dependencies, createTestUser, runDueJobs, skipRetryDelays } = await startTestServer();

beforeEach(() => {
  dependencies.appleClient = apple.createClient();
});

function submitCredentials(body) {
  return guest.post('/auth/apple').send(body);
}

async function signInUser({ displayName, ...claims } = {}) {
  return submitCredentials({ ...(await apple.authorizeUser(guest, claims)), displayName });
}

it("creates an account with the token's address and the given name", async () => {
  const response = await signInUser({ email: 'Gezgin@Semt.test', displayName: 'Ayşe Yılmaz' });

  expect(response.body.user).toMatchObject({ email: 'gezgin@semt.test', displayName: 'Ayşe Yılmaz' });
});

it.each([{}, { email: undefined }, { email: 'changed@semt.test' }, { displayName: 'Another Name' }])(
  'keeps the account and its name on a second sign-in with %o',
  async (changes) => {
    const first = await signInUser({ displayName: 'Ayşe' });

    const second = await signInUser(changes);

    expect(second.body.user).toMatchObject({ id: first.body.user.id, email: 'gezgin@semt.test', displayName: 'Ayşe' });
  },
);

it.each([true, 'true'])('links to the account of an address with email_verified=%j', async (isVerified) => {
  const user = await createTestUser();

  const response = await signInUser({ email: user.email, email_verified: isVerified });

  expect(response.body.user.id).toBe(user.id);
});

it.each([
  { aud: 'test.other.app' },
  { iss: 'https://issuer.test' },
  { exp: Date.parse('2027-01-07T09:00Z') / 1000 },
  { exp: undefined },
  { nonce: 'another-nonce' },
  { nonce: undefined },
  { email_verified: false },
  { email_verified: 'false' },
  { email: undefined },
])('refuses a token with %o', async (claims) => {
  expect(await signInUser(claims)).toBeApiError(422, 'apple_token_invalid');
});

it('refuses a token signed by another key', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const credentials = await apple.authorizeUser(guest, {}, privateKey);

  expect(await submitCredentials(credentials)).toBeApiError(422, 'apple_token_invalid');
});

it('refuses an unsigned token', async () => {
  const credentials = await apple.authorizeUser(guest);
  const identityToken = new UnsecuredJWT(decodeJwt(credentials.identityToken)).encode();

  expect(await submitCredentials({ ...credentials, identityToken })).toBeApiError(422, 'apple_token_invalid');
});

it.each(['identityToken', 'authorizationCode', 'nonce'])('refuses an unknown %s', async (fieldName) => {
  const credentials = await apple.authorizeUser(guest, { [fieldName]: 'unknown' });

  expect(await submitCredentials({ ...credentials, [fieldName]: 'unknown' })).toBeApiError(422, 'apple_token_invalid');
});

it('refuses a nonce after 15 minutes', async () => {
  const credentials = await apple.authorizeUser(guest);
  clock.advanceTime({ minutes: 15 });

  expect(await submitCredentials(credentials)).toBeApiError(422, 'apple_token_invalid');
});

it('refuses a replayed token, even with a fresh authorization code', async () => {
  const credentials = await apple.authorizeUser(guest);
  await submitCredentials(credentials).expect(200);
  const { authorizationCode } = await apple.authorizeUser(guest);

  expect(await submitCredentials({ ...credentials, authorizationCode })).toBeApiError(422, 'apple_token_invalid');
});

it("refuses another Apple user's authorization code", async () => {
  const credentials = await apple.authorizeUser(guest);
  const { authorizationCode } = await apple.authorizeUser(guest, { sub: 'another-user' });

  expect(await submitCredentials({ ...credentials, authorizationCode })).toBeApiError(422, 'apple_token_invalid');
});

it('answers 503 while Apple is unavailable', async () => {
  apple.isAvailable = false;

  expect(await signInUser()).toBeApiError(503, 'service_unavailable');
});

it("answers 503 when Apple refuses the server's key", async () => {
  dependencies.appleClient = apple.createClient({ keyId: 'REVOKEDKEY' });

  expect(await signInUser()).toBeApiError(503, 'service_unavailable');
});

it('revokes the refresh token when the account is deleted', async () => {
  const credentials = await apple.authorizeUser(guest);
  const { body } = await submitCredentials(credentials);

  await createTestClient(server, body.sessionToken).delete('/me');
  await runDueJobs();

  expect(apple.revokedTokens).toEqual([`refresh-${credentials.authorizationCode}`]);
});

it('deletes the account while Apple is unavailable, and revokes its token after the outage', async () => {
  const user = createTestClient(server, (await signInUser()).body.sessionToken);
  apple.isAvailable = false;

  await user.delete('/me').expect(204);
  await runDueJobs();
  apple.isAvailable = true;
  await skipRetryDelays();
  await runDueJobs();

  expect(apple.revokedTokens).toHaveLength(1);
});

it('tells the app that Apple sign-in is configured', async () => {
  const response = await guest.get('/auth/options');

  expect(response.body).toEqual({ isAppleSignInEnabled: true, supportEmail: 'destek@semt.test' });
});

it('offers no Apple sign-in without its configuration', async () => {
  dependencies.appleClient = undefined;

  expect((await guest.get('/auth/options')).body.isAppleSignInEnabled).toBe(false);
  expect(await signInUser()).toBeApiError(404, 'not_found');
});
