import type { Exercise } from '../../../exercises/models/exercise';
import { POPULAR_SLUGS } from '../../../exercises/utils/searchPopularity';
import type { StyleTemplate } from '../../models/styleTemplate';
import {
  getMovementGroup,
  isAccessory,
  isCountedInReps,
  isWeighted,
} from '../exerciseTraits';
import { PENALTIES } from '../penalties';

const REP_COUNT = 10;
const POPULAR_SLUG_SET = new Set(POPULAR_SLUGS);

/** A lift that is done for speed, such as a swing or a thruster. */
function isConditioningLift({ discipline }: Exercise): boolean {
  return discipline === 'conditioning' || discipline === 'crossfit';
}

function isLightlyLoaded(exercise: Exercise): boolean {
  return (
    !isWeighted(exercise) &&
    !exercise.equipment.includes('pull-up-bar') &&
    !exercise.equipment.includes('dip-bars') &&
    getMovementGroup(exercise) !== 'core'
  );
}

function getStylePenalty(exercise: Exercise): number {
  const isUncommon =
    exercise.slug !== null && !POPULAR_SLUG_SET.has(exercise.slug);
  const mismatchCount = [
    isAccessory(exercise),
    isLightlyLoaded(exercise),
    isConditioningLift(exercise),
    exercise.isPerSide,
  ].filter(Boolean).length;
  return (
    mismatchCount * PENALTIES.minorStyleMismatch +
    (isUncommon ? PENALTIES.uncommonLift : 0)
  );
}

/** A workout of one or two exercises has time only for compound lifts. */
function getIndexPenalty(exercise: Exercise, selectionIndex: number): number {
  const isCompoundLift = exercise.isCompound && isCountedInReps(exercise);
  return selectionIndex < 2 && !isCompoundLift
    ? 2 * PENALTIES.minorStyleMismatch
    : 0;
}

/** The heaviest lifts come first, and the core, which braces them, last. */
function getRank(exercise: Exercise): number {
  const group = getMovementGroup(exercise);
  if (group === 'core') {
    return 5;
  }
  if (!exercise.isCompound || exercise.movementPattern === 'shoulderRaise') {
    return 4;
  }
  if (isLightlyLoaded(exercise)) {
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
  getIndexPenalty,
  getTier: exercise => (exercise.isCompound ? 0 : 1),
  getRank,
};
