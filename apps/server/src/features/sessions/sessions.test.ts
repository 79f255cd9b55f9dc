import { expect, it } from 'vitest';

import { createTestClient } from '../../../test/test-client';
import { startTestServer } from '../../../test/test-server';
import { createSession } from './sessions.service';

const { server, pool, clock, createTestUser, runMaintenance } = await startTestServer();

it('ends the session on sign-out', async () => {
  const user = await createTestUser();

  await user.delete('/auth/session').expect(204);

  expect(await user.get('/me')).toBeApiError(401, 'unauthenticated');
});

it("keeps the user's other sessions on sign-out", async () => {
  const user = await createTestUser();
  const secondDevice = createTestClient(server, await createSession(pool, user.id, clock.now()));

  await user.delete('/auth/session');

  expect((await secondDevice.get('/me')).status).toBe(200);
});

it('ends a session after 180 idle days', async () => {
  const user = await createTestUser();

  clock.advanceTime({ days: 180 });

  expect(await user.get('/me')).toBeApiError(401, 'unauthenticated');
});

it('counts the idle days from the last use', async () => {
  const user = await createTestUser();
  clock.advanceTime({ days: 179 });
  await user.get('/me');

  clock.advanceTime({ days: 179 });

  expect((await user.get('/me')).status).toBe(200);
});

it('deletes only expired sessions during maintenance', async () => {
  await createTestUser();
  clock.advanceTime({ days: 1 });
  const recentUser = await createTestUser();
  clock.advanceTime({ days: 179 });

  await runMaintenance();

  expect((await pool.query('select user_id from sessions')).rows).toEqual([{ user_id: recentUser.id }]);
});
