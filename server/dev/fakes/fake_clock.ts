import type { Clock } from '../../src/providers/clock.ts';

/** Follows `baseClock` at an offset that tests and the dev routes can change. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  getNow(): Date {
    return new Date(this.baseClock.getNow().getTime() + this.offsetMs);
  }

  setNow(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - this.baseClock.getNow().getTime();
  }

  advanceSeconds(seconds: number): void {
    this.offsetMs += seconds * 1000;
  }
}
