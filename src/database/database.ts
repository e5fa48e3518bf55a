import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { runInTransaction, type SqlConnection } from './connection';
import { migrateDatabase } from './migrateDatabase';
import migrationScripts from './migrations/scripts.json';

/** The database or a transaction. Repository functions accept either. */
export type Queryable = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** The rows that one page of a list query reads. */
export interface PageRange {
  limit: number;
  offset: number;
}

export interface Database extends Queryable {
  /** `operation` must query `transaction` only: the database would deadlock. */
  runTransaction<Result>(
    operation: (transaction: Queryable) => Promise<Result>,
  ): Promise<Result>;
}

function createQueryable(
  executeStatement: SqlConnection['executeStatement'],
): Queryable {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeStatement(sql, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // The driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/**
 * Statements and transactions share one connection, so they run one at a time.
 * Otherwise a rollback would also undo unrelated concurrent writes.
 */
function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const transaction = createQueryable((sql, parameters) =>
    connection.executeStatement(sql, parameters),
  );
  const queryable = createQueryable((sql, parameters) =>
    mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
  );
  const runTransaction: Database['runTransaction'] = operation =>
    mutex.runExclusive(() =>
      runInTransaction(connection, () => operation(transaction)),
    );
  return Object.assign(queryable, { runTransaction });
}

export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  // Foreign keys are off during migrations: rebuilding a table would cascade.
  await connection.executeScript(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF',
  );
  await migrateDatabase(connection, migrationScripts);
  await connection.executeScript('PRAGMA foreign_keys = ON');
  return createDatabase(connection);
}
