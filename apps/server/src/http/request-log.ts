import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs and metrics use the route's pattern, never the URL, which can carry a token, an address or a position. */
export function getRoutePattern(request: Request): string {
  return request.route?.path ?? 'unmatched';
}

export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTimeMs = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.once('finish', () => {
      const route = getRoutePattern(request);
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({ requestId, method: request.method, route, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}
