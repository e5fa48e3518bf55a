import type { Highlight, Pose, PosedExercise } from '../../pose/types';
import { createAnkleAnchor } from '../../props/ankleAnchor';
import { createStabilityBall } from '../../props/balls';
import { createChair } from '../../props/chair';
import { createArrow } from '../../props/motionArrows';
import { moveProp } from '../../props/moveProp';
import { createMat } from '../../props/surroundings';
import {
  ALL_FOURS,
  BRIDGE,
  PALMS_BESIDE_HIPS,
  createKneelingLean,
} from './floorStances';
import {
  HANDS_ON_HIPS,
  createHeelContact,
  createLeg,
  createOpenArm,
} from './limbs';
import { ALL_FOURS_MAT, BENT_KNEE_MAT, KNEELING_MAT, SUPINE_MAT } from './mats';
import { ARMS_FOLDED } from './stances';

const LEFT_HIP: Highlight[] = [
  { muscle: 'abductors', side: 'left' },
  { muscle: 'glutes', side: 'left' },
];

const HEAD_ON_ARM: Pose = {
  spineSideBendDeg: -12,
  headRollDeg: 16,
  rightArm: {
    upperDirection: [1, -0.02, 0.1],
    lowerDirection: [0.25, -0.04, 1],
    handShape: 'open',
  },
  leftArm: {
    targetCm: [-34, 0, 28],
    handShape: 'flat',
    poleDirection: [0.6, 0.6, 0.6],
    fingerDirection: [-1, 0, 0.6],
  },
};

const SIDE_LYING_MAT = createMat({
  startZCm: -24,
  endZCm: 48,
  halfWidthCm: 92,
});

