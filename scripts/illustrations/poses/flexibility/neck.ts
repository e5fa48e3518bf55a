import type { PosedExercise } from '../../pose/types';

export const NECK_POSES: PosedExercise[] = [
  {
    slug: 'neck-side-stretch',
    basePose: 'standing',
    camera: { yawDeg: 172, pitchDeg: 2, cropBelowCm: 66 },
    primaryMuscles: ['neck', 'traps'],
    keyPoses: [
      {},
      {
        headRollDeg: 36,
        rightArm: {
          targetCm: [17, 173, 3],
          handShape: 'open',
          poleDirection: [1, 0.3, 0.2],
          thumbDirection: [0, 0, -1],
          fingerDirection: [-1, -0.12, 0],
        },
      },
    ],
  },
];
