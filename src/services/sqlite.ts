import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../database/connection';

const DATABASE_FILE_NAME = 'repertoire.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: sql => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            parameters,
          );
        return await result.getAllAsync();
      } finally {
        // After a failed statement finalizeAsync rejects too, with less detail.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
  };
}
