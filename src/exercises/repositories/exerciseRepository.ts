import { eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import {
  exercisePreferences,
  exercises,
} from '../../database/schema/exercises';
import type {
  Exercise,
  ExercisePreference,
  ExerciseSummary,
} from '../models/exercise';

const CUSTOM_PAGE_SIZE = 250;

/** Selects an ExerciseSummary, also in the joins of other repositories. */
export const EXERCISE_SUMMARY_COLUMNS = {
  id: exercises.id,
  name: exercises.name,
  type: exercises.type,
  illustrationSlug: exercises.illustrationSlug,
  photoFileName: exercises.photoFileName,
};

/** Includes deleted exercises. */
export async function listExercises(database: Queryable): Promise<Exercise[]> {
  return database.select().from(exercises);
}

export async function listBuiltInExercises(
  database: Queryable,
): Promise<Exercise[]> {
  return database.select().from(exercises).where(eq(exercises.isBuiltIn, true));
}

/** Includes deleted exercises. Taps and other queries run between its pages. */
export async function listCustomExercises(
  database: Queryable,
): Promise<Exercise[]> {
  const customExercises: Exercise[] = [];
  let page;
  do {
    page = await database
      .select()
      .from(exercises)
      .where(eq(exercises.isBuiltIn, false))
      .orderBy(sql`rowid`)
      .limit(CUSTOM_PAGE_SIZE)
      .offset(customExercises.length);
    customExercises.push(...page);
  } while (page.length === CUSTOM_PAGE_SIZE);
  return customExercises;
}

export async function listExerciseSummaries(
  database: Queryable,
  exerciseIds: string[],
): Promise<ExerciseSummary[]> {
  return database
    .select(EXERCISE_SUMMARY_COLUMNS)
    .from(exercises)
    .where(inArray(exercises.id, exerciseIds));
}

export async function saveExercise(
  transaction: Queryable,
  exercise: Exercise,
): Promise<void> {
  await transaction
    .insert(exercises)
    .values(exercise)
    .onConflictDoUpdate({ target: exercises.id, set: exercise });
}

/** A `deletedAt` of null restores the exercise. */
export async function setExerciseDeletedAt(
  transaction: Queryable,
  exerciseId: string,
  deletedAt: number | null,
): Promise<void> {
  await transaction
    .update(exercises)
    .set({ deletedAt })
    .where(eq(exercises.id, exerciseId));
}

/** Includes the photos of deleted exercises. */
export async function listPhotoFileNames(
  database: Queryable,
): Promise<string[]> {
  const rows = await database
    .select({ fileName: exercises.photoFileName })
    .from(exercises)
    .where(isNotNull(exercises.photoFileName));
  return rows.flatMap(row => row.fileName ?? []);
}

export async function listExercisePreferences(
  database: Queryable,
): Promise<ExercisePreference[]> {
  return database.select().from(exercisePreferences);
}

export async function updateExercisePreference(
  transaction: Queryable,
  exerciseId: string,
  changes: Partial<Omit<ExercisePreference, 'exerciseId'>>,
): Promise<void> {
  await transaction
    .insert(exercisePreferences)
    .values({ exerciseId, ...changes })
    .onConflictDoUpdate({
      target: exercisePreferences.exerciseId,
      set: changes,
    });
}
