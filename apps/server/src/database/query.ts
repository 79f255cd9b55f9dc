import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';

/** The pool for a single statement, or the client of an open transaction. */
export type Database = Pool | PoolClient;

const statementNames = new Map<string, string>();

/** Runs `text` as a named statement, which PostgreSQL parses once per connection. Values never belong in `text`. */
function runStatement<Row extends QueryResultRow>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<QueryResult<Row>> {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return database.query<Row>({ name: statementNames.get(text), text, values });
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
