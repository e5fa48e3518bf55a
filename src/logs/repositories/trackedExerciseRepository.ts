import { and, eq, sql } from 'drizzle-orm';
import type { PageRange, Queryable } from '../../database/database';
import { exercises } from '../../database/schema/exercises';
import { trackedExercises } from '../../database/schema/logs';
import type { Metric } from '../../exercises/models/metrics';
import type {
  TrackedExercise,
  TrackedExerciseSummary,
} from '../models/personalRecord';
import { findSessionBests } from '../utils/sessionBests';
import {
  suggestExercises,
  type TrackingSuggestion,
} from '../utils/suggestExercises';
import {
  listBests,
  listLoggedExercises,
  LOGGED_EXERCISE_COLUMNS,
} from './recordRepository';
import { listLatestSets, listRecentExerciseIds } from './setLogRepository';

const TREND_SESSION_COUNT = 8;

export async function listTrackedMetrics(
  database: Queryable,
  exerciseId: string,
): Promise<Metric[]> {
  const rows = await database
    .select()
    .from(trackedExercises)
    .where(eq(trackedExercises.exerciseId, exerciseId));
  return rows.map(row => row.metric);
}

/** Lists one page of tracked exercises, by name. */
export async function listTrackedSummaries(
  database: Queryable,
  { limit, offset }: PageRange,
): Promise<TrackedExerciseSummary[]> {
  const rows = await database
    .select({
      exercise: LOGGED_EXERCISE_COLUMNS,
      metric: trackedExercises.metric,
    })
    .from(trackedExercises)
    .innerJoin(exercises, eq(exercises.id, trackedExercises.exerciseId))
    .orderBy(
      sql`${exercises.name} collate nocase`,
      exercises.id,
      trackedExercises.metric,
    )
    .limit(limit)
    .offset(offset);
  const exerciseIds = rows.map(row => row.exercise.id);
  const bests = await listBests(database, exerciseIds);
  const setsByExerciseId = await listLatestSets(
    database,
    exerciseIds,
    TREND_SESSION_COUNT,
  );
  return rows.map(({ exercise, metric }) => {
    const sets = setsByExerciseId.get(exercise.id) ?? [];
    return {
      exercise,
      metric,
      best:
        bests.find(
          best => best.exerciseId === exercise.id && best.metric === metric,
        ) ?? null,
      trend: findSessionBests(exercise, metric, sets).map(best => best.value),
    };
  });
}

/** Recently logged exercises that are not tracked in any metric. */
export async function listTrackingSuggestions(
  database: Queryable,
): Promise<TrackingSuggestion[]> {
  const trackedRows = await database.select().from(trackedExercises);
  const trackedIds = new Set(trackedRows.map(row => row.exerciseId));
  const recentIds = await listRecentExerciseIds(database);
  const candidateIds = recentIds.filter(id => !trackedIds.has(id));
  return suggestExercises(
    await listLoggedExercises(database, candidateIds),
    await listBests(database, candidateIds),
  );
}

export async function setExerciseTracked(
  transaction: Queryable,
  { exerciseId, metric }: TrackedExercise,
  isTracked: boolean,
): Promise<void> {
  if (isTracked) {
    await transaction
      .insert(trackedExercises)
      .values({ exerciseId, metric })
      .onConflictDoNothing();
  } else {
    await transaction
      .delete(trackedExercises)
      .where(
        and(
          eq(trackedExercises.exerciseId, exerciseId),
          eq(trackedExercises.metric, metric),
        ),
      );
  }
}
