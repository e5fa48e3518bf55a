import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '../utils/collections';
import type { Queryable } from './database';

/** Keeps the widest table below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

function encodeValue(column: Column, value: unknown = column.default): unknown {
  return value === undefined || value === null
    ? null
    : column.mapToDriverValue(value);
}

/**
 * Inserts any number of rows, including none. It binds plain values, because
 * `insert().values()` takes several times as long to build a large statement.
 */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Queryable,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const encodeRow = (row: Record<string, unknown>): unknown[] =>
    columns.map(([field, column]) => encodeValue(column, row[field]));
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const tuples = chunk.map(row => sql`${encodeRow(row)}`);
    await transaction
      .insert(table)
      .select(sql`values ${sql.join(tuples, sql`, `)}`);
  }
}
