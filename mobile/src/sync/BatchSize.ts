import { ApiError } from '../api/ApiError';

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** The size of a push batch or a pull page, halved so that a slow connection still makes progress. */
export class BatchSize {
  private count: number;

  constructor(private readonly maxCount: number) {
    this.count = maxCount;
  }

  getCount(): number {
    return this.count;
  }

  reduceAfterError(error: unknown, attemptedCount: number): void {
    if (
      error instanceof ApiError &&
      (error.kind === 'timeout' || error.status === PAYLOAD_TOO_LARGE_STATUS)
    ) {
      this.count = Math.ceil(attemptedCount / 2);
    }
  }

  reset(): void {
    this.count = this.maxCount;
  }
}
