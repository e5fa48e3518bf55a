// Whole-body poses that are both holds and steps of a sequence. All of them
// have the hands at z = 22, so a sequence keeps its hands in one position.
import type { Pose } from '../../pose/types';
import { PARALLEL_LEG } from './limbPoses';

export const FORWARD_FOLD: Pose = {
  pelvisCm: [0, 94, -6],
  pitchDeg: 120,
  spineFlexionDeg: 50,
  headPitchDeg: 8,
  legs: PARALLEL_LEG,
  arms: {
    targetCm: [22, 0, 22],
    handShape: 'flat',
    poleDirection: [0.4, 0, -1],
  },
};

export const UPWARD_DOG: Pose = {
  pelvisCm: [0, 23, 0],
  pitchDeg: 66,
  spineFlexionDeg: -68,
  headPitchDeg: -16,
  legs: {
    upperDirection: [0, -0.2, -1],
    poleDirection: [0, -1, 0],
    plantarFlexionDeg: 76,
  },
  arms: { targetCm: [22, 0, 22], handShape: 'flat', bendDeg: 2 },
};

export const DOWNWARD_DOG: Pose = {
  pelvisCm: [0, 78, -54],
  pitchDeg: 136,
  headPitchDeg: 22,
  legs: { targetCm: [11, 0, -95], toeOutDeg: 0, heelLiftDeg: 6, bendDeg: 0 },
  arms: {
    targetCm: [22, 0, 22],
    handShape: 'flat',
    bendDeg: 0,
    poleDirection: [0.5, -0.5, -0.5],
  },
};
