import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';

export const PLANK_POSES: PosedExercise[] = [
  {
    slug: 'plank',
    basePose: 'prone',
    camera: { yawDeg: 80, pitchDeg: 0 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createMat({ startZCm: -90, endZCm: 88 })],
    keyPoses: [
      {
        pelvisCm: [0, 28.5, 5],
        pitchDeg: 81.5,
        arms: {
          upperDirection: [0, -1, 0],
          lowerDirection: [-0.25, 0, 1],
          thumbDirection: [0, 1, 0],
        },
      },
    ],
  },
  {
    slug: 'side-plank',
    basePose: 'sideLying',
    camera: { yawDeg: -12, pitchDeg: 14 },
    primaryMuscles: ['obliques'],
    props: [createMat({ startZCm: -34, endZCm: 42, halfWidthCm: 90 })],
    keyPoses: [
      {
        pelvisCm: [-14, 37.4, 0],
        rollDeg: 70.3,
        legs: { space: 'local', upperDirection: [-0.052, -1, 0] },
        rightArm: {
          upperDirection: [0, -1, 0],
          lowerDirection: [0, 0, 1],
          thumbDirection: [0, 1, 0],
        },
        leftArm: {
          upperDirection: [0.15, 1, 0],
          handShape: 'open',
          thumbDirection: [-1, 0, 0],
        },
      },
    ],
  },
];
