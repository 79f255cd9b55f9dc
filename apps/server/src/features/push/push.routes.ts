import { pushRegistrationSchema, pushTokenParamsSchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { deleteUserPushToken } from './push.queries';
import { registerPushToken } from './push.service';

export const pushRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/me/push-tokens/:token',
    summary: "Register a device's push token for this session",
    access: 'user',
    params: pushTokenParamsSchema,
    body: pushRegistrationSchema,
    handle: ({ dependencies, user, params, body }) =>
      registerPushToken(dependencies.pool, user.sessionId, params.token, body.platform),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/push-tokens/:token',
    summary: 'Stop pushes to a device',
    access: 'user',
    params: pushTokenParamsSchema,
    handle: ({ dependencies, user, params }) => deleteUserPushToken(dependencies.pool, user.id, params.token),
  }),
];
