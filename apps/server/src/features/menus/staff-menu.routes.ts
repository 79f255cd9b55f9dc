import { idParamsSchema, MENU_LIMITS, menuSchema, menuUpdateSchema } from '@semt/domain';
import express, { Router, type RequestHandler } from 'express';

import { defineRoute, type Route } from '../../http/route';
import { parseMenuCsv } from './menu-csv';
import { replaceMenu } from './menu-writes.service';
import { getMenu } from './menus.queries';

const convertCsvBody: RequestHandler = (request, _response, next) => {
  if (Buffer.isBuffer(request.body)) {
    request.body = { items: parseMenuCsv(request.body) };
  }
  next();
};

// JSON has the file's size limit here, so that a menu that was uploaded can also be saved after an edit.
const readMenuBody = Router().use(
  express.json({ limit: MENU_LIMITS.fileBytes }),
  express.raw({ type: 'text/csv', limit: MENU_LIMITS.fileBytes }),
  convertCsvBody,
);

export const staffMenuRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/staff/places/:id/menu',
    summary: "Get a venue's menu, even while it is switched off",
    access: 'staff',
    params: idParamsSchema,
    response: menuSchema,
    handle: ({ dependencies, params }) => getMenu(dependencies.pool, params.id, { includeDisabled: true }),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/places/:id/menu',
    summary: "Replace a venue's menu, from JSON or from a CSV file",
    access: 'staff',
    params: idParamsSchema,
    upload: { contentType: 'text/csv', parser: readMenuBody },
    body: menuUpdateSchema,
    response: menuSchema,
    handle: ({ dependencies, user, params, body }) => replaceMenu(dependencies, user.id, params.id, body.items),
  }),
];
