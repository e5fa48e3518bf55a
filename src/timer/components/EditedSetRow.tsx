import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { colors, spacing } from '../../constants/theme';
import type { SetStep } from '../models/player';
import { getStepClockSec } from '../utils/playerTime';
import { getStepClockLabel } from '../utils/stepLabels';
import { getCurrentStep } from '../utils/stepQueries';
import { PlayerClock } from './PlayerClock';
import type { PlayerProps } from './playerProps';

interface EditedSetRowProps extends PlayerProps {
  set: SetStep;
}

/** Keeps the name and the step's clock in view while the keyboard is open. */
export function EditedSetRow({
  player,
  getExercise,
  set,
}: EditedSetRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {getExercise(set.exerciseId).name}
        </AppText>
        {set !== getCurrentStep(player) && (
          <Caption>Editing the set you just did</Caption>
        )}
      </View>
      <PlayerClock
        label={getStepClockLabel(player)}
        getSeconds={getStepClockSec}
        color={colors.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
