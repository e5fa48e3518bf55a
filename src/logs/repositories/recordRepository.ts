import { and, desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insertRows';
import { exercises } from '../../database/schema/exercises';
import { personalRecords, sessions } from '../../database/schema/logs';
import { EXERCISE_SUMMARY_COLUMNS } from '../../exercises/repositories/exerciseRepository';
import { groupItems, removeDuplicates } from '../../utils/collections';
import type {
  DatedRecord,
  LoggedExercise,
  PersonalRecord,
} from '../models/personalRecord';
import type { Session, SetLog } from '../models/session';
import { findRecords } from '../utils/findRecords';
import { listExerciseSets } from './setLogRepository';

export const LOGGED_EXERCISE_COLUMNS = {
  ...EXERCISE_SUMMARY_COLUMNS,
  targetMetrics: exercises.targetMetrics,
  isAssisted: exercises.isAssisted,
};

/** `exerciseIds` may contain duplicates. */
export async function listLoggedExercises(
  database: Queryable,
  exerciseIds: readonly string[],
): Promise<LoggedExercise[]> {
  return database
    .select(LOGGED_EXERCISE_COLUMNS)
    .from(exercises)
    .where(inArray(exercises.id, removeDuplicates(exerciseIds)));
}

/** Newest first. */
async function listRecords(
  database: Queryable,
  condition: SQL | undefined,
): Promise<DatedRecord[]> {
  return database
    .select({
      ...getTableColumns(personalRecords),
      localDate: sessions.localDate,
    })
    .from(personalRecords)
    .innerJoin(sessions, eq(sessions.id, personalRecords.sessionId))
    .where(condition)
    .orderBy(desc(personalRecords.achievedAt), desc(personalRecords.sessionId));
}

export async function listSessionRecords(
  database: Queryable,
  sessionId: string,
): Promise<DatedRecord[]> {
  return listRecords(database, eq(personalRecords.sessionId, sessionId));
}

/** The baselines and records of one exercise in all metrics, newest first. */
export async function listExerciseRecords(
  database: Queryable,
  exerciseId: string,
): Promise<DatedRecord[]> {
  return listRecords(database, eq(personalRecords.exerciseId, exerciseId));
}

/** The latest record of each of `exerciseIds` in each metric. */
export async function listBests(
  database: Queryable,
  exerciseIds: readonly string[],
): Promise<DatedRecord[]> {
  const latest = alias(personalRecords, 'latest');
  const latestSessionId = database
    .select({ id: latest.sessionId })
    .from(latest)
    .where(
      and(
        eq(latest.exerciseId, personalRecords.exerciseId),
        eq(latest.metric, personalRecords.metric),
      ),
    )
    .orderBy(desc(latest.achievedAt), desc(latest.sessionId))
    .limit(1);
  return listRecords(
    database,
    and(
      inArray(personalRecords.exerciseId, exerciseIds),
      eq(personalRecords.sessionId, latestSessionId),
    ),
  );
}

/** Rebuilds the records of `exerciseIds` from all their set logs. */
export async function recomputeRecords(
  transaction: Queryable,
  exerciseIds: readonly string[],
): Promise<void> {
  for (const exercise of await listLoggedExercises(transaction, exerciseIds)) {
    const sets = await listExerciseSets(transaction, exercise.id);
    await transaction
      .delete(personalRecords)
      .where(eq(personalRecords.exerciseId, exercise.id));
    await insertRows(
      transaction,
      personalRecords,
      findRecords(exercise, [], sets),
    );
  }
}

/**
 * Stores the records among `setLogs`, which have just been inserted.
 * It reads an exercise's history only if the session precedes one of its bests.
 */
export async function addSessionRecords(
  transaction: Queryable,
  { startedAt, localDate }: Session,
  setLogs: readonly SetLog[],
): Promise<void> {
  const setsByExerciseId = groupItems(
    setLogs.map(set => ({ ...set, startedAt, localDate })),
    set => set.exerciseId,
  );
  const exerciseIds = [...setsByExerciseId.keys()];
  const allBests = await listBests(transaction, exerciseIds);
  const newRecords: PersonalRecord[] = [];
  for (const exercise of await listLoggedExercises(transaction, exerciseIds)) {
    const bests = allBests.filter(best => best.exerciseId === exercise.id);
    if (bests.every(best => best.achievedAt < startedAt)) {
      const sets = setsByExerciseId.get(exercise.id) ?? [];
      newRecords.push(...findRecords(exercise, bests, sets));
    } else {
      await recomputeRecords(transaction, [exercise.id]);
    }
  }
  await insertRows(transaction, personalRecords, newRecords);
}
