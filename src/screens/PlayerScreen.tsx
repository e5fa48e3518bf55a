import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { LoadingState } from '../components/LoadingState';
import { showToast } from '../components/toast';
import { useExerciseLibrary } from '../exercises/hooks/useExerciseLibrary';
import { useGuardedAction } from '../hooks/useGuardedAction';
import type { RootScreenProps } from '../navigation/routes';
import { PlayerView } from '../timer/components/PlayerView';
import { useSessionDialogs } from '../timer/hooks/useSessionDialogs';
import { useSessionState } from '../timer/hooks/useSessionStore';

export function PlayerScreen({
  navigation,
}: RootScreenProps<'Player'>): ReactElement | null {
  const library = useExerciseLibrary();
  const session = useSessionState(state => state.session);
  const endedSession = useSessionState(state => state.endedSession);
  const isFocused = useIsFocused();
  const showEndDialog = useGuardedAction(useSessionDialogs().showEndDialog);

  usePreventRemove(session !== null, showEndDialog);

  useEffect(() => {
    if (!endedSession || !isFocused) {
      return;
    }
    if (endedSession.outcome === 'logged') {
      navigation.replace('Summary', { sessionId: endedSession.id });
      return;
    }
    if (endedSession.outcome === 'empty') {
      showToast('Every set was skipped, so nothing was logged');
    }
    navigation.goBack();
  }, [endedSession, isFocused, navigation]);

  if (!session) {
    return null;
  }
  if (!library) {
    return <LoadingState />;
  }
  return (
    <PlayerView
      session={session}
      getExercise={library.getExercise}
      onEnd={showEndDialog}
    />
  );
}
