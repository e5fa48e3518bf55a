import {
  useDatabaseQuery,
  type DatabaseQuery,
} from '../../hooks/useDatabaseQuery';
import {
  useDatabaseWrite,
  type BoundWrite,
} from '../../hooks/useDatabaseWrite';
import type { ExercisePreference } from '../models/exercise';
import {
  listExercisePreferences,
  updateExercisePreference,
} from '../repositories/exerciseRepository';

interface ExercisePreferenceIds {
  favoriteIds: ReadonlySet<string>;
  excludedIds: ReadonlySet<string>;
}

function toExerciseIds(preferences: ExercisePreference[]): Set<string> {
  return new Set(preferences.map(preference => preference.exerciseId));
}

export const EXERCISE_PREFERENCES_QUERY: DatabaseQuery<ExercisePreferenceIds> =
  {
    key: ['exercisePreferences'],
    entities: ['exercisePreferences'],
    read: async database => {
      const rows = await listExercisePreferences(database);
      return {
        favoriteIds: toExerciseIds(rows.filter(row => row.isFavorite)),
        excludedIds: toExerciseIds(rows.filter(row => row.isExcluded)),
      };
    },
  };

export function useExercisePreferences(): ExercisePreferenceIds | undefined {
  return useDatabaseQuery(EXERCISE_PREFERENCES_QUERY);
}

export function useUpdateExercisePreference(): BoundWrite<
  typeof updateExercisePreference
> {
  return useDatabaseWrite(['exercisePreferences'], updateExercisePreference);
}
