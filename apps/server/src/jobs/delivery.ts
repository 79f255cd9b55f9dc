import { hash } from 'node:crypto';

import type { PushMessage } from '@semt/domain';
import type { PoolClient } from 'pg';
import type PgBoss from 'pg-boss';

import type { Mail } from '../adapters/mailer';
import { createJobDatabase, type DeliveryQueue, type JobQueue } from './job-queue';

export interface DeliveryMessages {
  'push-ios': PushMessage;
  'push-android': PushMessage;
  mail: Omit<Mail, 'to'>;
  'apple-revocation': null;
}

export interface DeliveryOrder {
  /** Unique among the recipient's messages. */
  key: string;
  /** The message waits while a message with one of these keys is still queued for the recipient. */
  precedingKeys: string[];
}

/** One message to one recipient, so that a retry never repeats it for another recipient. */
export interface Delivery<Queue extends DeliveryQueue = DeliveryQueue> {
  queue: Queue;
  /** An e-mail address, the registration id of a push token, or the Apple refresh token to revoke. */
  recipient: string;
  message: DeliveryMessages[Queue];
  order?: DeliveryOrder;
  failureCount?: number;
}

/** PostgreSQL reads 32 hexadecimal digits as a UUID. */
export function createJobId(recipient: string, key: string): string {
  return hash('sha256', `${recipient}:${key}`).slice(0, 32);
}

/** Inserts the job in the transaction of `client`, so that it exists only if that transaction commits. */
export async function queueDelivery<Queue extends DeliveryQueue>(
  jobQueue: JobQueue,
  client: PoolClient,
  delivery: Delivery<Queue>,
  overrides: PgBoss.JobOptions = {},
): Promise<void> {
  const id = delivery.order && createJobId(delivery.recipient, delivery.order.key);
  await jobQueue.send(delivery.queue, delivery, { id, db: createJobDatabase(client), ...overrides });
}
