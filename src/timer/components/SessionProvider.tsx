import { useQueryClient } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { invalidateEntities } from '../../database/queryCache';
import { createSessionStore } from '../hooks/sessionStore';
import { SessionStoreContext } from '../hooks/useSessionStore';

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock, random } = useServices();
  const [store] = useState(() =>
    createSessionStore({
      database,
      clock,
      random,
      onSessionLogged: () => invalidateEntities(queryClient, ['sessions']),
    }),
  );
  return <SessionStoreContext value={store}>{children}</SessionStoreContext>;
}
