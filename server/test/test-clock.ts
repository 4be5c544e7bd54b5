import type { Clock } from '../src/context';

/** Friday, 10:00 in Seoul. */
export const TEST_START_TIME = '2027-01-08T01:00:00.000Z';

/** Stands still until it is set or advanced. */
export class TestClock implements Clock {
  private timeMs = Date.parse(TEST_START_TIME);

  now(): Date {
    return new Date(this.timeMs);
  }

  setTime(time: string | Date): void {
    this.timeMs = new Date(time).getTime();
  }

  advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    this.timeMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
  }
}
