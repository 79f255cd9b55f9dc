import { randomBytes } from 'node:crypto';

import { assertDatabaseReachable } from '@semt/server/database/connection-check';
import { databaseUrlSchema, loadEnvironment } from '@semt/server/environment';
import { SetupError } from '@semt/server/setup-error';
import pg from 'pg';
import { z } from 'zod';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/semt_dev';
const INSUFFICIENT_PRIVILEGE = '42501';

export function getDevDatabaseUrl(): string {
  return loadEnvironment(z.object({ DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL) })).DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the `postgres` maintenance database of the server that `databaseUrl` names. */
async function runMaintenanceStatement(databaseUrl: string, text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await client.query(text, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new SetupError(`${error.message}: as a PostgreSQL superuser, run "alter role ${client.user} createdb".`);
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function isExistingDatabase(databaseUrl: string): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceStatement(databaseUrl, 'select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!(await isExistingDatabase(databaseUrl))) {
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runMaintenanceStatement(databaseUrl, `create database ${name} template template0 encoding 'UTF8'`);
  }
}

/**
 * Creates a database with a random name, empty or as a copy of `templateUrl`, and returns its address. `file_copy` is
 * faster for a large template, but forces two checkpoints.
 */
export async function createTemporaryDatabase(
  templateUrl?: string,
  strategy: 'wal_log' | 'file_copy' = 'wal_log',
): Promise<string> {
  const name = `semt_temporary_${randomBytes(8).toString('hex')}`;
  const templateName = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  const databaseUrl = replaceDatabaseName(templateUrl ?? getDevDatabaseUrl(), name);
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${name} template ${templateName} encoding 'UTF8' strategy ${strategy}`,
  );
  return databaseUrl;
}

export async function renameDatabase(databaseUrl: string, newDatabaseUrl: string): Promise<void> {
  const [name, newName] = [databaseUrl, newDatabaseUrl].map((url) => pg.escapeIdentifier(getDatabaseName(url)));
  await runMaintenanceStatement(databaseUrl, `alter database ${name} rename to ${newName}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(databaseUrl, `drop database if exists ${name}`);
}
