import fc from 'fast-check';
import { expect, it } from 'vitest';

import { applyChange, createInputChanges } from '../../test/input-changes';
import { findRoute, getRouteName, sendRouteRequest, startRouteTestServer } from '../../test/route-requests';
import { API_ROUTES } from '../routes';

const RANDOM_RUNS_PER_FIELD = 2;

const ROUTES = [
  ...API_ROUTES,
  { method: 'get', path: '/auth/link' },
  { method: 'get', path: '/place/:id' },
  { method: 'get', path: '/photos/:fileName' },
  { method: 'get', path: '/panel/assets/:fileName' },
  { method: 'get', path: '/terms' },
  { method: 'get', path: '/privacy' },
  { method: 'get', path: '/support' },
  { method: 'get', path: '/delete-account' },
  { method: 'post', path: '/delete-account' },
];

const { createValidRequest } = await startRouteTestServer();

async function assertNoServerError(route, inputOverrides = {}) {
  let validRequest = await createValidRequest(route);
  const getValidInput = () => ({ ...validRequest.input, ...inputOverrides });
  const { fieldCount, edgeChanges, randomChange } = createInputChanges(route, getValidInput());

  const property = fc.asyncProperty(randomChange, async (change) => {
    const response = await sendRouteRequest(validRequest.permittedUser, route, applyChange(getValidInput(), change));

    expect(response.status).toBeLessThan(500);
    // After a successful write, the same records would only give conflicts.
    if (response.ok && route.method !== 'get') {
      validRequest = await createValidRequest(route);
    }
  });

  await fc.assert(property, {
    // Routes have different seeds, so that they draw different values for the headers that they share.
    seed: ROUTES.indexOf(route),
    examples: edgeChanges.map((change) => [change]),
    numRuns: edgeChanges.length + RANDOM_RUNS_PER_FIELD * fieldCount,
    endOnFailure: true,
  });
}

it.each(ROUTES.map((route) => [getRouteName(route), route]))(
  '%s answers below 500 whichever field is wrong',
  (_routeName, route) => assertNoServerError(route),
);

it.each([
  ['rating', {}],
  ['distance', { lat: 40.99, lng: 29.03, maxDistanceMeters: 1000 }],
])('GET /places by %s answers below 500 whichever field is wrong', (_order, query) =>
  assertNoServerError(findRoute('GET /places'), { query }),
);
