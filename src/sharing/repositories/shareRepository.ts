import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { workoutShares } from '../../database/schema/shares';
import type { WorkoutShare } from '../models/workoutShare';

export async function findWorkoutShare(
  database: Queryable,
  workoutId: string,
): Promise<WorkoutShare | null> {
  const [share] = await database
    .select()
    .from(workoutShares)
    .where(eq(workoutShares.workoutId, workoutId));
  return share ?? null;
}

export async function saveWorkoutShare(
  transaction: Queryable,
  share: WorkoutShare,
): Promise<void> {
  await transaction
    .insert(workoutShares)
    .values(share)
    .onConflictDoUpdate({ target: workoutShares.workoutId, set: share });
}

export async function deleteShareByCode(
  transaction: Queryable,
  code: string,
): Promise<void> {
  await transaction.delete(workoutShares).where(eq(workoutShares.code, code));
}

export async function deleteSharesByOwner(
  transaction: Queryable,
  ownerEmail: string,
): Promise<void> {
  await transaction
    .delete(workoutShares)
    .where(eq(workoutShares.ownerEmail, ownerEmail));
}
