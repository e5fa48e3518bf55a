import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { workoutDrafts } from '../../database/schema/workouts';
import type { Workout } from '../models/workout';

export async function listDrafts(database: Queryable): Promise<Workout[]> {
  const rows = await database.select().from(workoutDrafts);
  return rows.map(row => row.workout);
}

export async function saveDraft(
  transaction: Queryable,
  workout: Workout,
): Promise<void> {
  await transaction
    .insert(workoutDrafts)
    .values({ workoutId: workout.id, workout })
    .onConflictDoUpdate({ target: workoutDrafts.workoutId, set: { workout } });
}

export async function deleteDraft(
  transaction: Queryable,
  workoutId: string,
): Promise<void> {
  await transaction
    .delete(workoutDrafts)
    .where(eq(workoutDrafts.workoutId, workoutId));
}
