import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Exercise } from '../../exercises/models/exercise';
import type { Workout } from '../../workouts/models/workout';
import { listDrafts } from '../../workouts/repositories/draftRepository';
import { getWorkout } from '../../workouts/repositories/workoutRepository';
import {
  addExercises,
  createEmptyWorkout,
} from '../../workouts/utils/createWorkout';
import { useRootNavigation } from './useRootNavigation';

interface WorkoutEditorNavigation {
  /** Opens a saved workout, with its stored draft if it has one. */
  openWorkout: (
    workoutId: string,
    exercisesToAdd?: Exercise[],
  ) => Promise<void>;
  /** Returns the id that the workout has once it is saved. */
  openNewWorkout: (exercises?: Exercise[]) => string;
  /** Opens `workout` as unsaved. */
  openDraft: (workout: Workout) => void;
}

export function useWorkoutEditorNavigation(): WorkoutEditorNavigation {
  const navigation = useRootNavigation();
  const database = useDatabase();
  const { clock, random } = useServices();

  function openEditor(
    workout: Workout,
    isDraft: boolean,
    exercises: Exercise[] = [],
  ): void {
    const blocks =
      exercises.length > 0
        ? addExercises(workout.blocks, exercises, random.createId)
        : workout.blocks;
    const params = {
      workout: { ...workout, blocks },
      hasUnsavedChanges: isDraft || exercises.length > 0,
    };
    // Without `pop`, an open editor of `workout` would move above its own picker.
    navigation.navigate('WorkoutEditor', params, { pop: true });
  }

  return {
    async openWorkout(workoutId, exercisesToAdd) {
      const drafts = await listDrafts(database);
      const draft = drafts.find(({ id }) => id === workoutId);
      const workout = draft ?? (await getWorkout(database, workoutId));
      openEditor(workout, draft !== undefined, exercisesToAdd);
    },
    openNewWorkout(exercises) {
      const workout = createEmptyWorkout(random.createId(), clock.now());
      openEditor(workout, false, exercises);
      return workout.id;
    },
    openDraft: workout => openEditor(workout, true),
  };
}
