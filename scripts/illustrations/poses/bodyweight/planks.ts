import type { Pose, PosedExercise } from '../../pose/types';
import { createAbWheel } from '../../props/abWheel';
import { createMat } from '../../props/surroundings';
import {
  HIGH_PLANK,
  PLANK_FOREARM,
  PLANK_HAND,
  createKneelingLean,
  createStraightBody,
} from './floorStances';
import { createHeelContact, createLeg } from './limbs';
import { PLANK_MAT } from './mats';
import { alternateSides } from './swapSides';

const FOREARM_PLANK: Pose = {
  ...createStraightBody({ pitchDeg: 82.3 }),
  arms: PLANK_FOREARM,
};

export const PLANK_POSES: PosedExercise[] = [
  {
    slug: 'plank',
    basePose: 'prone',
    camera: { yawDeg: 60, pitchDeg: 8 },
    primaryMuscles: ['abs', 'obliques'],
    props: [PLANK_MAT],
    keyPoses: [FOREARM_PLANK],
  },
  {
    slug: 'side-plank',
    basePose: 'sideLying',
    camera: { yawDeg: -12, pitchDeg: 14 },
    primaryMuscles: ['obliques', 'abs'],
    props: [createMat({ startZCm: -34, endZCm: 42, halfWidthCm: 90 })],
    keyPoses: [
      {
        pelvisCm: [-14, 37.4, 0],
        rollDeg: 70.3,
        legs: { space: 'local', upperDirection: [-0.052, -1, 0] },
        rightArm: { ...PLANK_FOREARM, lowerDirection: [0, 0, 1] },
        leftArm: {
          upperDirection: [0.15, 1, 0],
          handShape: 'open',
          thumbDirection: [-1, 0, 0],
        },
      },
    ],
  },
  {
    slug: 'reverse-plank',
    basePose: 'supine',
    camera: { yawDeg: 72, pitchDeg: 12 },
    primaryMuscles: ['abs', 'obliques', 'glutes'],
    props: [createMat({ startZCm: -70, endZCm: 100 })],
    keyPoses: [
      {
        pelvisCm: [0, 42, 0],
        pitchDeg: -67,
        headPitchDeg: 8,
        isBodyStraight: true,
        legs: { ...createHeelContact([7, 0, 82], 40), bendDeg: 0 },
        arms: { ...PLANK_HAND, targetCm: [22, 0, -44] },
      },
    ],
  },
  {
    slug: 'plank-shoulder-tap',
    basePose: 'prone',
    camera: { yawDeg: 32, pitchDeg: 6 },
    primaryMuscles: ['abs', 'obliques', 'shoulders'],
    props: [PLANK_MAT],
    sharedPose: {
      ...createStraightBody({ pitchDeg: 71, footCm: [22, 0, -80] }),
      headPitchDeg: -20,
      arms: PLANK_HAND,
    },
    keyPoses: alternateSides({
      rightArm: {
        space: 'local',
        targetCm: [-6, -1, 17],
        poleDirection: [0.5, -0.4, 1],
        handShape: 'open',
        fingerDirection: [-1, 0.25, -0.65],
        thumbDirection: [0, 1, 0],
      },
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'plank-up-down',
    basePose: 'prone',
    camera: { yawDeg: 48, pitchDeg: 8 },
    primaryMuscles: ['abs', 'obliques', 'triceps'],
    props: [PLANK_MAT],
    keyPoses: [
      FOREARM_PLANK,
      {
        ...createStraightBody({ pitchDeg: 79.3 }),
        spineTwistDeg: -22,
        leftArm: PLANK_FOREARM,
        rightArm: {
          targetCm: [24, 0, 41],
          handShape: 'flat',
          poleDirection: [0.5, 0, -1],
        },
      },
      HIGH_PLANK,
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'plank-jack',
    basePose: 'prone',
    camera: { yawDeg: 143, pitchDeg: 13 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createMat({ startZCm: -92, endZCm: 70, halfWidthCm: 58 })],
    sharedPose: HIGH_PLANK,
    keyPoses: [
      { legs: { targetCm: [5, 0, -80], bendDeg: 0 } },
      { legs: { targetCm: [48, 0, -71], bendDeg: 0 } },
    ],
  },
  {
    slug: 'mountain-climber',
    basePose: 'prone',
    camera: { yawDeg: 74, pitchDeg: 6 },
    primaryMuscles: ['abs', 'obliques', 'shoulders'],
    props: [PLANK_MAT],
    sharedPose: {
      pelvisCm: [0, 54, -3],
      pitchDeg: 82,
      headPitchDeg: -14,
      isBodyStraight: false,
      arms: PLANK_HAND,
      legs: { heelLiftDeg: 62 },
    },
    keyPoses: alternateSides({ rightLeg: createLeg(42, -88, 20) }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'bear-crawl',
    basePose: 'running',
    camera: { yawDeg: 72, pitchDeg: 8 },
    primaryMuscles: ['shoulders', 'abs', 'obliques', 'quads'],
    props: [createMat({ startZCm: -76, endZCm: 88 })],
    sharedPose: {
      pelvisCm: [0, 61, 0],
      pitchDeg: 95,
      headPitchDeg: -22,
      arms: { handShape: 'flat' },
      legs: { heelLiftDeg: 66, poleDirection: [0.05, -0.4, 1] },
    },
    keyPoses: alternateSides({
      rightArm: { targetCm: [21, 0, 61] },
      leftArm: { targetCm: [21, 0, 34] },
      rightLeg: { targetCm: [12, 0, -56] },
      leftLeg: { targetCm: [12, 0, -24] },
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'ab-wheel-rollout',
    basePose: 'kneeling',
    camera: { yawDeg: 46, pitchDeg: 5 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createAbWheel(), createMat({ startZCm: -64, endZCm: 138 })],
    sharedPose: {
      arms: { thumbDirection: [-1, 0, 0], poleDirection: [0.5, -0.5, -1] },
    },
    keyPoses: [
      {
        ...createKneelingLean(4),
        pitchDeg: 48,
        spineFlexionDeg: 22,
        arms: { targetCm: [12, 11, 52] },
      },
      {
        ...createKneelingLean(50),
        pitchDeg: 62,
        spineFlexionDeg: 14,
        headPitchDeg: -8,
        arms: { targetCm: [13, 11, 126] },
      },
    ],
  },
];
