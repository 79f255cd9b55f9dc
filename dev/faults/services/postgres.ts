import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';

import { assertDatabaseReachable } from '@semt/server/database/connection-check';

import { findFreePort } from '../../server/server-process';
import type { Programs } from '../programs';
import { createProcessService, type Service } from './service';

/** PostgreSQL refuses to run as root. */
function getClusterOwner(): { uid: number; gid: number } {
  const { uid, gid } = userInfo();
  const getPostgresId = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return uid === 0 ? { uid: getPostgresId('-u'), gid: getPostgresId('-g') } : { uid, gid };
}

/** Creates a cluster with PostgreSQL's default durability settings. `url` names its maintenance database. */
export async function createPostgres(programs: Programs, runDirectory: string): Promise<Service & { url: string }> {
  const directory = path.join(runDirectory, 'postgres');
  const options = { ...getClusterOwner(), cwd: directory };
  const password = randomUUID();
  await mkdir(directory, { mode: 0o700 });
  await chown(directory, options.uid, options.gid);
  await writeFile(path.join(directory, 'password'), password);
  execFileSync(
    programs.initdb,
    ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8', '--no-locale', 'data'],
    options,
  );

  const port = await findFreePort();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  const service = createProcessService({
    program: programs.postgres,
    programArguments: ['-D', 'data', `--port=${port}`, '--listen_addresses=127.0.0.1', '--unix_socket_directories='],
    options,
    logPath: path.join(runDirectory, 'postgres.log'),
    // A fast shutdown, which does not wait for clients to disconnect.
    stopSignal: 'SIGINT',
    assertReady: () => assertDatabaseReachable(url),
  });
  return { ...service, url };
}
