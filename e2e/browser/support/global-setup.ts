import { TEST_START_TIME } from '../../../apps/server/test/test-clock';
import { TEST_LOGINS } from '../../../dev/seed/test-logins';
import { signInByMail } from '../../../dev/server/dev-client';
import { startTemporaryDevServer } from '../../../dev/server/server-process';

/** Starts the dev server that all tests share. Workers inherit the environment variables. */
export default async function startServer() {
  const server = await startTemporaryDevServer({ CLOCK_START_TIME: TEST_START_TIME });
  try {
    const operator = await signInByMail(server.url, TEST_LOGINS.operator.email);
    // The first request builds the panel.
    await operator.get('/panel');

    process.env.TEST_SERVER_URL = server.url;
    process.env.TEST_OPERATOR_TOKEN = operator.session.sessionToken;
  } catch (error) {
    await server.stop();
    throw error;
  }
  return () => server.stop();
}
