import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '../utils/collections';
import type { Queryable } from './database';

/** Keeps the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Queryable,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await transaction.insert(table).values(chunk);
  }
}
