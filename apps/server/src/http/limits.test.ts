import { expect, it } from 'vitest';

import { findRoute, sendRouteRequest, startRouteTestServer } from '../../test/route-requests';
import { consumeRateLimit } from '../features/rate-limits/rate-limits.service';

const { pool, clock, guest, createValidRequest } = await startRouteTestServer();

it.each([
  ['PATCH /me', 'displayName', 81, 422, 'between 0 and 80 characters'],
  ['POST /reservations', 'note', 1001, 422, 'between 0 and 1000 characters'],
  ['POST /reviews/:id/reports', 'reason', 1001, 422, 'between 1 and 1000 characters'],
  ['PATCH /staff/reservations/:id', 'reason', 1001, 422, 'between 0 and 1000 characters'],
  ['POST /assistant', 'text', 2001, 422, 'between 1 and 2000 characters'],
  ['POST /assistant', 'text', 262_144, 413, 'limit of 262144 bytes'],
])(
  '%s names the limit when %s has %i characters',
  async (routeName, fieldName, length, expectedStatus, expectedText) => {
    const route = findRoute(routeName);
    const { permittedUser, input } = await createValidRequest(route);
    const body = { ...input.body, [fieldName]: 'a'.repeat(length) };

    const response = await sendRouteRequest(permittedUser, route, { ...input, body });

    expect([response.status, response.body.error.message]).toEqual([
      expectedStatus,
      expect.stringContaining(expectedText),
    ]);
  },
);

it.each([
  ['198.51.100.2, 198.51.100.1', 429],
  ['198.51.100.1, 198.51.100.2', 202],
])('limits only the address that the proxy appended to X-Forwarded-For: %s', async (addresses, expectedStatus) => {
  await Promise.all(
    Array.from({ length: 300 }, () => consumeRateLimit(pool, 'signInMailsPerIpAddress', '198.51.100.1', clock.now())),
  );

  const response = await guest
    .post('/auth/magic-link')
    .set('X-Forwarded-For', addresses)
    .send({ email: 'gezgin@semt.test' });

  expect(response.status).toBe(expectedStatus);
});
