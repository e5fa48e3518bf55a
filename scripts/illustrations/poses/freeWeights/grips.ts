// Arm positions that several free-weight exercises share.
import type { ArmPose } from '../../pose/types';

export const OVERHAND: ArmPose = { thumbDirection: [-1, 0, 0] };
export const UNDERHAND: ArmPose = { thumbDirection: [1, 0, 0] };

export const AT_SIDES: ArmPose = {
  upperDirection: [0.2, -1, 0],
  lowerDirection: [0.14, -1, 0.06],
  thumbDirection: [0, 0, 1],
};

export const AT_THIGHS: ArmPose = {
  ...OVERHAND,
  upperDirection: [0.12, -1, 0.21],
  poleDirection: [1, 0, -0.6],
};

export const DUMBBELLS_AT_THIGHS: ArmPose = {
  ...AT_THIGHS,
  upperDirection: [0.06, -1, 0.22],
  lowerDirection: [0, -1, 0.38],
};

export const HANGING_NEUTRAL: ArmPose = {
  upperDirection: [0.06, -1, 0],
  thumbDirection: [0, 0, 1],
};

export const HAND_ON_HIP: ArmPose = {
  space: 'local',
  targetCm: [18, -37, 2],
  poleDirection: [1, 0, -0.4],
  thumbDirection: [0, 0, 1],
};

/** The free arm of a one-handed lift, held out for balance. */
export const BALANCING_ARM: ArmPose = {
  upperDirection: [0.6, -1, -0.15],
  lowerDirection: [0.6, -1, 0.1],
};

export const BACK_RACK: ArmPose = {
  ...OVERHAND,
  space: 'local',
  targetCm: [39, 5, -10],
  poleDirection: [0.2, -1, -0.15],
};

export const FRONT_RACK: ArmPose = {
  ...OVERHAND,
  space: 'local',
  upperDirection: [0.1, -0.25, 1],
  lowerDirection: [0.36, 0.72, -0.55],
  knuckleDirection: [0, -0.35, -1],
};

/** The bar on the collarbones, with the elbows under it. */
export const PRESS_RACK: ArmPose = {
  ...OVERHAND,
  space: 'local',
  targetCm: [29, 4, 14],
  poleDirection: [0.3, -1, 0.5],
};

export const BARBELL_OVERHEAD: ArmPose = {
  ...OVERHAND,
  upperDirection: [0.2, 1, 0.02],
  poleDirection: [1, 0, 0.4],
};

export const SNATCH_OVERHEAD: ArmPose = {
  ...OVERHAND,
  upperDirection: [0.56, 1, 0.02],
  poleDirection: [1, -0.5, 0],
};

export const VERTICAL_ARM: ArmPose = {
  ...OVERHAND,
  upperDirection: [0.03, 1, 0],
  poleDirection: [1, 0, 0.4],
};

export const KETTLEBELL_RACK: ArmPose = {
  upperDirection: [0.08, -1, 0.4],
  lowerDirection: [-0.25, 1, 0.3],
  thumbDirection: [-0.4, 0, -1],
};
