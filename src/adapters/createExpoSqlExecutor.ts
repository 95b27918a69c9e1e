import { noop, once } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '../core/ports/SqlExecutor';

// By default, closing also finalizes the statements that FTS5 owns. FTS5 then frees them again,
// which crashes the app: https://github.com/expo/expo/issues/38168
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

/** Opens the database on first use. The name ":memory:" keeps it off the disk. */
export function createExpoSqlExecutor(databaseName: string): SqlExecutor {
  const openConnection = once(() => openDatabaseAsync(databaseName, OPEN_OPTIONS));
  return async (sql, parameters) => {
    const connection = await openConnection();
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement fails too, which would replace the real error.
      await statement.finalizeAsync().catch(noop);
    }
  };
}
