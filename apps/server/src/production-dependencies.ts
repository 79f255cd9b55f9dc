import { createAppleClient } from './adapters/apple-environment';
import { createPhotoStore } from './adapters/photo-store';
import { createPushSenders } from './adapters/push-environment';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './clock';
import type { Configuration } from './configuration';
import { createPool } from './database/pool';
import type { Dependencies } from './dependencies';
import { createJobQueue } from './jobs/job-queue';
import { createLogger } from './logger';
import { createAppAssociations } from './web-pages/app-associations';

export async function createProductionDependencies(configuration: Configuration): Promise<Dependencies> {
  const logger = createLogger(configuration.LOG_LEVEL);
  const pool = createPool(configuration.DATABASE_URL, logger);
  return {
    configuration: {
      publicUrl: configuration.PUBLIC_URL,
      appLinkBase: 'semt://',
      appAssociations: createAppAssociations(configuration),
      dataController: configuration.DATA_CONTROLLER,
      supportEmail: configuration.SUPPORT_EMAIL,
      trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
    },
    pool,
    jobQueue: createJobQueue(pool, logger),
    pushSenders: await createPushSenders(configuration, logger),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(
      configuration.SMTP_URL,
      configuration.MAIL_FROM ?? `Semt <${configuration.SUPPORT_EMAIL}>`,
    ),
    photoStore: await createPhotoStore(configuration),
    appleClient: createAppleClient(configuration),
  };
}
