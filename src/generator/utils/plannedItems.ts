import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget, SetValues } from '../../exercises/models/metrics';
import type { BlockPhase, BlockTemplate } from '../../workouts/models/block';
import type { GenerationRequest } from '../models/generation';

/** An exercise with the target of each of its sets. */
export interface PlannedItem {
  exercise: Exercise;
  target: SetTarget;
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
    items: items.map(({ exercise, target }) => ({
      exerciseId: exercise.id,
      sets: Array.from({ length: setCount }, () => ({ ...target })),
    })),
  };
}

/** A lock overrides the criteria, but not a deletion or an exclusion. */
export function listLockedExercises(
  { exercises, locksByExerciseId, excludedIds }: GenerationRequest,
  phase: BlockPhase,
): Exercise[] {
  if (!locksByExerciseId) {
    return [];
  }
  return exercises.filter(
    ({ id, deletedAt }) =>
      locksByExerciseId.get(id)?.phase === phase &&
      deletedAt === null &&
      !excludedIds?.has(id),
  );
}
