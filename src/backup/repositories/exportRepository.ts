import { inArray } from 'drizzle-orm';
import { listSchedules } from '../../calendar/repositories/scheduleRepository';
import type { Queryable } from '../../database/database';
import {
  sessions,
  setLogs,
  trackedExercises,
} from '../../database/schema/logs';
import {
  listExercisePreferences,
  listExercises,
} from '../../exercises/repositories/exerciseRepository';
import { IS_COMPLETED } from '../../logs/repositories/sessionRepository';
import { indexById } from '../../utils/collections';
import { listWorkouts } from '../../workouts/repositories/workoutRepository';
import type { BackupSession, BackupSet, UserData } from '../models/backup';
import { processInChunks, type ProgressReporter } from '../utils/progress';
import { collectExerciseIds } from '../utils/references';

/** Reads rows as arrays: Drizzle's mapping to objects costs more than the query. */
async function loadSets(
  transaction: Queryable,
  sessionsById: Map<string, BackupSession>,
): Promise<void> {
  const rows = await transaction.values<[string, ...BackupSet]>(
    transaction
      .select({
        sessionId: setLogs.sessionId,
        exerciseId: setLogs.exerciseId,
        completedAt: setLogs.completedAt,
        reps: setLogs.reps,
        weight: setLogs.weight,
        timeSec: setLogs.timeSec,
        distance: setLogs.distance,
      })
      .from(setLogs)
      .where(inArray(setLogs.sessionId, [...sessionsById.keys()]))
      .orderBy(setLogs.sequenceIndex),
  );
  for (const [sessionId, ...set] of rows) {
    sessionsById.get(sessionId)?.sets.push(set);
  }
}

/** Completed sessions, oldest first. */
async function listSessionsWithSets(
  transaction: Queryable,
  reportProgress: ProgressReporter,
): Promise<BackupSession[]> {
  const rows = await transaction
    .select()
    .from(sessions)
    .where(IS_COMPLETED)
    .orderBy(sessions.startedAt, sessions.id);
  const backupSessions = rows.map((row): BackupSession => ({
    ...row,
    state: 'completed',
    sets: [],
  }));
  await processInChunks(backupSessions, reportProgress, chunk =>
    loadSets(transaction, indexById(chunk)),
  );
  return backupSessions;
}

export async function readUserData(
  transaction: Queryable,
  reportProgress: ProgressReporter,
): Promise<UserData> {
  const data = {
    exercises: await listExercises(transaction),
    exercisePreferences: await listExercisePreferences(transaction),
    trackedExercises: await transaction.select().from(trackedExercises),
    workouts: await listWorkouts(transaction),
    schedules: await listSchedules(transaction),
    sessions: await listSessionsWithSets(transaction, reportProgress),
  };
  const usedIds = collectExerciseIds(data);
  return {
    ...data,
    exercises: data.exercises.filter(
      ({ id, isBuiltIn }) => !isBuiltIn || usedIds.has(id),
    ),
  };
}
