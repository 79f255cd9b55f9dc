import { systemClock } from './clock';
import type { Configuration } from './configuration';
import { createPool } from './database/pool';
import type { Dependencies } from './dependencies';
import { createLogger } from './logger';

export async function createProductionDependencies(configuration: Configuration): Promise<Dependencies> {
  const logger = createLogger(configuration.LOG_LEVEL);
  const pool = createPool(configuration.DATABASE_URL, logger);
  return {
    configuration: {
      publicUrl: configuration.PUBLIC_URL,
      supportEmail: configuration.SUPPORT_EMAIL,
      trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
    },
    pool,
    clock: systemClock,
    logger,
  };
}
