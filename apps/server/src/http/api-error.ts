import type { ErrorCode, ErrorDetails } from '@semt/domain';

/** A refusal that reaches the client. `message` is technical English that names the parameter and its value. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

/** Returns `record`, or answers 404 for the identifier that did not resolve. */
export function requireRecord<Row>(record: Row | undefined, parameterName: string, value: string): Row {
  if (record === undefined) {
    throw new ApiError('not_found', `${parameterName}=${value} was not found`);
  }
  return record;
}
