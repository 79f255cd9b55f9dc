import { expect, it, vi } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const { guest, pool } = await startTestServer();

it('answers 200 while the database answers', async () => {
  const response = await guest.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers 503 when the database does not answer', async () => {
  vi.spyOn(pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

  const response = await guest.get('/health');

  expect(response).toBeApiError(503, 'service_unavailable');
});

it("answers the app's HEAD probe with 204", async () => {
  const response = await guest.head('/reachability');

  expect(response.status).toBe(204);
});
