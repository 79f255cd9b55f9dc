import { PUSH_PLATFORMS } from '@semt/domain';
import type { Logger } from 'pino';
import { z } from 'zod';

import { parsePrivateKey, requireVariables } from '../environment';
import { appleEnvironmentSchema } from './apple-environment';
import { FCM_TIMEOUT_MS, FcmSender } from './fcm-sender';
import type { PushSender, PushSenders } from './push-sender';

export const pushEnvironmentSchema = appleEnvironmentSchema.pick({ APPLE_TEAM_ID: true, IOS_BUNDLE_ID: true }).extend({
  APNS_URL: z.url({ protocol: /^https$/, error: 'must be an https URL' }).default('https://api.push.apple.com'),
  APNS_KEY_ID: z.string().optional(),
  APNS_PRIVATE_KEY: z.string().optional(),
  FCM_PROJECT_ID: z.string().optional(),
  FCM_CLIENT_EMAIL: z.string().optional(),
  FCM_PRIVATE_KEY: z.string().optional(),
});

type PushEnvironment = z.infer<typeof pushEnvironmentSchema>;

async function createApnsSender(environment: PushEnvironment): Promise<PushSender | undefined> {
  if (!environment.APNS_KEY_ID && !environment.APNS_PRIVATE_KEY) {
    return undefined;
  }
  const variables = requireVariables('APNs', environment, [
    'APPLE_TEAM_ID',
    'IOS_BUNDLE_ID',
    'APNS_KEY_ID',
    'APNS_PRIVATE_KEY',
  ]);
  parsePrivateKey('APNS_PRIVATE_KEY', variables.APNS_PRIVATE_KEY);

  const { ApnsSender } = await import('./apns-sender');
  const { hostname, port } = new URL(environment.APNS_URL);
  return new ApnsSender(variables.IOS_BUNDLE_ID, {
    token: { teamId: variables.APPLE_TEAM_ID, keyId: variables.APNS_KEY_ID, key: variables.APNS_PRIVATE_KEY },
    address: hostname,
    port: Number(port || 443),
  });
}

async function createFcmSender(environment: PushEnvironment): Promise<PushSender | undefined> {
  if (!environment.FCM_PROJECT_ID && !environment.FCM_CLIENT_EMAIL && !environment.FCM_PRIVATE_KEY) {
    return undefined;
  }
  const variables = requireVariables('FCM', environment, ['FCM_PROJECT_ID', 'FCM_CLIENT_EMAIL', 'FCM_PRIVATE_KEY']);
  parsePrivateKey('FCM_PRIVATE_KEY', variables.FCM_PRIVATE_KEY);

  const { JWT } = await import('google-auth-library');
  const authClient = new JWT({
    email: variables.FCM_CLIENT_EMAIL,
    key: variables.FCM_PRIVATE_KEY,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { timeout: FCM_TIMEOUT_MS },
  });
  return new FcmSender({
    origin: 'https://fcm.googleapis.com',
    projectId: variables.FCM_PROJECT_ID,
    getAccessToken: async () => (await authClient.getAccessToken()).token,
  });
}

/** Loads a platform's library only when that platform is configured. */
export async function createPushSenders(environment: PushEnvironment, logger: Logger): Promise<PushSenders> {
  const senders = { ios: await createApnsSender(environment), android: await createFcmSender(environment) };
  const platforms = PUSH_PLATFORMS.filter((platform) => !senders[platform]);
  if (platforms.length > 0) {
    logger.warn({ platforms }, 'Pushes to these platforms are dropped, because their credentials are not configured');
  }
  return senders;
}
