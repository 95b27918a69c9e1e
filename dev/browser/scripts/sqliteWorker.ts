import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { SqlExecutor, SqlExecutors } from '../../../src/core/ports/SqlExecutor';

const sqlite = initializeSqlite();

/** Waits until the Worker of the previous page load, or of another tab, has released the files. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('library.db', () => new Promise(() => resolve()));
  });
}

async function openPersistentDatabase(): Promise<Database> {
  await acquireDatabaseLock();
  const pool = await (await sqlite).installOpfsSAHPoolVfs({});
  return new pool.OpfsSAHPoolDb('/library.db');
}

function createExecutor(database: Promise<Database>): SqlExecutor {
  return async (sql, parameters) =>
    (await database).exec({
      sql,
      bind: parameters.length > 0 ? parameters : undefined,
      rowMode: 'array',
      returnValue: 'resultRows',
    });
}

const executors: SqlExecutors = {
  persistent: createExecutor(openPersistentDatabase()),
  inMemory: createExecutor(sqlite.then(({ oo1 }) => new oo1.DB(':memory:'))),
};

expose(executors);
