import { emailSchema, idParamsSchema, staffListSchema, staffProfileSchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { getStaffList, getStaffProfile, setStaffRole } from './roles.service';

const staffParamsSchema = idParamsSchema.extend({ email: emailSchema });

export const roleRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/staff/me',
    summary: "Get the caller's roles and venues",
    access: 'user',
    response: staffProfileSchema,
    handle: ({ dependencies, user }) => getStaffProfile(dependencies, user.email),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/places/:id/staff',
    summary: "List a place's staff",
    access: 'operator',
    params: idParamsSchema,
    response: staffListSchema,
    handle: ({ dependencies, params }) => getStaffList(dependencies, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/places/:id/staff/:email',
    summary: 'Make an address staff of a place; its account need not exist yet',
    access: 'operator',
    params: staffParamsSchema,
    handle: ({ dependencies, user, params: { id, email } }) =>
      setStaffRole(dependencies, user.id, { placeId: id, email, isStaff: true }),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/places/:id/staff/:email',
    summary: "Remove an address from a place's staff",
    access: 'operator',
    params: staffParamsSchema,
    handle: ({ dependencies, user, params: { id, email } }) =>
      setStaffRole(dependencies, user.id, { placeId: id, email, isStaff: false }),
  }),
];
