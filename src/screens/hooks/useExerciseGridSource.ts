import { useExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { useExercisePreferences } from '../../exercises/hooks/useExercisePreferences';
import type { GridSource } from '../../exercises/hooks/useGridContent';
import { useRecentExerciseIds } from '../../logs/hooks/useExerciseHistory';

/** Returns undefined while loading. */
export function useExerciseGridSource(): GridSource | undefined {
  const library = useExerciseLibrary();
  const favoriteIds = useExercisePreferences()?.favoriteIds;
  const recentIds = useRecentExerciseIds();
  return (
    library && favoriteIds && recentIds && { library, favoriteIds, recentIds }
  );
}
