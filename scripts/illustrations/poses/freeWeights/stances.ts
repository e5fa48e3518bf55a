// Trunk and leg positions that several free-weight exercises share.
import type { LegPose, Pose } from '../../pose/types';

// A foot position clears the base pose's bendDeg, so the knees are free to bend.
export const HIP_WIDTH_FEET: LegPose = { targetCm: [13, 0, 12], toeOutDeg: 8 };
export const SQUAT_FEET: LegPose = { targetCm: [22, 0, 11], toeOutDeg: 16 };
export const WIDE_FEET: LegPose = { targetCm: [28, 0, 12], toeOutDeg: 18 };
export const SUMO_FEET: LegPose = {
  targetCm: [44, 0, 10],
  toeOutDeg: 38,
  poleDirection: [1, 0.2, 0.8],
};

export const SQUAT_STANCE: Pose = {
  pelvisCm: [0, 93, 1],
  legs: { ...SQUAT_FEET, bendDeg: 4 },
};

export const WIDE_STANCE: Pose = {
  pelvisCm: [0, 93, 1],
  legs: { ...WIDE_FEET, bendDeg: 4 },
};

export const SUMO_STANCE: Pose = {
  pelvisCm: [0, 90, 0],
  legs: { ...SUMO_FEET, bendDeg: 4 },
};

export const QUARTER_SQUAT: Pose = {
  pelvisCm: [0, 74, -14],
  pitchDeg: 20,
  spineFlexionDeg: -8,
  headPitchDeg: -10,
  legs: SQUAT_FEET,
};

/** Below parallel, with the upright trunk of a front-loaded squat. */
export const DEEP_SQUAT: Pose = {
  pelvisCm: [0, 41, -17],
  pitchDeg: 28,
  spineFlexionDeg: -12,
  headPitchDeg: -14,
  legs: SQUAT_FEET,
};

/** Hips, knees and ankles extended, as at the end of a pull or a throw. */
export const TRIPLE_EXTENSION: Pose = {
  pelvisCm: [0, 100, 5],
  pitchDeg: -5,
  legs: { heelLiftDeg: 34, bendDeg: 4 },
};

/** Soft knees, vertical shins and a flat back. */
export const HIP_HINGE: Pose = {
  pelvisCm: [0, 89, -22],
  pitchDeg: 78,
  spineFlexionDeg: -6,
  headPitchDeg: -10,
  legs: { bendDeg: 24 },
};

export const BENT_OVER: Pose = {
  pelvisCm: [0, 86, -21],
  pitchDeg: 65,
  spineFlexionDeg: -6,
  headPitchDeg: -10,
  legs: { bendDeg: 38 },
};

export const BACKSWING: Pose = {
  pelvisCm: [0, 82, -24],
  pitchDeg: 68,
  headPitchDeg: -22,
  legs: { ...WIDE_FEET, bendDeg: 45 },
};

/** The rear leg of a split stance, on the ball of the foot. */
export const REAR_LEG: LegPose = {
  toeOutDeg: 0,
  heelLiftDeg: 55,
  poleDirection: [0, -1, 0.8],
};
