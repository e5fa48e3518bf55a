import type { PosedExercise } from '../../pose/types';
import { createSeat } from '../../props/benches';
import { createCableStack } from '../../props/machines/cableStack';

export const CABLE_PULL_POSES: PosedExercise[] = [
  {
    slug: 'lat-pulldown',
    basePose: 'seated',
    camera: { yawDeg: 146 },
    primaryMuscles: ['lats'],
    props: [
      createSeat({ rollerCenterCm: [0, 67, 30] }),
      createCableStack({
        zCm: 100,
        heightCm: 186,
        pulleyCm: [0, 184, 10],
        barHalfWidthCm: 58,
      }),
    ],
    sharedPose: { arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      {
        pitchDeg: -4,
        arms: { targetCm: [38, 163, 10], poleDirection: [1, -0.3, 0.3] },
      },
      {
        pitchDeg: -12,
        spineFlexionDeg: -6,
        arms: { targetCm: [38, 106, 7], poleDirection: [0.6, -1, -0.2] },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'triceps-pushdown',
    basePose: 'standing',
    camera: { yawDeg: 122, cropBelowCm: 48 },
    primaryMuscles: ['triceps'],
    props: [
      createCableStack({ zCm: 72, heightCm: 192, pulleyCm: [0, 189, 38] }),
    ],
    sharedPose: {
      pelvisCm: [0, 92, -5],
      pitchDeg: 12,
      legs: { bendDeg: 18 },
      arms: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.08, -1, 0],
          lowerDirection: [-0.1, 0.35, 1],
        },
      },
      {
        arms: {
          upperDirection: [0.08, -1, 0.1],
          lowerDirection: [-0.1, -1, 0.25],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
];
