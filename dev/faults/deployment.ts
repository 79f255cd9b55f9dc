import { createPool } from '@semt/server/database/pool';
import type { Pool } from 'pg';

import { startBenchApns } from '../bench/harness/bench-apns';
import { createDatabaseIfMissing } from '../database/dev-database';
import { createDevLogger } from '../server/dev-logger';
import type { FakePushServer } from '../server/fake-push-server';
import type { Programs } from './programs';
import { createInstance, type Instance } from './services/instance';
import { createMailServer, type MailServer } from './services/mail-server';
import { createNginx } from './services/nginx';
import { createPostgres } from './services/postgres';
import { createSeaweedFs } from './services/seaweedfs';
import type { Service } from './services/service';

export interface Deployment {
  /** The address of nginx. */
  url: string;
  /** The configuration that the instances share. */
  environment: NodeJS.ProcessEnv & { DATABASE_URL: string };
  pool: Pool;
  instances: [Instance, Instance];
  postgres: Service;
  photoServer: Service;
  mailServer: MailServer;
  pushServer: FakePushServer;
}

/** Starts every server on loopback, runs `operation`, and stops them. */
export async function runOnDeployment<Result>(
  programs: Programs,
  runDirectory: string,
  operation: (deployment: Deployment) => Promise<Result>,
): Promise<Result> {
  const cleanups: (() => unknown)[] = [];
  async function startService<Started extends Service>(service: Started): Promise<Started> {
    cleanups.push(() => service.stop());
    await service.start();
    return service;
  }

  try {
    const postgres = await startService(await createPostgres(programs, runDirectory));
    const photoServer = await startService(await createSeaweedFs(programs, runDirectory));
    const mailServer = await startService(await createMailServer());
    const { apnsServer: pushServer, apnsEnvironment } = await startBenchApns(runDirectory);
    cleanups.push(() => pushServer.stopListening());

    const environment = {
      ...photoServer.environment,
      ...apnsEnvironment,
      DATABASE_URL: new URL('/semt', postgres.url).href,
      SMTP_URL: mailServer.url,
      TRUSTED_PROXY_COUNT: '1',
    };
    await createDatabaseIfMissing(environment.DATABASE_URL);
    const pool = createPool(environment.DATABASE_URL, createDevLogger('silent'));
    cleanups.push(() => pool.end());

    // The instances start together, so both try to migrate the empty database.
    const startInstance = (): Promise<Instance> => createInstance(runDirectory, environment).then(startService);
    const instances = await Promise.all([startInstance(), startInstance()]);
    const instanceUrls = instances.map(({ url }) => url);
    const { url } = await startService(await createNginx(programs, runDirectory, instanceUrls));

    return await operation({ url, environment, pool, instances, postgres, photoServer, mailServer, pushServer });
  } finally {
    for (const runCleanup of cleanups.reverse()) {
      await runCleanup();
    }
  }
}
