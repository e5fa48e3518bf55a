import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import type { ExerciseSummary } from '../models/exercise';
import { setExerciseDeletedAt } from '../repositories/exerciseRepository';

interface ExerciseDeletion {
  deleteExercise: (exercise: ExerciseSummary) => Promise<void>;
  restoreExercise: (exercise: ExerciseSummary) => Promise<void>;
}

export function useExerciseDeletion(): ExerciseDeletion {
  const { clock } = useServices();
  const setDeletedAt = useDatabaseWrite(['exercises'], setExerciseDeletedAt);

  async function restoreExercise(exercise: ExerciseSummary): Promise<void> {
    await setDeletedAt(exercise.id, null);
    showToast(`Restored “${exercise.name}”`);
  }

  async function deleteExercise(exercise: ExerciseSummary): Promise<void> {
    await setDeletedAt(exercise.id, clock.now());
    showToast(`Deleted “${exercise.name}”`, {
      label: 'Undo',
      onPress: () => restoreExercise(exercise),
    });
  }

  return { deleteExercise, restoreExercise };
}
