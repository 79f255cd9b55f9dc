import type { Locale } from '@semt/domain';
import type { Request, RequestHandler } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { SessionUser } from '../features/sessions/sessions.queries';
import type { SerializedJson } from './serialized-json';

/**
 * - `public`: anyone; the session is not read.
 * - `optional`: a guest or a signed-in user.
 * - `user`: a signed-in user.
 * - `staff`: an operator, or staff of the place that the `:id` path parameter names.
 * - `operator`: an operator.
 */
export type AccessLevel = 'public' | 'optional' | 'user' | 'staff' | 'operator';

interface RouteContext<Access extends AccessLevel, Params, Query, Body> {
  dependencies: Dependencies;
  user: Access extends 'public' | 'optional' ? SessionUser | null : SessionUser;
  locale: Locale;
  params: Params;
  query: Query;
  body: Body;
  idempotencyKey: string | undefined;
  request: Request;
}

export interface Route<
  Access extends AccessLevel = AccessLevel,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Reads a body that is not JSON. Like the JSON parser, it runs after the access check. */
  upload?: { contentType: string; parser: RequestHandler };
  acceptsIdempotencyKey?: boolean;
  /** Defaults to 200 with a `response`, and to 204 without one. */
  status?: number;
  /** Types the handler's result and describes it in the OpenAPI document. */
  response?: z.ZodType<Result>;
  handle(context: RouteContext<Access, Params, Query, Body>): Promise<NoInfer<Result | SerializedJson<Result>>>;
}

/** Infers the handler's argument and result types from the route's schemas. */
export function defineRoute<Access extends AccessLevel, Params, Query, Body, Result>(
  route: Route<Access, Params, Query, Body, Result>,
): Route {
  return route as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
