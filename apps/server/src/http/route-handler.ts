import { promisify } from 'node:util';

import { createTextSchema } from '@semt/domain';
import express, { type RequestHandler, type Response } from 'express';

import type { Dependencies } from '../dependencies';
import { authorizeRequest } from './access';
import { getRequestLocale } from './locale';
import { getSuccessStatus, type Route } from './route';
import { SerializedJson } from './serialized-json';
import { parseInput, parsePathParams } from './validation';

export const idempotencyKeySchema = createTextSchema(1, 200).optional();

const readJsonBody = promisify(express.json({ limit: '256kb' }));

/** `response.json` would parse the Content-Type header again and test for a cached copy, which API responses never have. */
function sendJson(response: Response, result: unknown): void {
  const body = Buffer.from(result instanceof SerializedJson ? result.text : JSON.stringify(result));
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', body.length);
  response.end(body);
}

export function createRouteHandler(dependencies: Dependencies, route: Route): RequestHandler {
  return async (request, response) => {
    const user = await authorizeRequest(dependencies, request, route.access);
    if (route.upload) {
      await promisify(route.upload.parser)(request, response);
    }
    if (route.body) {
      await readJsonBody(request, response);
    }

    const result = await route.handle({
      dependencies,
      request,
      user,
      locale: user?.locale ?? getRequestLocale(request),
      params: route.params && parsePathParams(route.params, request.params),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: route.body && parseInput(route.body, request.body, 'body'),
      idempotencyKey: route.acceptsIdempotencyKey
        ? parseInput(idempotencyKeySchema, request.get('Idempotency-Key'), 'Idempotency-Key')
        : undefined,
    });

    // The app derives its offset from the server's clock from the Date header.
    response.set({ Date: dependencies.clock.now().toUTCString(), 'Cache-Control': 'no-store' });
    response.status(getSuccessStatus(route));
    if (route.response) {
      sendJson(response, result);
    } else {
      response.end();
    }
  };
}
