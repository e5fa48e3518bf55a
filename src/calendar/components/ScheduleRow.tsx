import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { IconButton } from '../../components/IconButton';
import { colors, metricColors, spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { WorkoutThumbnail } from '../../workouts/components/WorkoutThumbnail';
import { useWorkoutSummary } from '../../workouts/hooks/useWorkouts';
import type { NamedSchedule } from '../models/schedule';
import { formatRepeatRule } from '../utils/scheduleText';
import { ReminderIcon } from './ReminderIcon';

interface ScheduleRowProps {
  schedule: NamedSchedule;
  onEdit: () => unknown;
  onStart: () => unknown;
}

/** A row for a ListCard. */
export function ScheduleRow({
  schedule,
  onEdit,
  onStart,
}: ScheduleRowProps): ReactElement {
  const { workoutId, workoutName, timeOfDay, remind } = schedule;
  const { locale } = useServices();
  const workout = useWorkoutSummary(workoutId);
  return (
    <View style={styles.row}>
      <WorkoutThumbnail workout={workout} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {workoutName}
        </AppText>
        <View style={styles.details}>
          <AppText variant="captionStrong" color={metricColors.schedule.color}>
            {timeOfDay}
          </AppText>
          <ReminderIcon remind={remind} />
          <Caption>{formatRepeatRule(schedule, locale.firstWeekday)}</Caption>
        </View>
      </View>
      <IconButton
        variant="plain"
        icon="pencil-outline"
        iconColor={colors.secondaryText}
        label={`Edit schedule of ${workoutName} at ${timeOfDay}`}
        onPress={onEdit}
      />
      <IconButton
        variant="accent"
        icon="play"
        label={`Start ${workoutName}`}
        onPress={onStart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1, marginLeft: spacing.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
