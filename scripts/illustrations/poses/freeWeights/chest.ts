import type { PosedExercise } from '../../pose/types';
import { createBarbell } from '../../props/barbell';
import { createBench, createInclineBench } from '../../props/benches';
import { createDumbbells } from '../../props/dumbbells';

export const CHEST_POSES: PosedExercise[] = [
  {
    slug: 'barbell-bench-press',
    basePose: 'supine',
    camera: { yawDeg: 126, pitchDeg: 27 },
    primaryMuscles: ['chest'],
    props: [
      createBarbell({ plateRadiusCm: 18 }),
      createBench({ startZCm: -88, endZCm: 18 }),
    ],
    sharedPose: {
      pelvisCm: [0, 54.5, 0],
      headPitchDeg: -8,
      legs: {
        targetCm: [27, 0, 48],
        toeOutDeg: 12,
        poleDirection: [0.25, 1, 0.6],
      },
    },
    keyPoses: [
      {
        arms: {
          targetCm: [35, 114, -42],
          poleDirection: [1, -0.3, 0.5],
          bendDeg: 5,
        },
      },
      { arms: { targetCm: [35, 70, -33], poleDirection: [0.8, -1, 0.5] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'incline-dumbbell-bench-press',
    basePose: 'seated',
    camera: { yawDeg: 108, pitchDeg: 24 },
    primaryMuscles: ['chest', 'shoulders'],
    props: [createInclineBench({ backrestPitchDeg: -52 }), createDumbbells()],
    sharedPose: {
      pelvisCm: [0, 56, 0],
      pitchDeg: -52,
      legs: { targetCm: [26, 0, 54], toeOutDeg: 14 },
      arms: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      { arms: { targetCm: [43, 103, -26], poleDirection: [0.7, -1, 0.2] } },
      { arms: { targetCm: [20, 146, -36], poleDirection: [1, -0.2, 0.3] } },
    ],
  },
];
