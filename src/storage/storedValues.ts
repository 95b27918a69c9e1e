import { attempt, noop } from 'es-toolkit';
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

export async function writeStoredValue(
  store: KeyValueStore,
  key: string,
  value: unknown,
  previousValue: unknown,
): Promise<void> {
  try {
    await store.setValue(key, JSON.stringify(value));
  } catch (error) {
    // On iOS a failed write stays in AsyncStorage's in-memory manifest, and the next successful
    // write of any key would persist it. Undoing corrects the manifest even if it fails too.
    const undo =
      previousValue === undefined
        ? store.deleteValue(key)
        : store.setValue(key, JSON.stringify(previousValue));
    await undo.catch(noop);
    throw error;
  }
}
