import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { AppleClient } from './adapters/apple-client';
import type { Mailer } from './adapters/mailer';
import type { PhotoStore } from './adapters/photo-store';
import type { PushSenders } from './adapters/push-sender';
import type { Clock } from './clock';
import type { JobQueue } from './jobs/job-queue';

/** The settings that request handlers read. Addresses and credentials of services go to their adapters instead. */
export interface AppConfiguration {
  /** Origin at which phones and browsers reach the server, without a trailing slash. */
  publicUrl: string;
  /** Prefix of a link that opens the app, such as `semt://`. */
  appLinkBase: string;
  /** The JSON documents under /.well-known, by file name. */
  appAssociations: Record<string, object>;
  /** Legal name and postal address of the company that runs the service. */
  dataController: string;
  supportEmail: string;
  trustedProxyCount: number;
}

export interface Dependencies {
  configuration: AppConfiguration;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  jobQueue: JobQueue;
  mailer: Mailer;
  pushSenders: PushSenders;
  /** Absent when Apple sign-in is not configured. */
  appleClient?: AppleClient;
  photoStore: PhotoStore;
}
