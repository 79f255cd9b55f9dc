import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { createPool } from '@semt/server/database/pool';

import { timeRequest, type ApiRequest } from '../../bench/harness/api-client';
import { createBenchUser, type CheckResult } from '../../bench/harness/bench-context';
import { createDatabaseIfMissing } from '../../database/dev-database';
import { createDevLogger } from '../../server/dev-logger';
import type { Deployment } from '../deployment';
import type { Programs } from '../programs';
import { RetryingClient } from '../retrying-client';
import { createInstance } from '../services/instance';
import { performVisit, type Visit } from '../visit';
import { checkCount } from './check-count';
import { checkRecords } from './records';

const SAMPLE_VISIT_COUNT = 30;

function listReadRequests({ explorer, venue }: Visit): ApiRequest[] {
  const explorerPaths = [
    '/home?lat=40.99&lng=29.03',
    '/places',
    '/places?lat=40.99&lng=29.03',
    '/places?q=moda+kahvsi',
    `/places/${venue.id}`,
    `/places/${venue.id}/reviews`,
    '/campaigns',
    '/me',
    '/me/rewards',
    '/me/point-transactions',
    '/reservations',
    '/codes',
  ];
  return [
    ...explorerPaths.map((explorerPath) => ({ path: explorerPath, sessionToken: explorer.sessionToken })),
    { path: `/staff/places/${venue.id}/reservations`, sessionToken: venue.staff.sessionToken },
  ];
}

async function compareAnswers(originalUrl: string, restoredUrl: string, visits: Visit[]): Promise<CheckResult> {
  const requests = visits.slice(-SAMPLE_VISIT_COUNT).flatMap(listReadRequests);
  let equalCount = 0;
  for (const request of requests) {
    const [original, restored] = await Promise.all([
      timeRequest(originalUrl, request),
      timeRequest(restoredUrl, request),
    ]);
    equalCount += Number(original.responseText === restored.responseText);
  }
  return checkCount('The restored database gives the same answers', equalCount, requests.length);
}

/** Reads alone would not show a lost trigger, sequence value or job queue. */
async function checkNewVisits(databaseUrl: string, serverUrl: string, visits: Visit[]): Promise<CheckResult> {
  const pool = createPool(databaseUrl, createDevLogger('silent'));
  try {
    const client = new RetryingClient(serverUrl);
    const newVisits = [];
    for (const visit of visits.slice(-SAMPLE_VISIT_COUNT)) {
      newVisits.push(await performVisit(client, { ...visit, explorer: await createBenchUser({ pool }) }));
    }
    const results = await checkRecords(pool, [...visits, ...newVisits]);
    const passedCount = results.filter(({ isPassed }) => isPassed).length;
    return checkCount('The restored database passes the record checks after new writes', passedCount, results.length);
  } finally {
    await pool.end();
  }
}

export async function checkRestore(
  { pgDump, pgRestore }: Programs,
  runDirectory: string,
  { url, environment }: Deployment,
  visits: Visit[],
): Promise<CheckResult[]> {
  const runCommand = promisify(execFile);
  const dumpPath = path.join(runDirectory, 'semt.dump');
  const databaseUrl = new URL('/semt_restored', environment.DATABASE_URL).href;
  await runCommand(pgDump, ['--format=custom', `--file=${dumpPath}`, environment.DATABASE_URL]);
  await createDatabaseIfMissing(databaseUrl);
  await runCommand(pgRestore, ['--single-transaction', '--no-owner', `--dbname=${databaseUrl}`, dumpPath]);

  const instance = await createInstance(runDirectory, { ...environment, DATABASE_URL: databaseUrl });
  try {
    await instance.start();
    return [await compareAnswers(url, instance.url, visits), await checkNewVisits(databaseUrl, instance.url, visits)];
  } finally {
    await instance.stop();
  }
}
