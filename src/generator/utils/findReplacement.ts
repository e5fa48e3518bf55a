import type { Exercise } from '../../exercises/models/exercise';
import type { SetTarget } from '../../exercises/models/metrics';
import { rankSimilarExercises } from '../../exercises/utils/similarExercises';
import type { BlockPhase } from '../../workouts/models/block';
import type { MatchRequest } from '../models/generation';
import { matchAuxiliaryExercises } from './auxiliaryPhases';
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
  const { createValues, timings } = STYLE_TEMPLATES[request.criteria.style];
  const values =
    phase === 'main'
      ? createValues?.(exercise, timings[0].workSec, 0)
      : undefined;
  const sets = request.sets.map(({ timeSec, restSec }) =>
    createTarget(values ?? { timeSec: timeSec ?? timings[0].workSec }, restSec),
  );
  return { exercise, sets };
}
