import Sqlite from 'better-sqlite3';

import { createFakeServices } from '../../fakes/createFakeServices';
import { createNodeSqlExecutor } from '../../fakes/createNodeSqlExecutor';
import { startTestRuntime, type TestRuntime } from '../../testRuntime';
import { interceptStorageCalls, type StorageCall } from './interceptStorageCalls';
import { stubImageOperations } from './stubImageOperations';

/** The storage of one phone, which outlasts each launch of the app. */
export class TestDevice {
  readonly services = createFakeServices();
  readonly database: Sqlite.Database;
  /** Runs before each storage call. Throwing fails the call. */
  onStorageCall: ((call: StorageCall) => void) | undefined;

  constructor(database = new Sqlite(':memory:')) {
    this.database = database;
    this.services.sqlExecutors.persistent = createNodeSqlExecutor(database);
    interceptStorageCalls(this.services, (call) => this.onStorageCall?.(call));
  }

  /** Starts the app and waits for its recovery. Background indexing and OCR stay off. */
  async launchApp(): Promise<TestRuntime> {
    this.services.sqlExecutors.inMemory = createNodeSqlExecutor();
    const runtime = await startTestRuntime(this.services);
    stubImageOperations(runtime);
    await runtime.storage.recovery.reconcileFiles('Recovered');
    return runtime;
  }

  /** Returns a device with the data that would survive the death of the process now. */
  cloneStorage(): TestDevice {
    if (this.database.inTransaction) {
      this.database.exec('ROLLBACK');
    }
    const clone = new TestDevice(new Sqlite(this.database.serialize()));
    const { fileStore, keyValueStore } = this.services;
    for (const uri of fileStore.listUris()) {
      clone.services.fileStore.writeBytes(uri, fileStore.readBytes(uri));
    }
    for (const [key, value] of keyValueStore.valuesByKey) {
      clone.services.keyValueStore.valuesByKey.set(key, value);
    }
    return clone;
  }
}
