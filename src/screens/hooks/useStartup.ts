import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { openDatabase, type Database } from '../../database/database';
import { sweepOrphanPhotos } from '../../exercises/operations/sweepOrphanPhotos';
import { seedBuiltInExercises } from '../../exercises/repositories/catalogRepository';
import { createStoredValueQuery } from '../../hooks/useStoredValue';
import { STORED_SETTINGS } from '../../settings/models/settings';

/** Opens the database and loads the settings, once per launch. */
export function useStartup(): UseQueryResult<Database> {
  const { openSqlConnection, keyValueStorage, photoStore } = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async ({ client }) => {
      const database = await openDatabase(await openSqlConnection());
      await seedBuiltInExercises(database);
      // A failed sweep must not block the launch; the next launch repeats it.
      await sweepOrphanPhotos(database, photoStore).catch(console.error);
      await client.fetchQuery(
        createStoredValueQuery(keyValueStorage, STORED_SETTINGS),
      );
      return database;
    },
    gcTime: Infinity,
  });
}
