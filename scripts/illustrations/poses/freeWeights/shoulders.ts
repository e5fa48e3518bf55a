import type { PosedExercise } from '../../pose/types';
import { createBarbell } from '../../props/barbell';
import { createDumbbells } from '../../props/dumbbells';

export const SHOULDER_POSES: PosedExercise[] = [
  {
    slug: 'barbell-overhead-press',
    basePose: 'standing',
    camera: { yawDeg: 32, cropBelowCm: 72 },
    primaryMuscles: ['shoulders', 'triceps'],
    props: [createBarbell({ plateRadiusCm: 17 })],
    sharedPose: { arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      {
        pitchDeg: -3,
        arms: { targetCm: [28, 145, 14], poleDirection: [0.3, -1, 0.5] },
      },
      {
        arms: {
          targetCm: [28, 206, -1],
          poleDirection: [1, 0, 0.4],
          bendDeg: 4,
        },
      },
    ],
  },
  {
    slug: 'dumbbell-lateral-raise',
    basePose: 'standing',
    camera: { yawDeg: 20, pitchDeg: 8 },
    primaryMuscles: ['shoulders'],
    props: [createDumbbells()],
    keyPoses: [
      {
        arms: {
          upperDirection: [0.22, -1, 0],
          lowerDirection: [0.14, -1, 0.15],
          thumbDirection: [0, 0, 1],
        },
      },
      {
        arms: {
          upperDirection: [1, -0.03, 0.15],
          lowerDirection: [1, -0.08, 0.42],
          thumbDirection: [0, 0.1, 1],
        },
      },
    ],
  },
];
