import chunk from 'es-toolkit/compat/chunk';

/** Lets pending touch events and renders run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** `items.map(mapItem)`, yielding to the event loop between batches so that the screen stays responsive. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, batchSize)) {
    if (results.length > 0) {
      await yieldToEventLoop();
    }
    for (const item of batch) {
      results.push(mapItem(item, results.length));
    }
  }
  return results;
}
