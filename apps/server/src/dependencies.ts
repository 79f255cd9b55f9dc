import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Mailer } from './adapters/mailer';
import type { PhotoStore } from './adapters/photo-store';
import type { Clock } from './clock';

/** The settings that request handlers read. Addresses and credentials of services go to their adapters instead. */
export interface AppConfiguration {
  /** Origin at which phones and browsers reach the server, without a trailing slash. */
  publicUrl: string;
  supportEmail: string;
  trustedProxyCount: number;
}

export interface Dependencies {
  configuration: AppConfiguration;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  photoStore: PhotoStore;
}
