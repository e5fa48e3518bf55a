import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../../database/database';
import { exercises, seededCatalog } from '../../database/schema/exercises';
import { loadBuiltInExercises } from '../utils/builtInExercises';
import { CATALOG_CHECKSUM } from '../utils/catalogChecksum';

/** Upserts the built-in exercises if the bundled catalog has changed. */
export async function seedBuiltInExercises(database: Database): Promise<void> {
  const seeded = await database.select().from(seededCatalog).get();
  if (seeded?.checksum === CATALOG_CHECKSUM) {
    return;
  }
  const insertedValues = Object.fromEntries(
    Object.keys(getTableColumns(exercises)).map(field => [
      field,
      sql`excluded.${sql.identifier(toSnakeCase(field))}`,
    ]),
  );
  await database.runTransaction(async transaction => {
    await transaction
      .insert(exercises)
      .values(loadBuiltInExercises())
      .onConflictDoUpdate({ target: exercises.id, set: insertedValues });
    await transaction.delete(seededCatalog);
    await transaction
      .insert(seededCatalog)
      .values({ checksum: CATALOG_CHECKSUM });
  });
}
