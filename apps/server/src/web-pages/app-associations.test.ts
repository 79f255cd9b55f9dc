import { expect, it } from 'vitest';

import { createDevConfiguration } from '../../../../dev/server/dev-configuration';
import { startTestServer } from '../../test/test-server';
import { parseEnvironment } from '../environment';
import { appAssociationEnvironmentSchema, createAppAssociations } from './app-associations';

const FINGERPRINTS = [Array(32).fill('A1').join(':'), Array(32).fill('B2').join(':')];

const environment = parseEnvironment(appAssociationEnvironmentSchema, {
  APPLE_TEAM_ID: 'TEAM123456',
  IOS_BUNDLE_ID: 'test.semt.ios',
  ANDROID_PACKAGE: 'test.semt.android',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
});
const { guest } = await startTestServer({
  configuration: {
    ...createDevConfiguration('https://semt.test'),
    appAssociations: createAppAssociations(environment),
  },
});

it('associates the sign-in and place links with the iOS app', async () => {
  const response = await guest.get('/.well-known/apple-app-site-association');

  expect(response.body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.test.semt.ios'], components: [{ '/': '/auth/link' }, { '/': '/place/*' }] },
  ]);
});

it('associates the site with the Android app', async () => {
  const response = await guest.get('/.well-known/assetlinks.json');

  expect(response.body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: 'test.semt.android', sha256_cert_fingerprints: FINGERPRINTS },
    },
  ]);
});

it('creates no association without configuration', () => {
  expect(createAppAssociations({})).toEqual({});
});

it('names the variable that an association lacks', () => {
  expect(() => createAppAssociations({ ...environment, ANDROID_PACKAGE: undefined })).toThrow('needs ANDROID_PACKAGE');
});
