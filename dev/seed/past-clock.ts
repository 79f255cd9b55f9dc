import type { Dependencies } from '@semt/server/dependencies';
import { subHours } from 'date-fns/subHours';

/** Returns dependencies whose clock is `dayCount` days behind, so that a service writes a record of that age. */
export function rewindClock(dependencies: Dependencies, dayCount: number): Dependencies {
  return { ...dependencies, clock: { now: () => subHours(dependencies.clock.now(), 24 * dayCount) } };
}
