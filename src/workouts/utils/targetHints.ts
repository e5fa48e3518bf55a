import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget } from '../../exercises/models/metrics';
import { listUsedMetrics } from './setEdits';

/** Sentences that say how the player will interpret the targets in `sets`. */
export function listTargetHints(
  exercise: Exercise,
  sets: SetTarget[],
): string[] {
  const metrics = listUsedMetrics(sets);
  const hasReps = metrics.includes('reps');
  const hasTime = metrics.includes('time');
  const hints: string[] = [];
  if (hasTime && (hasReps || metrics.includes('distance'))) {
    hints.push('Time is for the whole set, and counts down.');
  }
  if (exercise.isPerSide && hasReps) {
    hints.push('Reps are per side.');
  }
  if (exercise.isPerSide && hasTime) {
    hints.push('Time covers both sides.');
  }
  if (exercise.isAssisted) {
    hints.push('Weight is the assistance.');
  }
  return hints;
}
