import { blockedUserSchema, createPageSchema, idSchema, pageQuerySchema } from '@semt/domain';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';
import { deleteBlock, insertBlock } from './blocks.queries';
import { listBlockedUsers } from './blocks.service';

const userParamsSchema = z.object({ userId: idSchema });

export const blockRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/blocked-users',
    summary: 'List the blocked users, most recently blocked first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(blockedUserSchema),
    handle: ({ dependencies, user, query }) => listBlockedUsers(dependencies.pool, user.id, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/me/blocked-users/:userId',
    summary: "Block a user, which leaves that user's reviews out of the caller's lists",
    access: 'user',
    params: userParamsSchema,
    handle: ({ dependencies: { pool, clock }, user, params }) => insertBlock(pool, user.id, params.userId, clock.now()),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/blocked-users/:userId',
    summary: 'Unblock a user',
    access: 'user',
    params: userParamsSchema,
    handle: ({ dependencies, user, params }) => deleteBlock(dependencies.pool, user.id, params.userId),
  }),
];
