import { useQueryClient } from '@tanstack/react-query';
import { useDatabase } from '../contexts/DatabaseContext';
import type { Queryable } from '../database/database';
import { invalidateEntities, type Entity } from '../database/queryCache';
import { throwSaveError } from '../utils/UserFacingError';

/** A repository function without its first parameter, the transaction. */
export type BoundWrite<Write> = Write extends (
  transaction: Queryable,
  ...args: infer Args
) => infer Result
  ? (...args: Args) => Result
  : never;

/**
 * Returns a function that runs `write` in one transaction and resolves once the
 * queries that read `entities` are current. It rejects with a UserFacingError.
 */
export function useDatabaseWrite<Args extends unknown[], Result>(
  entities: readonly Entity[],
  write: (transaction: Queryable, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return async (...args) => {
    const result = await database
      .runTransaction(transaction => write(transaction, ...args))
      .catch(throwSaveError);
    await invalidateEntities(queryClient, entities);
    return result;
  };
}
