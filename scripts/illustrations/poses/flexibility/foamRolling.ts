import type { PosedExercise } from '../../pose/types';
import { createFoamRoller } from '../../props/foamRoller';
import { createMat } from '../../props/surroundings';

export const FOAM_ROLLING_POSES: PosedExercise[] = [
  {
    slug: 'quad-foam-roll',
    basePose: 'prone',
    camera: { yawDeg: 80, pitchDeg: 3 },
    primaryMuscles: ['quads'],
    props: [
      createMat({ startZCm: -112, endZCm: 88 }),
      createFoamRoller({ centerCm: [0, 7.5, -22] }),
    ],
    sharedPose: { isBodyStraight: false, headPitchDeg: -10 },
    keyPoses: [
      {
        pelvisCm: [0, 24.5, -10],
        pitchDeg: 80,
        legs: { upperDirection: [0, -0.04, -1], plantarFlexionDeg: 35 },
        arms: {
          upperDirection: [0, -1, 0.38],
          lowerDirection: [-0.25, 0, 1],
          thumbDirection: [0, 1, 0],
        },
      },
      {
        pelvisCm: [0, 25, 11],
        pitchDeg: 81,
        legs: { upperDirection: [0, -0.09, -1], plantarFlexionDeg: 45 },
        arms: {
          upperDirection: [0, -1, -0.38],
          lowerDirection: [-0.25, 0, 1],
          thumbDirection: [0, 1, 0],
        },
      },
    ],
  },
];
