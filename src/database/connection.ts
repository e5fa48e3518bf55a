export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement. Each returned row is an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** Commits if `operation` resolves, and rolls back if it rejects. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
