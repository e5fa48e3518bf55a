import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget } from '../../exercises/models/metrics';
import { sumBy } from '../../utils/collections';
import type { Criteria } from '../models/criteria';
import type { MatchRequest } from '../models/generation';
import { clampValue } from './clampValue';
import { isBodyweightOnly, isPassiveStretch } from './exerciseTraits';
import { isFinalPose } from './finalPose';
import { isPermitted } from './matchExercises';
import { createTarget, estimateTargetSec } from './plannedItems';

/** The fraction of the workout's duration that each phase takes. */
const DURATION_FRACTION = 0.1;
const MAX_EXERCISE_COUNT = 7;

export type AuxiliaryPhase = 'warmUp' | 'coolDown';

interface PhaseRules {
  option: 'includesWarmUp' | 'includesCoolDown';
  target: SetTarget;
  isSuitable: (exercise: Exercise, criteria: Criteria) => boolean;
}

/** Cardio that is easy enough to open a warm-up. */
export function isLightCardio(exercise: Exercise): boolean {
  const { type, difficultyLevel, movementPattern, isHighImpact } = exercise;
  return (
    type === 'cardio' &&
    difficultyLevel === 'beginner' &&
    (movementPattern === 'jack' ||
      (movementPattern === 'gait' && !isHighImpact))
  );
}

export const PHASE_RULES: Record<AuxiliaryPhase, PhaseRules> = {
  warmUp: {
    option: 'includesWarmUp',
    target: createTarget({ timeSec: 40 }, 5),
    isSuitable: (exercise, { style }) =>
      exercise.type === 'mobility' ||
      (style !== 'stretchYoga' &&
        (exercise.discipline === 'physio' || isLightCardio(exercise))),
  },
  coolDown: {
    option: 'includesCoolDown',
    target: createTarget({ timeSec: 60 }, 5),
    isSuitable: exercise =>
      isPassiveStretch(exercise) &&
      exercise.difficultyLevel === 'beginner' &&
      !isFinalPose(exercise),
  },
};

export function getExerciseCount(
  rules: PhaseRules,
  criteria: Criteria,
): number {
  if (!criteria[rules.option]) {
    return 0;
  }
  const phaseSec = criteria.durationMinutes * 60 * DURATION_FRACTION;
  const count = Math.round(phaseSec / estimateTargetSec(rules.target));
  return clampValue(count, 1, MAX_EXERCISE_COUNT);
}

/** The duration of warm-up and cool-down if the library can fill both. */
export function estimateAuxiliarySec(criteria: Criteria): number {
  return sumBy(
    Object.values(PHASE_RULES),
    rules =>
      getExerciseCount(rules, criteria) * estimateTargetSec(rules.target),
  );
}

/** The exercises that may appear in `phase`. None of them needs equipment. */
export function matchAuxiliaryExercises(
  phase: AuxiliaryPhase,
  request: MatchRequest,
): Exercise[] {
  return request.exercises.filter(
    exercise =>
      PHASE_RULES[phase].isSuitable(exercise, request.criteria) &&
      exercise.generatorStyles.length > 0 &&
      isBodyweightOnly(exercise) &&
      isPermitted(exercise, request),
  );
}
