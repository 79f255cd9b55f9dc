import { generateKeyPairSync } from 'node:crypto';

import { expect, it } from 'vitest';

import { AppleClient } from './apple-client';
import { createAppleClient } from './apple-environment';

const APP_VARIABLES = { APPLE_TEAM_ID: 'TEAM123456', IOS_BUNDLE_ID: 'test.semt.app' };
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const KEY_VARIABLES = {
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

it('creates a client from the four variables', () => {
  expect(createAppleClient({ ...APP_VARIABLES, ...KEY_VARIABLES })).toBeInstanceOf(AppleClient);
});

it('creates no client without a sign-in key', () => {
  expect(createAppleClient(APP_VARIABLES)).toBeUndefined();
});

it('names the missing variables', () => {
  expect(() => createAppleClient(KEY_VARIABLES)).toThrow('Apple sign-in also needs APPLE_TEAM_ID, IOS_BUNDLE_ID');
});

it('refuses a file name as the private key', () => {
  const environment = { ...APP_VARIABLES, ...KEY_VARIABLES, APPLE_SIGN_IN_PRIVATE_KEY: 'AuthKey.p8' };

  expect(() => createAppleClient(environment)).toThrow('APPLE_SIGN_IN_PRIVATE_KEY must be a private key');
});
