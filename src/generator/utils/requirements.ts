import type { Exercise } from '../../exercises/models/exercise';
import { BODY_PART_SHORTCUTS, BODY_REGIONS } from '../models/bodyRegions';
import type { Criteria } from '../models/criteria';
import { getMovementGroup, trainsAnyBodyPart } from './exerciseTraits';
import { getFocusBodyParts } from './matchExercises';

/** A condition that at least one exercise of the workout must satisfy. */
export type Requirement = (exercise: Exercise) => boolean;

const UPPER_BODY = BODY_PART_SHORTCUTS['Upper body'];

/** A deadlift or a mountain climber involves the upper body, but is neither. */
function isUpperBodyPushOrPull(exercise: Exercise): boolean {
  const group = getMovementGroup(exercise);
  return (
    (group === 'push' || group === 'pull') &&
    trainsAnyBodyPart(exercise, UPPER_BODY)
  );
}

/**
 * One requirement per chosen body part and per region of a full-body workout,
 * without those that `matches` cannot satisfy.
 */
export function listRequirements(
  criteria: Criteria,
  matches: readonly Exercise[],
): Requirement[] {
  const regions = getFocusBodyParts(criteria).length === 0 ? BODY_REGIONS : [];
  const chosenParts = criteria.bodyParts
    .filter(bodyPart => bodyPart !== 'full-body')
    .map(bodyPart => [bodyPart]);
  return [...regions, ...chosenParts]
    .map((bodyParts): Requirement =>
      bodyParts === UPPER_BODY && matches.some(isUpperBodyPushOrPull)
        ? isUpperBodyPushOrPull
        : exercise => trainsAnyBodyPart(exercise, bodyParts),
    )
    .filter(requirement => matches.some(requirement));
}
