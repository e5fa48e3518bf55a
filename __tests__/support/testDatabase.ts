import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { openDatabase } from '../../src/database/database';
import { seedBuiltInExercises } from '../../src/exercises/repositories/catalogRepository';

/** A migrated SQLite database that holds the built-in exercises. */
export async function openTestDatabase(connection = createNodeSqlConnection()) {
  const database = await openDatabase(connection);
  await seedBuiltInExercises(database);
  return database;
}
