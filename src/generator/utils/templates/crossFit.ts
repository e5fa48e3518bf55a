import type { Exercise } from '../../../exercises/models/exercise';
import type { SetValues } from '../../../exercises/models/metrics';
import type { StyleTemplate } from '../../models/styleTemplate';
import { clampValue } from '../clampValue';
import {
  getMovementGroup,
  isAccessory,
  isCountedInReps,
  isWeighted,
} from '../exerciseTraits';
import { PENALTIES } from '../penalties';
import { INTERVAL_BLOCK_RESTS_SEC } from './intervals';

const MIN_BLOCK_SIZE = 3;
const DEFAULT_REP_COUNT = 10;
const MAX_REP_COUNT = 40;
const MIN_SET_TIME_SEC = 15;
const MAX_SET_TIME_SEC = 60;
const MAX_SET_DISTANCE_KM = 0.25;

/** True once in any `MIN_BLOCK_SIZE` consecutive indices, so in any circuit. */
function isTimedIndex(selectionIndex: number): boolean {
  return selectionIndex % MIN_BLOCK_SIZE === 1;
}

function createValues(
  exercise: Exercise,
  workSec: number,
  selectionIndex: number,
): Partial<SetValues> {
  const { reps, timeSec, distance } = exercise.defaultTarget;
  if (!isTimedIndex(selectionIndex)) {
    if (isCountedInReps(exercise)) {
      return { reps: Math.min(reps || DEFAULT_REP_COUNT, MAX_REP_COUNT) };
    }
    if (distance) {
      return { distance: Math.min(distance, MAX_SET_DISTANCE_KM) };
    }
  }
  return {
    timeSec: clampValue(timeSec || workSec, MIN_SET_TIME_SEC, MAX_SET_TIME_SEC),
  };
}

function getIndexPenalty(exercise: Exercise, selectionIndex: number): number {
  if (!isCountedInReps(exercise)) {
    // Distances get one of the two untimed indices, which leaves one for reps.
    const hasSuitableIndex = exercise.defaultTarget.distance
      ? isTimedIndex(selectionIndex - 1)
      : isTimedIndex(selectionIndex);
    return hasSuitableIndex ? 0 : PENALTIES.unsuitableTarget;
  }
  if (
    !isTimedIndex(selectionIndex) ||
    getMovementGroup(exercise) === 'conditioning'
  ) {
    return 0;
  }
  return isWeighted(exercise) || exercise.difficultyLevel !== 'beginner'
    ? PENALTIES.unsuitableTarget
    : PENALTIES.minorStyleMismatch;
}

export const CROSSFIT_TEMPLATE: StyleTemplate = {
  blockSize: { min: MIN_BLOCK_SIZE, max: 6 },
  roundCounts: [5, 4, 3],
  maxRoundCount: 10,
  timings: [15, 10, 20].map(restSec => ({ workSec: 40, restSec })),
  restsBetweenBlocksSec: INTERVAL_BLOCK_RESTS_SEC,
  groupRatios: { conditioning: 2 },
  createValues,
  getStylePenalty: exercise =>
    isAccessory(exercise) ? PENALTIES.minorStyleMismatch : 0,
  getIndexPenalty,
};
