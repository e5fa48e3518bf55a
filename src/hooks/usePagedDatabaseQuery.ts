import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDatabase } from '../contexts/DatabaseContext';
import type { PageRange, Queryable } from '../database/database';
import type { Entity } from '../database/queryCache';

interface PagedDatabaseQuery<Item> {
  key: QueryKey;
  entities: readonly Entity[];
  pageSize: number;
  readPage: (database: Queryable, page: PageRange) => Promise<Item[]>;
}

export interface PagedResult<Item> {
  /** All loaded pages, or undefined while the first one loads. */
  items: Item[] | undefined;
  hasNextPage: boolean;
  loadNextPage: () => void;
}

export function usePagedDatabaseQuery<Item>({
  key,
  entities,
  pageSize,
  readPage,
}: PagedDatabaseQuery<Item>): PagedResult<Item> {
  const database = useDatabase();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) =>
      readPage(database, { limit: pageSize, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === pageSize ? pages.length * pageSize : undefined,
    meta: { entities },
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const items = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return { items, hasNextPage, loadNextPage };
}
