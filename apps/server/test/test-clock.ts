import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

/** Thursday 7 January 2027, 12:00 in Istanbul. */
export const TEST_START_TIME = '2027-01-07T09:00:00.000Z';

/** A clock that moves only when a test moves it. */
export class TestClock {
  private instant = new Date(TEST_START_TIME);

  now() {
    return this.instant;
  }

  setTime(instant: string) {
    this.instant = new Date(instant);
  }

  advanceTime(duration: Duration) {
    this.instant = new Date(this.instant.getTime() + milliseconds(duration));
  }
}
