import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  usePagedDatabaseQuery,
  type PagedResult,
} from '../../hooks/usePagedDatabaseQuery';
import type { Workout, WorkoutSummary } from '../models/workout';
import { findWorkout } from '../repositories/workoutRepository';
import {
  listWorkoutSummaries,
  type WorkoutFilter,
} from '../repositories/workoutSummaryRepository';

const PAGE_SIZE = 12;

export function useWorkoutSummaries(
  filter: WorkoutFilter,
): PagedResult<WorkoutSummary> {
  return usePagedDatabaseQuery({
    key: ['workoutSummaries', filter],
    entities: ['workouts', 'exercises'],
    pageSize: PAGE_SIZE,
    readPage: (database, page) => listWorkoutSummaries(database, filter, page),
  });
}

/** Returns undefined while loading, and null if the workout does not exist. */
export function useWorkout(workoutId: string): Workout | null | undefined {
  return useDatabaseQuery({
    key: ['workout', workoutId],
    entities: ['workouts'],
    read: database => findWorkout(database, workoutId),
  });
}

/** Returns undefined while loading, and if the workout does not exist. */
export function useWorkoutSummary(
  workoutId: string,
): WorkoutSummary | undefined {
  return useWorkoutSummaries({ workoutId }).items?.[0];
}
