import { runInTransaction, type SqlConnection } from './connection';

export class NewerDatabaseError extends Error {}

/**
 * Applies each pending script in its own transaction. `PRAGMA user_version`
 * holds the number of scripts that have been applied.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  scripts: readonly string[],
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(rows[0][0]);
  if (appliedCount > scripts.length) {
    throw new NewerDatabaseError(
      `user_version ${appliedCount} exceeds the migration count ${scripts.length}`,
    );
  }
  for (let index = appliedCount; index < scripts.length; index++) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(scripts[index]);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
