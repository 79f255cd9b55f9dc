import { decodeJwt, decodeProtectedHeader } from 'jose';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { createSigningKey, startFakeApns, startFakeFcm } from '../../../../../dev/server/fake-push-server';
import { createReservationFactories, setReservationStatus } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';
import { ApnsSender } from '../../adapters/apns-sender';
import { FcmSender } from '../../adapters/fcm-sender';

const { apnsServer, certificate } = await startFakeApns();
const pushServers = { ios: apnsServer, android: await startFakeFcm() };
const pushSenders = {
  ios: new ApnsSender('test.semt.app', {
    token: { teamId: 'TEAM123456', keyId: 'KEY1234567', key: createSigningKey() },
    address: 'localhost',
    port: apnsServer.port,
    ca: [certificate],
  }),
  android: new FcmSender({
    origin: `http://127.0.0.1:${pushServers.android.port}`,
    projectId: 'semt-test',
    getAccessToken: async () => 'access-token',
  }),
};
const testServer = await startTestServer({ pushSenders });
const { pool, createTestDevice, runDueJobs, listRetryDelays, skipRetryDelays } = testServer;
const { createPendingReservation } = createReservationFactories(testServer);

const EXPECTED_TEXT = { title: 'Reservation confirmed', body: 'Moda Meyhanesi · Friday 8 January, 19:00' };

beforeEach(() => {
  pushServers.ios.requests = [];
  pushServers.android.requests = [];
});
afterAll(async () => {
  await pushSenders.ios.closeConnection();
  Object.values(pushServers).forEach((pushServer) => pushServer.stopListening());
});

function createApnsError(status, reason) {
  return { status, body: { reason } };
}

function createFcmError(status, errorCode, headers = {}) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, headers, body: { error: { code: status, details } } };
}

async function sendConfirmation(platform, responses = [], tokens = ['a1b2']) {
  const { user, staff, reservation } = await createPendingReservation();
  await Promise.all(tokens.map((token) => createTestDevice(user, { platform, token })));
  pushServers[platform].responses = responses;
  await setReservationStatus(staff, reservation, 'confirmed');
  await runDueJobs();
  return reservation;
}

async function countTokens() {
  return (await pool.query('select from push_tokens')).rowCount;
}

it('sends APNs an alert whose data is in the top-level body object', async () => {
  const reservation = await sendConfirmation('ios');

  expect(apnsServer.requests).toMatchObject([
    {
      path: '/3/device/a1b2',
      headers: { 'apns-topic': 'test.semt.app', 'apns-push-type': 'alert' },
      body: { aps: { alert: EXPECTED_TEXT }, body: { reservationId: reservation.id } },
    },
  ]);
});

it("authenticates to APNs with the team's key", async () => {
  await sendConfirmation('ios');

  const providerToken = apnsServer.requests[0].headers.authorization.replace('bearer ', '');
  expect(decodeProtectedHeader(providerToken)).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
  expect(decodeJwt(providerToken).iss).toBe('TEAM123456');
});

it('keeps a token within its segment of the APNs path', async () => {
  await sendConfirmation('ios', [], [encodeURIComponent('a/b?c')]);

  expect(apnsServer.requests[0].path).toBe('/3/device/a%2Fb%3Fc');
});

it('sends FCM a notification whose data is JSON text', async () => {
  const reservation = await sendConfirmation('android');

  expect(pushServers.android.requests).toMatchObject([
    {
      path: '/v1/projects/semt-test/messages:send',
      headers: { authorization: 'Bearer access-token' },
      body: {
        message: {
          token: 'a1b2',
          notification: EXPECTED_TEXT,
          data: { body: `{"reservationId":"${reservation.id}"}` },
          android: { notification: { channel_id: 'default' } },
        },
      },
    },
  ]);
});

it.each([
  ['ios', 'Unregistered', 410, 0],
  ['ios', 'ExpiredToken', 410, 0],
  ['ios', 'BadDeviceToken', 400, 1],
  ['ios', 'DeviceTokenNotForTopic', 400, 1],
  ['android', 'UNREGISTERED', 404, 0],
  ['android', 'INVALID_ARGUMENT', 400, 1],
  ['android', 'SENDER_ID_MISMATCH', 403, 1],
])('on %s does not retry %s (%i), and keeps %i tokens', async (platform, reason, status, expectedTokenCount) => {
  const createError = platform === 'ios' ? createApnsError : createFcmError;

  await sendConfirmation(platform, [createError(status, reason)]);

  expect(await listRetryDelays()).toEqual([]);
  expect(await countTokens()).toBe(expectedTokenCount);
});

it.each([
  ['ios', '429', 5, createApnsError(429, 'TooManyRequests')],
  ['ios', '500', 900, createApnsError(500, 'InternalServerError')],
  ['ios', '503', 900, createApnsError(503, 'ServiceUnavailable')],
  ['ios', 'an expired provider token', 5, createApnsError(403, 'ExpiredProviderToken')],
  ['android', '429', 60, createFcmError(429, 'QUOTA_EXCEEDED')],
  ['android', '429 with Retry-After', 300, createFcmError(429, 'QUOTA_EXCEEDED', { 'Retry-After': '300' })],
  ['android', '500', 5, createFcmError(500, 'INTERNAL')],
  ['android', '503 with Retry-After', 120, createFcmError(503, 'UNAVAILABLE', { 'Retry-After': '120' })],
  ['android', '404 without an error code', 5, { status: 404 }],
])('on %s retries %s after %i seconds', async (platform, _description, expectedDelaySeconds, response) => {
  await sendConfirmation(platform, [response]);
  expect(await listRetryDelays()).toEqual([expectedDelaySeconds]);

  await skipRetryDelays();
  await runDueJobs();

  expect(pushServers[platform].requests).toHaveLength(2);
  expect(await listRetryDelays()).toEqual([]);
});

it('reads a Retry-After header that holds a date', async () => {
  vi.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T09:00:00Z'));
  const headers = { 'Retry-After': 'Thu, 07 Jan 2027 09:10:00 GMT' };
  pushServers.android.responses = [createFcmError(503, 'UNAVAILABLE', headers)];

  await expect(pushSenders.android.sendPush('a1b2', EXPECTED_TEXT)).rejects.toMatchObject({ minDelaySeconds: 600 });
});

it('retries only the device whose push failed', async () => {
  await sendConfirmation('ios', [createApnsError(503, 'ServiceUnavailable')], ['a1', 'b2']);

  await skipRetryDelays();
  await runDueJobs();

  const [failedRequest, , ...retries] = apnsServer.requests;
  expect(retries).toMatchObject([{ path: failedRequest.path }]);
});
