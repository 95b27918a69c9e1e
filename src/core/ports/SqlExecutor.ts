export type SqlValue = string | number | null;

/** Runs one statement on one connection and returns its rows as arrays of column values. */
export type SqlExecutor = (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;

export interface SqlExecutors {
  persistent: SqlExecutor;
  /** A database that never touches the disk. */
  inMemory: SqlExecutor;
}
