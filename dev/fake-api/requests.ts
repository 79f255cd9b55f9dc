import { randomUUID } from 'node:crypto';

import { PAGE_SIZE, type Page } from '@semt/domain';
import { ApiError } from '@semt/server/http/api-error';
import type { Request, RequestHandler } from 'express';

export function isSignedIn(request: Request): boolean {
  return request.get('Authorization') !== undefined;
}

export const requireSession: RequestHandler = (request, _response, next) => {
  if (!isSignedIn(request)) {
    throw new ApiError('unauthenticated', 'The Authorization header is missing');
  }
  next();
};

/** Returns the page that the request's `cursor`, an offset here, selects. */
export function selectPage<Item>(items: Item[], request: Request): Page<Item> {
  const startIndex = Number(request.query.cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return { items: items.slice(startIndex, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null };
}

/** Answers 201 with the result of `createRecord`, which runs once for each Idempotency-Key. */
export function createIdempotentHandler<Params>(
  createRecord: (request: Request<Params>) => object,
): RequestHandler<Params> {
  const recordsByKey = new Map<string, object>();
  return (request, response) => {
    const idempotencyKey = request.get('Idempotency-Key') ?? randomUUID();
    const record = recordsByKey.get(idempotencyKey) ?? createRecord(request);
    recordsByKey.set(idempotencyKey, record);
    response.status(201).json(record);
  };
}
