// Runs outside Jest, whose module system cannot load the server. It serves until the parent process disconnects.

import { once } from 'node:events';

import { exitWithError } from '@semt/server/setup-error';

import { startTemporaryDevServer } from '../../dev/server/server-process';

const disconnection = once(process, 'disconnect');
const server = await startTemporaryDevServer({ TZ: 'UTC' }).catch(exitWithError);
if (process.connected) {
  process.send(server.url);
}
await disconnection;
await server.stop();
