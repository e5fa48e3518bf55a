import { BASE_POSES } from './basePoses';
import type {
  PosedExercise,
  LimbPose,
  Pose,
  ResolvedPose,
  TrunkPose,
} from './types';

const NEUTRAL_TRUNK: Required<TrunkPose> = {
  pelvisCm: [0, 0, 0],
  yawDeg: 0,
  pitchDeg: 0,
  rollDeg: 0,
  spineFlexionDeg: 0,
  spineSideBendDeg: 0,
  spineTwistDeg: 0,
  headYawDeg: 0,
  headPitchDeg: 0,
  headRollDeg: 0,
  neckPitchDeg: 0,
  shoulderElevationCm: 0,
  shoulderProtractionCm: 0,
  isBodyStraight: false,
};

const POSITION_KEYS = [
  'targetCm',
  'bendDeg',
  'upperDirection',
  'lowerDirection',
  'space',
] as const;

/** Merges the base pose, exercise.sharedPose and keyPose, in that order. */
export function resolvePose(
  exercise: PosedExercise,
  keyPose: Pose,
): ResolvedPose {
  const base = BASE_POSES[exercise.basePose];
  const shared = exercise.sharedPose ?? {};
  const layers = [base, shared, keyPose];
  return {
    ...NEUTRAL_TRUNK,
    ...base,
    ...shared,
    ...keyPose,
    leftArm: mergeLimbs(layers.flatMap(pose => [pose.arms, pose.leftArm])),
    rightArm: mergeLimbs(layers.flatMap(pose => [pose.arms, pose.rightArm])),
    leftLeg: mergeLimbs(layers.flatMap(pose => [pose.legs, pose.leftLeg])),
    rightLeg: mergeLimbs(layers.flatMap(pose => [pose.legs, pose.rightLeg])),
  };
}

function mergeLimbs<T extends LimbPose>(layers: (T | undefined)[]): Partial<T> {
  const merged: Partial<T> = {};
  for (const layer of layers) {
    // Targets and directions are exclusive, so a new position clears both.
    if (layer?.targetCm || layer?.upperDirection) {
      for (const key of POSITION_KEYS) {
        delete merged[key];
      }
    }
    Object.assign(merged, layer);
  }
  return merged;
}
