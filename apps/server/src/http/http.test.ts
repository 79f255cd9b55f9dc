import { expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { API_ROUTES } from '../routes';

const { guest } = await startTestServer();

it('answers an unknown path with not_found', async () => {
  expect(await guest.get('/unknown')).toBeApiError(404, 'not_found');
});

it('sets the security headers', async () => {
  const { headers } = await guest.get('/health');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
  });
});

it('identifies each response with a request id', async () => {
  const response = await guest.get('/health');

  expect(response.headers['x-request-id']).toMatch(/^[0-9a-f-]{36}$/);
});

it("dates a response by the server's clock", async () => {
  const response = await guest.get('/health');

  expect(response.headers.date).toBe('Thu, 07 Jan 2027 09:00:00 GMT');
});

it('describes every route in the OpenAPI document', async () => {
  const { body } = await guest.get('/openapi.json');

  expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(API_ROUTES.length);
});
