import type { Exercise } from '../../exercises/models/exercise';
import type { BlockTemplate } from '../../workouts/models/block';
import type { GenerationRequest } from '../models/generation';
import { clampValue } from './clampValue';
import { createBlock, createTarget, listLockedItems } from './plannedItems';

export function isFinalPose(exercise: Exercise): boolean {
  return exercise.slug === 'corpse-pose';
}

/** The block that ends a yoga workout, if its pose matches or is locked. */
export function createFinalPoseBlocks(
  matches: readonly Exercise[],
  request: GenerationRequest,
): BlockTemplate[] {
  const { includesCoolDown, durationMinutes } = request.criteria;
  const phase = includesCoolDown ? 'coolDown' : 'main';
  const lockedItem = [
    ...listLockedItems(request, 'main'),
    ...listLockedItems(request, 'coolDown'),
  ].find(item => isFinalPose(item.exercise));
  if (lockedItem) {
    return [createBlock([lockedItem], phase)];
  }
  const exercise = matches.find(isFinalPose);
  // 30 s for each 10 minutes of the workout or part thereof, up to 90 s.
  const timeSec = 30 * clampValue(Math.ceil(durationMinutes / 10), 1, 3);
  const target = createTarget({ timeSec }, 0);
  return exercise ? [createBlock([{ exercise, target }], phase)] : [];
}
