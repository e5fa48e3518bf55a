import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { openDatabase, type Database } from '../../database/database';
import { seedBuiltInExercises } from '../../exercises/repositories/catalogRepository';
import { createStoredValueQuery } from '../../hooks/useStoredValue';
import { STORED_SETTINGS } from '../../settings/hooks/useSettings';

/** Opens the database and loads the settings, once per launch. */
export function useStartup(): UseQueryResult<Database> {
  const { openSqlConnection, keyValueStorage } = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async ({ client }) => {
      const database = await openDatabase(await openSqlConnection());
      await seedBuiltInExercises(database);
      await client.fetchQuery(
        createStoredValueQuery(keyValueStorage, STORED_SETTINGS),
      );
      return database;
    },
    gcTime: Infinity,
  });
}
