import type { Exercise } from '../../../exercises/models/exercise';
import type { SetValues } from '../../../exercises/models/metrics';
import type { Criteria } from '../../models/criteria';
import type { StyleTemplate } from '../../models/styleTemplate';
import { clampValue } from '../clampValue';
import {
  getPositionIndex,
  isBodyweightOnly,
  isPassiveStretch,
  trainsAnyBodyPart,
} from '../exerciseTraits';
import { PENALTIES } from '../penalties';

/** On each side, for a per-side exercise. */
const MIN_HOLD_SEC = 30;
const MAX_HOLD_SEC = 90;

function createValues(exercise: Exercise, workSec: number): Partial<SetValues> {
  const sideCount = exercise.isPerSide ? 2 : 1;
  const defaultSec = Math.round(
    (exercise.defaultTarget.timeSec ?? 0) / sideCount,
  );
  const minSec = isPassiveStretch(exercise) ? workSec : MIN_HOLD_SEC;
  return { timeSec: sideCount * clampValue(defaultSec, minSec, MAX_HOLD_SEC) };
}

function getStylePenalty(exercise: Exercise, criteria: Criteria): number {
  // Fetching a foam roller interrupts a sequence, unless the user asked for it.
  if (criteria.equipment.length === 0 && !isBodyweightOnly(exercise)) {
    return PENALTIES.majorStyleMismatch;
  }
  const isSupplementary =
    exercise.movementPattern === 'balance' ||
    exercise.discipline === 'physio' ||
    trainsAnyBodyPart(exercise, ['biceps', 'triceps', 'forearms']);
  return isSupplementary ? PENALTIES.minorStyleMismatch : 0;
}

/** In each position, the movements that warm up come before the holds. */
function getTier(exercise: Exercise): number {
  const isPreparatory =
    exercise.type === 'mobility' || exercise.bodyParts.includes('full-body');
  return 2 * getPositionIndex(exercise) + (isPreparatory ? 0 : 1);
}

/** Active poses, then balances, then passive holds. */
function getRank(exercise: Exercise): number {
  if (exercise.movementPattern === 'balance') {
    return 1;
  }
  return isPassiveStretch(exercise) ? 2 : 0;
}

export const STRETCH_YOGA_TEMPLATE: StyleTemplate = {
  blockSize: { min: 3, max: 8 },
  roundCounts: [1, 2, 3],
  maxRoundCount: 10,
  timings: [
    { workSec: 30, restSec: 10 },
    { workSec: 30, restSec: 5 },
    { workSec: 45, restSec: 10 },
    { workSec: 45, restSec: 5 },
    { workSec: 60, restSec: 10 },
    { workSec: 90, restSec: 10 },
  ],
  restsBetweenBlocksSec: [0],
  groupRatios: null,
  createValues,
  getStylePenalty,
  getTier,
  getRank,
};
