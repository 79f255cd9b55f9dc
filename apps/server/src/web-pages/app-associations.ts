import { z } from 'zod';

import { appleEnvironmentSchema } from '../adapters/apple-environment';
import { requireVariables } from '../environment';
import { SIGN_IN_LINK_PATH } from '../features/sign-in/sign-in-mail';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be a SHA-256 fingerprint: 32 hexadecimal bytes, separated by colons');

export const appAssociationEnvironmentSchema = appleEnvironmentSchema
  .pick({ APPLE_TEAM_ID: true, IOS_BUNDLE_ID: true })
  .extend({
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(fingerprintSchema))
      .optional(),
  });
type Environment = z.infer<typeof appAssociationEnvironmentSchema>;

function createAppleAssociation(environment: Environment): object {
  const variables = requireVariables('An iOS universal link', environment, ['APPLE_TEAM_ID', 'IOS_BUNDLE_ID']);
  const appId = `${variables.APPLE_TEAM_ID}.${variables.IOS_BUNDLE_ID}`;
  return {
    applinks: { details: [{ appIDs: [appId], components: [{ '/': SIGN_IN_LINK_PATH }, { '/': '/place/*' }] }] },
  };
}

function createAndroidAssociation(environment: Environment): object {
  const variables = requireVariables('An Android app link', environment, [
    'ANDROID_PACKAGE',
    'ANDROID_CERTIFICATE_FINGERPRINTS',
  ]);
  const target = {
    namespace: 'android_app',
    package_name: variables.ANDROID_PACKAGE,
    sha256_cert_fingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** Returns, by file name, the documents that let each configured app open this server's links. */
export function createAppAssociations(environment: Environment): Record<string, object> {
  return {
    ...(environment.APPLE_TEAM_ID && { 'apple-app-site-association': createAppleAssociation(environment) }),
    ...(environment.ANDROID_CERTIFICATE_FINGERPRINTS && { 'assetlinks.json': createAndroidAssociation(environment) }),
  };
}
