// Lying, kneeling and plank positions that several exercises share.
import {
  X_AXIS,
  createPitchedFrame,
  createRotation,
  rotateVector,
  transformPoint,
  type Triple,
} from '../../geometry/math';
import type { ArmPose, Pose } from '../../pose/types';
import { ANKLE_TO_BALL_CM } from '../../skeleton/leg';
import { createLeg } from './limbs';

const LEG_LENGTH_CM = 87;
const THIGH_LENGTH_CM = 44;
const BALL_HEIGHT_CM = 2.5;
const KNEE_CM: Triple = [0, 5.5, 0];
const PLANK_DORSIFLEXION_DEG = 10;

interface StraightBodyOptions {
  pitchDeg: number;
  /** The surface under the ball of the left foot. */
  footCm?: Triple;
  heelLiftDeg?: number;
}

/** A straight line from the ankles to the head, which pivots on the feet. */
export function createStraightBody({
  pitchDeg,
  footCm = [9, 0, -80],
  heelLiftDeg = pitchDeg - PLANK_DORSIFLEXION_DEG,
}: StraightBodyOptions): Pose {
  const [, footYCm, footZCm] = footCm;
  const ballCm: Triple = [0, footYCm + BALL_HEIGHT_CM, footZCm];
  const frame = createPitchedFrame(ballCm, pitchDeg);
  const footRotation = createRotation(X_AXIS, heelLiftDeg);
  return {
    pelvisCm: transformPoint(frame, [0, LEG_LENGTH_CM, 0])
      .sub(rotateVector(footRotation, ANKLE_TO_BALL_CM))
      .toArray(),
    pitchDeg,
    isBodyStraight: true,
    legs: {
      targetCm: footCm,
      toeOutDeg: 0,
      heelLiftDeg,
      poleDirection: [0, -1, 0.6],
      bendDeg: 0,
    },
  };
}

/** A straight line from the knees, which are at z = 0, to the head. */
export function createKneelingLean(pitchDeg: number, shinDeg = -90): Pose {
  const frame = createPitchedFrame(KNEE_CM, pitchDeg);
  return {
    pelvisCm: transformPoint(frame, [0, THIGH_LENGTH_CM, 0]).toArray(),
    pitchDeg,
    legs: createLeg(-pitchDeg, shinDeg, 72),
  };
}

export const PLANK_HAND: ArmPose = {
  targetCm: [21, 0, 41],
  handShape: 'flat',
  bendDeg: 3,
};

export const PLANK_FOREARM: ArmPose = {
  upperDirection: [0, -1, 0],
  lowerDirection: [-0.25, 0, 1],
  thumbDirection: [0, 1, 0],
};

export const HIGH_PLANK: Pose = {
  ...createStraightBody({ pitchDeg: 71 }),
  headPitchDeg: -8,
  arms: PLANK_HAND,
};

export const PUSH_UP_BOTTOM = createStraightBody({ pitchDeg: 87.5 });

export const ALL_FOURS: Pose = {
  pitchDeg: 79,
  arms: { targetCm: [20, 0, 45], handShape: 'flat' },
};

export const FACE_DOWN: Pose = {
  pelvisCm: [0, 11.5, 0],
  pitchDeg: 89,
  isBodyStraight: false,
  headPitchDeg: -8,
  legs: createLeg(-84, -89, 70),
};

export const PALMS_BESIDE_HIPS: ArmPose = {
  targetCm: [29, 0, 9],
  handShape: 'flat',
  poleDirection: [1, -0.3, 0],
};

export const BRIDGE: Pose = {
  pelvisCm: [0, 35, -5],
  pitchDeg: -120,
  headPitchDeg: 52,
};
