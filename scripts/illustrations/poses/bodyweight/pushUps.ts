import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';

export const PUSH_UP_POSES: PosedExercise[] = [
  {
    slug: 'push-up',
    basePose: 'prone',
    camera: { yawDeg: 62, pitchDeg: 8 },
    primaryMuscles: ['chest', 'triceps'],
    props: [createMat({ startZCm: -90, endZCm: 80, halfWidthCm: 42 })],
    sharedPose: {
      arms: {
        targetCm: [31, 0, 31],
        handShape: 'flat',
        poleDirection: [0.5, 0.25, -1],
      },
      headPitchDeg: -10,
    },
    keyPoses: [
      {
        pelvisCm: [0, 44, 0],
        pitchDeg: 72,
        legs: { heelLiftDeg: 58 },
        arms: { bendDeg: 3 },
      },
      { pelvisCm: [0, 20.5, 11], pitchDeg: 87, legs: { heelLiftDeg: 88 } },
    ],
    thumbnailPoseIndex: 0,
  },
];
