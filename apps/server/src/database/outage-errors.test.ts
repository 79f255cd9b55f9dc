import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { isDatabaseUnavailable } from './outage-errors';
import { createPool } from './pool';

const { databaseUrl, logger } = await startTestServer();

it.each([
  ['a terminated connection', true, 'select pg_terminate_backend(pg_backend_pid())'],
  ['a statement timeout', true, 'set statement_timeout = 10; select pg_sleep(5)'],
  ['a division by zero', false, 'select 1 / 0'],
])('classifies %s as isDatabaseUnavailable=%s', async (_label, expectedResult, statement) => {
  const pool = createPool(databaseUrl, logger);
  onTestFinished(() => pool.end());

  const error = await pool.query(statement).catch((queryError) => queryError);

  expect(isDatabaseUnavailable(error)).toBe(expectedResult);
});

it('classifies an exhausted pool as unavailable', async () => {
  const pool = createPool(databaseUrl, logger, { max: 1, connectionTimeoutMillis: 1000 });
  const onlyClient = await pool.connect();
  onTestFinished(() => {
    onlyClient.release();
    return pool.end();
  });

  const error = await pool.query('select 1').catch((queryError) => queryError);

  expect(isDatabaseUnavailable(error)).toBe(true);
});

it('classifies a connection without responses as unavailable, and replaces it', async () => {
  const pool = createPool(databaseUrl, logger, { max: 1, statement_timeout: 1000 });
  onTestFinished(() => pool.end());
  // Without its own timeout, a sleeping backend is as silent as a frozen host.
  await pool.query('set statement_timeout = 0');

  const error = await pool.query('select pg_sleep(6)').catch((queryError) => queryError);

  expect(isDatabaseUnavailable(error)).toBe(true);
  expect(await pool.query('show statement_timeout')).toMatchObject({ rows: [{ statement_timeout: '1s' }] });
});
