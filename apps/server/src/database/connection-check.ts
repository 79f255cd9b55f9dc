import pg from 'pg';

import { SetupError } from '../setup-error';

function removePassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password = '';
  url.searchParams.delete('password');
  return url.href;
}

/** Throws a SetupError that names the address and the cause unless PostgreSQL accepts a connection. */
export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
  } catch (error) {
    // A refusal on every address of a host name is an AggregateError, which has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${removePassword(databaseUrl)} (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or in .env.',
    );
  } finally {
    await client.end();
  }
}
