import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import { Observable } from '../core/async/Observable';
import type { KeyValueStore } from '../core/ports/KeyValueStore';
import { parseStoredValue, writeStoredValues } from './storedValues';

/** An entity of which there is exactly one, such as the settings. */
export class ValueStore<Value> {
  readonly value: Observable<Value>;
  private readonly keyValueStore: KeyValueStore;
  private readonly key: string;
  private readonly updateMutex = new Mutex();

  private constructor(keyValueStore: KeyValueStore, key: string, value: Value) {
    this.keyValueStore = keyValueStore;
    this.key = key;
    this.value = new Observable(value);
  }

  static async open<Value>(
    keyValueStore: KeyValueStore,
    key: string,
    schema: z.ZodType<Value>,
    defaultValue: Value,
  ): Promise<ValueStore<Value>> {
    const [text] = await keyValueStore.getValues([key]);
    return new ValueStore(keyValueStore, key, parseStoredValue(text, schema) ?? defaultValue);
  }

  getValue(): Value {
    return this.value.getValue();
  }

  updateValue(update: (currentValue: Value) => Value): Promise<void> {
    return this.updateMutex.runExclusive(async () => {
      const nextValue = update(this.getValue());
      const change = { key: this.key, value: nextValue, previousValue: this.getValue() };
      await writeStoredValues(this.keyValueStore, [change]);
      this.value.setValue(nextValue);
    });
  }
}
