// Collects the SQL files that drizzle-kit writes into one JSON module, because
// the app cannot read them from disk.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const scripts = readMigrationFiles({
  migrationsFolder: MIGRATIONS_DIRECTORY,
}).map(migration => migration.sql.join(''));

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/scripts.json`,
  `${JSON.stringify(scripts, null, 2)}\n`,
);
