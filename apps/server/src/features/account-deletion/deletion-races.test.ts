import { expect, it, vi } from 'vitest';

import { getRouteName, sendRouteRequest, startRouteTestServer } from '../../../test/route-requests';
import { API_ROUTES } from '../../routes';
import { deleteAccount } from './account-deletion.service';

const SESSION_ROUTES = API_ROUTES.filter(({ access }) => access !== 'public');

const { dependencies, createValidRequest } = await startRouteTestServer();

function deleteAccountAfterAuthorization(route) {
  const { handle } = route;
  vi.spyOn(route, 'handle').mockImplementation(async (context) => {
    await deleteAccount(dependencies, context.user);
    return handle(context);
  });
}

it.each(SESSION_ROUTES.map((route) => [getRouteName(route), route]))(
  "%s answers below 500 when the caller's account is deleted during the request",
  async (_routeName, route) => {
    const { permittedUser, input } = await createValidRequest(route);
    deleteAccountAfterAuthorization(route);

    const response = await sendRouteRequest(permittedUser, route, input);

    expect(route.handle).toHaveBeenCalledOnce();
    expect(response.status).toBeLessThan(500);
  },
);
