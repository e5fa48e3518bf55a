import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../constants/theme';
import type { Exercise } from '../../exercises/models/exercise';
import { useSheet } from '../../hooks/useSheet';
import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';
import { useWorkoutEditorNavigation } from '../../navigation/hooks/useWorkoutEditorNavigation';
import { WorkoutPickerSheet } from '../../workouts/components/WorkoutPickerSheet';

export function ExerciseDetailFooter({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const navigation = useRootNavigation();
  const { openWorkout, openNewWorkout } = useWorkoutEditorNavigation();
  const workoutSheet = useSheet();
  const { id, isBuiltIn } = exercise;
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={isBuiltIn ? 'Duplicate' : 'Edit'}
          onPress={() =>
            navigation.navigate(
              'ExerciseForm',
              isBuiltIn ? { duplicateOfId: id } : { exerciseId: id },
            )
          }
          style={styles.button}
        />
        <Button
          label="Add to workout"
          onPress={workoutSheet.openSheet}
          style={styles.button}
        />
      </View>
      <WorkoutPickerSheet
        controller={workoutSheet}
        title="Add to workout"
        onPick={workout => openWorkout(workout.id, [exercise])}
        alternative={{
          label: 'New workout',
          onPress: () => openNewWorkout([exercise]),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
