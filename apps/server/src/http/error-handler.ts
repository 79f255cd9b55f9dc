import { ERROR_STATUS_BY_CODE, type ErrorResponse } from '@semt/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

import { CONSTRAINT_ERRORS } from '../database/constraint-errors';
import { isDatabaseUnavailable } from '../database/outage-errors';
import { ApiError } from './api-error';

/** Express and its body parsers mark a client's mistake with an HTTP status, and a size refusal with its limit. */
type RequestError = Error & { status?: number; limit?: number };

function convertToApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const constraintError = error instanceof pg.DatabaseError && CONSTRAINT_ERRORS[error.constraint ?? ''];
  if (constraintError) {
    return new ApiError(constraintError.code, constraintError.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'PostgreSQL is unavailable or overloaded; retry the request');
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `Request body exceeds the limit of ${error.limit} bytes`);
  }
  if (error.status !== undefined && error.status < 500) {
    return new ApiError('malformed_request', `Request cannot be parsed: ${error.message}`);
  }
  return new ApiError('internal_error', 'Unexpected server error; the log entry has the X-Request-Id of this response');
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `No route for method=${request.method} path=${request.path}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: RequestError, _request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    const status = ERROR_STATUS_BY_CODE[code];
    if (status >= 500) {
      logger.error({ error, requestId: response.get('X-Request-Id') }, 'Request failed');
    }
    if (details?.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.status(status).json({ error: { code, message, details } } satisfies ErrorResponse);
  };
}
