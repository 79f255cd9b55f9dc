import { AMENITIES } from '@semt/domain';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server';

const { pool } = await startTestServer();

it('indexes every foreign key', async () => {
  const { rows: unindexedForeignKeys } = await pool.query(`
    select conname
    from pg_constraint
    where contype = 'f'
      and connamespace = 'public'::regnamespace
      and not exists (
        select
        from pg_index
        where indrelid = conrelid
          and (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
      )`);

  expect(unindexedForeignKeys).toEqual([]);
});

it.each(AMENITIES)('indexes the places with %s by distance and by rating', async (amenity) => {
  const { rowCount } = await pool.query('select from pg_indexes where strpos(indexdef, $1) > 0', [
    `'${amenity}'::text = ANY (amenities)`,
  ]);

  expect(rowCount).toBe(2);
});
