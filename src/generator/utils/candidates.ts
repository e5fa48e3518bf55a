import type { BodyPart } from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';
import type { MovementGroup } from '../../exercises/models/movementPattern';
import { findShortcutLabel, MINOR_BODY_PARTS } from '../models/bodyRegions';
import type { Criteria } from '../models/criteria';
import type { GenerationRequest } from '../models/generation';
import {
  getMovementGroup,
  isBodyweightOnly,
  isEasierVariant,
  trainsAnyBodyPart,
} from './exerciseTraits';
import { countLevelsBelowMaximum, getFocusBodyParts } from './matchExercises';
import { PENALTIES } from './penalties';
import { createSeededRandom } from './seededRandom';
import { STYLE_TEMPLATES } from './styleTemplates';

export interface Candidate {
  exercise: Exercise;
  movementGroup: MovementGroup;
  /** Increases each time a similar exercise is selected. */
  penalty: number;
}

/** By body part, a reverse fly matches Push and a deadlift Upper body. */
const AVOIDED_GROUP_BY_SHORTCUT = new Map<string | undefined, MovementGroup>([
  ['Push', 'pull'],
  ['Upper body', 'hinge'],
]);

function getLevelPenalty(exercise: Exercise, criteria: Criteria): number {
  const penaltyPerLevel = isEasierVariant(exercise)
    ? PENALTIES.easierVariant
    : PENALTIES.levelBelowMaximum;
  return countLevelsBelowMaximum(exercise, criteria) * penaltyPerLevel;
}

export function createCandidates(
  exercises: readonly Exercise[],
  request: GenerationRequest,
): Candidate[] {
  const { criteria, favoriteIds, previousIds, recentBodyParts = [] } = request;
  const { getStylePenalty } = STYLE_TEMPLATES[criteria.style];
  const focus = getFocusBodyParts(criteria);
  const avoidedGroup = AVOIDED_GROUP_BY_SHORTCUT.get(findShortcutLabel(focus));
  const hasEquipment = criteria.equipment.some(kind => kind !== 'bodyweight');
  const drawRandom = createSeededRandom(request.seed);
  return exercises.map(exercise => {
    const movementGroup = getMovementGroup(exercise);
    const isOutsideFocus =
      (focus.length > 0 && !focus.includes(exercise.bodyParts[0])) ||
      movementGroup === avoidedGroup;
    const isRecent = trainsAnyBodyPart(exercise, recentBodyParts);
    const suitabilityPenalty =
      getStylePenalty(exercise, criteria) +
      getLevelPenalty(exercise, criteria) +
      (hasEquipment && isBodyweightOnly(exercise)
        ? PENALTIES.unusedEquipment
        : 0);
    const penalty =
      drawRandom() * PENALTIES.maxRandom +
      (favoriteIds?.has(exercise.id)
        ? PENALTIES.favorite
        : suitabilityPenalty) +
      (previousIds?.has(exercise.id) ? PENALTIES.inPreviousDraft : 0) +
      (isOutsideFocus ? PENALTIES.outsideFocus : 0) +
      (isRecent ? PENALTIES.recentBodyPart : 0);
    return { exercise, movementGroup, penalty };
  });
}

/** With focus body parts, those are balanced instead of the movement groups. */
function getGroupPenalty(group: MovementGroup, criteria: Criteria): number {
  const { groupRatios } = STYLE_TEMPLATES[criteria.style];
  if (groupRatios === null || getFocusBodyParts(criteria).length > 0) {
    return 0;
  }
  return PENALTIES.sameMovementGroup / (groupRatios[group] ?? 1);
}

function getBodyPartPenalty(bodyPart: BodyPart, criteria: Criteria): number {
  const penalty =
    getFocusBodyParts(criteria).length > 0
      ? PENALTIES.sharedFocusBodyPart
      : PENALTIES.sharedBodyPart;
  return MINOR_BODY_PARTS.includes(bodyPart) ? 2 * penalty : penalty;
}

/** Raises the penalty of each candidate by its similarity to `selected`. */
export function penalizeSimilarCandidates(
  candidates: readonly Candidate[],
  selected: Exercise,
  criteria: Criteria,
): void {
  const { movementPattern, bodyParts } = selected;
  const group = getMovementGroup(selected);
  const groupPenalty = getGroupPenalty(group, criteria);
  const bodyPartPenalty = getBodyPartPenalty(bodyParts[0], criteria);
  // A flexibility pattern spans unrelated stretches, such as neck and wrist.
  const patternPenalty =
    group === 'flexibility'
      ? PENALTIES.sameFlexibilityPattern
      : PENALTIES.sameMovementPattern;

  for (const candidate of candidates) {
    const { exercise } = candidate;
    if (candidate.movementGroup === group) {
      candidate.penalty += groupPenalty;
    }
    if (exercise.bodyParts.includes(bodyParts[0])) {
      const isMainBodyPart = exercise.bodyParts[0] === bodyParts[0];
      candidate.penalty += isMainBodyPart
        ? bodyPartPenalty
        : PENALTIES.sharedBodyPart;
    }
    if (movementPattern && exercise.movementPattern === movementPattern) {
      const isClose = exercise.bodyParts.join() === bodyParts.join();
      candidate.penalty +=
        patternPenalty + (isClose ? PENALTIES.closeVariant : 0);
    }
  }
}
