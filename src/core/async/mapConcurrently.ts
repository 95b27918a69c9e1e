import { range } from 'es-toolkit';

/**
 * Maps `items` with at most `concurrency` calls in flight. After a failure no further call starts,
 * and those in flight finish first, because the user pays for their results.
 */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < items.length && errors.length === 0) {
      const index = nextIndex;
      nextIndex += 1;
      try {
        results[index] = await mapItem(items[index]);
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await Promise.all(range(concurrency).map(runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
  return results;
}
