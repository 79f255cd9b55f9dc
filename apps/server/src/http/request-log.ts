import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL: paths and query strings carry tokens, addresses and positions. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTimeMs = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.once('finish', () => {
      const route: string = request.route?.path ?? 'unmatched';
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({ requestId, method: request.method, route, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}
