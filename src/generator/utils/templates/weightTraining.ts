import type { Exercise } from '../../../exercises/models/exercise';
import type { StyleTemplate } from '../../models/styleTemplate';
import {
  getMovementGroup,
  isAccessory,
  isCountedInReps,
  isWeighted,
} from '../exerciseTraits';
import { PENALTIES } from '../penalties';

const REP_COUNT = 10;

function getStylePenalty(exercise: Exercise): number {
  const isLightlyLoaded =
    !isWeighted(exercise) &&
    !exercise.equipment.includes('pull-up-bar') &&
    !exercise.equipment.includes('dip-bars') &&
    getMovementGroup(exercise) !== 'core';
  return (
    (isAccessory(exercise) ? PENALTIES.minorStyleMismatch : 0) +
    (isLightlyLoaded ? PENALTIES.minorStyleMismatch : 0)
  );
}

/** The heaviest lifts come first, and the core, which braces them, last. */
function getRank(exercise: Exercise): number {
  const group = getMovementGroup(exercise);
  if (group === 'core') {
    return 4;
  }
  if (!exercise.isCompound || exercise.movementPattern === 'shoulderRaise') {
    return 3;
  }
  const isMainLegLift =
    exercise.movementPattern === 'squat' ||
    exercise.movementPattern === 'hinge';
  const usesBarbell = exercise.equipment.includes('barbell');
  return (isMainLegLift ? 0 : 1) + (usesBarbell ? 0 : 1);
}

export const WEIGHT_TRAINING_TEMPLATE: StyleTemplate = {
  blockSize: { min: 1, max: 1 },
  roundCounts: [3],
  maxRoundCount: 5,
  timings: [{ workSec: 30, restSec: 90 }],
  restsBetweenBlocksSec: [0, 30, 60, 90, 120],
  groupRatios: { core: 1 / 3 },
  createValues: (exercise, workSec) =>
    isCountedInReps(exercise)
      ? { reps: REP_COUNT }
      : { timeSec: exercise.isPerSide ? 2 * workSec : workSec },
  getStylePenalty,
  getTier: exercise => (exercise.isCompound ? 0 : 1),
  getRank,
};
