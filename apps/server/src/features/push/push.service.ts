import type { Locale, NotificationSettings, PushData, PushMessage, PushPlatform } from '@semt/domain';
import type { Pool, PoolClient } from 'pg';

import type { Dependencies } from '../../dependencies';
import { queueDelivery, type DeliveryOrder } from '../../jobs/delivery';
import type { JobQueue } from '../../jobs/job-queue';
import {
  deleteOldestPushTokens,
  deletePushRegistration,
  findPushToken,
  listPushRecipients,
  savePushToken,
} from './push.queries';

/** A session is one device, whose older tokens have been rotated out. The bound limits the jobs of one push. */
const MAX_TOKENS_PER_SESSION = 10;

export type PushText = Omit<PushMessage, 'data'>;

interface UserPush {
  userId: string;
  setting: keyof NotificationSettings;
  data: PushData;
  order?: DeliveryOrder;
  /** The text passes through Apple or Google, so it must hold no personal details. */
  createText(locale: Locale): PushText;
}

export async function registerPushToken(
  pool: Pool,
  sessionId: string,
  token: string,
  platform: PushPlatform,
): Promise<void> {
  await savePushToken(pool, sessionId, token, platform);
  await deleteOldestPushTokens(pool, sessionId, MAX_TOKENS_PER_SESSION);
}

/** Queues one job per device of the user, in the transaction that causes the push. */
export async function queuePush(
  jobQueue: JobQueue,
  client: PoolClient,
  { userId, setting, data, order, createText }: UserPush,
): Promise<void> {
  for (const { registrationId, platform, locale } of await listPushRecipients(client, userId, setting)) {
    const message = { ...createText(locale), data };
    await queueDelivery(jobQueue, client, { queue: `push-${platform}`, recipient: registrationId, message, order });
  }
}

/** Sends nothing when the token's session has ended or the token has moved to another one. */
export async function deliverPush(
  { pool, pushSenders, logger }: Dependencies,
  registrationId: string,
  message: PushMessage,
): Promise<void> {
  const device = await findPushToken(pool, registrationId);
  if (!device) {
    return;
  }
  const result = await pushSenders[device.platform]?.sendPush(device.token, message);
  if (result?.outcome === 'unregistered') {
    await deletePushRegistration(pool, registrationId);
  }
  if (result?.outcome === 'rejected') {
    logger.error({ platform: device.platform, reason: result.reason }, 'Push service rejected the message');
  }
}
