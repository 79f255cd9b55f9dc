import { createWriteStream } from 'node:fs';
import path from 'node:path';

import { startProductionServer } from '../../bench/harness/production-build';
import { findFreePort, type ServerProcess } from '../../server/server-process';
import type { Service } from './service';

export type Instance = Service & { url: string };

/** One process of the production build. Nothing restarts it after an exit of its own. */
export async function createInstance(runDirectory: string, environment: NodeJS.ProcessEnv): Promise<Instance> {
  const ports = { PORT: String(await findFreePort()), METRICS_PORT: String(await findFreePort()) };
  const logPath = path.join(runDirectory, `instance-${ports.PORT}.log`);
  let server: ServerProcess | undefined;
  return {
    url: `http://127.0.0.1:${ports.PORT}`,
    async start() {
      server = await startProductionServer({ ...environment, ...ports, METRICS_HOST: '127.0.0.1' }, 'pipe');
      server.process.stdout?.pipe(createWriteStream(logPath, { flags: 'a' }));
    },
    stop: async (signal) => server?.stop(signal),
  };
}
