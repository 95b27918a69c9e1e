import { attempt, partition } from 'es-toolkit';
import type { z } from 'zod';

import type { KeyValueStore } from '../core/ports/KeyValueStore';

/** Returns undefined for a value that is missing, not JSON or not valid for `schema`. */
export function parseStoredValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  const [, json] = attempt((): unknown => JSON.parse(text ?? ''));
  return schema.safeParse(json).data;
}

interface ValueChange {
  key: string;
  value: unknown;
  /** Undefined for a new key. */
  previousValue: unknown;
}

export async function writeStoredValues(
  store: KeyValueStore,
  changes: ValueChange[],
): Promise<void> {
  try {
    await store.setValues(changes.map(({ key, value }) => [key, JSON.stringify(value)]));
  } catch (error) {
    // On iOS a failed write stays in AsyncStorage's in-memory manifest, and the next successful
    // write of any key would persist it. Undoing corrects the manifest even if it fails too.
    const [additions, updates] = partition(changes, (change) => change.previousValue === undefined);
    await Promise.allSettled([
      store.deleteValues(additions.map(({ key }) => key)),
      store.setValues(
        updates.map(({ key, previousValue }) => [key, JSON.stringify(previousValue)]),
      ),
    ]);
    throw error;
  }
}
