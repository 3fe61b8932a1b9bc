import { createHash } from 'node:crypto';

/** A sequence of choices that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** An integer from 0 to `limit - 1`. */
  drawInteger(limit: number): number {
    this.drawCount += 1;
    const hash = createHash('sha256').update(`${this.seed}:${this.drawCount}`);
    return hash.digest().readUInt32BE() % limit;
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(100) < truePercentage;
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }

  /** Like `pickItem`, but independent of the order of `records` and of their random ids. */
  pickRecord<Item>(records: readonly Item[]): Item {
    const getKey = (record: Item) => maskIdentifiers(JSON.stringify(record));
    return this.pickItem(
      [...records].sort((first, second) =>
        getKey(first) < getKey(second) ? -1 : 1,
      ),
    );
  }
}

/** Removes the uuids, phone numbers and phone hashes, which differ between two runs of a seed. */
export function maskIdentifiers(text: string): string {
  return text.replace(/[0-9a-f-]{36,}|\+\d{11}/g, '');
}
