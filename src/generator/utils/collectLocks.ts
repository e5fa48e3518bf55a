import type { Block } from '../../workouts/models/block';
import { unpackItems } from '../../workouts/utils/blockStructure';
import type { ExerciseLock } from '../models/generation';

/** Maps each of `lockedIds` in `blocks` to its lock. */
export function collectLocks(
  blocks: readonly Block[],
  lockedIds: readonly string[],
): Map<string, ExerciseLock> {
  return new Map(
    blocks.flatMap(block =>
      unpackItems(block)
        .filter(item => lockedIds.includes(item.exerciseId))
        .map(({ exerciseId, sets }) => [
          exerciseId,
          { phase: block.phase, sets, isCircuitItem: block.kind === 'circuit' },
        ]),
    ),
  );
}
