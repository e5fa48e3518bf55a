import { QueryClient } from '@tanstack/react-query';

/** A query names the entities that it reads; a write, those that it changes. */
export const ENTITIES = [
  'exercises',
  'exercisePreferences',
  'workouts',
  'workoutDrafts',
  'sessions',
  'sessionNotes',
  'trackedExercises',
  'schedules',
  'shares',
] as const;
export type Entity = (typeof ENTITIES)[number];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { entities: readonly Entity[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Refetches the mounted queries that read `entities`, and drops the results of
 * the others, so that no screen opens with outdated data.
 */
export async function invalidateEntities(
  queryClient: QueryClient,
  entities: readonly Entity[],
): Promise<void> {
  const isAffected = (query: {
    meta?: { entities: readonly Entity[] };
  }): boolean => entities.some(entity => query.meta?.entities.includes(entity));
  queryClient.removeQueries({ predicate: isAffected, type: 'inactive' });
  // invalidateQueries restarts a running refetch, but not a running first load.
  await queryClient.cancelQueries({
    predicate: query => isAffected(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: isAffected });
}
