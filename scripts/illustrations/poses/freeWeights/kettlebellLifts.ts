import type { Highlight, KeyPose, Pose, PosedExercise } from '../../pose/types';
import {
  createKettlebell,
  createTwoHandKettlebell,
} from '../../props/kettlebells';
import { createMat } from '../../props/surroundings';
import {
  HANGING_KETTLEBELL,
  OVERHEAD_KETTLEBELL,
  RACKED_KETTLEBELL,
} from './equipment';
import {
  BALANCING_ARM,
  KETTLEBELL_RACK,
  OVERHAND,
  VERTICAL_ARM,
} from './grips';
import {
  BACKSWING,
  REAR_LEG,
  SUMO_FEET,
  SUMO_STANCE,
  WIDE_STANCE,
} from './stances';

const ONE_HAND_BACKSWING: KeyPose = {
  ...BACKSWING,
  rightArm: { ...OVERHAND, upperDirection: [-0.3, -0.85, -0.42] },
  leftArm: { upperDirection: [0.5, -0.3, -0.8], poleDirection: [0, 1, 0] },
  props: [createKettlebell({ side: 'right' })],
};
const ONE_HAND_LIFT_MUSCLES: Highlight[] = [
  'glutes',
  'hamstrings',
  'quads',
  { muscle: 'shoulders', side: 'right' },
];
const GET_UP_FLOOR_LEGS: Pose = {
  rightLeg: { targetCm: [20, 0, 56], poleDirection: [0.15, 1, 0.3] },
  leftLeg: { upperDirection: [0.3, -0.06, 1], poleDirection: [0.2, 1, 0] },
};

export const KETTLEBELL_LIFT_POSES: PosedExercise[] = [
  {
    slug: 'kettlebell-swing',
    basePose: 'standing',
    camera: { yawDeg: 114, pitchDeg: 21 },
    primaryMuscles: ['glutes', 'hamstrings'],
    props: [createTwoHandKettlebell()],
    sharedPose: { arms: OVERHAND },
    keyPoses: [
      { ...BACKSWING, arms: { upperDirection: [-0.24, -0.86, -0.45] } },
      {
        ...WIDE_STANCE,
        pitchDeg: -2,
        arms: { upperDirection: [-0.24, -0.1, 1], poleDirection: [0.3, -1, 0] },
      },
    ],
  },
  {
    slug: 'kettlebell-clean',
    basePose: 'standing',
    camera: { yawDeg: -10 },
    primaryMuscles: ONE_HAND_LIFT_MUSCLES,
    keyPoses: [
      ONE_HAND_BACKSWING,
      {
        ...WIDE_STANCE,
        rightArm: KETTLEBELL_RACK,
        leftArm: BALANCING_ARM,
        props: [RACKED_KETTLEBELL],
      },
    ],
  },
  {
    slug: 'kettlebell-snatch',
    basePose: 'standing',
    camera: { yawDeg: 28 },
    primaryMuscles: ONE_HAND_LIFT_MUSCLES,
    sharedPose: { leftArm: BALANCING_ARM },
    keyPoses: [
      ONE_HAND_BACKSWING,
      { ...WIDE_STANCE, rightArm: VERTICAL_ARM, props: [OVERHEAD_KETTLEBELL] },
    ],
  },
  {
    slug: 'kettlebell-sumo-deadlift-high-pull',
    basePose: 'standing',
    camera: { yawDeg: 8 },
    primaryMuscles: ['quads', 'glutes', 'traps', 'shoulders'],
    props: [HANGING_KETTLEBELL],
    sharedPose: { arms: OVERHAND },
    keyPoses: [
      {
        pelvisCm: [0, 61, -21],
        pitchDeg: 48,
        spineFlexionDeg: -8,
        headPitchDeg: -22,
        legs: SUMO_FEET,
        arms: { targetCm: [5, 32.5, 12], bendDeg: 0 },
      },
      {
        ...SUMO_STANCE,
        shoulderElevationCm: 3,
        arms: {
          targetCm: [5, 131, 25],
          poleDirection: [1, 0.45, 0],
          knuckleDirection: [-0.7, -1, 0.2],
        },
      },
    ],
  },
  {
    slug: 'turkish-get-up',
    basePose: 'supine',
    camera: { yawDeg: -58, pitchDeg: 12 },
    primaryMuscles: [
      'abs',
      'obliques',
      'glutes',
      { muscle: 'shoulders', side: 'right' },
    ],
    props: [
      createKettlebell({ side: 'right', bellDirection: [0.15, -0.68, -0.72] }),
      createMat({ startZCm: -84, endZCm: 94, halfWidthCm: 56 }),
    ],
    sharedPose: { rightArm: VERTICAL_ARM },
    keyPoses: [
      {
        ...GET_UP_FLOOR_LEGS,
        leftArm: {
          targetCm: [47, 0, 2],
          handShape: 'flat',
          poleDirection: [1, 0, -0.5],
        },
      },
      {
        ...GET_UP_FLOOR_LEGS,
        pelvisCm: [0, 12, 0],
        pitchDeg: -28,
        spineSideBendDeg: -20,
        spineTwistDeg: 20,
        headPitchDeg: -15,
        leftArm: {
          targetCm: [46, 0, -52],
          handShape: 'flat',
          fingerDirection: [0.5, 0, -1],
        },
      },
      {
        pelvisCm: [0, 50, 2],
        pitchDeg: 0,
        leftArm: BALANCING_ARM,
        rightLeg: { targetCm: [20, 0, 56], poleDirection: [0.1, 1, 1] },
        leftLeg: { ...REAR_LEG, targetCm: [11, 0, -42], heelLiftDeg: 72 },
      },
      {
        pelvisCm: [0, 94, 44],
        pitchDeg: 0,
        leftArm: BALANCING_ARM,
        legs: { targetCm: [18, 0, 56], poleDirection: [0.1, 0, 1], bendDeg: 4 },
      },
    ],
    thumbnailPoseIndex: 1,
  },
];
