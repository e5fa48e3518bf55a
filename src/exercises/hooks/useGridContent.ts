import { useMemo } from 'react';
import {
  buildDeletedRows,
  buildGridRows,
  type GridRow,
} from '../utils/gridRows';
import { getLibraryIndex } from '../utils/libraryIndex';
import { queryLibrary, type LibraryResult } from '../utils/queryLibrary';
import type { ExerciseLibrary } from './useExerciseLibrary';
import type { LibraryControls } from './useLibraryControls';
import { useSearchIndexing } from './useSearchIndexing';

export interface GridSource {
  library: ExerciseLibrary;
  favoriteIds: ReadonlySet<string>;
  /** Most recent first. */
  recentIds: readonly string[];
}

export interface GridContentOptions {
  source: GridSource;
  controls: LibraryControls;
  /** Lists the exercises most similar to this one first, unless results are ranked. */
  similarToExerciseId?: string;
  /** Lists deleted exercises at the end of My exercises. */
  showsDeleted?: boolean;
}

interface GridContent {
  result: LibraryResult;
  rows: GridRow[];
  newName: string | undefined;
}

export function useGridContent({
  source: { library, favoriteIds, recentIds },
  controls: { searchText, filters, sortOrder },
  similarToExerciseId,
  showsDeleted = false,
}: GridContentOptions): GridContent {
  const index = getLibraryIndex(library.exercises);
  useSearchIndexing(index);
  const result = useMemo(
    () => queryLibrary(index, { searchText, filters, favoriteIds, recentIds }),
    [index, searchText, filters, favoriteIds, recentIds],
  );

  const reference =
    similarToExerciseId && sortOrder !== null
      ? library.getExercise(similarToExerciseId)
      : undefined;
  const hasDeletedRows = showsDeleted && filters.collections.includes('custom');
  const rows = useMemo(
    () =>
      buildGridRows(result.matches, sortOrder, reference).concat(
        hasDeletedRows
          ? buildDeletedRows(library.deletedExercises, searchText)
          : [],
      ),
    [result, sortOrder, reference, hasDeletedRows, library, searchText],
  );

  const name = searchText.trim();
  const isNewName = name !== '' && index.listExercisesNamed(name).length === 0;
  return { result, rows, newName: isNewName ? name : undefined };
}
