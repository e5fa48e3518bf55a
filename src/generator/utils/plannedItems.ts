import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget, SetValues } from '../../exercises/models/metrics';
import type { BlockPhase, BlockTemplate } from '../../workouts/models/block';
import { estimateSetSec } from '../../workouts/utils/estimateDuration';
import type { GenerationRequest } from '../models/generation';

/** An exercise with the target of each of its sets. */
export interface PlannedItem {
  exercise: Exercise;
  target: SetTarget;
  /** The sets of a locked single. They override `target` and the round count. */
  fixedSets?: SetTarget[];
}

export function createTarget(
  values: Partial<SetValues>,
  restSec: number,
): SetTarget {
  const {
    reps = null,
    weight = null,
    timeSec = null,
    distance = null,
  } = values;
  return { reps, weight, timeSec, distance, restSec };
}

/** One set with its rest. */
export function estimateTargetSec(target: SetTarget): number {
  return estimateSetSec(target) + target.restSec;
}

/** A circuit of `roundCount` rounds or, for one item, that many sets. */
export function createBlock(
  items: readonly PlannedItem[],
  phase: BlockPhase,
  roundCount = 1,
  restAfterBlockSec = 0,
): BlockTemplate {
  const isCircuit = items.length > 1;
  const setCount = isCircuit ? 1 : roundCount;
  return {
    kind: isCircuit ? 'circuit' : 'single',
    phase,
    rounds: isCircuit ? roundCount : 1,
    restAfterBlockSec,
    items: items.map(({ exercise, target, fixedSets }) => ({
      exerciseId: exercise.id,
      sets:
        fixedSets ?? Array.from({ length: setCount }, () => ({ ...target })),
    })),
  };
}

/** A lock overrides the criteria, but not a deletion or an exclusion. */
export function listLockedItems(
  { exercises, locksByExerciseId, excludedIds }: GenerationRequest,
  phase: BlockPhase,
): PlannedItem[] {
  return [...(locksByExerciseId ?? [])].flatMap(([exerciseId, lock]) => {
    const exercise = exercises.find(
      ({ id, deletedAt }) => id === exerciseId && deletedAt === null,
    );
    if (!exercise || lock.phase !== phase || excludedIds?.has(exerciseId)) {
      return [];
    }
    const fixedSets = lock.isCircuitItem ? undefined : lock.sets;
    return { exercise, target: lock.sets[0], fixedSets };
  });
}
