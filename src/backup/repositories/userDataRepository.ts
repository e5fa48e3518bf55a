import { and, isNotNull, isNull, not, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/database';
import {
  exercisePreferences,
  exercises,
} from '../../database/schema/exercises';
import {
  personalRecords,
  sessions,
  setLogs,
  trackedExercises,
} from '../../database/schema/logs';
import { schedules } from '../../database/schema/schedules';
import { playerWorkouts } from '../../database/schema/timer';
import { workoutDrafts, workouts } from '../../database/schema/workouts';
import { IS_COMPLETED } from '../../logs/repositories/sessionRepository';
import { BackupError } from '../models/BackupError';
import type { DataCounts } from '../models/dataCounts';

const IS_CUSTOM = not(exercises.isBuiltIn);

export async function countUserData(database: Queryable): Promise<DataCounts> {
  const isListed = and(IS_CUSTOM, isNull(exercises.deletedAt));
  const hasPhoto = isNotNull(exercises.photoFileName);
  return {
    workouts: await database.$count(workouts),
    sessions: await database.$count(sessions, IS_COMPLETED),
    customExercises: await database.$count(exercises, isListed),
    photos: await database.$count(exercises, and(isListed, hasPhoto)),
    schedules: await database.$count(schedules),
  };
}

export async function assertNoActiveSession(
  database: Queryable,
): Promise<void> {
  if ((await database.$count(playerWorkouts)) > 0) {
    throw new BackupError('workoutInProgress');
  }
}

/** Leaves only the built-in exercises. Blocks, schedules and shares cascade. */
export async function deleteUserData(transaction: Queryable): Promise<void> {
  await assertNoActiveSession(transaction);
  const tables = [
    personalRecords,
    setLogs,
    sessions,
    workouts,
    workoutDrafts,
    trackedExercises,
    exercisePreferences,
  ];
  for (const table of tables) {
    await transaction.delete(table);
  }
  await transaction.delete(exercises).where(IS_CUSTOM);
}

/** Deleted rows otherwise remain in free pages and in the write-ahead log. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.run(sql`VACUUM`);
  await database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
