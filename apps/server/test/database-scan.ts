/** Returns the tables, of every schema, in which any column contains one of `values`, as text or as bytes. */
export async function listTablesContaining(pool, values: string[]) {
  const searchTexts = values.flatMap((value) => [value, Buffer.from(value).toString('hex')]);
  const { rows: tables } = await pool.query('select relid::regclass::text as name from pg_stat_user_tables');
  const searches = tables.map(
    ({ name }) =>
      `select '${name}' as name
       from ${name} as scanned_row, unnest($1::text[]) as scanned_text
       where strpos(scanned_row::text, scanned_text) > 0`,
  );
  const { rows } = await pool.query(searches.join(' union '), [searchTexts]);
  return rows.map(({ name }) => name).sort();
}
