import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import {
  migrateDatabase,
  NewerDatabaseError,
} from '../../src/database/migrateDatabase';
import bundledScripts from '../../src/database/migrations/scripts.json';

const CREATE_TABLE =
  "CREATE TABLE notes (body); INSERT INTO notes VALUES ('a')";
const INSERT_ROW = "INSERT INTO notes VALUES ('b')";

function listNotes(connection) {
  return connection.executeStatement('SELECT body FROM notes', []);
}

test('applies only the scripts that are pending', async () => {
  const connection = createNodeSqlConnection();
  await migrateDatabase(connection, [CREATE_TABLE]);

  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

  expect(await listNotes(connection)).toEqual([['a'], ['b']]);
});

test('a failing script leaves the data unchanged', async () => {
  const connection = createNodeSqlConnection();
  const scripts = [CREATE_TABLE, 'DELETE FROM notes; INVALID SQL'];

  await expect(migrateDatabase(connection, scripts)).rejects.toThrow(
    'syntax error',
  );

  expect(await listNotes(connection)).toEqual([['a']]);
});

test('refuses a database from a newer release', async () => {
  const connection = createNodeSqlConnection();
  await migrateDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

  await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow(
    NewerDatabaseError,
  );
});

test('the bundled scripts equal the SQL files', () => {
  const files = readMigrationFiles({
    migrationsFolder: 'src/database/migrations',
  });

  expect(bundledScripts).toEqual(files.map(file => file.sql.join('')));
});
