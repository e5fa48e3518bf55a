import type { BodyPart } from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';
import type { BlockTemplate } from '../../workouts/models/block';
import { getBodyRegion } from '../models/bodyRegions';
import type { GenerationRequest } from '../models/generation';
import {
  getExerciseCount,
  isLightCardio,
  matchAuxiliaryExercises,
  PHASE_RULES,
  type AuxiliaryPhase,
} from './auxiliaryPhases';
import { getPositionIndex, trainsAnyBodyPart } from './exerciseTraits';
import { isFinalPose } from './finalPose';
import { getFocusBodyParts } from './matchExercises';
import { createBlock, listLockedItems, type PlannedItem } from './plannedItems';
import { rankBodyParts } from './rankBodyParts';
import { createSeededRandom } from './seededRandom';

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

/** The first of `candidates` that is nearest to `bodyPart`. */
function findExerciseForBodyPart(
  candidates: readonly Exercise[],
  bodyPart: BodyPart,
  trainedParts: readonly BodyPart[],
): Exercise | undefined {
  const region = getBodyRegion(bodyPart);
  const inRegion = candidates.filter(exercise =>
    region.includes(exercise.bodyParts[0]),
  );
  return (
    candidates.find(exercise => exercise.bodyParts[0] === bodyPart) ??
    candidates.find(exercise => exercise.bodyParts.includes(bodyPart)) ??
    inRegion.find(exercise => trainsAnyBodyPart(exercise, trainedParts)) ??
    inRegion.at(0) ??
    candidates.at(0)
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
    selected.length + 1 < exerciseCount && !selected.some(isLightCardio);
  const cardio = needsCardio && candidates.find(isLightCardio);
  if (cardio) {
    selected.unshift(cardio);
  }
  const trainedParts = rankBodyParts(
    mainExercises,
    getFocusBodyParts(criteria),
  );
  for (let index = 0; selected.length < exerciseCount; index++) {
    const next = findExerciseForBodyPart(
      candidates.filter(
        exercise => !selected.includes(exercise) && !isLightCardio(exercise),
      ),
      trainedParts[index % trainedParts.length] ?? 'full-body',
      trainedParts,
    );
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
