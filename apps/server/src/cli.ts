import { emailSchema } from '@semt/domain';
import { Command, Option } from 'commander';
import type { Pool } from 'pg';
import { z } from 'zod';

import { createPhotoStore, photoStoreEnvironmentSchema } from './adapters/photo-store';
import { systemClock } from './clock';
import { assertDatabaseReachable } from './database/connection-check';
import { migrateDatabase } from './database/migrate';
import { assertDatabaseMigrated } from './database/migration-check';
import { createPool } from './database/pool';
import { databaseUrlSchema, loadEnvironment } from './environment';
import { grantOperator } from './features/roles/roles.queries';
import { importBusStops } from './importers/bus-stops/import-bus-stops';
import type { ImportOptions } from './importers/import-run';
import { formatSummary, type ImportSummary } from './importers/import-summary';
import { importOsm } from './importers/osm/import-osm';
import { importPhotos } from './importers/photos/import-photos';
import { runWithProgressBar } from './importers/progress-bar';
import { createLogger } from './logger';
import { exitWithError, SetupError } from './setup-error';

type ImportFlags = Pick<ImportOptions, 'allowRemovals'>;
type Importer = (pool: Pool, options: ImportOptions) => Promise<ImportSummary[]>;

// Failures reach the user as the command's own message.
const logger = createLogger('silent');

async function getDatabaseUrl(): Promise<string> {
  const { DATABASE_URL: databaseUrl } = loadEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }));
  await assertDatabaseReachable(databaseUrl);
  return databaseUrl;
}

async function runWithPool<Result>(operation: (pool: Pool) => Promise<Result>): Promise<Result> {
  // The server's timeouts suit requests; an import runs as long as its input needs.
  const timeouts = { statement_timeout: 0, idle_in_transaction_session_timeout: 0 };
  const pool = createPool(await getDatabaseUrl(), logger, timeouts);
  try {
    await assertDatabaseMigrated(pool);
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

async function runMigrateCommand(): Promise<void> {
  const names = await migrateDatabase(await getDatabaseUrl());
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
}

async function runImportCommand(importer: Importer, flags: ImportFlags = {}): Promise<void> {
  const summaries = await runWithPool((pool) =>
    runWithProgressBar((reportProgress) => importer(pool, { ...flags, reportProgress })),
  );
  console.log(summaries.map(formatSummary).join('\n'));
}

async function runImportPhotosCommand(listPath: string): Promise<void> {
  const photoStore = await createPhotoStore(loadEnvironment(photoStoreEnvironmentSchema));
  await runImportCommand((pool, options) =>
    importPhotos({ pool, photoStore, logger, clock: systemClock }, listPath, options),
  );
}

async function runGrantOperatorCommand(address: string): Promise<void> {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) {
    throw new SetupError(`EMAIL must be an e-mail address, received ${JSON.stringify(address)}.`);
  }
  await runWithPool((pool) => grantOperator(pool, email));
  console.log(`${email} is an operator.`);
}

const allowRemovalsOption = new Option('--allow-removals', 'accept input that lacks over 10% of the stored records');
const program = new Command('semt').description('Manages the Semt database at DATABASE_URL.');

program.command('migrate').description('apply the pending migrations').action(runMigrateCommand);
program
  .command('import-osm <FILE...>')
  .description('import places, rail and ferry stops, and areas from Overpass JSON files')
  .addOption(allowRemovalsOption)
  .action((filePaths: string[], flags: ImportFlags) =>
    runImportCommand((pool, options) => importOsm(pool, filePaths, options), flags),
  );
program
  .command('import-bus-stops <FILE>')
  .description("import bus and metrobus stops from İETT's GTFS stops.csv")
  .addOption(allowRemovalsOption)
  .action((filePath: string, flags: ImportFlags) =>
    runImportCommand((pool, options) => importBusStops(pool, filePath, options), flags),
  );
program
  .command('import-photos <FILE>')
  .description('import the photos that a CSV file lists, with their credits')
  .action(runImportPhotosCommand);
program
  .command('grant-operator <EMAIL>')
  .description('give an address the operator role; its account need not exist yet')
  .action(runGrantOperatorCommand);

await program.parseAsync().catch(exitWithError);
