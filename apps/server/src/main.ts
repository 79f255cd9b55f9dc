import { createApp } from './app';
import { configurationSchema } from './configuration';
import { assertDatabaseReachable } from './database/connection-check';
import { migrateDatabase } from './database/migrate';
import { loadEnvironment } from './environment';
import { closeHttpServer, createHttpServer, listenOnPort } from './http/http-server';
import { startJobWorkers } from './jobs/job-workers';
import { createMetricsServer } from './metrics';
import { createProductionDependencies } from './production-dependencies';
import { exitWithError } from './setup-error';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const configuration = loadEnvironment(configurationSchema);
  await assertDatabaseReachable(configuration.DATABASE_URL);
  await migrateDatabase(configuration.DATABASE_URL);

  const dependencies = await createProductionDependencies(configuration);
  const { logger, pool } = dependencies;
  const stopJobWorkers = await startJobWorkers(dependencies);
  const server = createHttpServer(createApp(dependencies));
  if (configuration.METRICS_PORT) {
    await listenOnPort(createMetricsServer(server, pool), configuration.METRICS_PORT, configuration.METRICS_HOST);
  }
  await listenOnPort(server, configuration.PORT, configuration.LISTEN_HOST);
  logger.info({ port: configuration.PORT }, 'Server listening');

  // The listeners stay, because npm repeats a signal that a supervisor sends to the whole process group.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('Shutting down');
  setTimeout(() => exitWithError(new Error(`Shutdown exceeded timeoutMs=${SHUTDOWN_TIMEOUT_MS}`)), SHUTDOWN_TIMEOUT_MS);
  await Promise.all([closeHttpServer(server), stopJobWorkers()]);
  await pool.end();
  // The metrics port and the adapters' idle connections would otherwise keep the process alive.
  process.exit(0);
}

runServer().catch(exitWithError);
