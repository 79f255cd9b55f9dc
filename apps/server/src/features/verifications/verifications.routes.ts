import { idParamsSchema, locationReadingSchema, verificationSchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { verifyLocation } from './verifications.service';

export const verificationRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/places/:id/verifications',
    summary: 'Verify that the user is at a place',
    access: 'user',
    params: idParamsSchema,
    body: locationReadingSchema,
    status: 201,
    response: verificationSchema,
    handle: ({ dependencies, user, params, body }) => verifyLocation(dependencies, user.id, params.id, body),
  }),
];
