import type { Exercise } from '../../exercises/models/exercise';
import type { BlockTemplate } from '../../workouts/models/block';
import type { GenerationRequest } from '../models/generation';
import { clampValue } from './clampValue';
import { createBlock, createTarget, listLockedExercises } from './plannedItems';

export function isFinalPose(exercise: Exercise): boolean {
  return exercise.slug === 'corpse-pose';
}

/** The block that ends a yoga workout, if its pose matches or is locked. */
export function createFinalPoseBlocks(
  matches: readonly Exercise[],
  request: GenerationRequest,
): BlockTemplate[] {
  const { criteria, locksByExerciseId } = request;
  const exercise =
    matches.find(isFinalPose) ??
    listLockedExercises(request, 'coolDown').find(isFinalPose);
  if (!exercise) {
    return [];
  }
  // 30 s for each 10 minutes of the workout or part thereof, up to 90 s.
  const timeSec =
    30 * clampValue(Math.ceil(criteria.durationMinutes / 10), 1, 3);
  const values = locksByExerciseId?.get(exercise.id)?.values ?? { timeSec };
  const phase = criteria.includesCoolDown ? 'coolDown' : 'main';
  return [createBlock([{ exercise, target: createTarget(values, 0) }], phase)];
}
