import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from './app';
import { configurationSchema } from './configuration';
import { assertDatabaseReachable } from './database/connection-check';
import { migrateDatabase } from './database/migrate';
import { loadEnvironment } from './environment';
import { startJobWorkers } from './jobs/job-workers';
import { createProductionDependencies } from './production-dependencies';
import { exitWithError } from './setup-error';

async function startServer(): Promise<void> {
  const configuration = loadEnvironment(configurationSchema);
  await assertDatabaseReachable(configuration.DATABASE_URL);
  await migrateDatabase(configuration.DATABASE_URL);

  const dependencies = await createProductionDependencies(configuration);
  await startJobWorkers(dependencies);
  const server = createServer(createApp(dependencies));
  await once(server.listen(configuration.PORT), 'listening');
  dependencies.logger.info({ port: configuration.PORT }, 'Server listening');
}

startServer().catch(exitWithError);
