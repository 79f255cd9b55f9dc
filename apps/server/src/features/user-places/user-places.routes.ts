import { createPageSchema, idSchema, pageQuerySchema, placeSummarySchema } from '@semt/domain';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';
import { deleteUserPlace, insertUserPlace, listUserPlaces, type PlaceRelation } from './user-places.queries';

const placeIdParamsSchema = z.object({ placeId: idSchema });

function defineRelationRoutes(path: string, relation: PlaceRelation): Route[] {
  return [
    defineRoute({
      method: 'get',
      path,
      summary: `List ${relation} places, most recently marked first`,
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(placeSummarySchema),
      handle: ({ dependencies: { pool, clock }, user, query }) =>
        listUserPlaces(pool, { userId: user.id, relation }, query.cursor, clock.now()),
    }),
    defineRoute({
      method: 'put',
      path: `${path}/:placeId`,
      summary: `Mark a place as ${relation}`,
      access: 'user',
      params: placeIdParamsSchema,
      handle: ({ dependencies: { pool, clock }, user, params: { placeId } }) =>
        insertUserPlace(pool, { userId: user.id, relation, placeId }, clock.now()),
    }),
    defineRoute({
      method: 'delete',
      path: `${path}/:placeId`,
      summary: `Remove a place's ${relation} mark`,
      access: 'user',
      params: placeIdParamsSchema,
      handle: ({ dependencies: { pool }, user, params: { placeId } }) =>
        deleteUserPlace(pool, { userId: user.id, relation, placeId }),
    }),
  ];
}

export const userPlaceRoutes: Route[] = [
  ...defineRelationRoutes('/me/favourites', 'favourite'),
  ...defineRelationRoutes('/me/visited', 'visited'),
  ...defineRelationRoutes('/me/disliked-places', 'disliked'),
];
