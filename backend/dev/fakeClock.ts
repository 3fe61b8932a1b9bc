import { addMilliseconds, type Clock } from '../src/core/clock.js';

export class FakeClock implements Clock {
  constructor(private currentTime: Date) {}

  getNow(): Date {
    return new Date(this.currentTime);
  }

  advanceBy(durationMs: number): void {
    this.currentTime = addMilliseconds(this.currentTime, durationMs);
  }
}
