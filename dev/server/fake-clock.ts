import type { Clock } from '@semt/server/clock';

/** A clock that runs on from the instant that was last set. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  /** Without `startTime`, an ISO 8601 instant, the clock starts at the system's time. */
  constructor(startTime?: string) {
    if (startTime) {
      this.setTime(new Date(startTime));
    }
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
