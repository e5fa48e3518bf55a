import type { PosedExercise } from '../../pose/types';
import { createBarbell } from '../../props/barbell';
import { createTwoHandKettlebell } from '../../props/kettlebells';

export const HINGE_POSES: PosedExercise[] = [
  {
    slug: 'deadlift',
    basePose: 'standing',
    camera: { yawDeg: 58, pitchDeg: 5 },
    primaryMuscles: ['glutes', 'hamstrings', 'lowerBack', 'quads'],
    props: [createBarbell({ plateRadiusCm: 22.5 })],
    sharedPose: { legs: { targetCm: [13, 0, 12], toeOutDeg: 8 } },
    keyPoses: [
      {
        pelvisCm: [0, 66, -29],
        pitchDeg: 74,
        spineFlexionDeg: -11,
        headPitchDeg: -12,
        arms: { targetCm: [26, 22.5, 10], bendDeg: 0 },
      },
      {
        pelvisCm: [0, 94, 1],
        pitchDeg: -1,
        legs: { bendDeg: 3 },
        arms: { targetCm: [26, 78, 13], bendDeg: 0 },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'kettlebell-swing',
    basePose: 'standing',
    camera: { yawDeg: 114, pitchDeg: 21 },
    primaryMuscles: ['glutes', 'hamstrings'],
    props: [createTwoHandKettlebell()],
    sharedPose: {
      legs: { targetCm: [27, 0, 12], toeOutDeg: 18 },
      arms: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      {
        pelvisCm: [0, 80, -24],
        pitchDeg: 68,
        headPitchDeg: -22,
        legs: { bendDeg: 45 },
        arms: { upperDirection: [-0.24, -0.78, -0.58] },
      },
      {
        legs: { bendDeg: 3 },
        pitchDeg: -2,
        arms: {
          upperDirection: [-0.24, -0.04, 1],
          poleDirection: [0.3, -1, 0],
        },
      },
    ],
  },
];
