import { useQueryClient } from '@tanstack/react-query';
import { ENTITIES, invalidateEntities } from '../../database/queryCache';
import { refetchStoredValues } from '../../hooks/useStoredValue';

/** The function reloads every screen's data, which also reconciles reminders. */
export function useDataRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await refetchStoredValues(queryClient);
    await invalidateEntities(queryClient, ENTITIES);
  };
}
