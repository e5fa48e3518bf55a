import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import type { ImportPlan } from '../models/importPlan';
import { loadImportPlan } from '../operations/loadImportPlan';
import { parseShareCode } from '../utils/codeInput';

export interface ImportLookup {
  plan: ImportPlan | undefined;
  error: Error | null;
  isLoading: boolean;
  submitInput: (input: string) => void;
  resetLookup: () => void;
  /** Downloads the photos that `plan` lacks. */
  retryPhotos: () => Promise<unknown>;
}

/** Looks up the code in the submitted text, starting with `initialInput`. */
export function useImportLookup(
  initialInput: string | undefined,
): ImportLookup {
  const services = useServices();
  const database = useDatabase();
  const [input, setInput] = useState(initialInput);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['importPlan', input],
    queryFn:
      input === undefined
        ? skipToken
        : ({ client, queryKey }) =>
            loadImportPlan(
              services,
              database,
              parseShareCode(input),
              client.getQueryData<ImportPlan>(queryKey),
            ),
    gcTime: 0,
  });
  return {
    plan: data,
    error,
    isLoading: isFetching,
    submitInput(newInput) {
      if (newInput === input) {
        refetch();
      }
      setInput(newInput);
    },
    resetLookup: () => setInput(undefined),
    retryPhotos: () => refetch({ throwOnError: true }),
  };
}
