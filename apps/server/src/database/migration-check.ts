import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Pool } from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { SetupError } from '../setup-error';
import { queryRow, queryRows } from './query';

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const table = await queryRow<{ exists: boolean }>(pool, `select to_regclass('migrations') is not null as exists`);
  const rows = table.exists ? await queryRows<{ name: string }>(pool, 'select name from migrations') : [];
  return rows.map(({ name }) => name);
}

export async function assertDatabaseMigrated(pool: Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingFileName = fileNames.find((fileName) => !appliedNames.includes(path.parse(fileName).name));
  if (pendingFileName) {
    throw new SetupError(`The database lacks migration ${pendingFileName}. Run "npm run cli -- migrate" first.`);
  }
}
