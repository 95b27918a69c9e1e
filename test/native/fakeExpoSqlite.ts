/** The part of expo-sqlite that the app uses, on a real SQLite database in memory. */
import { createNodeSqlExecutor } from '../fakes/createNodeSqlExecutor';

export async function openDatabaseAsync() {
  const executeSql = createNodeSqlExecutor();
  return {
    async prepareAsync(sql) {
      let hasSucceeded = false;
      return {
        async executeForRawResultAsync(parameters) {
          const rows = await executeSql(sql, parameters);
          hasSucceeded = true;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (!hasSucceeded) {
            throw new Error('Error finalizing statement');
          }
        },
      };
    },
  };
}
