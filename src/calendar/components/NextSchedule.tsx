import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { colors, sizes, spacing } from '../../constants/theme';
import { toLocalDate } from '../../utils/localDate';
import { useNow } from '../hooks/useNow';
import { useWorkoutSchedules } from '../hooks/useSchedules';
import { findEarliestOccurrence } from '../utils/occurrences';
import { formatOccurrence } from '../utils/scheduleText';

/** When the workout is next scheduled, for its card. */
export function NextSchedule({
  workoutId,
}: {
  workoutId: string;
}): ReactElement | null {
  const now = useNow();
  const occurrence = findEarliestOccurrence(
    useWorkoutSchedules(workoutId),
    now,
  );
  if (!occurrence) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon
        name="calendar-clock"
        size={sizes.iconSmall}
        color={colors.secondaryText}
      />
      <Caption>{formatOccurrence(occurrence, toLocalDate(now))}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
