import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { TEST_START_TIME } from '../../apps/server/test/test-clock';
import { createDevClient, signInByMail } from '../../dev/server/dev-client';

/** All tests share this server and its sample city, so each uses a new account. */
export const server = {
  url: '',
  get guest() {
    return createDevClient(server.url);
  },
  /** Returns an axios client whose `session` signs the app in. Without `email` the account is new. */
  signIn: (email = `${randomUUID()}@semt.test`) => signInByMail(server.url, email),
  setClock: (instant: string) => server.guest.put('/dev/clock', { now: instant }),
};

/** Points the app at a temporary dev server until the test file ends. Each test starts at TEST_START_TIME. */
export function serveDevServer() {
  let child;
  let exit;

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'dev-server-process.ts'), { execArgv: ['--import', 'tsx'] });
    exit = once(child, 'exit');
    const [urlOrExitCode] = await Promise.race([once(child, 'message'), exit]);
    if (typeof urlOrExitCode !== 'string') {
      throw new Error(`The dev server did not start, exitCode=${urlOrExitCode}`);
    }
    server.url = urlOrExitCode;
    process.env.EXPO_PUBLIC_API_URL = server.url;
  });
  beforeEach(() => server.setClock(TEST_START_TIME));
  afterAll(async () => {
    if (child.connected) {
      child.disconnect();
    }
    await exit;
  });
}
