import {
  and,
  desc,
  eq,
  gt,
  gte,
  inArray,
  max,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Queryable } from '../../database/database';
import { exercises } from '../../database/schema/exercises';
import { sessions, setLogs } from '../../database/schema/logs';
import type { SetValues } from '../../exercises/models/metrics';
import { groupItems } from '../../utils/collections';
import type { DatedSet } from '../models/personalRecord';
import type { SetLog } from '../models/session';

const WEIGHT_LOOKUP_SESSION_COUNT = 5;
const RECENT_EXERCISE_COUNT = 30;

const SET_VALUE_COLUMNS = {
  reps: setLogs.reps,
  weight: setLogs.weight,
  timeSec: setLogs.timeSec,
  distance: setLogs.distance,
};

const DATED_SET_COLUMNS = {
  ...SET_VALUE_COLUMNS,
  id: setLogs.id,
  sessionId: setLogs.sessionId,
  startedAt: sessions.startedAt,
  localDate: sessions.localDate,
};

/** The values of DATED_SET_COLUMNS, in their order. */
type DatedSetRow = [
  reps: number | null,
  weight: number | null,
  timeSec: number | null,
  distance: number | null,
  id: string,
  sessionId: string,
  startedAt: number,
  localDate: string,
];

/** For a whole history, Drizzle's row mapping costs more than the query. */
function toDatedSet(row: DatedSetRow): DatedSet {
  const [reps, weight, timeSec, distance, id, sessionId, startedAt, localDate] =
    row;
  return {
    reps,
    weight,
    timeSec,
    distance,
    id,
    sessionId,
    startedAt,
    localDate,
  };
}

const CHRONOLOGICAL_ORDER = [
  sessions.startedAt,
  sessions.id,
  setLogs.sequenceIndex,
];

/** The sets of one exercise, oldest first, optionally from `completedSince` on. */
export async function listExerciseSets(
  database: Queryable,
  exerciseId: string,
  completedSince = Number.MIN_SAFE_INTEGER,
): Promise<DatedSet[]> {
  const query = database
    .select(DATED_SET_COLUMNS)
    .from(setLogs)
    .innerJoin(sessions, eq(sessions.id, setLogs.sessionId))
    .where(
      and(
        eq(setLogs.exerciseId, exerciseId),
        gte(setLogs.completedAt, completedSince),
      ),
    )
    .orderBy(...CHRONOLOGICAL_ORDER);
  return (await database.values<DatedSetRow>(query)).map(toDatedSet);
}

/**
 * Maps each logged exercise of `exerciseIds` to its sets in its latest
 * `sessionCount` sessions, oldest first.
 */
export async function listLatestSets(
  database: Queryable,
  exerciseIds: readonly string[],
  sessionCount: number,
  setCondition?: SQL,
): Promise<Map<string, DatedSet[]>> {
  const latest = alias(setLogs, 'latest');
  const latestSessionIds = database
    .selectDistinct({ id: latest.sessionId })
    .from(latest)
    .where(eq(latest.exerciseId, exercises.id))
    .orderBy(desc(latest.completedAt))
    .limit(sessionCount);
  // CROSS JOIN fixes SQLite's join order, so the subquery runs once per exercise.
  const rows = await database
    .select({ ...DATED_SET_COLUMNS, exerciseId: setLogs.exerciseId })
    .from(exercises)
    .crossJoin(setLogs)
    .innerJoin(sessions, eq(sessions.id, setLogs.sessionId))
    .where(
      and(
        inArray(exercises.id, exerciseIds),
        inArray(setLogs.sessionId, latestSessionIds),
        eq(setLogs.exerciseId, exercises.id),
        setCondition,
      ),
    )
    .orderBy(...CHRONOLOGICAL_ORDER);
  return groupItems(rows, row => row.exerciseId);
}

/** Maps exercise ids to the weighted sets of their latest sessions, newest first. */
export async function listLatestWeightedSets(
  database: Queryable,
  exerciseIds: readonly string[],
): Promise<Map<string, SetValues[]>> {
  const setsByExerciseId = await listLatestSets(
    database,
    exerciseIds,
    WEIGHT_LOOKUP_SESSION_COUNT,
    gt(setLogs.weight, 0),
  );
  setsByExerciseId.forEach(sets => sets.reverse());
  return setsByExerciseId;
}

/** The exercises with a set completed at or after `since`, latest first. */
export async function listExerciseIdsTrainedSince(
  database: Queryable,
  since: number,
): Promise<string[]> {
  const lastCompletedAt = sql`${database
    .select({ value: max(setLogs.completedAt) })
    .from(setLogs)
    .where(eq(setLogs.exerciseId, exercises.id))}`;
  const rows = await database
    .select({ id: exercises.id })
    .from(exercises)
    .where(gte(lastCompletedAt, since))
    .orderBy(desc(lastCompletedAt));
  return rows.map(row => row.id);
}

/** The most recently logged exercises, latest first. Includes deleted ones. */
export async function listRecentExerciseIds(
  database: Queryable,
): Promise<string[]> {
  const exerciseIds = await listExerciseIdsTrainedSince(database, 0);
  return exerciseIds.slice(0, RECENT_EXERCISE_COUNT);
}

export async function listSessionSetLogs(
  database: Queryable,
  sessionId: string,
): Promise<SetLog[]> {
  return database
    .select()
    .from(setLogs)
    .where(eq(setLogs.sessionId, sessionId))
    .orderBy(setLogs.sequenceIndex);
}
