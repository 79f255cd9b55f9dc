import { z } from 'zod';

import { parsePrivateKey, requireVariables } from '../environment';
import { AppleClient } from './apple-client';

export const appleEnvironmentSchema = z.object({
  APPLE_TEAM_ID: z.string().optional(),
  IOS_BUNDLE_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: z.string().optional(),
});

/** Returns undefined when no sign-in key is configured. */
export function createAppleClient(environment: z.infer<typeof appleEnvironmentSchema>): AppleClient | undefined {
  if (!environment.APPLE_SIGN_IN_KEY_ID && !environment.APPLE_SIGN_IN_PRIVATE_KEY) {
    return undefined;
  }
  const variables = requireVariables('Apple sign-in', environment, appleEnvironmentSchema.keyof().options);
  return new AppleClient({
    teamId: variables.APPLE_TEAM_ID,
    bundleId: variables.IOS_BUNDLE_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: parsePrivateKey('APPLE_SIGN_IN_PRIVATE_KEY', variables.APPLE_SIGN_IN_PRIVATE_KEY),
  });
}
