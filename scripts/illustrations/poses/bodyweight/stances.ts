// Upright positions that several bodyweight exercises share.
import type { LegPose, Pose } from '../../pose/types';
import { REAR_FOOT, createOpenArm } from './limbs';

const SQUAT_FEET: LegPose = { targetCm: [21, 0, 12], toeOutDeg: 15 };

export const SQUAT_STANCE: Pose = { legs: { ...SQUAT_FEET, bendDeg: 4 } };

export const QUARTER_SQUAT: Pose = {
  pelvisCm: [0, 77, -16],
  pitchDeg: 28,
  headPitchDeg: -18,
  legs: { targetCm: [27, 0, 12], toeOutDeg: 14 },
};

export const PARALLEL_SQUAT: Pose = {
  pelvisCm: [0, 49, -22],
  pitchDeg: 40,
  spineFlexionDeg: -8,
  headPitchDeg: -20,
  legs: SQUAT_FEET,
};

/** The dip before a jump, with the arms swung back. */
export const COUNTERMOVEMENT: Pose = {
  pelvisCm: [0, 72, -20],
  pitchDeg: 50,
  headPitchDeg: -30,
  legs: { targetCm: [14, 0, 12] },
  arms: createOpenArm(-75, -68),
};

/** The right foot is at z = 55 and the left foot at z = -46. */
export const LUNGE: Pose = {
  pelvisCm: [0, 53, 0],
  pitchDeg: 4,
  rightLeg: { targetCm: [12, 0, 55], toeOutDeg: 0 },
  leftLeg: { ...REAR_FOOT, targetCm: [12, 0, -46] },
};

export const ON_TIPTOES: Pose = {
  pelvisCm: [0, 102, 8],
  legs: { heelLiftDeg: 48 },
};

export const ARMS_FOLDED: Pose = {
  arms: {
    poleDirection: [0.4, -1, 0.6],
    handShape: 'open',
    fingerDirection: [-1, 0.65, -0.6],
    thumbDirection: [1, 1, 0],
  },
  leftArm: { space: 'local', targetCm: [-4, -8, 14] },
  rightArm: { space: 'local', targetCm: [-4, -7, 18] },
};
