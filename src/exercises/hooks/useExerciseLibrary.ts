import type { Queryable } from '../../database/database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { indexById } from '../../utils/collections';
import type { Exercise } from '../models/exercise';
import { listExercises } from '../repositories/exerciseRepository';

export interface ExerciseLibrary {
  /** The exercises on offer: all but the deleted ones. */
  exercises: Exercise[];
  deletedExercises: Exercise[];
  /** Also finds deleted exercises, which workouts and logs still reference. */
  getExercise: (exerciseId: string) => Exercise;
}

async function loadExerciseLibrary(
  database: Queryable,
): Promise<ExerciseLibrary> {
  const allExercises = await listExercises(database);
  const exercisesById = indexById(allExercises);
  return {
    exercises: allExercises.filter(exercise => exercise.deletedAt === null),
    deletedExercises: allExercises.filter(
      ({ deletedAt }) => deletedAt !== null,
    ),
    getExercise(exerciseId) {
      const exercise = exercisesById.get(exerciseId);
      if (!exercise) {
        throw new Error(`Unknown exerciseId "${exerciseId}"`);
      }
      return exercise;
    },
  };
}

export function useExerciseLibrary(): ExerciseLibrary | undefined {
  return useDatabaseQuery({
    key: ['exerciseLibrary'],
    entities: ['exercises'],
    read: loadExerciseLibrary,
  });
}
