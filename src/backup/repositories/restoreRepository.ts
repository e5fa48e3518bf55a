import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insertRows';
import {
  exercisePreferences,
  exercises,
} from '../../database/schema/exercises';
import {
  sessions,
  setLogs,
  trackedExercises,
} from '../../database/schema/logs';
import { schedules } from '../../database/schema/schedules';
import type { Exercise } from '../../exercises/models/exercise';
import { listExercises } from '../../exercises/repositories/exerciseRepository';
import { recomputeRecords } from '../../logs/repositories/recordRepository';
import { createSetLogs } from '../../logs/utils/createSetLogs';
import { indexById } from '../../utils/collections';
import { saveWorkout } from '../../workouts/repositories/workoutRepository';
import {
  toCompletedSet,
  type BackupSession,
  type UserData,
} from '../models/backup';
import {
  processEach,
  processInChunks,
  scaleProgress,
  type ProgressReporter,
} from '../utils/progress';
import { deleteUserData } from './userDataRepository';

/** A built-in exercise that this device's catalog lacks becomes a custom one. */
async function selectCustomExercises(
  transaction: Queryable,
  backupExercises: readonly Exercise[],
): Promise<Exercise[]> {
  const builtInsById = indexById(await listExercises(transaction));
  return backupExercises
    .filter(({ id }) => !builtInsById.has(id))
    .map(exercise => ({ ...exercise, slug: null, isBuiltIn: false }));
}

async function insertSessions(
  transaction: Queryable,
  backupSessions: readonly BackupSession[],
  createId: () => string,
): Promise<void> {
  await insertRows(transaction, sessions, backupSessions);
  await insertRows(
    transaction,
    setLogs,
    backupSessions.flatMap(({ id, sets }) =>
      createSetLogs(id, sets.map(toCompletedSet), createId),
    ),
  );
}

export async function replaceUserData(
  transaction: Queryable,
  data: UserData,
  createId: () => string,
  reportProgress: ProgressReporter,
): Promise<void> {
  await deleteUserData(transaction);
  await processInChunks(
    await selectCustomExercises(transaction, data.exercises),
    scaleProgress(reportProgress, 0.05, 0.1),
    chunk => insertRows(transaction, exercises, chunk),
  );
  await insertRows(transaction, exercisePreferences, data.exercisePreferences);
  await insertRows(transaction, trackedExercises, data.trackedExercises);
  await processEach(
    data.workouts,
    scaleProgress(reportProgress, 0.1, 0.15),
    workout => saveWorkout(transaction, workout),
  );
  await insertRows(transaction, schedules, data.schedules);
  await processInChunks(
    data.sessions,
    scaleProgress(reportProgress, 0.15, 0.85),
    chunk => insertSessions(transaction, chunk, createId),
  );
  await processEach(
    await transaction.selectDistinct({ id: setLogs.exerciseId }).from(setLogs),
    scaleProgress(reportProgress, 0.85, 1),
    exercise => recomputeRecords(transaction, [exercise.id]),
  );
}
