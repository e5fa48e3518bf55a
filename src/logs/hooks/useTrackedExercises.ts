import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  useDatabaseWrite,
  type BoundWrite,
} from '../../hooks/useDatabaseWrite';
import {
  usePagedDatabaseQuery,
  type PagedResult,
} from '../../hooks/usePagedDatabaseQuery';
import { TRACKED_PAGE_SIZE } from '../models/pageSizes';
import type { TrackedExerciseSummary } from '../models/personalRecord';
import {
  listTrackedSummaries,
  listTrackingSuggestions,
  setExerciseTracked,
} from '../repositories/trackedExerciseRepository';
import type { TrackingSuggestion } from '../utils/suggestExercises';

export function useTrackedSummaries(): PagedResult<TrackedExerciseSummary> {
  return usePagedDatabaseQuery({
    key: ['trackedSummaries'],
    entities: ['trackedExercises', 'sessions', 'exercises'],
    pageSize: TRACKED_PAGE_SIZE,
    readPage: listTrackedSummaries,
  });
}

export function useTrackingSuggestions(): TrackingSuggestion[] | undefined {
  return useDatabaseQuery({
    key: ['trackingSuggestions'],
    entities: ['trackedExercises', 'sessions', 'exercises'],
    read: listTrackingSuggestions,
  });
}

export function useSetExerciseTracked(): BoundWrite<typeof setExerciseTracked> {
  return useDatabaseWrite(['trackedExercises'], setExerciseTracked);
}
