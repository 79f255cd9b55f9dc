import { expect, it, vi } from 'vitest';

import { createSigningKey } from '../../../../dev/server/fake-push-server';
import { ApnsSender } from './apns-sender';
import { FcmSender } from './fcm-sender';
import { createPushSenders, pushEnvironmentSchema } from './push-environment';

const APNS_VARIABLES = { APPLE_TEAM_ID: 'TEAM', IOS_BUNDLE_ID: 'test.semt.app', APNS_KEY_ID: 'KEY' };
const FCM_VARIABLES = { FCM_PROJECT_ID: 'semt-test', FCM_CLIENT_EMAIL: 'push@semt.test' };

function createSenders(variables, logger = { warn: vi.fn() }) {
  return createPushSenders(pushEnvironmentSchema.parse(variables), logger);
}

it.each([
  ['no platform', {}, {}],
  ['iOS', { ...APNS_VARIABLES, APNS_PRIVATE_KEY: createSigningKey() }, { ios: expect.any(ApnsSender) }],
  ['Android', { ...FCM_VARIABLES, FCM_PRIVATE_KEY: createSigningKey() }, { android: expect.any(FcmSender) }],
])('creates the senders for %s', async (_description, variables, expectedSenders) => {
  expect(await createSenders(variables)).toEqual(expectedSenders);
});

it('logs a warning that names the platform without credentials', async () => {
  const logger = { warn: vi.fn() };

  await createSenders({ ...FCM_VARIABLES, FCM_PRIVATE_KEY: createSigningKey() }, logger);

  expect(logger.warn.mock.calls).toEqual([[{ platforms: ['ios'] }, expect.stringContaining('dropped')]]);
});

it.each([
  ['APNs also needs APNS_PRIVATE_KEY', APNS_VARIABLES],
  ['FCM also needs FCM_PRIVATE_KEY', FCM_VARIABLES],
  ['APNS_PRIVATE_KEY must be a private key', { ...APNS_VARIABLES, APNS_PRIVATE_KEY: 'AuthKey.p8' }],
])('refuses to start with "%s"', async (expectedMessage, variables) => {
  await expect(createSenders(variables)).rejects.toThrow(expectedMessage);
});
