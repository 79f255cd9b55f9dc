import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { createDevClient, signInByMail } from '../../dev/server/dev-client';

/**
 * Points the app at a dev server with the sample city, a database and a clock of its own, until the test file ends.
 * Call it at the top of the file. The file's tests share the server, so each uses a new account.
 */
export function serveDevServer() {
  let child;
  let exit;
  const server = {
    /** Returns an axios client whose `session` signs the app in. Without `email` the account is new. */
    signIn: (email = `${randomUUID()}@semt.test`) => signInByMail(server.url, email),
    setClock: (instant: string | Date) => server.guest.put('/dev/clock', { now: new Date(instant).toISOString() }),
  };

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'dev-server-process.ts'), { execArgv: ['--import', 'tsx'] });
    exit = once(child, 'exit');
    const [urlOrExitCode] = await Promise.race([once(child, 'message'), exit]);
    if (typeof urlOrExitCode !== 'string') {
      throw new Error(`The dev server did not start, exitCode=${urlOrExitCode}`);
    }
    server.url = urlOrExitCode;
    server.guest = createDevClient(server.url);
    process.env.EXPO_PUBLIC_API_URL = server.url;
  });
  afterAll(async () => {
    if (child.connected) {
      child.disconnect();
    }
    await exit;
  });
  return server;
}
