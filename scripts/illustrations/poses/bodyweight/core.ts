import type { PosedExercise } from '../../pose/types';
import { createMedicineBall } from '../../props/balls';
import { createMat } from '../../props/surroundings';

export const CORE_POSES: PosedExercise[] = [
  {
    slug: 'bird-dog',
    basePose: 'kneeling',
    camera: { yawDeg: 98, pitchDeg: 8 },
    primaryMuscles: ['glutes', 'lowerBack'],
    props: [createMat({ startZCm: -75, endZCm: 80 })],
    sharedPose: {
      pitchDeg: 79,
      arms: { targetCm: [20, 0, 45], handShape: 'flat' },
    },
    keyPoses: [
      {},
      {
        rightLeg: { upperDirection: [0, 0.03, -1], plantarFlexionDeg: 20 },
        leftArm: {
          upperDirection: [0, 0.08, 1],
          handShape: 'open',
          poleDirection: [1, -0.3, 0],
          thumbDirection: [0, 1, 0],
        },
      },
    ],
  },
  {
    slug: 'crunch',
    basePose: 'supine',
    camera: { yawDeg: 80, pitchDeg: 26 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createMat({ startZCm: -88, endZCm: 78 })],
    sharedPose: {
      pelvisCm: [0, 12, 0],
      arms: {
        space: 'local',
        targetCm: [10, 20, 0],
        poleDirection: [1, 0.2, 0.35],
      },
    },
    keyPoses: [{}, { spineFlexionDeg: 42, headPitchDeg: 10 }],
  },
  {
    slug: 'russian-twist',
    basePose: 'seated',
    camera: { yawDeg: 56, pitchDeg: 16 },
    primaryMuscles: ['obliques', 'abs'],
    props: [
      createMedicineBall(),
      createMat({ startZCm: -35, endZCm: 70, halfWidthCm: 28 }),
    ],
    sharedPose: {
      pelvisCm: [0, 11.5, 0],
      pitchDeg: -44,
      spineFlexionDeg: 10,
      headPitchDeg: 15,
      legs: {
        upperDirection: [0, 0.62, 0.8],
        lowerDirection: [0, -0.35, 1],
        plantarFlexionDeg: 20,
      },
      arms: {
        space: 'local',
        targetCm: [12.5, -20, 38],
        poleDirection: [0.8, -1, -0.2],
      },
    },
    keyPoses: [{ spineTwistDeg: -62 }, { spineTwistDeg: 62 }],
    thumbnailPoseIndex: 0,
  },
];
