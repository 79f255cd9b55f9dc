import { errorResponseSchema, type ErrorCode, type ErrorDetails } from '@semt/domain';
import type { AxiosError } from 'axios';

/** `no_connection` includes a timeout. `session_changed` marks a reply to an account that has since left. */
export type RequestErrorCode = ErrorCode | 'no_connection' | 'session_changed';

export class RequestError extends Error {
  constructor(
    /** A RequestErrorCode, or a code that only a newer server knows. */
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function convertToRequestError({ response, message }: AxiosError): RequestError {
  if (!response) {
    return new RequestError('no_connection', message);
  }
  const error = errorResponseSchema.safeParse(response.data).data?.error;
  if (!error) {
    // A proxy or a captive portal answered, so the status says nothing about the request.
    return new RequestError('service_unavailable', `status=${response.status} came without an API error body`);
  }
  return new RequestError(error.code, error.message, response.status, error.details);
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}
