import type { ErrorCode, ErrorDetails } from '@semt/domain';

/** `code` is a key of the `errors` catalogue: a server error code, or one of the panel's, such as `no_connection`. */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** A refusal is definite. After any other failure, a write may or may not have been applied. */
export function isRefusal(error: unknown): boolean {
  return error instanceof RequestError && error.status !== undefined && error.status < 500;
}
