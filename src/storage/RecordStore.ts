import type { z } from 'zod';

import { Observable } from '../core/async/Observable';
import type { KeyValueStore } from '../core/ports/KeyValueStore';
import { parseStoredValue, writeStoredValues } from './storedValues';

/** The records of one entity: one key each in the key-value store, and all of them in memory. */
export class RecordStore<Entity extends { id: string }> {
  readonly records = new Observable<readonly Entity[]>([]);
  private readonly recordsById = new Map<string, Entity>();
  private readonly keyValueStore: KeyValueStore;
  private readonly keyPrefix: string;

  private constructor(keyValueStore: KeyValueStore, keyPrefix: string) {
    this.keyValueStore = keyValueStore;
    this.keyPrefix = keyPrefix;
  }

  /** Loads the records stored as `<entityName>:<id>`. An unreadable one is skipped, not deleted. */
  static async open<Entity extends { id: string }>(
    keyValueStore: KeyValueStore,
    entityName: string,
    schema: z.ZodType<Entity>,
  ): Promise<RecordStore<Entity>> {
    const store = new RecordStore<Entity>(keyValueStore, `${entityName}:`);
    const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(store.keyPrefix));
    for (const text of await keyValueStore.getValues(keys)) {
      const record = parseStoredValue(text, schema);
      if (record) {
        store.recordsById.set(record.id, record);
      }
    }
    store.publishRecords();
    return store;
  }

  listRecords(): readonly Entity[] {
    return this.records.getValue();
  }

  findRecord(id: string): Entity | undefined {
    return this.recordsById.get(id);
  }

  putRecord(record: Entity): Promise<void> {
    return this.putRecords([record]);
  }

  /** Takes one write and one change notification for any number of records. */
  async putRecords(records: Entity[]): Promise<void> {
    const changes = records.map((record) => ({
      key: this.keyPrefix + record.id,
      value: record,
      previousValue: this.findRecord(record.id),
    }));
    await writeStoredValues(this.keyValueStore, changes);
    for (const record of records) {
      this.recordsById.set(record.id, record);
    }
    this.publishRecords();
  }

  deleteRecord(id: string): Promise<void> {
    return this.deleteRecords([id]);
  }

  async deleteRecords(ids: string[]): Promise<void> {
    await this.keyValueStore.deleteValues(ids.map((id) => this.keyPrefix + id));
    this.unloadRecords(ids);
  }

  /** Removes records from memory only. */
  unloadRecords(ids: string[]): void {
    for (const id of ids) {
      this.recordsById.delete(id);
    }
    this.publishRecords();
  }

  private publishRecords(): void {
    this.records.setValue([...this.recordsById.values()]);
  }
}
