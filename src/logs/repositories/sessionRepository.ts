import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insertRows';
import { sessions, setLogs } from '../../database/schema/logs';
import { workouts } from '../../database/schema/workouts';
import type { Session, SessionDetail, SetLog } from '../models/session';
import { buildSessionDetail } from '../utils/sessionDetail';
import {
  addSessionRecords,
  listLoggedExercises,
  listSessionRecords,
  recomputeRecords,
} from './recordRepository';
import { deleteSessionSetLogs, listSessionSetLogs } from './setLogRepository';

export const IS_COMPLETED = eq(sessions.state, 'completed');

/** Returns null unless the session exists and is completed. */
export async function findSessionDetail(
  database: Queryable,
  sessionId: string,
): Promise<SessionDetail | null> {
  const [session] = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), IS_COMPLETED));
  if (!session) {
    return null;
  }
  const sets = await listSessionSetLogs(database, sessionId);
  const exercises = await listLoggedExercises(
    database,
    sets.map(set => set.exerciseId),
  );
  const records = await listSessionRecords(database, sessionId);
  return buildSessionDetail(session, exercises, sets, records);
}

/** Inserts or updates the session's row. Only `completeSession` stores sets. */
export async function saveSession(
  transaction: Queryable,
  session: Session,
): Promise<void> {
  // Yields NULL if the workout was deleted after `session` was read.
  const existingWorkoutId = sql`(select ${workouts.id} from ${workouts} where ${workouts.id} = ${session.workoutId})`;
  const { id, ...fields } = { ...session, workoutId: existingWorkoutId };
  await transaction
    .insert(sessions)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: sessions.id, set: fields });
}

/**
 * Stores `session` as completed, with `sets` in place of any that it had, and
 * updates the records. It serves the timer, edits and back-dated sessions.
 */
export async function completeSession(
  transaction: Queryable,
  session: Session,
  sets: readonly SetLog[],
): Promise<void> {
  await saveSession(transaction, { ...session, state: 'completed' });
  const previousExerciseIds = await deleteSessionSetLogs(
    transaction,
    session.id,
  );
  await insertRows(transaction, setLogs, sets);
  if (previousExerciseIds.length === 0) {
    await addSessionRecords(transaction, session, sets);
  } else {
    await recomputeRecords(transaction, [
      ...previousExerciseIds,
      ...sets.map(set => set.exerciseId),
    ]);
  }
}

export async function deleteSession(
  transaction: Queryable,
  sessionId: string,
): Promise<void> {
  const records = await listSessionRecords(transaction, sessionId);
  await transaction.delete(sessions).where(eq(sessions.id, sessionId));
  // Sets that were neither a baseline nor a record affect no other record.
  await recomputeRecords(
    transaction,
    records.map(record => record.exerciseId),
  );
}

/** Blank `notes` are stored as null. */
export async function updateSessionNotes(
  transaction: Queryable,
  sessionId: string,
  notes: string,
): Promise<void> {
  await transaction
    .update(sessions)
    .set({ notes: notes.trim() || null })
    .where(eq(sessions.id, sessionId));
}
