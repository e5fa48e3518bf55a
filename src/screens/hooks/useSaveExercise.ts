import { useServices } from '../../contexts/ServicesContext';
import type { Queryable } from '../../database/database';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import type { Exercise } from '../../exercises/models/exercise';
import { saveExerciseWithPhoto } from '../../exercises/operations/saveExerciseWithPhoto';
import { saveExercise } from '../../exercises/repositories/exerciseRepository';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { recomputeRecords } from '../../logs/repositories/recordRepository';

/** `targetMetrics` and `isAssisted` decide which results are records. */
async function saveExerciseWithRecords(
  transaction: Queryable,
  exercise: Exercise,
): Promise<void> {
  await saveExercise(transaction, exercise);
  await recomputeRecords(transaction, [exercise.id]);
}

export function useSaveExercise({
  exercises,
}: ExerciseLibrary): (
  exercise: Exercise,
  newPhotoBase64: string | null,
) => Promise<void> {
  const services = useServices();
  const writeExercise = useDatabaseWrite(
    ['exercises', 'sessions'],
    saveExerciseWithRecords,
  );
  return (exercise, newPhotoBase64) => {
    const storedExercise = exercises.find(({ id }) => id === exercise.id);
    return saveExerciseWithPhoto(services, {
      exercise,
      newPhotoBase64,
      storedFileName: storedExercise?.photoFileName ?? null,
      writeExercise,
    });
  };
}
