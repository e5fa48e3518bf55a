import {
  DIFFICULTY_LEVELS,
  type BodyPart,
} from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';
import { DEFAULT_MAX_LEVEL, type Criteria } from '../models/criteria';
import type { MatchRequest } from '../models/generation';
import { trainsAnyBodyPart } from './exerciseTraits';

/** The body parts that restrict the matches. Empty for a full-body workout. */
export function getFocusBodyParts({ bodyParts }: Criteria): BodyPart[] {
  return bodyParts.includes('full-body') ? [] : bodyParts;
}

/** Negative if `exercise` is too difficult. */
export function countLevelsBelowMaximum(
  exercise: Exercise,
  { maxLevel = DEFAULT_MAX_LEVEL }: Criteria,
): number {
  return (
    DIFFICULTY_LEVELS.indexOf(maxLevel) -
    DIFFICULTY_LEVELS.indexOf(exercise.difficultyLevel)
  );
}

/** The conditions that hold in every phase, warm-up and cool-down included. */
export function isPermitted(
  exercise: Exercise,
  { criteria, excludedIds }: MatchRequest,
): boolean {
  return (
    exercise.deletedAt === null &&
    !excludedIds?.has(exercise.id) &&
    !(criteria.excludesJumping && exercise.isHighImpact) &&
    countLevelsBelowMaximum(exercise, criteria) >= 0
  );
}

function hasEquipment(exercise: Exercise, { equipment }: Criteria): boolean {
  return exercise.equipment.length === 0
    ? equipment.includes('bodyweight')
    : exercise.equipment.every(required => equipment.includes(required));
}

/** The exercises that may appear in the main phase. */
export function matchExercises(request: MatchRequest): Exercise[] {
  const { criteria } = request;
  const { style, equipment, exerciseTypes, discipline } = criteria;
  const bodyParts = getFocusBodyParts(criteria);
  return request.exercises.filter(
    exercise =>
      exercise.generatorStyles.includes(style) &&
      (bodyParts.length === 0 || trainsAnyBodyPart(exercise, bodyParts)) &&
      (equipment.length === 0 || hasEquipment(exercise, criteria)) &&
      (exerciseTypes.length === 0 || exerciseTypes.includes(exercise.type)) &&
      (!discipline || exercise.discipline === discipline) &&
      isPermitted(exercise, request),
  );
}
