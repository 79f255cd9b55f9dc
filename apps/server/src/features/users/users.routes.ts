import { dislikedTagSchema, updateUserBodySchema, userSchema } from '@semt/domain';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';
import { deleteAccount } from '../account-deletion/account-deletion.service';
import { getUser, removeDislikedTag, updateUser } from './users.queries';
import { addDislikedTag } from './users.service';

const tagParamsSchema = z.object({ tag: dislikedTagSchema });

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Read the profile',
    access: 'user',
    response: userSchema,
    handle: ({ dependencies, user }) => getUser(dependencies.pool, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the given fields of the profile',
    access: 'user',
    body: updateUserBodySchema,
    response: userSchema,
    handle: ({ dependencies, user, body }) => updateUser(dependencies.pool, user.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all its records',
    access: 'user',
    handle: ({ dependencies, user }) => deleteAccount(dependencies, user),
  }),
  defineRoute({
    method: 'put',
    path: '/me/disliked-tags/:tag',
    summary: 'Dislike a vibe tag, category, cuisine or area',
    access: 'user',
    params: tagParamsSchema,
    handle: ({ dependencies, user, params }) => addDislikedTag(dependencies, user.id, params.tag),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/disliked-tags/:tag',
    summary: 'Remove a disliked tag',
    access: 'user',
    params: tagParamsSchema,
    handle: ({ dependencies, user, params }) => removeDislikedTag(dependencies.pool, user.id, params.tag),
  }),
];
