// The suites form one test file, so that each preset loads the app and seeds a server only once.

// Imported here, so that its hooks apply to every suite and not only to the first one that imports it.
import '../../apps/mobile/test/render-screen';

import { readdirSync } from 'node:fs';
import path from 'node:path';

import { serveDevServer } from './dev-server';

serveDevServer();

describe.each(readdirSync(path.join(__dirname, 'suites')))('%s', (fileName) => {
  jest.requireActual(`./suites/${fileName}`);
});
