import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../src/core/clock.js';
import type { Dependencies } from '../../src/core/dependencies.js';
import type { WritableEntity } from '../../src/schemas/sync.js';
import { pushChanges } from '../../src/services/sync/pushChanges.js';

export interface Person {
  name: string;
  phone: string;
}

export interface Member extends Person {
  userId: string;
}

/** Calls the services at times relative to now. A negative `dayOffset` is in the past. */
export class SampleWriter {
  private readonly now: Date;

  constructor(private readonly dependencies: Dependencies) {
    this.now = dependencies.clock.getNow();
  }

  getTime(dayOffset: number): Date {
    return new Date(this.now.getTime() + dayOffset * DAY_MS);
  }

  /** The calendar date in this machine's time zone, which the preview shares. */
  getDate(dayOffset: number, yearOffset = 0): string {
    const { now } = this;
    const utcTime = Date.UTC(
      now.getFullYear() + yearOffset,
      now.getMonth(),
      now.getDate() + dayOffset,
    );
    return new Date(utcTime).toISOString().slice(0, 'YYYY-MM-DD'.length);
  }

  getDependencies(dayOffset: number): Dependencies {
    return {
      ...this.dependencies,
      clock: { getNow: () => this.getTime(dayOffset) },
    };
  }

  async pushRecords(
    owner: Member,
    dayOffset: number,
    entity: WritableEntity,
    records: object[],
  ): Promise<void> {
    const updatedAt = this.getTime(dayOffset).toISOString();
    const { results } = await pushChanges(
      this.getDependencies(dayOffset),
      owner.userId,
      records.map(record => ({
        entity,
        record: { id: randomUUID(), updatedAt, ...record },
      })),
    );
    const failure = results.find(result => result.outcome !== 'applied');
    if (failure) {
      throw new Error(
        `A sample ${entity} was not applied: ${JSON.stringify(failure)}`,
      );
    }
  }
}
