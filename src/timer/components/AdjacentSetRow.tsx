import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { metricColors, sizes, spacing } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import { formatSets } from '../../exercises/utils/metricFormat';
import { useSettings } from '../../settings/hooks/useSettings';
import { getActiveDurationSec } from '../utils/playerTime';
import { getAdjacentSet } from '../utils/stepLabels';
import { PlayerClock } from './PlayerClock';
import type { PlayerProps } from './playerProps';

/** The next or the previous set, beside the workout's elapsed time. */
export function AdjacentSetRow({
  player,
  getExercise,
}: PlayerProps): ReactElement {
  const units = useSettings();
  const { set, label } = getAdjacentSet(player);
  const exercise = getExercise(set.exerciseId);
  return (
    <View style={styles.row}>
      <ExerciseThumbnail exercise={exercise} size={sizes.touchTarget} />
      <View accessible style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {exercise.name}
        </AppText>
        <Caption numberOfLines={1}>
          {label} · {formatSets([set.values], units)}
        </Caption>
      </View>
      <PlayerClock
        label="Workout time"
        getSeconds={getActiveDurationSec}
        color={metricColors.time.color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
