import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';

export const FLOOR_YOGA_POSES: PosedExercise[] = [
  {
    slug: 'cobra-pose',
    basePose: 'prone',
    camera: { yawDeg: 58, pitchDeg: 6 },
    primaryMuscles: ['abs', 'lowerBack'],
    props: [createMat({ startZCm: -112, endZCm: 54 })],
    keyPoses: [
      {
        isBodyStraight: false,
        pelvisCm: [0, 11, 0],
        pitchDeg: 68,
        spineFlexionDeg: -62,
        headPitchDeg: -16,
        legs: {
          upperDirection: [0, -0.12, -1],
          lowerDirection: [0, 0, -1],
          poleDirection: [0, -1, 0],
          plantarFlexionDeg: 72,
        },
        arms: {
          targetCm: [22, 0, 30],
          handShape: 'flat',
          poleDirection: [0.15, 0, -1],
        },
      },
    ],
  },
  {
    slug: 'camel-pose',
    basePose: 'kneeling',
    camera: { yawDeg: 78 },
    primaryMuscles: ['abs', 'quads'],
    props: [createMat({ startZCm: -78, endZCm: 30 })],
    keyPoses: [
      {
        pelvisCm: [0, 49.3, 3],
        pitchDeg: -18,
        spineFlexionDeg: -62,
        headPitchDeg: -28,
        legs: { upperDirection: [0.03, -1, -0.07], lowerDirection: [0, 0, -1] },
        arms: {
          targetCm: [12, 15, -44],
          bendDeg: 4,
          poleDirection: [0.2, 0, -1],
        },
      },
    ],
  },
  {
    slug: 'childs-pose',
    basePose: 'kneeling',
    camera: { yawDeg: 72, pitchDeg: 20 },
    primaryMuscles: ['lats', 'lowerBack'],
    props: [createMat({ startZCm: -34, endZCm: 122 })],
    keyPoses: [
      {
        pelvisCm: [0, 25.5, 0],
        pitchDeg: 70,
        spineFlexionDeg: 46,
        headPitchDeg: 2,
        legs: {
          upperDirection: [0.22, -0.45, 0.87],
          lowerDirection: [-0.26, 0, -1],
        },
        arms: {
          targetCm: [25, 0, 98],
          handShape: 'flat',
          poleDirection: [1, -0.3, 0],
        },
      },
    ],
  },
  {
    slug: 'pigeon-pose',
    basePose: 'kneeling',
    camera: { yawDeg: 70, pitchDeg: 26 },
    primaryMuscles: ['glutes'],
    props: [createMat({ startZCm: -110, endZCm: 100, halfWidthCm: 38 })],
    sharedPose: {
      pelvisCm: [0, 16, 0],
      rightLeg: {
        upperDirection: [0.3, -0.24, 0.92],
        lowerDirection: [-0.92, 0.03, -0.38],
        plantarFlexionDeg: 35,
      },
      leftLeg: {
        upperDirection: [0, -0.24, -1],
        lowerDirection: [0, 0, -1],
        poleDirection: [0, -1, 0],
      },
    },
    keyPoses: [
      {
        pitchDeg: 50,
        spineFlexionDeg: -20,
        headPitchDeg: -18,
        arms: { targetCm: [15, 0, 46], handShape: 'flat' },
      },
      {
        pitchDeg: 56,
        spineFlexionDeg: 30,
        headPitchDeg: 14,
        arms: {
          upperDirection: [-0.08, -1, 0.6],
          lowerDirection: [-0.3, 0, 1],
          thumbDirection: [0, 1, 0],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
];