export const HIP_POSES: PosedExercise[] = [
  {
    slug: 'clamshell',
    basePose: 'sideLying',
    camera: { yawDeg: 198, pitchDeg: 20 },
    primaryMuscles: LEFT_HIP,
    props: [SIDE_LYING_MAT],
    sharedPose: {
      spineSideBendDeg: -54,
      headRollDeg: -8,
      rightArm: {
        upperDirection: [0.85, -1, 0.2],
        lowerDirection: [0, 0, 1],
        thumbDirection: [0, 1, 0],
      },
      leftArm: { ...HANDS_ON_HIPS, targetCm: [21, -25, -3] },
      rightLeg: {
        space: 'local',
        upperDirection: [0.05, -0.66, 0.75],
        lowerDirection: [0.02, -0.64, -0.77],
        plantarFlexionDeg: 20,
      },
    },
    keyPoses: [
      {
        leftLeg: {
          space: 'local',
          upperDirection: [-0.18, -0.65, 0.74],
          lowerDirection: [-0.08, -0.64, -0.76],
          plantarFlexionDeg: 20,
        },
      },
      {
        props: [createArrow({ startCm: [46, 50, 14], endCm: [46, 66, 8] })],
        leftLeg: {
          space: 'local',
          upperDirection: [0.54, -0.79, 0.29],
          lowerDirection: [-0.8, -0.51, -0.3],
          plantarFlexionDeg: 20,
        },
      },
    ],
  },
  {
    slug: 'side-lying-leg-raise',
    basePose: 'sideLying',
    camera: { yawDeg: 190, pitchDeg: 16 },
    primaryMuscles: LEFT_HIP,
    props: [SIDE_LYING_MAT],
    sharedPose: {
      ...HEAD_ON_ARM,
      rightLeg: { space: 'local', upperDirection: [0.03, -1, 0] },
    },
    keyPoses: [
      { leftLeg: { space: 'local', upperDirection: [-0.1, -1, 0] } },
      { leftLeg: { space: 'local', upperDirection: [0.9, -1, 0] } },
    ],
  },
  {
    slug: 'fire-hydrant',
    basePose: 'kneeling',
    camera: { yawDeg: 206, pitchDeg: 22 },
    primaryMuscles: [
      { muscle: 'abductors', side: 'right' },
      { muscle: 'glutes', side: 'right' },
    ],
    props: [ALL_FOURS_MAT],
    sharedPose: { ...ALL_FOURS, headPitchDeg: -14 },
    keyPoses: [
      {},
      {
        rightLeg: {
          upperDirection: [1, -0.08, 0.1],
          lowerDirection: [0, -0.08, -1],
          plantarFlexionDeg: 35,
        },
      },
    ],
  },
  {
    slug: 'donkey-kick',
    basePose: 'kneeling',
    camera: { yawDeg: 100, pitchDeg: 18 },
    primaryMuscles: ['glutes'],
    props: [ALL_FOURS_MAT],
    sharedPose: ALL_FOURS,
    keyPoses: [{}, { rightLeg: createLeg(-100, -182, 0) }],
  },
  {
    slug: 'glute-bridge',
    basePose: 'supine',
    camera: { yawDeg: 66, pitchDeg: 2 },
    primaryMuscles: ['glutes'],
    props: [BENT_KNEE_MAT],
    sharedPose: { arms: PALMS_BESIDE_HIPS, legs: { targetCm: [13, 0, 54] } },
    keyPoses: [{ pelvisCm: [0, 12, 0] }, BRIDGE],
  },
  {
    slug: 'single-leg-hip-thrust',
    basePose: 'supine',
    camera: { yawDeg: 80, pitchDeg: 4 },
    primaryMuscles: [
      { muscle: 'glutes', side: 'right' },
      { muscle: 'hamstrings', side: 'right' },
    ],
    props: [moveProp(createChair(), { offsetCm: [8, 0, -56], yawDeg: -90 })],
    sharedPose: { ...ARMS_FOLDED, rightLeg: { targetCm: [10, 0, 56] } },
    keyPoses: [
      {
        pelvisCm: [0, 24, -7],
        pitchDeg: -38,
        headPitchDeg: 12,
        leftLeg: createLeg(152, 80, 10),
      },
      {
        pelvisCm: [0, 53, 0],
        pitchDeg: -87,
        headPitchDeg: 30,
        leftLeg: createLeg(176, 92, 10),
      },
    ],
  },
  {
    slug: 'hamstring-walkout',
    basePose: 'supine',
    camera: { yawDeg: 72, pitchDeg: 4 },
    primaryMuscles: ['hamstrings'],
    props: [SUPINE_MAT],
    sharedPose: { arms: PALMS_BESIDE_HIPS },
    keyPoses: [
      { ...BRIDGE, legs: createHeelContact([11, 0, 42], 35) },
      {
        pelvisCm: [0, 31, -3.5],
        pitchDeg: -114,
        headPitchDeg: 42,
        leftLeg: createHeelContact([11, 0, 46], 38),
        rightLeg: createHeelContact([11, 0, 72], 60),
      },
      {
        pelvisCm: [0, 25, -1.5],
        pitchDeg: -106,
        headPitchDeg: 30,
        legs: createHeelContact([11, 0, 84], 70),
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'stability-ball-hamstring-curl',
    basePose: 'supine',
    camera: { yawDeg: 86, pitchDeg: 4 },
    primaryMuscles: ['hamstrings'],
    props: [SUPINE_MAT],
    sharedPose: { arms: PALMS_BESIDE_HIPS },
    keyPoses: [
      {
        pelvisCm: [0, 28, -2.5],
        pitchDeg: -110,
        headPitchDeg: 36,
        legs: createLeg(111, 110, 10),
        props: [createStabilityBall({ centerCm: [0, 27, 80], radiusCm: 27 })],
      },
      {
        pelvisCm: [0, 41, -9],
        pitchDeg: -128,
        headPitchDeg: 62,
        legs: createLeg(142, 68, 25),
        props: [createStabilityBall({ centerCm: [0, 27, 61], radiusCm: 27 })],
      },
    ],
  },
  {
    slug: 'nordic-hamstring-curl',
    basePose: 'kneeling',
    camera: { yawDeg: 114, pitchDeg: 12 },
    primaryMuscles: ['hamstrings'],
    props: [KNEELING_MAT, createAnkleAnchor()],
    keyPoses: [
      { ...createKneelingLean(0), arms: createOpenArm(10, 135) },
      { ...createKneelingLean(44), arms: createOpenArm(0, 100) },
      {
        ...createKneelingLean(72),
        arms: {
          targetCm: [28, 0, 78],
          handShape: 'flat',
          poleDirection: [0.5, 0.2, -1],
        },
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'straight-leg-raise',
    basePose: 'supine',
    camera: { yawDeg: 100, pitchDeg: 20 },
    primaryMuscles: [
      { muscle: 'quads', side: 'right' },
      { muscle: 'hipFlexors', side: 'right' },
    ],
    props: [SUPINE_MAT],
    sharedPose: { arms: PALMS_BESIDE_HIPS, leftLeg: { targetCm: [13, 0, 56] } },
    keyPoses: [
      { rightLeg: createLeg(87, 87, 5) },
      { rightLeg: createLeg(124, 124, 0) },
    ],
  },
];
