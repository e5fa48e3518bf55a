import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import {
  assertFieldsValid,
  InvalidFieldsContext,
} from '../../components/fields/InvalidFieldsContext';
import { radii, spacing } from '../../constants/theme';
import { useSessionActions } from '../hooks/useSessionStore';
import type { PlayerAction } from '../models/player';
import { getStepDurationMs } from '../utils/playerTime';
import { findCorrectableSet, findSet } from '../utils/stepQueries';
import { AdjacentSetRow } from './AdjacentSetRow';
import { EditedSetRow } from './EditedSetRow';
import type { PlayerProps } from './playerProps';
import { SetFields } from './SetFields';
import { StepButtons } from './StepButtons';
import { TransportControls } from './TransportControls';

export function ControlPanel({
  player,
  getExercise,
}: PlayerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { dispatchAction } = useSessionActions();
  const [invalidLabels] = useState(() => new Set<string>());
  // The fields stay on this set if its rest runs out in the middle of a number.
  const [focusedSetId, setFocusedSetId] = useState<number | null>(null);
  const isTyping = focusedSetId !== null;
  const editedSet = isTyping
    ? findSet(player, focusedSetId)
    : findCorrectableSet(player);

  // Android leaves a field focused when Back hides the keyboard.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => listener.remove();
  }, []);

  function handleAction(action: PlayerAction): Promise<void> {
    if (action.type === 'done' || action.type === 'end') {
      assertFieldsValid(invalidLabels);
    }
    Keyboard.dismiss();
    setFocusedSetId(null);
    return dispatchAction(action);
  }

  const marginBottom = Math.max(isTyping ? 0 : insets.bottom, spacing.md);
  return (
    <Card style={[styles.panel, { marginBottom }]}>
      {isTyping && editedSet ? (
        <EditedSetRow
          player={player}
          exerciseName={getExercise(editedSet.exerciseId).name}
        />
      ) : (
        <AdjacentSetRow player={player} getExercise={getExercise} />
      )}
      {editedSet && (
        <InvalidFieldsContext value={invalidLabels}>
          <SetFields
            key={editedSet.id}
            set={editedSet}
            exercise={getExercise(editedSet.exerciseId)}
            onFocus={() => setFocusedSetId(editedSet.id)}
            onBlur={() => setFocusedSetId(null)}
          />
        </InvalidFieldsContext>
      )}
      <StepButtons player={player} onAction={handleAction} />
      <TransportControls
        isPaused={player.pausedAt !== null}
        isSecondary={isTyping || getStepDurationMs(player) === null}
        onAction={handleAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm + spacing.xxs,
    marginHorizontal: spacing.screenMargin,
    borderRadius: radii.panel + spacing.sm,
  },
});
