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
import { listSessionSetLogs } from './setLogRepository';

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
 * The exercises in which a session set a baseline or a record. Removing its sets
 * changes the records of no other exercise.
 */
async function listRecordExerciseIds(
  database: Queryable,
  sessionId: string,
): Promise<string[]> {
  const records = await listSessionRecords(database, sessionId);
  return records.map(record => record.exerciseId);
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
  const staleIds = await listRecordExerciseIds(transaction, session.id);
  await saveSession(transaction, { ...session, state: 'completed' });
  await transaction.delete(setLogs).where(eq(setLogs.sessionId, session.id));
  await insertRows(transaction, setLogs, sets);
  await recomputeRecords(transaction, staleIds);
  await addSessionRecords(
    transaction,
    session,
    sets.filter(set => !staleIds.includes(set.exerciseId)),
  );
}

export async function deleteSession(
  transaction: Queryable,
  sessionId: string,
): Promise<void> {
  const staleIds = await listRecordExerciseIds(transaction, sessionId);
  await transaction.delete(sessions).where(eq(sessions.id, sessionId));
  await recomputeRecords(transaction, staleIds);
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
