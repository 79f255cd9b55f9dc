import { once } from 'node:events';

import { afterAll, beforeEach, inject } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/dev-database';
import { createDevConfiguration } from '../../../dev/server/dev-configuration';
import { createDevLogger } from '../../../dev/server/dev-logger';
import { FakeMailer } from '../../../dev/server/fake-mailer';
import { FakePushSender } from '../../../dev/server/fake-push-sender';
import { createApp } from '../src/app';
import { createHttpServer } from '../src/http/http-server';
import { createPool } from '../src/database/pool';
import { createJobQueue } from '../src/jobs/job-queue';
import { FakePhotoStore } from './fake-photo-store';
import { createTestClient } from './test-client';
import { TEST_START_TIME, TestClock } from './test-clock';
import { createJobHelpers } from './test-jobs';
import { createRecordFactories } from './test-records';

/** Deletes every row in one statement, so that foreign keys are checked only once all tables are empty. */
async function deleteAllRows(pool) {
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  );
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  await pool.query(`with ${deletions.join(', ')} delete from pgboss.job`);
}

/**
 * Serves the app on a database of its own until the test file ends. Await it at the top of the file.
 * Each test starts with empty tables and with the clock at TEST_START_TIME.
 */
export async function startTestServer(dependencyOverrides = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const logger = createDevLogger(process.env.TEST_LOG_LEVEL ?? 'silent');
  const photoStore = new FakePhotoStore();
  const pool = createPool(databaseUrl, logger);
  const dependencies = {
    configuration: { ...createDevConfiguration('https://semt.test'), appLinkBase: 'semt://' },
    pool,
    clock: new TestClock(),
    logger,
    jobQueue: createJobQueue(pool, logger),
    mailer: new FakeMailer(),
    pushSenders: { ios: new FakePushSender(), android: new FakePushSender() },
    photoStore,
    ...dependencyOverrides,
  };
  const server = createHttpServer(createApp(dependencies)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  beforeEach(async () => {
    dependencies.clock.setTime(TEST_START_TIME);
    photoStore.resetState();
    await deleteAllRows(dependencies.pool);
  });
  afterAll(async () => {
    server.close();
    await dependencies.pool.end();
    await dropDatabase(databaseUrl);
  });

  return {
    ...dependencies,
    ...createRecordFactories(dependencies, server),
    ...createJobHelpers(dependencies),
    dependencies,
    databaseUrl,
    server,
    guest: createTestClient(server),
  };
}
