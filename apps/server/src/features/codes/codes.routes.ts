import { codeListQuerySchema, codeSchema, createCodeBodySchema, createPageSchema, idParamsSchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { cancelCode, createCode, getCode, getCodePage } from './codes.service';

export const codeRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/codes',
    summary: 'Hold points in exchange for a campaign code',
    access: 'user',
    body: createCodeBodySchema,
    acceptsIdempotencyKey: true,
    status: 201,
    response: codeSchema,
    handle: ({ dependencies, user, body, idempotencyKey }) =>
      createCode(dependencies, user.id, body.campaignId, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/codes',
    summary: "List the user's codes, newest first",
    access: 'user',
    query: codeListQuerySchema,
    response: createPageSchema(codeSchema),
    handle: ({ dependencies, user, query }) => getCodePage(dependencies, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/codes/:id',
    summary: "Get one of the user's codes",
    access: 'user',
    params: idParamsSchema,
    response: codeSchema,
    handle: ({ dependencies, user, params }) => getCode(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/codes/:id/cancel',
    summary: 'Cancel an active code and release its points',
    access: 'user',
    params: idParamsSchema,
    response: codeSchema,
    handle: ({ dependencies, user, params }) => cancelCode(dependencies, user.id, params.id),
  }),
];
