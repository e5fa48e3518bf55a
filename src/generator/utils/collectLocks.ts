import type { BlockTemplate } from '../../workouts/models/block';
import type { ExerciseLock } from '../models/generation';

/** Maps each of `lockedIds` in `blocks` to its phase and its first set. */
export function collectLocks(
  blocks: readonly BlockTemplate[],
  lockedIds: readonly string[],
): Map<string, ExerciseLock> {
  return new Map(
    blocks.flatMap(({ phase, items }) =>
      items
        .filter(item => lockedIds.includes(item.exerciseId))
        .map(item => [item.exerciseId, { phase, values: item.sets[0] }]),
    ),
  );
}
