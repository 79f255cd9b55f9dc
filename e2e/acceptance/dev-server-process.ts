// Runs outside Jest, whose module system cannot load the server. It serves until the parent process disconnects.

import { once } from 'node:events';

import { exitWithError } from '@semt/server/setup-error';

import { TEST_START_TIME } from '../../apps/server/test/test-clock';
import { startTemporaryDevServer } from '../../dev/server/server-process';

const stopRequest = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
const server = await startTemporaryDevServer({ TZ: 'UTC', CLOCK_START_TIME: TEST_START_TIME }).catch(exitWithError);
if (process.connected) {
  process.send(server.url);
}
await stopRequest;
await server.stop();
