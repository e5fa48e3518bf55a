import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../components/toast';
import { useRecoverSession } from '../../timer/hooks/useRecoverSession';
import { useSessionStore } from '../../timer/hooks/useSessionStore';
import { useRootNavigation } from './useRootNavigation';

/** Offers to resume, save or discard a session that was interrupted. */
export function useSessionRecovery(): void {
  const navigation = useRootNavigation();
  const store = useSessionStore();
  const recoverSession = useRecoverSession();

  const offerRecovery = useEffectEvent(async () => {
    if (!(await recoverSession())) {
      return;
    }
    const { session, endedSession } = store.getState();
    if (session) {
      navigation.navigate('Player');
    } else if (endedSession?.outcome === 'logged') {
      navigation.navigate('Summary', { sessionId: endedSession.id });
    }
  });

  useEffect(() => {
    offerRecovery().catch(showErrorToast);
  }, []);
}
