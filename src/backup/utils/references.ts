import type { UserData } from '../models/backup';
import { BackupError } from '../models/BackupError';

/** The ids of the exercises that the rest of `data` refers to. */
export function collectExerciseIds(data: UserData): Set<string> {
  const rows = [
    ...data.exercisePreferences,
    ...data.trackedExercises,
    ...data.workouts.flatMap(({ blocks }) =>
      blocks.flatMap(block => block.items),
    ),
  ];
  const exerciseIds = new Set(rows.map(row => row.exerciseId));
  for (const { sets } of data.sessions) {
    sets.forEach(([exerciseId]) => exerciseIds.add(exerciseId));
  }
  return exerciseIds;
}

function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map(row => row.id);
}

function assertUnique(noun: string, ids: readonly string[]): void {
  const seenIds = new Set<string>();
  for (const id of ids) {
    if (seenIds.has(id)) {
      const detail = `the ${noun} ${id} appears twice.`;
      throw new BackupError('invalid', { detail });
    }
    seenIds.add(id);
  }
}

function assertPresent(
  noun: string,
  rows: readonly { id: string }[],
  referencedIds: Iterable<string>,
): void {
  const presentIds = new Set(listIds(rows));
  for (const id of referencedIds) {
    if (!presentIds.has(id)) {
      const detail = `the ${noun} ${id} is used but missing.`;
      throw new BackupError('invalid', { detail });
    }
  }
}

/** Checks what the database's primary and foreign keys would refuse. */
export function assertIntegrity(data: UserData): void {
  const { exercises, workouts, schedules, sessions } = data;
  const blocks = workouts.flatMap(workout => workout.blocks);
  assertUnique('exercise', listIds(exercises));
  assertUnique('workout', listIds(workouts));
  assertUnique('block', listIds(blocks));
  assertUnique('block item', listIds(blocks.flatMap(block => block.items)));
  assertUnique('schedule', listIds(schedules));
  assertUnique('session', listIds(sessions));
  assertUnique(
    'preference for exercise',
    data.exercisePreferences.map(row => row.exerciseId),
  );
  assertUnique(
    'tracked exercise',
    data.trackedExercises.map(row => `${row.exerciseId} (${row.metric})`),
  );

  assertPresent('exercise', exercises, collectExerciseIds(data));
  assertPresent(
    'workout',
    workouts,
    [...schedules, ...sessions].flatMap(row => row.workoutId ?? []),
  );
}
