// Arm and leg positions that several topic files share.
import type { ArmPose, LegPose } from '../../pose/types';

export const RELAXED_ARM: ArmPose = {
  upperDirection: [0.16, -1, 0],
  lowerDirection: [0.08, -1, 0.12],
  handShape: 'open',
};

export const OVERHEAD_ARM: ArmPose = {
  space: 'local',
  upperDirection: [0.04, 1, 0.08],
  poleDirection: [0, 0, 1],
  handShape: 'open',
};

export const VERTICAL_ARM: ArmPose = {
  upperDirection: [0, 1, 0],
  poleDirection: [0, 0, -1],
  handShape: 'open',
};

export const PRAYER_ARM: ArmPose = {
  space: 'local',
  targetCm: [3, -17, 21],
  poleDirection: [1, -0.8, 0],
  handShape: 'open',
  fingerDirection: [-0.12, 1, 0.2],
  thumbDirection: [0, 0, -1],
};

export const HAND_ON_HIP: ArmPose = {
  space: 'local',
  targetCm: [18.5, -31, -1],
  poleDirection: [1, 0, -0.6],
  handShape: 'open',
  fingerDirection: [-0.45, -0.35, 0.8],
  thumbDirection: [-0.6, 0, -1],
};

export const PARALLEL_LEG: LegPose = {
  targetCm: [8, 0, 12],
  toeOutDeg: 0,
  bendDeg: 2,
};

/** The supporting leg of a one-legged stance, under the midline. */
export const BALANCING_LEG: LegPose = { ...PARALLEL_LEG, targetCm: [3, 0, 12] };

/** Straight along the floor, for sitting or lying supine. */
export const EXTENDED_LEG: LegPose = {
  upperDirection: [0.02, -0.07, 1],
  lowerDirection: [0.02, -0.05, 1],
  poleDirection: [0, 1, 0],
  plantarFlexionDeg: 15,
};

/** Shin and instep on the floor. Combine it with an upperDirection. */
export const KNEELING_SHIN: LegPose = {
  lowerDirection: [0, 0, -1],
  poleDirection: [0, -1, 0],
  plantarFlexionDeg: 72,
};

/** Combine it with a targetCm 3 cm before a wall in front of the figure. */
export const PALM_ON_WALL: ArmPose = {
  poleDirection: [0.4, -1, 0],
  handShape: 'open',
  fingerDirection: [0, 1, 0.08],
  thumbDirection: [-1, 0, 0],
};
