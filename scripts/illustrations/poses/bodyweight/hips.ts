import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';

export const HIP_POSES: PosedExercise[] = [
  {
    slug: 'clamshell',
    basePose: 'sideLying',
    camera: { yawDeg: 212, pitchDeg: 18 },
    primaryMuscles: ['glutes'],
    props: [createMat({ startZCm: -24, endZCm: 48, halfWidthCm: 92 })],
    sharedPose: {
      pelvisCm: [6, 17, 0],
      spineSideBendDeg: -22,
      headRollDeg: -8,
      rightArm: {
        upperDirection: [1, -0.2, 0.1],
        lowerDirection: [-0.35, 1, 0],
        handShape: 'open',
        thumbDirection: [0, 0, -1],
      },
      leftArm: {
        targetCm: [-26, 0, 28],
        handShape: 'flat',
        poleDirection: [1, 0.5, 0.3],
        fingerDirection: [-1, 0, 0.6],
      },
      rightLeg: {
        space: 'local',
        upperDirection: [0.05, -0.7, 0.7],
        lowerDirection: [0.02, -0.7, -0.7],
      },
    },
    keyPoses: [
      {
        leftLeg: {
          space: 'local',
          upperDirection: [-0.18, -0.7, 0.7],
          lowerDirection: [-0.08, -0.7, -0.7],
        },
      },
      {
        leftLeg: {
          space: 'local',
          upperDirection: [0.42, -0.8, 0.43],
          lowerDirection: [-0.69, -0.58, -0.44],
          plantarFlexionDeg: 15,
        },
      },
    ],
  },
  {
    slug: 'glute-bridge',
    basePose: 'supine',
    camera: { yawDeg: 90, pitchDeg: 0 },
    primaryMuscles: ['glutes', 'hamstrings'],
    props: [createMat({ startZCm: -88, endZCm: 78 })],
    sharedPose: {
      arms: {
        targetCm: [27, 0, 9],
        handShape: 'flat',
        poleDirection: [1, -0.3, 0],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 12, 0] },
      { pelvisCm: [0, 35, -5], pitchDeg: -120, headPitchDeg: 52 },
    ],
  },
];
