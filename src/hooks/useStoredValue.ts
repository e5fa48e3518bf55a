import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ZodType } from 'zod';
import { useServices } from '../contexts/ServicesContext';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { throwSaveError } from '../utils/UserFacingError';

/** A JSON value in key-value storage. */
interface StoredValue<Value> {
  key: string;
  schema: ZodType<Value>;
}

const QUERY_KEY_PREFIX = 'storedValue';

function getQueryKey(storageKey: string): QueryKey {
  return [QUERY_KEY_PREFIX, storageKey];
}

/** The query's result is null if the value is absent or violates its schema. */
export function createStoredValueQuery<Value>(
  storage: KeyValueStorage,
  { key, schema }: StoredValue<Value>,
): {
  queryKey: QueryKey;
  queryFn: () => Promise<Value | null>;
  gcTime: number;
} {
  return {
    queryKey: getQueryKey(key),
    queryFn: async () => {
      const json = await storage.getItem(key);
      return schema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
    },
    gcTime: Infinity,
  };
}

/** Returns undefined while loading, and null if nothing is stored. */
export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): Value | null | undefined {
  const { keyValueStorage } = useServices();
  const query = createStoredValueQuery(keyValueStorage, storedValue);
  return useQuery({ ...query, throwOnError: true }).data;
}

/** Writing null removes the value. */
export function useStoredValueWriter<Value>({
  key,
}: StoredValue<Value>): (value: Value | null) => Promise<void> {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async value => {
      const write =
        value === null
          ? keyValueStorage.removeItem(key)
          : keyValueStorage.setItem(key, JSON.stringify(value));
      await write.catch(throwSaveError);
      queryClient.setQueryData(getQueryKey(key), value);
    },
    [key, keyValueStorage, queryClient],
  );
}

/** Reads every cached value again, after a write that bypassed the hooks. */
export async function refetchStoredValues(
  queryClient: QueryClient,
): Promise<void> {
  await queryClient.refetchQueries({ queryKey: [QUERY_KEY_PREFIX] });
}
