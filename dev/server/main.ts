import { once } from 'node:events';

import { createPhotoStore, photoStoreEnvironmentSchema } from '@semt/server/adapters/photo-store';
import { createApp } from '@semt/server/app';
import { migrateDatabase } from '@semt/server/database/migrate';
import { createPool } from '@semt/server/database/pool';
import { loadEnvironment } from '@semt/server/environment';
import { createErrorHandler } from '@semt/server/http/error-handler';
import { exitWithError } from '@semt/server/setup-error';
import express from 'express';

import { createDatabaseIfMissing, getDevDatabaseUrl } from '../database/dev-database';
import { allowBrowserPreview } from './browser-preview-cors';
import { createDevConfiguration } from './dev-configuration';
import { createDevLogger } from './dev-logger';
import { createDevRouter } from './dev-routes';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';
import { getDevServerAddress } from './network-address';

async function startDevServer(): Promise<void> {
  const { port, publicUrl } = getDevServerAddress();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const logger = createDevLogger('warn');
  const dependencies = {
    configuration: createDevConfiguration(publicUrl),
    pool: createPool(databaseUrl, logger),
    logger,
    clock: new FakeClock(),
    photoStore: await createPhotoStore(loadEnvironment(photoStoreEnvironmentSchema)),
    mailer: new FakeMailer(({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`)),
  };

  const app = express();
  app.use(allowBrowserPreview);
  app.use('/dev', createDevRouter(dependencies), createErrorHandler(logger));
  app.use(createApp(dependencies));
  await once(app.listen(port), 'listening');
  console.log(`Semt API: ${publicUrl}`);
}

startDevServer().catch(exitWithError);
