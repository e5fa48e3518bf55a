import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../constants/theme';
import type { Player } from '../models/player';
import { getStepClockSec } from '../utils/playerTime';
import { getStepClockLabel } from '../utils/stepLabels';
import { PlayerClock } from './PlayerClock';

interface EditedSetRowProps {
  player: Player;
  exerciseName: string;
}

/** Keeps the name and the step's clock in view while the keyboard is open. */
export function EditedSetRow({
  player,
  exerciseName,
}: EditedSetRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {exerciseName}
      </AppText>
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
  name: { flex: 1 },
});
