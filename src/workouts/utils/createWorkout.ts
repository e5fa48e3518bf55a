import { MAX_BLOCK_COUNT } from '../../constants/limits';
import type { Exercise } from '../../exercises/models/exercise';
import { createCopyName } from '../../utils/copyName';
import { UserFacingError } from '../../utils/UserFacingError';
import type { Block, BlockTemplate } from '../models/block';
import { BLOCK_LIMIT_MESSAGE, type Workout } from '../models/workout';
import { assignBlockIds } from './blockIds';
import { resizeSets } from './setEdits';

const DEFAULT_SET_COUNTS: Record<Exercise['type'], number> = {
  strength: 3,
  plyometric: 3,
  cardio: 1,
  stretch: 1,
  mobility: 1,
};

function createDefaultBlock(exercise: Exercise): BlockTemplate {
  const setCount = DEFAULT_SET_COUNTS[exercise.type];
  const sets = resizeSets([exercise.defaultTarget], setCount);
  return {
    kind: 'single',
    phase: 'main',
    rounds: 1,
    restAfterBlockSec: 0,
    items: [{ exerciseId: exercise.id, sets }],
  };
}

/** Adds one block per exercise, at the end but before a closing cool-down. */
export function addExercises(
  blocks: Block[],
  exercises: Exercise[],
  createId: () => string,
): Block[] {
  if (blocks.length + exercises.length > MAX_BLOCK_COUNT) {
    throw new UserFacingError(BLOCK_LIMIT_MESSAGE);
  }
  const index = blocks.findLastIndex(block => block.phase !== 'coolDown') + 1;
  return [
    ...blocks.slice(0, index),
    ...assignBlockIds(exercises.map(createDefaultBlock), createId),
    ...blocks.slice(index),
  ];
}

export function createEmptyWorkout(id: string, now: number): Workout {
  return {
    id,
    name: '',
    color: 'lime',
    isGenerated: false,
    generatorParams: null,
    createdAt: now,
    updatedAt: now,
    blocks: [],
  };
}

export function copyWorkout(
  workout: Workout,
  createId: () => string,
  now: number,
): Workout {
  return {
    ...workout,
    id: createId(),
    name: createCopyName(workout.name),
    createdAt: now,
    updatedAt: now,
    blocks: assignBlockIds(workout.blocks, createId),
  };
}
