import pg from 'pg';
import type { Logger } from 'pino';

const { builtins, getTypeParser, setTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows carry instants, dates and numbers in the API's own representation.
setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
setTypeParser(builtins.DATE, (text) => text);
setTypeParser(builtins.INT8, Number);
setTypeParser(builtins.NUMERIC, Number);

export function createPool(databaseUrl: string, logger: Logger, overrides: pg.PoolConfig = {}): pg.Pool {
  const { statement_timeout: statementTimeoutMs = 10_000 } = overrides;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
    statement_timeout: statementTimeoutMs,
    // A frozen or disconnected host cannot enforce statement_timeout, so its queries would never end.
    query_timeout: statementTimeoutMs ? statementTimeoutMs + 2_000 : undefined,
    idle_in_transaction_session_timeout: 30_000,
    // Statements are short and their data is in memory or on SSD, so JIT compilation and sequential scans rarely pay.
    options: '-c jit=off -c random_page_cost=1.1',
    // A connection holds its prepared statements, so it is worth keeping through short idle periods.
    idleTimeoutMillis: 300_000,
    ...overrides,
  });

  // Without a listener a lost connection ends the process. The pool reports only idle clients, so each client needs one.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
