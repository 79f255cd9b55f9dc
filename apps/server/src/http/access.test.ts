import { expect, it } from 'vitest';

import { getRouteName, sendRouteRequest, startRouteTestServer } from '../../test/route-requests';
import { API_ROUTES } from '../routes';

const { guest, createValidRequest, createTestPlace, createTestStaff, createTestUser } = await startRouteTestServer();

const CALLER_FACTORIES = {
  guest: () => guest,
  explorer: ({ explorer }) => explorer,
  otherExplorer: () => createTestUser(),
  staff: ({ venue }) => createTestStaff(venue),
  otherVenueStaff: async () => createTestStaff(await createTestPlace()),
  operator: ({ operator }) => operator,
};

/** The status for each caller, in the order of CALLER_FACTORIES. */
const EXPECTED_STATUSES = {
  'GET /health': [200, 200, 200, 200, 200, 200],
  'GET /reachability': [204, 204, 204, 204, 204, 204],
  'GET /home': [200, 200, 200, 200, 200, 200],
  'GET /places': [200, 200, 200, 200, 200, 200],
  'GET /places/:id': [200, 200, 200, 200, 200, 200],
  'GET /places/:id/menu': [200, 200, 200, 200, 200, 200],
  'GET /places/:id/slots': [200, 200, 200, 200, 200, 200],
  'GET /places/:id/reviews': [200, 200, 200, 200, 200, 200],
  'GET /places/:id/review-summary': [200, 200, 200, 200, 200, 200],
  'GET /campaigns': [200, 200, 200, 200, 200, 200],
  'GET /campaigns/:id': [200, 200, 200, 200, 200, 200],
  'GET /auth/options': [200, 200, 200, 200, 200, 200],
  'POST /auth/magic-link': [202, 202, 202, 202, 202, 202],
  'POST /auth/verify': [200, 200, 200, 200, 200, 200],
  'POST /auth/apple/nonce': [200, 200, 200, 200, 200, 200],
  'POST /auth/apple': [200, 200, 200, 200, 200, 200],

  'DELETE /auth/session': [401, 204, 204, 204, 204, 204],
  'GET /me': [401, 200, 200, 200, 200, 200],
  'PATCH /me': [401, 200, 200, 200, 200, 200],
  'DELETE /me': [401, 204, 204, 204, 204, 204],
  'GET /me/favourites': [401, 200, 200, 200, 200, 200],
  'PUT /me/favourites/:placeId': [401, 204, 204, 204, 204, 204],
  'DELETE /me/favourites/:placeId': [401, 204, 204, 204, 204, 204],
  'GET /me/visited': [401, 200, 200, 200, 200, 200],
  'PUT /me/visited/:placeId': [401, 204, 204, 204, 204, 204],
  'DELETE /me/visited/:placeId': [401, 204, 204, 204, 204, 204],
  'GET /me/disliked-places': [401, 200, 200, 200, 200, 200],
  'PUT /me/disliked-places/:placeId': [401, 204, 204, 204, 204, 204],
  'DELETE /me/disliked-places/:placeId': [401, 204, 204, 204, 204, 204],
  'PUT /me/disliked-tags/:tag': [401, 204, 204, 204, 204, 204],
  'DELETE /me/disliked-tags/:tag': [401, 204, 204, 204, 204, 204],
  'GET /me/blocked-users': [401, 200, 200, 200, 200, 200],
  'PUT /me/blocked-users/:userId': [401, 204, 204, 204, 204, 204],
  'DELETE /me/blocked-users/:userId': [401, 204, 204, 204, 204, 204],
  'PUT /me/push-tokens/:token': [401, 204, 204, 204, 204, 204],
  'DELETE /me/push-tokens/:token': [401, 204, 204, 204, 204, 204],
  'GET /me/rewards': [401, 200, 200, 200, 200, 200],
  'POST /me/daily-visits': [401, 200, 200, 200, 200, 200],
  'GET /me/point-transactions': [401, 200, 200, 200, 200, 200],
  'GET /me/badges': [401, 200, 200, 200, 200, 200],
  'GET /me/reviews': [401, 200, 200, 200, 200, 200],
  'GET /codes': [401, 200, 200, 200, 200, 200],
  'GET /reservations': [401, 200, 200, 200, 200, 200],
  'POST /reservations': [401, 201, 201, 201, 201, 201],
  'GET /places/:id/review-eligibility': [401, 200, 200, 200, 200, 200],
  'POST /places/:id/verifications': [401, 201, 201, 201, 201, 201],
  'POST /photos': [401, 201, 201, 201, 201, 201],
  'POST /assistant': [401, 200, 200, 200, 200, 200],
  'POST /assistant/route': [401, 200, 200, 200, 200, 200],
  'GET /routes': [401, 200, 200, 200, 200, 200],
  'POST /routes': [401, 201, 201, 201, 201, 201],
  'GET /staff/me': [401, 200, 200, 200, 200, 200],

  'GET /codes/:id': [401, 200, 404, 404, 404, 404],
  'POST /codes/:id/cancel': [401, 200, 404, 404, 404, 404],
  'GET /reservations/:id': [401, 200, 404, 404, 404, 404],
  'POST /reservations/:id/cancel': [401, 200, 404, 404, 404, 404],
  'GET /routes/:id': [401, 200, 404, 404, 404, 404],
  'PUT /routes/:id': [401, 200, 404, 404, 404, 404],
  'DELETE /routes/:id': [401, 204, 404, 404, 404, 404],
  'DELETE /reviews/:id': [401, 204, 404, 404, 404, 404],
  'POST /reviews/:id/reports': [401, 422, 204, 204, 204, 204],
  // These two use the explorer's points and the explorer's uploaded photo.
  'POST /codes': [401, 201, 409, 409, 409, 409],
  'POST /places/:id/reviews': [401, 201, 422, 422, 422, 422],

  'GET /staff/places/:id': [401, 403, 403, 200, 403, 200],
  'PATCH /staff/places/:id': [401, 403, 403, 200, 403, 200],
  'PUT /staff/places/:id/occupancy': [401, 403, 403, 200, 403, 200],
  'GET /staff/places/:id/menu': [401, 403, 403, 200, 403, 200],
  'PUT /staff/places/:id/menu': [401, 403, 403, 200, 403, 200],
  'GET /staff/places/:id/photos': [401, 403, 403, 200, 403, 200],
  'POST /staff/places/:id/photos': [401, 403, 403, 201, 403, 201],
  'DELETE /staff/places/:id/photos/:photoId': [401, 403, 403, 204, 403, 204],
  'GET /staff/places/:id/reservations': [401, 403, 403, 200, 403, 200],
  'GET /staff/places/:id/reservation-totals': [401, 403, 403, 200, 403, 200],
  'PATCH /staff/reservations/:id': [401, 403, 403, 200, 403, 200],
  'POST /staff/places/:id/redemption-checks': [401, 403, 403, 200, 403, 200],
  'POST /staff/places/:id/redemptions': [401, 403, 403, 201, 403, 201],

  'POST /admin/places': [401, 403, 403, 403, 403, 201],
  'POST /admin/places/:id/archive': [401, 403, 403, 403, 403, 200],
  'POST /admin/places/:id/restore': [401, 403, 403, 403, 403, 200],
  'GET /admin/archived-places': [401, 403, 403, 403, 403, 200],
  'GET /admin/places/:id/staff': [401, 403, 403, 403, 403, 200],
  'PUT /admin/places/:id/staff/:email': [401, 403, 403, 403, 403, 204],
  'DELETE /admin/places/:id/staff/:email': [401, 403, 403, 403, 403, 204],
  'GET /admin/campaigns': [401, 403, 403, 403, 403, 200],
  'POST /admin/campaigns': [401, 403, 403, 403, 403, 201],
  'POST /admin/campaigns/:id/end': [401, 403, 403, 403, 403, 200],
  'GET /admin/campaigns/:id/redemptions': [401, 403, 403, 403, 403, 200],
  'GET /admin/reviews': [401, 403, 403, 403, 403, 200],
  'PATCH /admin/reviews/:id': [401, 403, 403, 403, 403, 200],
  'DELETE /admin/reviews/:id/author': [401, 403, 403, 403, 403, 204],
};

async function callRoute(route, createCaller) {
  const validRequest = await createValidRequest(route);
  return sendRouteRequest(await createCaller(validRequest), route, validRequest.input);
}

it('lists exactly the routes of the API', () => {
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(API_ROUTES.map(getRouteName).sort());
});

it.each(API_ROUTES.map((route) => [getRouteName(route), route]))(
  '%s gives its documented response to the permitted callers only',
  async (routeName, route) => {
    const responses = await Promise.all(
      Object.values(CALLER_FACTORIES).map((createCaller) => callRoute(route, createCaller)),
    );

    expect(responses.map(({ status }) => status)).toEqual(EXPECTED_STATUSES[routeName]);
    for (const { body } of responses.filter(({ ok }) => ok)) {
      // Parsing drops unknown keys, so the comparison also finds a field that the schema does not declare.
      expect(body).toEqual(route.response?.parse(body) ?? {});
    }
  },
);
