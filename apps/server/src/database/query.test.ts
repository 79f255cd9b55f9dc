import { expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { queryRow } from './query';
import { runInTransaction } from './transaction';

const { pool } = await startTestServer();

it('runs 600 different statements and prepares at most 500 on a connection', async () => {
  await runInTransaction(pool, async (client) => {
    for (let value = 0; value < 600; value += 1) {
      expect(await queryRow(client, `select ${value} as value`)).toEqual({ value });
    }

    const { rowCount } = await client.query('select from pg_prepared_statements');
    expect(rowCount).toBeLessThanOrEqual(500);
  });
});
