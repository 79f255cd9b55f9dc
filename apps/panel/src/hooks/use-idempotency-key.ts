import { useState } from 'react';

/** Returns one key for the component's lifetime, so that a retry after a lost response creates no second record. */
export function useIdempotencyKey(): string {
  // `crypto.randomUUID` is absent over plain HTTP.
  const [idempotencyKey] = useState(() => crypto.getRandomValues(new Uint32Array(4)).join('-'));
  return idempotencyKey;
}
