import type { Clock } from '@semt/server/clock';

/** A clock that runs on from the instant that was last set. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
