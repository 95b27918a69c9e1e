import { noop, once } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '../core/ports/SqlExecutor';

/** Opens the database on first use. The name ":memory:" keeps it off the disk. */
export function createExpoSqlExecutor(databaseName: string): SqlExecutor {
  const openConnection = once(() => openDatabaseAsync(databaseName));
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
