import type { Exercise } from '../models/exercise';
import { MOVEMENT_GROUP_BY_PATTERN } from '../models/movementPattern';

const MAX_SIMILAR_COUNT = 10;

const WEIGHTS = {
  movementPattern: 10,
  movementGroup: 2,
  mainBodyPart: 4,
  primaryBodyParts: 4,
  allBodyParts: 3,
  type: 6,
  equipment: 2,
  discipline: 2,
  difficultyLevel: 1,
  bodyPosition: 0.5,
};

/** The Jaccard index: 1 for the same values, 0 if none is shared. */
function measureOverlap(
  values: readonly string[],
  otherValues: readonly string[],
): number {
  const sharedCount = values.filter(item => otherValues.includes(item)).length;
  return sharedCount === 0
    ? 0
    : sharedCount / (values.length + otherValues.length - sharedCount);
}

function scoreMovement(
  { movementPattern: pattern }: Exercise,
  { movementPattern: otherPattern }: Exercise,
): number {
  if (pattern === null || otherPattern === null) {
    return 0;
  }
  if (pattern === otherPattern) {
    return WEIGHTS.movementPattern;
  }
  const hasSameGroup =
    MOVEMENT_GROUP_BY_PATTERN[pattern] ===
    MOVEMENT_GROUP_BY_PATTERN[otherPattern];
  return hasSameGroup ? WEIGHTS.movementGroup : 0;
}

function listAllBodyParts(exercise: Exercise): string[] {
  return exercise.bodyParts.concat(exercise.secondaryBodyParts);
}

function scoreSimilarity(a: Exercise, b: Exercise): number {
  return (
    scoreMovement(a, b) +
    WEIGHTS.mainBodyPart * Number(b.bodyParts.includes(a.bodyParts[0])) +
    WEIGHTS.primaryBodyParts * measureOverlap(a.bodyParts, b.bodyParts) +
    WEIGHTS.allBodyParts *
      measureOverlap(listAllBodyParts(a), listAllBodyParts(b)) +
    WEIGHTS.type * Number(a.type === b.type) +
    WEIGHTS.equipment * measureOverlap(a.equipment, b.equipment) +
    WEIGHTS.discipline * Number(a.discipline === b.discipline) +
    WEIGHTS.difficultyLevel * Number(a.difficultyLevel === b.difficultyLevel) +
    WEIGHTS.bodyPosition * Number(a.bodyPosition === b.bodyPosition)
  );
}

/** Every candidate but `reference`, most similar first. Ties keep their order. */
export function rankSimilarExercises(
  reference: Exercise,
  candidates: readonly Exercise[],
): Exercise[] {
  return candidates
    .filter(exercise => exercise.id !== reference.id)
    .map(exercise => ({
      exercise,
      score: scoreSimilarity(reference, exercise),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ exercise }) => exercise);
}

function isRelated(reference: Exercise, exercise: Exercise): boolean {
  const { movementPattern, bodyParts, type } = reference;
  if (
    movementPattern !== null &&
    movementPattern === exercise.movementPattern
  ) {
    return true;
  }
  return bodyParts.length === 0
    ? type === exercise.type
    : bodyParts.some(bodyPart => exercise.bodyParts.includes(bodyPart));
}

/** The few most similar candidates, without any that are unrelated. */
export function listSimilarExercises(
  reference: Exercise,
  candidates: readonly Exercise[],
): Exercise[] {
  const related = candidates.filter(exercise => isRelated(reference, exercise));
  return rankSimilarExercises(reference, related).slice(0, MAX_SIMILAR_COUNT);
}
