import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useDatabase } from '../contexts/DatabaseContext';
import type { Queryable } from '../database/database';
import type { Entity } from '../database/queryCache';

export interface DatabaseQuery<Result> {
  /** Must include every argument that `read` uses. */
  key: QueryKey;
  entities: readonly Entity[];
  read: (database: Queryable, queryClient: QueryClient) => Promise<Result>;
  /** Returns the result of the previous `key` while a new one loads. */
  keepsPreviousResult?: boolean;
}

export function useDatabaseQueryOptions<Result>({
  key,
  entities,
  read,
  keepsPreviousResult = false,
}: DatabaseQuery<Result>): UseQueryOptions<Result> {
  const database = useDatabase();
  return {
    queryKey: key,
    queryFn: ({ client }) => read(database, client),
    meta: { entities },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  };
}

/** Returns undefined while loading. A failure reaches the error boundary. */
export function useDatabaseQuery<Result>(
  query: DatabaseQuery<Result>,
): Result | undefined {
  const options = useDatabaseQueryOptions(query);
  return useQuery({ ...options, throwOnError: true }).data;
}

/**
 * While `isEnabled`, keeps the result of `query` cached and current for screens
 * that open later. It neither re-renders the caller nor throws.
 */
export function useQueryPreload<Result>(
  query: DatabaseQuery<Result>,
  isEnabled: boolean,
): void {
  const options = useDatabaseQueryOptions(query);
  useQuery({ ...options, enabled: isEnabled, notifyOnChangeProps: [] });
}
