import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../database/connection';

const DATABASE_FILE_NAME = 'repertoire.db';

/**
 * Opened once per process. On Android, all handles of a file share one native
 * connection, which closes as soon as any of them is garbage-collected.
 */
let openedDatabase: SQLiteDatabase | undefined;

export async function openSqlConnection(): Promise<SqlConnection> {
  openedDatabase ??= await openDatabaseAsync(DATABASE_FILE_NAME);
  const database = openedDatabase;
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
