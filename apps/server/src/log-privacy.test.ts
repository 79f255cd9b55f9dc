import { beforeEach, expect, it, vi } from 'vitest';

import { startFakeAppleServer } from '../test/fake-apple-server';
import { REFUSED_ADDRESS, startFakeSmtpServer } from '../test/fake-smtp-server';
import { startTestServer } from '../test/test-server';
import { createSignInHelpers } from '../test/test-sign-in';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createLogger } from './logger';

const EMAIL = 'gezgin@semt.test';
const POSITION = { lat: 40.987123, lng: 29.026456 };

let logOutput = '';
beforeEach(() => {
  logOutput = '';
});

const apple = await startFakeAppleServer();
const smtpServer = await startFakeSmtpServer();
const { guest, pool, createTestOperator, createTestPlace, createTestDevice } = await startTestServer({
  logger: createLogger('info', { write: (line) => (logOutput += line) }),
  mailer: createSmtpMailer(smtpServer.url, 'merhaba@semt.test'),
  appleClient: apple.createClient(),
});
const { requestSignInMail, verifyToken, verifyCode } = createSignInHelpers({ guest, mailer: smtpServer });

function listLoggedValues(values) {
  return values.filter((value) => logOutput.includes(value) || logOutput.includes(encodeURIComponent(value)));
}

it('logs no address, token or code of an accepted or refused sign-in', async () => {
  const { token, code } = await requestSignInMail(EMAIL);
  await guest.get('/auth/link').query({ token });
  const { body } = await verifyCode(EMAIL, code).expect(200);
  await verifyToken(token).expect(422);

  expect(logOutput).toContain('"route":"/auth/link"');
  expect(listLoggedValues([EMAIL, token, code, body.sessionToken])).toEqual([]);
});

it("logs no value from a request's path, query, body or session", async () => {
  const [user, place] = [await createTestOperator(), await createTestPlace()];
  const device = await createTestDevice(user);
  await user.get('/home').query(POSITION).expect(200);
  await user
    .post(`/places/${place.id}/verifications`)
    .send({ ...POSITION, accuracyMeters: 500 })
    .expect(422);
  await user.put(`/admin/places/${place.id}/staff/${EMAIL}`).expect(204);
  await user.post(`/staff/places/${place.id}/redemptions`).send({ codeValue: 'K7MP4XQ2' }).expect(404);

  expect(logOutput).toContain('"route":"/me/push-tokens/:token"');
  expect(listLoggedValues([EMAIL, user.sessionToken, device.token, 'K7MP4XQ2', POSITION.lat, POSITION.lng])).toEqual(
    [],
  );
});

it('logs no part of a malformed or unmatched request', async () => {
  await guest.post('/auth/magic-link').type('json').send(EMAIL).expect(400);
  await guest.get(`/unknown/${EMAIL}`).expect(404);

  expect(logOutput).toContain('"route":"unmatched"');
  expect(listLoggedValues([EMAIL])).toEqual([]);
});

it('logs an SMTP refusal without the address that it quotes', async () => {
  await guest.post('/auth/magic-link').send({ email: REFUSED_ADDRESS }).expect(503);

  expect(logOutput).toContain('"code":"EENVELOPE"');
  expect(listLoggedValues([REFUSED_ADDRESS])).toEqual([]);
});

it('logs a PostgreSQL error without the value that it quotes', async () => {
  const databaseError = await pool.query('select $1::uuid', [EMAIL]).catch((error) => error);
  vi.spyOn(pool, 'query').mockRejectedValueOnce(databaseError);

  await guest.post('/auth/magic-link').send({ email: EMAIL }).expect(500);

  expect(logOutput).toContain('"code":"22P02"');
  expect(listLoggedValues([EMAIL])).toEqual([]);
});

it('logs an outage at Apple without the credentials', async () => {
  const credentials = await apple.authorizeUser(guest);
  apple.isAvailable = false;

  await guest.post('/auth/apple').send(credentials).expect(503);

  expect(logOutput).toContain('Request to Apple failed');
  expect(listLoggedValues([EMAIL, ...Object.values(credentials)])).toEqual([]);
});
