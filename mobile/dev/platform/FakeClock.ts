import type { Clock } from '../../src/platform/device';

/** A clock that changes only through `setNow` and `advanceBy`. */
export class FakeClock implements Clock {
  private nowMs: number;

  constructor(now: Date = new Date()) {
    this.nowMs = now.getTime();
  }

  getNow(): Date {
    return new Date(this.nowMs);
  }

  setNow(now: Date): void {
    this.nowMs = now.getTime();
  }

  advanceBy(durationMs: number): void {
    this.nowMs += durationMs;
  }
}
