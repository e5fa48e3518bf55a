import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { accent, metricColors, spacing } from '../../constants/theme';
import { toRoundedDurationQuantity } from '../../utils/formatDuration';
import { pluralizeNoun } from '../../utils/formatNumber';

interface WorkoutTotalsProps {
  durationSec: number;
  exerciseCount: number;
  /** Replaces the colours of both figures. */
  color?: string;
}

export function WorkoutTotals({
  durationSec,
  exerciseCount,
  color,
}: WorkoutTotalsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Figure
        {...toRoundedDurationQuantity(durationSec)}
        color={color ?? metricColors.time.color}
      />
      <Figure
        value={exerciseCount}
        unit={pluralizeNoun(exerciseCount, 'exercise')}
        color={color ?? accent.color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
