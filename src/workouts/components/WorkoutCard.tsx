import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Touchable } from '../../components/Touchable';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import { useDialogs, type DialogAction } from '../../hooks/useDialogs';
import {
  DELETE_OPTION,
  DUPLICATE_OPTION,
  useWorkoutActions,
} from '../hooks/useWorkoutActions';
import type { WorkoutSummary } from '../models/workout';
import { WorkoutTotals } from './WorkoutTotals';

interface WorkoutCardProps {
  workout: WorkoutSummary;
  /** Shown at the end of the last line. */
  nextSchedule?: ReactNode;
  /** Listed before Duplicate and Delete. */
  menuOptions: DialogAction[];
  onOpen: () => unknown;
  onStart: () => unknown;
}

export function WorkoutCard({
  workout,
  nextSchedule,
  menuOptions,
  onOpen,
  onStart,
}: WorkoutCardProps): ReactElement {
  const { id, name } = workout;
  const { color, tint } = palette[workout.color];
  const { showMenu } = useDialogs();
  const { duplicateWorkout, confirmWorkoutDeletion } = useWorkoutActions();
  const deleteWorkout = (): Promise<boolean> => confirmWorkoutDeletion(workout);
  const options = [
    ...menuOptions,
    { ...DUPLICATE_OPTION, onPress: () => duplicateWorkout(id) },
    { ...DELETE_OPTION, onPress: deleteWorkout },
  ];

  return (
    <SwipeToDelete label={`Delete ${name}`} onDelete={deleteWorkout}>
      <Touchable onPress={onOpen}>
        <Card tint={tint} style={styles.card}>
          <View style={styles.previews}>
            {workout.previewExercises.map(exercise => (
              <ExerciseThumbnail key={exercise.id} exercise={exercise} />
            ))}
          </View>
          <AppText variant="section">{name}</AppText>
          <View style={styles.lastLine}>
            <WorkoutTotals
              durationSec={workout.estimatedDurationSec}
              exerciseCount={workout.exerciseCount}
              color={color}
            />
            {nextSchedule}
          </View>
        </Card>
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          label={`Options for ${name}`}
          onPress={() => showMenu({ title: name, options })}
        />
        <IconButton
          variant="accent"
          icon="play"
          label={`Start ${name}`}
          size={sizes.button}
          onPress={onStart}
          style={{ backgroundColor: color }}
        />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.xl, borderRadius: radii.panel },
  previews: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // Outside the card's own button, so that a screen reader reaches each one.
  buttons: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
