// Limb positions that several bodyweight exercises share.
// Sagittal angles: 0 points down, 90 forward (+z), 180 up and -90 backward.
import {
  X_AXIS,
  createRotation,
  rotateVector,
  toVector,
  type Triple,
} from '../../geometry/math';
import type { ArmPose, LegPose } from '../../pose/types';

const HEEL_RADIUS_CM = 3;
const HEEL_CENTER_TO_BALL_CM: Triple = [0, -3.3, 14.8];
// Keeps a swinging arm clear of the ribs.
const ARM_ABDUCTION_RATIO = 0.14;

function getSagittalDirection(angleDeg: number, x = 0): Triple {
  return rotateVector(createRotation(X_AXIS, -angleDeg), [x, -1, 0]).toArray();
}

export function createArm(upperDeg: number, lowerDeg = upperDeg): ArmPose {
  return {
    upperDirection: getSagittalDirection(upperDeg, ARM_ABDUCTION_RATIO),
    lowerDirection: getSagittalDirection(lowerDeg),
    poleDirection: getSagittalDirection(upperDeg - 90),
  };
}

export function createOpenArm(upperDeg: number, lowerDeg = upperDeg): ArmPose {
  return { ...createArm(upperDeg, lowerDeg), handShape: 'open' };
}

export function createLeg(
  thighDeg: number,
  shinDeg = thighDeg,
  plantarFlexionDeg = 30,
): LegPose {
  return {
    upperDirection: getSagittalDirection(thighDeg),
    lowerDirection: getSagittalDirection(shinDeg),
    poleDirection: getSagittalDirection(thighDeg + 90),
    plantarFlexionDeg,
  };
}

/** A foot that rests on its heel; heelCm is the surface under the heel. */
export function createHeelContact(heelCm: Triple, toeLiftDeg: number): LegPose {
  const rotation = createRotation(X_AXIS, -toeLiftDeg);
  const ball = rotateVector(rotation, HEEL_CENTER_TO_BALL_CM)
    .add(toVector(heelCm))
    .add(toVector([0, HEEL_RADIUS_CM, 0]));
  return {
    targetCm: ball.toArray(),
    surfacePitchDeg: -toeLiftDeg,
    toeOutDeg: 0,
  };
}

export const HANDS_ON_HIPS: ArmPose = {
  space: 'local',
  targetCm: [17, -37, 3],
  poleDirection: [1, 0, -0.6],
};

export const HANDS_BEHIND_HEAD: ArmPose = {
  space: 'local',
  targetCm: [11, 19, -4],
  poleDirection: [1, 0.2, 0.45],
  handShape: 'open',
  fingerDirection: [-1, 0.3, -0.3],
  thumbDirection: [0, -1, 0],
};

export const HANDS_AT_TEMPLES: ArmPose = {
  space: 'local',
  targetCm: [12, 22, 6],
  poleDirection: [1, -0.1, 0.6],
};

export const HANDS_CLASPED: ArmPose = {
  space: 'local',
  targetCm: [3.5, -4, 32],
  poleDirection: [0.5, -1, 0],
};

export const FISTS_AT_CHEEKS: ArmPose = {
  space: 'local',
  targetCm: [11, 11, 22],
  poleDirection: [0.15, -1, 0],
};

/** Hands against a wall in front; targetCm is the wrist. */
export const PALMS_FORWARD: ArmPose = {
  poleDirection: [0.5, -1, -0.3],
  handShape: 'open',
  fingerDirection: [0, 1, 0.08],
  thumbDirection: [-1, 0, 0],
};

export const ARMS_OVERHEAD: ArmPose = {
  space: 'local',
  upperDirection: [0.28, 1, 0.05],
  lowerDirection: [0.18, 1, 0.05],
  poleDirection: [0.3, 0, 1],
  handShape: 'open',
};

/** The rear leg of a split stance, on the ball of the foot. */
export const REAR_FOOT: LegPose = {
  toeOutDeg: 0,
  heelLiftDeg: 66,
  poleDirection: [0, -1, 0.6],
};

export const JUMPING_LEGS = createLeg(3, -5, 48);
