import { homeSchema, positionQuerySchema, resolvePosition } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { getHome } from './home.service';

export const homeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/home',
    summary: "Get Home's carousels, personalised for a signed-in user",
    access: 'optional',
    query: positionQuerySchema,
    response: homeSchema,
    handle: ({ dependencies, user, query, locale }) =>
      getHome(dependencies, { userId: user?.id, position: resolvePosition(query), locale }),
  }),
];
