import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { installJobQueue } from '../jobs/job-queue';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** Applies the pending migrations in one transaction and returns their names. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    await installJobQueue(client);
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
