import type { PosedExercise } from '../../pose/types';
import { createArrow } from '../../props/motionArrows';
import { createMat } from '../../props/surroundings';
import { OVERHEAD_ARM, PARALLEL_LEG, VERTICAL_ARM } from './limbPoses';
import { DOWNWARD_DOG, FORWARD_FOLD, UPWARD_DOG } from './stances';

export const SEQUENCE_POSES: PosedExercise[] = [
  {
    slug: 'sun-salutation',
    basePose: 'standing',
    camera: { yawDeg: 84, pitchDeg: 4 },
    primaryMuscles: ['shoulders', 'chest', 'abs', 'quads', 'hamstrings'],
    props: [createMat({ startZCm: -120, endZCm: 48 })],
    keyPoses: [
      {
        pelvisCm: [0, 94, 8],
        pitchDeg: -4,
        spineFlexionDeg: -26,
        headPitchDeg: 8,
        legs: PARALLEL_LEG,
        arms: {
          ...OVERHEAD_ARM,
          upperDirection: [-0.05, 1, -0.1],
          lowerDirection: [-0.5, 1, -0.1],
        },
      },
      FORWARD_FOLD,
      UPWARD_DOG,
      DOWNWARD_DOG,
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'inchworm',
    basePose: 'standing',
    camera: { yawDeg: 92 },
    primaryMuscles: ['hamstrings', 'abs', 'obliques'],
    props: [createMat({ startZCm: -20, endZCm: 170 })],
    sharedPose: { legs: PARALLEL_LEG, arms: { handShape: 'flat' } },
    keyPoses: [
      {
        pelvisCm: [0, 94, -2],
        pitchDeg: 118,
        spineFlexionDeg: 38,
        arms: { targetCm: [21, 0, 38] },
      },
      {
        pelvisCm: [0, 88, 42],
        pitchDeg: 120,
        spineFlexionDeg: 14,
        headPitchDeg: -16,
        legs: { heelLiftDeg: 22, bendDeg: 2 },
        leftArm: { targetCm: [21, 0, 100] },
        rightArm: { targetCm: [21, 0, 76] },
        props: [
          createArrow({ startCm: [-21, 22, 106], endCm: [-21, 22, 126] }),
        ],
      },
      {
        pelvisCm: [0, 44, 95],
        pitchDeg: 72,
        isBodyStraight: true,
        legs: {
          heelLiftDeg: 72,
          poleDirection: [0, -1, 0],
          bendDeg: 0,
        },
        arms: { targetCm: [21, 0, 138], bendDeg: 2 },
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'worlds-greatest-stretch',
    basePose: 'standing',
    camera: { yawDeg: -62, pitchDeg: 12 },
    primaryMuscles: [
      { muscle: 'glutes', side: 'left' },
      { muscle: 'abductors', side: 'left' },
      'lats',
      'traps',
    ],
    props: [createMat({ startZCm: -96, endZCm: 78, halfWidthCm: 40 })],
    sharedPose: {
      leftLeg: {
        targetCm: [30, 0, 54],
        toeOutDeg: 10,
        poleDirection: [0.35, 0.6, 1],
      },
      rightLeg: {
        targetCm: [9, 0, -79],
        toeOutDeg: 0,
        heelLiftDeg: 62,
        poleDirection: [0, -1, 0.3],
        bendDeg: 4,
      },
      rightArm: { targetCm: [12, 0, 44], handShape: 'flat' },
    },
    keyPoses: [
      {
        pelvisCm: [0, 45, 1],
        pitchDeg: 80,
        spineFlexionDeg: 12,
        spineTwistDeg: -28,
        leftArm: {
          upperDirection: [0, -1, 0.08],
          lowerDirection: [-0.5, 0, 0.86],
          handShape: 'open',
        },
      },
      {
        pelvisCm: [0, 48, 1],
        pitchDeg: 50,
        spineFlexionDeg: 6,
        spineTwistDeg: 72,
        headYawDeg: 40,
        leftArm: VERTICAL_ARM,
      },
    ],
  },
];
