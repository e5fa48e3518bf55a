import type { BasePoseName, Pose } from './types';

export const BASE_POSES: Readonly<Record<BasePoseName, Pose>> = {
  standing: {
    pelvisCm: [0, 94, 0],
    legs: { targetCm: [13, 0, 12], toeOutDeg: 10, bendDeg: 4 },
    arms: { upperDirection: [0.18, -1, 0], lowerDirection: [0.1, -1, 0.12] },
  },
  prone: {
    pelvisCm: [0, 45, 0],
    pitchDeg: 72,
    isBodyStraight: true,
    legs: {
      targetCm: [9, 0, -80],
      heelLiftDeg: 72,
      poleDirection: [0, -1, 0],
      bendDeg: 0,
    },
  },
  supine: {
    pelvisCm: [0, 11, 0],
    pitchDeg: -90,
    legs: { targetCm: [13, 0, 60], poleDirection: [0.1, 1, 0.3] },
  },
  seated: {
    pelvisCm: [0, 55, 0],
    legs: { targetCm: [17, 0, 56], toeOutDeg: 8, poleDirection: [0.2, 1, 1] },
  },
  hanging: {
    pelvisCm: [0, 115, 0],
    legs: {
      upperDirection: [0, -1, 0.12],
      lowerDirection: [-0.06, -0.7, -1],
      plantarFlexionDeg: 35,
    },
  },
  kneeling: {
    pelvisCm: [0, 49.5, 0],
    legs: {
      upperDirection: [0, -1, 0],
      lowerDirection: [0, 0, -1],
      plantarFlexionDeg: 72,
    },
  },
  // Separate from standing, because the static balance check does not apply.
  running: { pelvisCm: [0, 93, 0], pitchDeg: 9, headPitchDeg: -6 },
  sideLying: {
    pelvisCm: [0, 17, 0],
    rollDeg: 90,
    legs: {
      space: 'local',
      upperDirection: [-0.04, -1, 0],
      plantarFlexionDeg: 0,
    },
  },
};
