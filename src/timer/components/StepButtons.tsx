import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { sizes, spacing } from '../../constants/theme';
import {
  REST_EXTENSION_SEC,
  type Player,
  type PlayerAction,
} from '../models/player';
import { getStepDurationMs } from '../utils/playerTime';
import { findPendingSet, getCurrentStep } from '../utils/stepQueries';

interface StepButtonsProps {
  player: Player;
  onAction: (action: PlayerAction) => Promise<void>;
}

/** Done, or the buttons of a rest. Timed sets and lead-ins have none. */
export function StepButtons({
  player,
  onAction,
}: StepButtonsProps): ReactElement | null {
  if (getStepDurationMs(player) === null) {
    return (
      <Button
        label="Done"
        icon="check"
        onPress={() => onAction({ type: 'done' })}
        style={styles.done}
      />
    );
  }
  if (getCurrentStep(player).kind !== 'rest') {
    return null;
  }
  return (
    <EqualColumns>
      <Button
        label={`+${REST_EXTENSION_SEC} s`}
        icon="timer-outline"
        variant="tinted"
        isCompact
        onPress={() => onAction({ type: 'extendRest' })}
      />
      {!findPendingSet(player) && (
        <Button
          label="Finish"
          icon="flag-checkered"
          isCompact
          onPress={() => onAction({ type: 'end' })}
        />
      )}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  done: { minHeight: sizes.button + spacing.md },
});
