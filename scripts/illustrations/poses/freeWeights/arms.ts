import type { PosedExercise } from '../../pose/types';
import { createDumbbells } from '../../props/dumbbells';

export const ARM_POSES: PosedExercise[] = [
  {
    slug: 'dumbbell-biceps-curl',
    basePose: 'standing',
    camera: { yawDeg: 32, pitchDeg: 2, cropBelowCm: 48 },
    primaryMuscles: ['biceps'],
    props: [createDumbbells()],
    keyPoses: [
      {
        arms: {
          upperDirection: [0.16, -1, 0.05],
          lowerDirection: [0.25, -1, 0.25],
          thumbDirection: [1, 0, 0],
        },
      },
      {
        rightArm: {
          upperDirection: [0.16, -1, 0.05],
          lowerDirection: [0.25, -1, 0.25],
          thumbDirection: [1, 0, 0],
        },
        leftArm: {
          upperDirection: [0.16, -1, 0.12],
          lowerDirection: [0.25, 0.75, 0.7],
          thumbDirection: [1, 0, -0.3],
        },
      },
    ],
  },
];
