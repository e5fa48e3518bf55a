import { mirrorTriple } from '../../geometry/math';
import type { KeyPose } from '../../pose/types';

const LATERAL_ANGLE_KEYS = [
  'yawDeg',
  'rollDeg',
  'spineSideBendDeg',
  'spineTwistDeg',
  'headYawDeg',
  'headRollDeg',
] as const;

/** Mirrors the body in x = 0. Props and highlights are not mirrored. */
export function swapSides(pose: KeyPose): KeyPose {
  const swapped: KeyPose = {
    ...pose,
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
  if (pose.pelvisCm) {
    swapped.pelvisCm = mirrorTriple(pose.pelvisCm, -1);
  }
  for (const key of LATERAL_ANGLE_KEYS) {
    const angleDeg = pose[key];
    if (angleDeg !== undefined) {
      swapped[key] = -angleDeg;
    }
  }
  return swapped;
}

/** The key poses of a movement that alternates between the two sides. */
export function alternateSides(pose: KeyPose): KeyPose[] {
  return [pose, swapSides(pose)];
}
