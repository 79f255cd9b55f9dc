import type { z } from 'zod';

/** Returns undefined for a value that is missing, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
