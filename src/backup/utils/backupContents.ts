import type { Exercise } from '../../exercises/models/exercise';
import type { UserData } from '../models/backup';
import type { DataCounts } from '../models/dataCounts';

export function countContents(data: UserData): DataCounts {
  const customExercises = data.exercises.filter(
    ({ isBuiltIn, deletedAt }) => !isBuiltIn && deletedAt === null,
  );
  return {
    workouts: data.workouts.length,
    sessions: data.sessions.length,
    customExercises: customExercises.length,
    photos: customExercises.filter(exercise => exercise.photoFileName).length,
    schedules: data.schedules.length,
  };
}

/** Clears each `photoFileName` that has no file. */
export function dropMissingPhotos(
  exercises: readonly Exercise[],
  hasFile: (fileName: string) => boolean,
): { exercises: Exercise[]; missingPhotoCount: number } {
  const isPhotoMissing = ({ photoFileName }: Exercise): boolean =>
    photoFileName !== null && !hasFile(photoFileName);
  return {
    exercises: exercises.map(exercise =>
      isPhotoMissing(exercise)
        ? { ...exercise, photoFileName: null }
        : exercise,
    ),
    missingPhotoCount: exercises.filter(isPhotoMissing).length,
  };
}
