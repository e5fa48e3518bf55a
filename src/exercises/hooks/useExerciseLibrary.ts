import { useQueryClient } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { indexById } from '../../utils/collections';
import type { Exercise } from '../models/exercise';
import {
  listBuiltInExercises,
  listCustomExercises,
} from '../repositories/exerciseRepository';

export interface ExerciseLibrary {
  /** The exercises on offer: all but the deleted ones. */
  exercises: Exercise[];
  deletedExercises: Exercise[];
  /** Also finds deleted exercises, which workouts and logs still reference. */
  getExercise: (exerciseId: string) => Exercise;
}

function createExerciseLibrary(allExercises: Exercise[]): ExerciseLibrary {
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
  const queryClient = useQueryClient();
  return useDatabaseQuery({
    key: ['exerciseLibrary'],
    entities: ['exercises'],
    read: async database => {
      // Built-in rows change only at startup, so no write invalidates them.
      const builtInExercises = await queryClient.fetchQuery({
        queryKey: ['builtInExercises'],
        queryFn: () => listBuiltInExercises(database),
        gcTime: Infinity,
      });
      const customExercises = await listCustomExercises(database);
      return createExerciseLibrary([...builtInExercises, ...customExercises]);
    },
  });
}
