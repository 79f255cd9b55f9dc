import type { Dependencies } from '@semt/server/dependencies';
import { subHours } from 'date-fns/subHours';

/** Returns dependencies whose clock is `dayCount` days behind, so that a service writes a record of that age. */
export function rewindClock(dependencies: Dependencies, dayCount: number): Dependencies {
  return { ...dependencies, clock: { now: () => subHours(dependencies.clock.now(), 24 * dayCount) } };
}

export interface SampleEvent {
  ageDays: number;
  run(): Promise<unknown>;
}

/** The points history lists rows in the order of writing, so one user's events are written chronologically. */
export async function runOldestFirst(events: SampleEvent[]): Promise<void> {
  for (const event of events.toSorted((first, second) => second.ageDays - first.ageDays)) {
    await event.run();
  }
}
