import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Wraps a service function that creates a record. Until it succeeds, a repeat with the same input sends the same
 * Idempotency-Key, so that a request that timed out never takes effect twice.
 */
export function useIdempotentRequest<Input, Result>(
  sendRequest: (input: Input, idempotencyKey: string) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const keysByInputRef = useRef(new Map<string, string>());

  return async (input) => {
    const serializedInput = JSON.stringify(input);
    const idempotencyKey = keysByInputRef.current.get(serializedInput) ?? randomUUID();
    keysByInputRef.current.set(serializedInput, idempotencyKey);
    const result = await sendRequest(input, idempotencyKey);
    keysByInputRef.current.delete(serializedInput);
    return result;
  };
}
