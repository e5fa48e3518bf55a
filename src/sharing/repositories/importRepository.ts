import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insertRows';
import {
  exercisePreferences,
  exercises,
} from '../../database/schema/exercises';
import { saveWorkout } from '../../workouts/repositories/workoutRepository';
import type { ImportRecords } from '../utils/importRecords';

export async function saveImportRecords(
  transaction: Queryable,
  { workout, newExercises, exerciseUpdates }: ImportRecords,
): Promise<void> {
  await insertRows(transaction, exercises, newExercises);
  await insertRows(
    transaction,
    exercisePreferences,
    newExercises.map(({ id }) => ({ exerciseId: id, isExcluded: true })),
  );
  for (const { exerciseId, changes } of exerciseUpdates) {
    await transaction
      .update(exercises)
      .set(changes)
      .where(eq(exercises.id, exerciseId));
  }
  await saveWorkout(transaction, workout);
}
