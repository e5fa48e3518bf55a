import {
  keepPreviousData,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { useDatabase } from '../contexts/DatabaseContext';
import type { Queryable } from '../database/database';
import type { Entity } from '../database/queryCache';

interface DatabaseQuery<Result> {
  /** Must include every argument that `read` uses. */
  key: QueryKey;
  entities: readonly Entity[];
  read: (database: Queryable) => Promise<Result>;
  /** Returns the result of the previous `key` while a new one loads. */
  keepsPreviousResult?: boolean;
}

/** Returns undefined while loading. A failure reaches the error boundary. */
export function useDatabaseQuery<Result>({
  key,
  entities,
  read,
  keepsPreviousResult = false,
}: DatabaseQuery<Result>): Result | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: key,
    queryFn: () => read(database),
    meta: { entities },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}
