import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import {
  assertFieldsValid,
  InvalidFieldsContext,
} from '../../components/fields/InvalidFieldsContext';
import { radii, spacing } from '../../constants/theme';
import { useSessionActions } from '../hooks/useSessionStore';
import { useSetEditing } from '../hooks/useSetEditing';
import type { PlayerAction } from '../models/player';
import { getStepDurationMs } from '../utils/playerTime';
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
  const { editedSet, isEditing, invalidLabels, startEditing, stopEditing } =
    useSetEditing(player);

  function handleAction(action: PlayerAction): Promise<void> {
    if (action.type !== 'pause' && action.type !== 'extendRest') {
      assertFieldsValid(invalidLabels);
    }
    Keyboard.dismiss();
    stopEditing();
    return dispatchAction(action);
  }

  const marginBottom = Math.max(isEditing ? 0 : insets.bottom, spacing.md);
  return (
    <Card style={[styles.panel, { marginBottom }]}>
      {isEditing && editedSet ? (
        <EditedSetRow
          player={player}
          getExercise={getExercise}
          set={editedSet}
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
            onFocus={() => startEditing(editedSet.id)}
            onBlur={stopEditing}
          />
        </InvalidFieldsContext>
      )}
      <StepButtons
        // Cancels a press that began in the previous step.
        key={player.transitionCount}
        player={player}
        onAction={handleAction}
      />
      <TransportControls
        isPaused={player.pausedAt !== null}
        isSecondary={isEditing || getStepDurationMs(player) === null}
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
