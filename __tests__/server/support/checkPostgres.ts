import { createTemporaryDatabase } from '../../../dev/server/temporaryDatabase';

/** Fails the run before any test if DATABASE_URL is missing or unusable. */
export default async function checkPostgres() {
  const database = await createTemporaryDatabase();
  await database.drop();
}
