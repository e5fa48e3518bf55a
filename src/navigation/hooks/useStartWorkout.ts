import { useDialogs } from '../../hooks/useDialogs';
import { useSessionStore } from '../../timer/hooks/useSessionStore';
import { useStartSession } from '../../timer/hooks/useStartSession';
import { useRootNavigation } from './useRootNavigation';

const RETURN_CONFIRMATION = {
  title: 'A workout is in progress',
  message: 'End it before you start another.',
  confirmLabel: 'Return to workout',
};

/** Starts the saved workout and opens the player. */
export function useStartWorkout(): (workoutId: string) => Promise<void> {
  const navigation = useRootNavigation();
  const { confirmAction } = useDialogs();
  const store = useSessionStore();
  const startSession = useStartSession();

  return async workoutId => {
    if (store.getState().session === null) {
      await startSession(workoutId);
    } else if (!(await confirmAction(RETURN_CONFIRMATION))) {
      return;
    }
    navigation.navigate('Player', undefined, { pop: true });
  };
}
