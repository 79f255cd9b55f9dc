import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithError } from '@semt/server/setup-error';

import { formatCheckResult, type CheckResult } from '../bench/harness/bench-context';
import { buildServer } from '../bench/harness/production-build';
import { checkDeliveries } from './checks/deliveries';
import { checkRecords } from './checks/records';
import { checkInstances, checkPhotos } from './checks/recovery';
import { checkRestore } from './checks/restore';
import { runOnDeployment, type Deployment } from './deployment';
import { createParticipants } from './participants';
import { findPrograms, type Programs } from './programs';
import { RetryingClient } from './retrying-client';
import { runWorkloadWithFaults } from './workload';

function checkStatuses({ writeCount, retriedStatuses }: RetryingClient): CheckResult {
  const errorCount = retriedStatuses.filter((status) => status === 500).length;
  const detail = `${errorCount} in ${writeCount} writes and ${retriedStatuses.length} retries`;
  return { name: 'No request is answered with 500', isPassed: errorCount === 0, detail };
}

async function runChecks(programs: Programs, runDirectory: string, deployment: Deployment): Promise<CheckResult[]> {
  const client = new RetryingClient(deployment.url);
  const participants = await createParticipants(deployment.pool, client);
  const visits = await runWorkloadWithFaults(deployment, client, participants);
  return [
    checkStatuses(client),
    ...(await checkRecords(deployment.pool, visits)),
    await checkPhotos(deployment, visits),
    ...(await checkDeliveries(deployment, visits.length)),
    await checkInstances(deployment),
    ...(await checkRestore(programs, runDirectory, deployment, visits)),
  ];
}

async function runFaults(): Promise<void> {
  const programs = findPrograms();
  await buildServer();
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'semt-faults-'));
  // Under root, PostgreSQL and nginx's workers run as other users, who must reach their subdirectories.
  await chmod(runDirectory, 0o711);
  console.log(`Logs and data are in ${runDirectory}, which is removed if every check passes.`);

  const results = await runOnDeployment(programs, runDirectory, (deployment) =>
    runChecks(programs, runDirectory, deployment),
  );
  console.log(results.map(formatCheckResult).join('\n'));
  if (results.every(({ isPassed }) => isPassed)) {
    await rm(runDirectory, { recursive: true });
  } else {
    process.exitCode = 1;
  }
}

await runFaults().catch(exitWithError);
