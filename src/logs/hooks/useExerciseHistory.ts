import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { removeDuplicates } from '../../utils/collections';
import type { DatedRecord, DatedSet } from '../models/personalRecord';
import { listBests } from '../repositories/recordRepository';
import {
  listLatestSets,
  listRecentExerciseIds,
} from '../repositories/setLogRepository';

/** Maps each logged exercise to its sets in its latest completed session. */
export function useLastResults(
  exerciseIds: readonly string[],
): Map<string, DatedSet[]> | undefined {
  const sortedIds = removeDuplicates(exerciseIds).sort();
  return useDatabaseQuery({
    key: ['lastResults', sortedIds],
    entities: ['sessions'],
    read: database => listLatestSets(database, sortedIds, 1),
    keepsPreviousResult: true,
  });
}

/** The exercise's best in each metric that has a result. */
export function useExerciseBests(
  exerciseId: string,
): DatedRecord[] | undefined {
  return useDatabaseQuery({
    key: ['exerciseBests', exerciseId],
    entities: ['sessions', 'exercises'],
    read: database => listBests(database, [exerciseId]),
  });
}

/** The most recently logged exercises, latest first. Includes deleted ones. */
export function useRecentExerciseIds(): string[] | undefined {
  return useDatabaseQuery({
    key: ['recentExerciseIds'],
    entities: ['sessions'],
    read: listRecentExerciseIds,
  });
}
