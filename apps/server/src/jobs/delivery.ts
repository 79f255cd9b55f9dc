import type { PushMessage } from '@semt/domain';
import type { PoolClient } from 'pg';

import type { Mail } from '../adapters/mailer';
import { createJobDatabase, type DeliveryQueue, type JobQueue } from './job-queue';

export interface DeliveryMessages {
  'push-ios': PushMessage;
  'push-android': PushMessage;
  mail: Omit<Mail, 'to'>;
}

/** One message to one recipient, so that a retry never repeats it for another recipient. */
export interface Delivery<Queue extends DeliveryQueue = DeliveryQueue> {
  queue: Queue;
  /** An e-mail address, or the registration id of a push token. */
  recipient: string;
  message: DeliveryMessages[Queue];
  failureCount?: number;
}

/** Inserts the job in the transaction of `client`, so that it exists only if that transaction commits. */
export async function queueDelivery<Queue extends DeliveryQueue>(
  jobQueue: JobQueue,
  client: PoolClient,
  delivery: Delivery<Queue>,
  delaySeconds = 0,
): Promise<void> {
  await jobQueue.send(delivery.queue, delivery, { db: createJobDatabase(client), startAfter: delaySeconds });
}
