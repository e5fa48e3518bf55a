import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { workouts } from '../../database/schema/workouts';
import { normalizeText } from '../../utils/normalizeText';
import { UserFacingError } from '../../utils/UserFacingError';
import type { Workout } from '../models/workout';
import { attachBlocks, replaceBlocks } from './blockRepository';
import { deleteDraft } from './draftRepository';

const WORKOUT_COLUMNS = {
  id: workouts.id,
  name: workouts.name,
  color: workouts.color,
  isGenerated: workouts.isGenerated,
  generatorParams: workouts.generatorParams,
  createdAt: workouts.createdAt,
  updatedAt: workouts.updatedAt,
};

export async function findWorkout(
  database: Queryable,
  workoutId: string,
): Promise<Workout | null> {
  const rows = await database
    .select(WORKOUT_COLUMNS)
    .from(workouts)
    .where(eq(workouts.id, workoutId));
  const [workout] = await attachBlocks(database, rows);
  return workout ?? null;
}

export async function getWorkout(
  database: Queryable,
  workoutId: string,
): Promise<Workout> {
  const workout = await findWorkout(database, workoutId);
  if (!workout) {
    throw new UserFacingError('This workout has been deleted.');
  }
  return workout;
}

export async function listWorkouts(database: Queryable): Promise<Workout[]> {
  const rows = await database
    .select(WORKOUT_COLUMNS)
    .from(workouts)
    .orderBy(workouts.createdAt, workouts.id);
  return attachBlocks(database, rows);
}

export async function saveWorkout(
  transaction: Queryable,
  { blocks, ...fields }: Workout,
): Promise<void> {
  const row = { ...fields, normalizedName: normalizeText(fields.name) };
  await transaction
    .insert(workouts)
    .values(row)
    .onConflictDoUpdate({ target: workouts.id, set: row });
  await replaceBlocks(transaction, row.id, blocks);
}

/** Blocks and schedules cascade. Sessions keep their `workoutName`. */
export async function deleteWorkout(
  transaction: Queryable,
  workoutId: string,
): Promise<void> {
  await transaction.delete(workouts).where(eq(workouts.id, workoutId));
  await deleteDraft(transaction, workoutId);
}
