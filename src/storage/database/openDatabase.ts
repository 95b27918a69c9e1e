import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { noop } from 'es-toolkit';

import migrations from '../../../drizzle/migrations.json';
import type { SqlExecutor, SqlValue } from '../../core/ports/SqlExecutor';

/**
 * Use `batch` for atomic writes. All callers share one connection, so the rollback of a
 * `transaction` would also discard their concurrent writes.
 */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

interface Statement {
  sql: string;
  params?: SqlValue[];
}

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'foreign_keys = ON',
  'secure_delete = ON',
  // Sorting must not spill document text into temp files.
  'temp_store = MEMORY',
];

export async function openDatabase(executeSql: SqlExecutor): Promise<Database> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await executeSql(`PRAGMA ${pragma}`, []);
  }
  await applyMigrations(executeSql);

  const connectionMutex = new Mutex();
  return drizzle(
    async (sql, params, method) => {
      const rows = await connectionMutex.runExclusive(() => executeSql(sql, params));
      return toDrizzleResult(rows, method);
    },
    async (statements) => {
      const results = await connectionMutex.runExclusive(() =>
        runAtomically(executeSql, statements),
      );
      return results.map((rows, index) => toDrizzleResult(rows, statements[index].method));
    },
  );
}

function toDrizzleResult(rows: unknown[][], method: string): { rows: unknown[] } {
  return { rows: method === 'get' ? rows[0] : rows };
}

async function applyMigrations(executeSql: SqlExecutor): Promise<void> {
  const [[appliedCount]] = await executeSql('PRAGMA user_version', []);
  const pendingStatements = migrations.slice(Number(appliedCount)).flat();
  if (pendingStatements.length > 0) {
    const statements = [...pendingStatements, `PRAGMA user_version = ${migrations.length}`];
    await runAtomically(
      executeSql,
      statements.map((sql) => ({ sql })),
    );
  }
}

async function runAtomically(
  executeSql: SqlExecutor,
  statements: Statement[],
): Promise<unknown[][][]> {
  await executeSql('BEGIN', []);
  try {
    const results = [];
    for (const { sql, params = [] } of statements) {
      results.push(await executeSql(sql, params));
    }
    await executeSql('COMMIT', []);
    return results;
  } catch (error) {
    // After SQLITE_FULL the transaction is rolled back already, and ROLLBACK itself fails.
    await executeSql('ROLLBACK', []).catch(noop);
    throw error;
  }
}
