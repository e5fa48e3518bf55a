import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget, SetValues } from '../../exercises/models/metrics';
import { rankSimilarExercises } from '../../exercises/utils/similarExercises';
import type { BlockPhase } from '../../workouts/models/block';
import type { MatchRequest } from '../models/generation';
import { matchAuxiliaryExercises } from './auxiliaryPhases';
import { isCountedInReps } from './exerciseTraits';
import { isFinalPose } from './finalPose';
import { matchExercises } from './matchExercises';
import { createTarget } from './plannedItems';
import { STYLE_TEMPLATES } from './styleTemplates';

interface ReplacementRequest extends MatchRequest {
  exercise: Exercise;
  sets: readonly SetTarget[];
  phase: BlockPhase;
  draftIds: readonly string[];
  /** The exercises that earlier swaps removed, the oldest first. */
  replacedIds?: readonly string[];
}

interface Replacement {
  exercise: Exercise;
  sets: SetTarget[];
}

/** Keeps the reps or time of `set` where they suit `replacement`. */
function adaptValues(
  { reps, timeSec }: SetTarget,
  replacement: Exercise,
  { exercise, criteria, phase }: ReplacementRequest,
): Partial<SetValues> {
  const hasSameMeasure =
    isCountedInReps(exercise) === isCountedInReps(replacement) &&
    exercise.isPerSide === replacement.isPerSide;
  if (hasSameMeasure && timeSec) {
    return { reps, timeSec };
  }
  // In CrossFit, each movement has its own rep count.
  if (reps && isCountedInReps(replacement) && criteria.style !== 'crossFit') {
    return { reps };
  }
  const { createValues, timings } = STYLE_TEMPLATES[criteria.style];
  return phase === 'main' && createValues
    ? createValues(replacement, timings[0].workSec, 0)
    : { timeSec: timeSec ?? timings[0].workSec };
}

/** The most similar match that the draft lacks, or null if there is none. */
export function findReplacement(
  request: ReplacementRequest,
): Replacement | null {
  const { phase, draftIds, replacedIds = [] } = request;
  const matches =
    phase === 'main'
      ? matchExercises(request)
      : matchAuxiliaryExercises(phase, request);
  const candidates = matches.filter(
    match => !draftIds.includes(match.id) && !isFinalPose(match),
  );
  // Removed exercises go last, so that repeated swaps do not alternate between two.
  const exercise = rankSimilarExercises(request.exercise, candidates)
    .sort(
      (first, second) =>
        replacedIds.lastIndexOf(first.id) - replacedIds.lastIndexOf(second.id),
    )
    .at(0);
  if (!exercise) {
    return null;
  }
  const sets = request.sets.map(set =>
    createTarget(adaptValues(set, exercise, request), set.restSec),
  );
  return { exercise, sets };
}
