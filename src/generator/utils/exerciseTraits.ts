import {
  BODY_POSITIONS,
  type BodyPart,
} from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';
import {
  MOVEMENT_GROUP_BY_PATTERN,
  type MovementGroup,
  type MovementPattern,
} from '../../exercises/models/movementPattern';

const MOVEMENT_GROUP_BY_BODY_PART: Record<BodyPart, MovementGroup> = {
  chest: 'push',
  shoulders: 'push',
  triceps: 'push',
  back: 'pull',
  biceps: 'pull',
  forearms: 'pull',
  quads: 'squat',
  calves: 'squat',
  glutes: 'hinge',
  hips: 'hinge',
  hamstrings: 'hinge',
  core: 'core',
  neck: 'core',
  'full-body': 'conditioning',
};

const MAIN_LIFT_PATTERNS: readonly MovementPattern[] = [
  'horizontalPush',
  'verticalPush',
  'dip',
  'horizontalPull',
  'verticalPull',
  'squat',
  'lunge',
  'thruster',
  'hinge',
  'hipExtension',
  'olympicLift',
];

const EASIER_VARIANT_SLUGS = new Set<string | null>([
  'knee-push-up',
  'incline-push-up',
]);

/** Without a `movementPattern`, the type and the first body part decide. */
export function getMovementGroup(exercise: Exercise): MovementGroup {
  if (exercise.type === 'cardio' || exercise.type === 'plyometric') {
    return 'conditioning';
  }
  if (exercise.movementPattern !== null) {
    return MOVEMENT_GROUP_BY_PATTERN[exercise.movementPattern];
  }
  return exercise.type === 'strength'
    ? MOVEMENT_GROUP_BY_BODY_PART[exercise.bodyParts[0] ?? 'full-body']
    : 'flexibility';
}

export function trainsAnyBodyPart(
  exercise: Exercise,
  bodyParts: readonly BodyPart[],
): boolean {
  return exercise.bodyParts.some(bodyPart => bodyParts.includes(bodyPart));
}

export function isCountedInReps(exercise: Exercise): boolean {
  return exercise.targetMetrics.includes('reps');
}

export function isWeighted(exercise: Exercise): boolean {
  return exercise.targetMetrics.includes('weight');
}

/** A variant for people who cannot yet do the full movement. */
export function isEasierVariant(exercise: Exercise): boolean {
  return exercise.isAssisted || EASIER_VARIANT_SLUGS.has(exercise.slug);
}

export function isBodyweightOnly(exercise: Exercise): boolean {
  return exercise.equipment.every(equipment => equipment === 'bodyweight');
}

/** A limb exercise that supports the main lifts: a curl or a calf raise. */
export function isAccessory(exercise: Exercise): boolean {
  const { movementPattern, isCompound } = exercise;
  const isMainLift =
    isCountedInReps(exercise) &&
    (movementPattern
      ? MAIN_LIFT_PATTERNS.includes(movementPattern)
      : isCompound);
  const group = getMovementGroup(exercise);
  return !isMainLift && group !== 'core' && group !== 'conditioning';
}

/** A stretch that takes no strength or balance to hold. */
export function isPassiveStretch(exercise: Exercise): boolean {
  const { type, discipline, bodyPosition, movementPattern } = exercise;
  const isStandingPose =
    discipline === 'yoga' &&
    bodyPosition === 'standing' &&
    movementPattern !== 'forwardFold';
  const loadsShoulders =
    discipline === 'yoga' && exercise.bodyParts.includes('shoulders');
  return (
    type === 'stretch' &&
    !isStandingPose &&
    !loadsShoulders &&
    movementPattern !== 'backbend'
  );
}

/** Ascends from standing to lying. */
export function getPositionIndex(exercise: Exercise): number {
  return BODY_POSITIONS.indexOf(exercise.bodyPosition);
}
