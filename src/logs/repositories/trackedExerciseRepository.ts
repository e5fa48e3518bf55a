import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { trackedExercises } from '../../database/schema/logs';
import type { TrackedExercise } from '../models/personalRecord';

/** Ignores entries that are tracked already. */
export async function trackExercises(
  transaction: Queryable,
  entries: readonly TrackedExercise[],
): Promise<void> {
  for (const entry of entries) {
    await transaction
      .insert(trackedExercises)
      .values(entry)
      .onConflictDoNothing();
  }
}

export async function untrackExercise(
  transaction: Queryable,
  { exerciseId, metric }: TrackedExercise,
): Promise<void> {
  await transaction
    .delete(trackedExercises)
    .where(
      and(
        eq(trackedExercises.exerciseId, exerciseId),
        eq(trackedExercises.metric, metric),
      ),
    );
}
