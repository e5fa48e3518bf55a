import type { BodyPart } from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';
import { groupItems } from '../../utils/collections';
import type { BlockTemplate } from '../../workouts/models/block';
import { BODY_REGIONS } from '../models/bodyRegions';
import type { GenerationRequest } from '../models/generation';
import {
  getExerciseCount,
  isLightCardio,
  matchAuxiliaryExercises,
  PHASE_RULES,
  type AuxiliaryPhase,
} from './auxiliaryPhases';
import { trainsAnyBodyPart } from './exerciseTraits';
import { isFinalPose } from './finalPose';
import { getFocusBodyParts } from './matchExercises';
import { createBlock, listLockedItems, type PlannedItem } from './plannedItems';
import { createSeededRandom } from './seededRandom';
import { getPositionIndex } from './templates/stretchYoga';

/** The body parts of `exercises`, the most frequent first. */
function rankBodyParts(exercises: readonly Exercise[]): BodyPart[] {
  const bodyParts = exercises.flatMap(exercise =>
    exercise.bodyParts.includes('full-body')
      ? exercise.secondaryBodyParts
      : exercise.bodyParts,
  );
  return [...groupItems(bodyParts, bodyPart => bodyPart).values()]
    .sort((first, second) => second.length - first.length)
    .map(([bodyPart]) => bodyPart);
}

/** A random order, with favorites early and the previous draft last. */
function shuffleExercises(
  exercises: readonly Exercise[],
  { seed, favoriteIds, previousIds }: GenerationRequest,
): Exercise[] {
  const drawRandom = createSeededRandom(seed);
  return exercises
    .map(exercise => ({
      exercise,
      sortKey:
        drawRandom() / (favoriteIds?.has(exercise.id) ? 4 : 1) +
        (previousIds?.has(exercise.id) ? 1 : 0),
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ exercise }) => exercise);
}

/**
 * Finds an exercise for the first of `trainedParts` that `selected` lacks, else
 * for any of them, else for a body part near them.
 */
function findNextExercise(
  candidates: readonly Exercise[],
  selected: readonly Exercise[],
  trainedParts: readonly BodyPart[],
): Exercise | undefined {
  const remaining = candidates.filter(
    exercise => !selected.includes(exercise) && !isLightCardio(exercise),
  );
  const coveredParts = selected.map(exercise => exercise.bodyParts[0]);
  for (const bodyPart of trainedParts) {
    const match =
      !coveredParts.includes(bodyPart) &&
      remaining.find(exercise => exercise.bodyParts[0] === bodyPart);
    if (match) {
      return match;
    }
  }
  const regionParts = BODY_REGIONS.filter(region =>
    region.some(bodyPart => trainedParts.includes(bodyPart)),
  ).flat();
  return (
    remaining.find(exercise => trainedParts.includes(exercise.bodyParts[0])) ??
    remaining.find(exercise => trainsAnyBodyPart(exercise, trainedParts)) ??
    remaining.find(exercise => regionParts.includes(exercise.bodyParts[0])) ??
    remaining.at(0)
  );
}

/** The warm-up or cool-down for `mainExercises`. Locked singles follow its circuit. */
export function createAuxiliaryBlocks(
  phase: AuxiliaryPhase,
  mainExercises: readonly Exercise[],
  request: GenerationRequest,
): BlockTemplate[] {
  const { criteria, locksByExerciseId } = request;
  const rules = PHASE_RULES[phase];
  const exerciseCount = getExerciseCount(rules, criteria);
  const lockedItems = listLockedItems(request, phase).filter(
    item => !isFinalPose(item.exercise),
  );
  const selected = lockedItems.map(item => item.exercise);
  if (exerciseCount + selected.length === 0) {
    return [];
  }
  const candidates = shuffleExercises(
    matchAuxiliaryExercises(phase, request).filter(
      exercise =>
        !mainExercises.includes(exercise) &&
        !locksByExerciseId?.has(exercise.id),
    ),
    request,
  );
  const needsCardio =
    criteria.style !== 'stretchYoga' &&
    selected.length + 1 < exerciseCount &&
    !selected.some(isLightCardio);
  const cardio = needsCardio && candidates.find(isLightCardio);
  if (cardio) {
    selected.unshift(cardio);
  }
  const focus = getFocusBodyParts(criteria);
  const trainedParts = rankBodyParts(mainExercises).filter(
    bodyPart => focus.length === 0 || focus.includes(bodyPart),
  );
  while (selected.length < exerciseCount) {
    const next = findNextExercise(candidates, selected, trainedParts);
    if (!next) {
      break;
    }
    selected.push(next);
  }
  const items = selected
    .sort((first, second) => getPositionIndex(first) - getPositionIndex(second))
    .map(
      (exercise): PlannedItem =>
        lockedItems.find(item => item.exercise === exercise) ?? {
          exercise,
          target: rules.target,
        },
    );
  const circuitItems = items.filter(item => !item.fixedSets);
  const singles = items.filter(item => item.fixedSets);
  return [circuitItems, ...singles.map(item => [item])]
    .filter(blockItems => blockItems.length > 0)
    .map(blockItems => createBlock(blockItems, phase));
}
