import { addDaysToDate, getIstanbulDate } from '@semt/domain';

import { TEST_LOGINS } from '../../../dev/seed/test-logins';
import { signInByMail } from '../../../dev/server/dev-client';
import { startTemporaryDevServer } from '../../../dev/server/server-process';

/** Starts the one dev server, at noon in Istanbul. Workers inherit the environment variables. */
export default async function startServer() {
  const server = await startTemporaryDevServer();
  try {
    const today = addDaysToDate(getIstanbulDate(new Date()), 1);
    const operator = await signInByMail(server.url, TEST_LOGINS.operator.email);
    await operator.put('/dev/clock', { now: `${today}T12:00:00+03:00` });
    // The first request builds the panel.
    await operator.get('/panel');

    process.env.TEST_SERVER_URL = server.url;
    process.env.TEST_OPERATOR_TOKEN = operator.session.sessionToken;
    process.env.TEST_DATE = today;
  } catch (error) {
    await server.stop();
    throw error;
  }
  return () => server.stop();
}
