import { expect, it, onTestFinished, vi } from 'vitest';

import { findFreePort, startServerProcess } from '../../../dev/server/server-process';
import { waitForBlockedConnections } from '../test/race-requests';
import { startTestServer } from '../test/test-server';
import { runInTransaction } from './database/transaction';

const { databaseUrl, pool } = await startTestServer();

async function startProductionServer(environment = {}) {
  const server = await startServerProcess(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    DATABASE_URL: databaseUrl,
    LISTEN_HOST: '127.0.0.1',
    SUPPORT_EMAIL: 'destek@semt.test',
    DATA_CONTROLLER: 'Semt A.Ş.',
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    ...environment,
  });
  onTestFinished(() => server.stop());
  return server;
}

it('serves neither dev routes nor metrics on the public port', async () => {
  const { url } = await startProductionServer({ METRICS_PORT: await findFreePort() });

  const responses = await Promise.all([fetch(`${url}/dev/mail?to=gezgin@semt.test`), fetch(`${url}/metrics`)]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

it('counts requests by route pattern on the metrics port', async () => {
  const metricsPort = await findFreePort();
  const { url } = await startProductionServer({ METRICS_PORT: metricsPort });
  await fetch(`${url}/places/unknown`);

  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);

  expect(await response.text()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/places/:id",status="404"} 1',
  );
});

it('answers a request in flight before it exits on a repeated SIGTERM', async () => {
  const server = await startProductionServer();
  let pendingResponse, pendingExit;

  await runInTransaction(pool, async (client) => {
    await client.query('lock table campaign_venues');
    pendingResponse = fetch(`${server.url}/campaigns`);
    await waitForBlockedConnections(pool, 1);
    pendingExit = server.stop('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), { timeout: 5000 });
    server.process.kill('SIGTERM');
  });
  await pendingExit;

  expect([(await pendingResponse).status, server.process.exitCode]).toEqual([200, 0]);
});
