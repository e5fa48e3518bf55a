import {
  useDatabaseQuery,
  type DatabaseQuery,
} from '../../hooks/useDatabaseQuery';
import { indexById } from '../../utils/collections';
import type { Exercise } from '../models/exercise';
import {
  listBuiltInExercises,
  listCustomExercises,
} from '../repositories/exerciseRepository';
import { getLibraryIndex } from '../utils/libraryIndex';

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

export const EXERCISE_LIBRARY_QUERY: DatabaseQuery<ExerciseLibrary> = {
  key: ['exerciseLibrary'],
  entities: ['exercises'],
  read: async (database, queryClient) => {
    // Built-in rows change only at startup, so no write invalidates them.
    const builtInExercises = await queryClient.fetchQuery({
      queryKey: ['builtInExercises'],
      queryFn: () => listBuiltInExercises(database),
      gcTime: Infinity,
    });
    const customExercises = await listCustomExercises(database);
    const library = createExerciseLibrary([
      ...builtInExercises,
      ...customExercises,
    ]);
    // Fills the index cache, which would otherwise delay a grid's first render.
    getLibraryIndex(library.exercises);
    return library;
  },
};

export function useExerciseLibrary(): ExerciseLibrary | undefined {
  return useDatabaseQuery(EXERCISE_LIBRARY_QUERY);
}
