import type { z } from 'zod';

import { ApiError } from './api-error';

const MAX_REPORTED_ISSUES = 5;
const MAX_QUOTED_LENGTH = 100;

function describeValue(value: unknown): string {
  if (typeof value === 'string') {
    return value.length > MAX_QUOTED_LENGTH ? `a string of length ${value.length}` : JSON.stringify(value);
  }
  if (Array.isArray(value)) {
    return `an array of length ${value.length}`;
  }
  return typeof value === 'object' && value !== null ? 'an object' : String(value);
}

function describeIssues({ issues }: z.ZodError, inputName: string): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message, input }) => `${path.join('.') || inputName}=${describeValue(input)}: ${message}`)
    .join('; ');
}

/** Returns the parsed `input`, or answers 422 with the name and value of each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    throw new ApiError('invalid_value', describeIssues(result.error, inputName));
  }
  return result.data;
}

/** As `parseInput`, except that a malformed id answers 404: it identifies no record. */
export function parsePathParams<Output>(schema: z.ZodType<Output>, params: unknown): Output {
  const result = schema.safeParse(params, { reportInput: true });
  if (!result.success) {
    const hasMalformedId = result.error.issues.some(
      (issue) => issue.code === 'invalid_format' && issue.format === 'uuid',
    );
    throw new ApiError(hasMalformedId ? 'not_found' : 'invalid_value', describeIssues(result.error, 'path'));
  }
  return result.data;
}
