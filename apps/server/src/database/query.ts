import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';

/** The pool for a single statement, or the client of an open transaction. */
export type Database = Pool | PoolClient;

/** Each connection keeps a plan for every named statement, and combinations of filters can form thousands of texts. */
const MAX_NAMED_STATEMENT_COUNT = 500;

const statementNames = new Map<string, string>();

/** Returns undefined past the limit. PostgreSQL plans an unnamed statement each time and keeps nothing. */
function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_NAMED_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Runs `text` as a named statement, which PostgreSQL parses once per connection. Values never belong in `text`. */
function runStatement<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<QueryResult<Row>> {
  return database.query<Row>({ name: getStatementName(text), text, values });
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await runStatement<Row>(database, text, values);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const { rows } = await runStatement<Row>(database, text, values);
  return rows[0];
}

/** For a statement that always returns a row, such as an aggregate or `insert … returning`. */
export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (!row) {
    throw new Error(`Expected one row, received none from statement: ${text}`);
  }
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(database: Database, text: string, values: unknown[] = []): Promise<number> {
  const { rowCount } = await runStatement(database, text, values);
  return rowCount ?? 0;
}
