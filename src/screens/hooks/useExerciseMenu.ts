import { showToast } from '../../components/toast';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useExerciseDeletion } from '../../exercises/hooks/useExerciseDeletion';
import {
  useExercisePreferences,
  useUpdateExercisePreference,
} from '../../exercises/hooks/useExercisePreferences';
import type { Exercise } from '../../exercises/models/exercise';
import {
  describeDeletion,
  MAX_NAMED_WORKOUT_COUNT,
} from '../../exercises/utils/describeDeletion';
import { useDialogs, type DialogAction } from '../../hooks/useDialogs';
import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';
import { listWorkoutSummaries } from '../../workouts/repositories/workoutSummaryRepository';

/** Returns the function that opens the menu of the detail screen. */
export function useExerciseMenu(exercise: Exercise): () => Promise<void> {
  const { id: exerciseId, name, isBuiltIn } = exercise;
  const navigation = useRootNavigation();
  const database = useDatabase();
  const { showMenu, confirmAction } = useDialogs();
  const { deleteExercise } = useExerciseDeletion();
  const isExcluded = useExercisePreferences()?.excludedIds.has(exerciseId);
  const updatePreference = useUpdateExercisePreference();

  async function toggleExclusion(): Promise<void> {
    await updatePreference(exerciseId, { isExcluded: !isExcluded });
    showToast(
      `Generated workouts ${isExcluded ? 'can' : 'won’t'} use “${name}”`,
    );
  }

  async function confirmDeletion(): Promise<void> {
    const workouts = await listWorkoutSummaries(
      database,
      { exerciseId },
      { limit: MAX_NAMED_WORKOUT_COUNT + 1 },
    );
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: describeDeletion(workouts.map(workout => workout.name)),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteExercise(exercise);
      navigation.goBack();
    }
  }

  const commonOptions: DialogAction[] = [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () =>
        navigation.navigate('ExerciseForm', { duplicateOfId: exerciseId }),
    },
    {
      label: `${isExcluded ? 'Use' : 'Don’t use'} in generated workouts`,
      icon: isExcluded ? 'star-four-points' : 'cancel',
      onPress: toggleExclusion,
    },
  ];
  const deleteOption: DialogAction = {
    label: 'Delete exercise',
    icon: 'trash-can-outline',
    variant: 'destructive',
    onPress: confirmDeletion,
  };
  const options = isBuiltIn ? commonOptions : [...commonOptions, deleteOption];
  return () => showMenu({ title: name, options });
}
