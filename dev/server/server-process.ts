import { spawn, type ChildProcess, type IOType } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { createTemporaryDatabase, dropDatabase } from '../database/dev-database';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && child.signalCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`Server at url=${url} did not become healthy, exitCode=${child.exitCode}`);
}

/** Runs `command` as a server on a free port, unless `environment` sets PORT. */
export async function startServerProcess(
  command: string,
  commandArguments: string[],
  environment: NodeJS.Dict<string>,
  stdout: IOType = 'ignore',
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PORT: port, PUBLIC_URL: url, ...environment },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exit = once(child, 'exit');
  await waitUntilHealthy(url, child);

  return {
    url,
    process: child,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}

/** Starts the dev server with the sample city, on a database and a photo directory that `stop` removes. */
export async function startTemporaryDevServer(environment: NodeJS.Dict<string> = {}): Promise<ServerProcess> {
  const databaseUrl = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'semt-photos-'));

  async function removeStorage(): Promise<void> {
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true });
  }

  try {
    const server = await startServerProcess(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      ...environment,
    });
    return { ...server, stop: () => server.stop().then(removeStorage) };
  } catch (error) {
    await removeStorage();
    throw error;
  }
}
