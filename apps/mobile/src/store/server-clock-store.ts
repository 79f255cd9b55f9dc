import { z } from 'zod';

import { createPersistedStore } from './persisted-store';

// The Date header has whole seconds and arrives after some latency. Following that noise would make countdowns jump.
const OFFSET_TOLERANCE_MS = 2000;

/** `offsetMs` is the server's clock minus the phone's. */
export const useServerClockStore = createPersistedStore({
  name: 'server-clock',
  version: 1,
  scope: 'device',
  schema: z.object({ offsetMs: z.number() }),
  initialState: { offsetMs: 0 },
});

export function recordServerDate(dateHeader: string): void {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}
