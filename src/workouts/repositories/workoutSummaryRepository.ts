import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { blockItems, blocks, workouts } from '../../database/schema/workouts';
import { listExerciseSummaries } from '../../exercises/repositories/exerciseRepository';
import { indexById } from '../../utils/collections';
import { normalizeText } from '../../utils/normalizeText';
import type { WorkoutSummary } from '../models/workout';
import { listExerciseIds } from '../utils/blockIds';
import { estimateDurationSec } from '../utils/estimateDuration';
import { attachBlocks } from './blockRepository';

const PREVIEW_EXERCISE_COUNT = 3;

/** A workout must satisfy every property that is set. */
export interface WorkoutFilter {
  /** Every word must occur in the name. */
  searchText?: string;
  /** The workout must contain this exercise. */
  exerciseId?: string;
  workoutId?: string;
}

function buildCondition(
  database: Queryable,
  { searchText = '', exerciseId, workoutId }: WorkoutFilter,
): SQL | undefined {
  const conditions = normalizeText(searchText)
    .split(' ')
    .map(word => sql`instr(${workouts.normalizedName}, ${word}) > 0`);
  if (workoutId !== undefined) {
    conditions.push(eq(workouts.id, workoutId));
  }
  if (exerciseId) {
    const containingWorkoutIds = database
      .select({ id: blocks.workoutId })
      .from(blockItems)
      .innerJoin(blocks, eq(blocks.id, blockItems.blockId))
      .where(eq(blockItems.exerciseId, exerciseId));
    conditions.push(inArray(workouts.id, containingWorkoutIds));
  }
  return and(...conditions);
}

/** Lists one page of workouts, newest first. */
export async function listWorkoutSummaries(
  database: Queryable,
  filter: WorkoutFilter,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<WorkoutSummary[]> {
  const rows = await database
    .select({ id: workouts.id, name: workouts.name, color: workouts.color })
    .from(workouts)
    .where(buildCondition(database, filter))
    .orderBy(desc(workouts.createdAt), desc(workouts.id))
    .limit(limit)
    .offset(offset);
  const page = (await attachBlocks(database, rows)).map(workout => {
    const exerciseIds = listExerciseIds(workout.blocks);
    const previewIds = exerciseIds.slice(0, PREVIEW_EXERCISE_COUNT);
    return { ...workout, exerciseCount: exerciseIds.length, previewIds };
  });
  const allPreviewIds = page.flatMap(workout => workout.previewIds);
  const exercisesById = indexById(
    await listExerciseSummaries(database, allPreviewIds),
  );
  return page.map(workout => ({
    id: workout.id,
    name: workout.name,
    color: workout.color,
    estimatedDurationSec: estimateDurationSec(workout.blocks),
    exerciseCount: workout.exerciseCount,
    previewExercises: workout.previewIds.flatMap(
      exerciseId => exercisesById.get(exerciseId) ?? [],
    ),
  }));
}
