import type { Exercise } from '../../../exercises/models/exercise';
import type { StyleTemplate } from '../../models/styleTemplate';
import {
  getMovementGroup,
  isAccessory,
  isBodyweightOnly,
} from '../exerciseTraits';
import { PENALTIES } from '../penalties';

export const INTERVAL_BLOCK_RESTS_SEC = [60, 90, 30, 120, 0];

function getLowIntensityPenalty(exercise: Exercise): number {
  const isLowImpactCardio =
    exercise.type === 'cardio' &&
    exercise.bodyPosition === 'standing' &&
    !exercise.isHighImpact &&
    isBodyweightOnly(exercise);
  return isLowImpactCardio ||
    exercise.type === 'mobility' ||
    exercise.discipline === 'physio' ||
    isAccessory(exercise)
    ? PENALTIES.minorStyleMismatch
    : 0;
}

/** Conditioning and strength alternate, which keeps the heart rate high. */
function getAlternationPenalty(
  exercise: Exercise,
  selectionIndex: number,
): number {
  const isConditioning = getMovementGroup(exercise) === 'conditioning';
  return isConditioning === (selectionIndex % 2 === 1)
    ? 0
    : PENALTIES.majorStyleMismatch;
}

export const HIIT_TEMPLATE: StyleTemplate = {
  blockSize: { min: 4, max: 8 },
  roundCounts: [3, 4, 2, 1],
  maxRoundCount: 10,
  timings: [{ workSec: 40, restSec: 20 }],
  restsBetweenBlocksSec: INTERVAL_BLOCK_RESTS_SEC,
  groupRatios: { conditioning: 5 },
  getStylePenalty: getLowIntensityPenalty,
  getIndexPenalty: getAlternationPenalty,
};

export const TABATA_TEMPLATE: StyleTemplate = {
  ...HIIT_TEMPLATE,
  blockSize: { min: 1, max: 1 },
  roundCounts: [8],
  timings: [{ workSec: 20, restSec: 10 }],
  // A per-side exercise would get only 10 s on each side.
  getStylePenalty: exercise =>
    exercise.isPerSide
      ? PENALTIES.majorStyleMismatch
      : getLowIntensityPenalty(exercise),
  getRank: exercise => (getMovementGroup(exercise) === 'core' ? 1 : 0),
};

export const CIRCUIT_TRAINING_TEMPLATE: StyleTemplate = {
  blockSize: { min: 6, max: 6 },
  roundCounts: [3],
  maxRoundCount: 10,
  timings: [
    { workSec: 45, restSec: 15 },
    { workSec: 40, restSec: 15 },
    { workSec: 45, restSec: 20 },
    { workSec: 35, restSec: 15 },
    { workSec: 30, restSec: 15 },
    { workSec: 30, restSec: 10 },
    { workSec: 20, restSec: 10 },
  ],
  restsBetweenBlocksSec: INTERVAL_BLOCK_RESTS_SEC,
  groupRatios: {},
  // A per-side exercise gets only half of the work time on each side.
  getStylePenalty: exercise =>
    getLowIntensityPenalty(exercise) +
    (exercise.isPerSide ? PENALTIES.minorStyleMismatch : 0),
};
