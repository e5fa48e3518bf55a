import { useDialogs, type DialogAction } from '../../hooks/useDialogs';
import { formatCount } from '../../utils/formatNumber';
import type { ActiveSession } from '../models/activeSession';
import { isPlayerRunning } from '../utils/playerTime';
import { recordPartialSet } from '../utils/setResults';
import { useSessionStore } from './useSessionStore';

interface SessionDialogs {
  /** The workout is paused while the dialog is open. */
  showEndDialog: () => Promise<void>;
  showRecoveryDialog: (session: ActiveSession) => Promise<void>;
}

export function useSessionDialogs(): SessionDialogs {
  const store = useSessionStore();
  const { showAlert } = useDialogs();
  const { dispatchAction, discardSession } = store.getState().actions;

  function countSetsToSave(): number {
    const { session, now } = store.getState();
    return session ? recordPartialSet(session.player, now).results.length : 0;
  }

  const saveOption: DialogAction = {
    label: 'Save',
    onPress: () => dispatchAction({ type: 'end' }),
  };
  const discardOption: DialogAction = {
    label: 'Discard',
    variant: 'destructive',
    onPress: discardSession,
  };

  return {
    async showEndDialog() {
      const { session } = store.getState();
      const wasRunning = session !== null && isPlayerRunning(session.player);
      dispatchAction({ type: 'pause' });
      const setCount = countSetsToSave();
      await showAlert({
        title: 'End workout?',
        message:
          setCount > 0
            ? `Save ${formatCount(setCount, 'set')} to your logs, or discard this session.`
            : 'You haven’t finished a set yet, so there is nothing to save.',
        options: [
          ...(setCount > 0
            ? [{ ...saveOption, variant: 'primary' as const }]
            : []),
          discardOption,
          { label: 'Keep going' },
        ],
      });
      if (wasRunning) {
        await dispatchAction({ type: 'resume' });
      }
    },

    showRecoveryDialog({ workoutName }) {
      const setCount = countSetsToSave();
      const progress =
        setCount > 0
          ? `after ${formatCount(setCount, 'set')}`
          : 'before you finished a set';
      return showAlert({
        title: 'Unfinished workout',
        message: `“${workoutName}” was interrupted ${progress}.`,
        options: [
          { label: 'Resume', variant: 'primary' },
          ...(setCount > 0 ? [saveOption] : []),
          discardOption,
        ],
      });
    },
  };
}
