import { instantSchema } from '@semt/domain';
import { createPhotoStore, photoStoreEnvironmentSchema } from '@semt/server/adapters/photo-store';
import { createApp } from '@semt/server/app';
import { migrateDatabase } from '@semt/server/database/migrate';
import { createPool } from '@semt/server/database/pool';
import { loadEnvironment } from '@semt/server/environment';
import { createErrorHandler } from '@semt/server/http/error-handler';
import { createHttpServer, listenOnPort } from '@semt/server/http/http-server';
import { createJobQueue } from '@semt/server/jobs/job-queue';
import { startJobWorkers } from '@semt/server/jobs/job-workers';
import { exitWithError } from '@semt/server/setup-error';
import express from 'express';
import { z } from 'zod';

import { createDatabaseIfMissing, getDatabaseName, getDevDatabaseUrl } from '../database/dev-database';
import { isSampleCityIncomplete, seedSampleCity } from '../seed/seed-sample-city';
import { formatTestLogins } from '../seed/test-logins';
import { allowBrowserPreview } from './browser-preview-cors';
import { createDateHeader } from './date-header';
import { createDevConfiguration } from './dev-configuration';
import { createDevLogger } from './dev-logger';
import { createDevRouter } from './dev-routes';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';
import { FakePushSender } from './fake-push-sender';
import { getDevServerAddress } from './network-address';
import { createPanelBuildHandler } from './panel-build';

/** Tests fix the start time, so that the sample city is the same on any date. */
const clockEnvironmentSchema = z.object({ CLOCK_START_TIME: instantSchema.optional() });

async function startDevServer(): Promise<void> {
  const { port, publicUrl } = getDevServerAddress();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const logger = createDevLogger('warn');
  const pool = createPool(databaseUrl, logger);
  const pushSender = new FakePushSender(({ title, body }) => console.log(`\nPush: ${title}\n${body}\n`));
  const dependencies = {
    configuration: createDevConfiguration(publicUrl),
    pool,
    logger,
    jobQueue: createJobQueue(pool, logger),
    pushSenders: { ios: pushSender, android: pushSender },
    clock: new FakeClock(loadEnvironment(clockEnvironmentSchema).CLOCK_START_TIME),
    photoStore: await createPhotoStore(loadEnvironment(photoStoreEnvironmentSchema)),
    mailer: new FakeMailer(({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`)),
  };
  await seedSampleCity(dependencies);

  const app = express();
  app.use(allowBrowserPreview, createDateHeader(dependencies.clock));
  app.use('/dev', createDevRouter({ ...dependencies, pushSender }), createErrorHandler(logger));
  app.use('/panel', createPanelBuildHandler(), createErrorHandler(logger));
  app.use(createApp(dependencies));
  await startJobWorkers(dependencies);
  await listenOnPort(createHttpServer(app), port);
  console.log(`Semt API: ${publicUrl}`);
  console.log(`Venue panel: ${publicUrl}/panel`);
  console.log(formatTestLogins());
  if (await isSampleCityIncomplete(pool)) {
    console.warn(
      'The sample city is incomplete, because its first seeding did not finish. ' +
        `To seed it again, drop the database ${getDatabaseName(databaseUrl)} and restart.`,
    );
  }
}

startDevServer().catch(exitWithError);
