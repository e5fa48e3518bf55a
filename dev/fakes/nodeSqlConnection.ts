import Sqlite from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../../src/database/connection';

/** Inside Jest's sandbox, a SqliteError is not an instance of Error. */
function convertErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error));
  }
}

/** Real SQLite for tests and benchmarks. `source` is a path or a file's bytes. */
export function createNodeSqlConnection(
  source: string | Buffer = ':memory:',
): SqlConnection {
  const sqlite = new Sqlite(source);
  return {
    async executeScript(sql) {
      convertErrors(() => sqlite.exec(sql));
    },
    async executeStatement(sql, parameters) {
      return convertErrors(() => {
        const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
        if (statement.reader) {
          return statement.raw().all(...parameters);
        }
        statement.run(...parameters);
        return [];
      });
    },
  };
}
