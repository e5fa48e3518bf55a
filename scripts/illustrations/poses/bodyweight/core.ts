import type { PosedExercise } from '../../pose/types';
import { createStabilityBall } from '../../props/balls';
import { createDeclineBench } from '../../props/declineBench';
import { createMat } from '../../props/surroundings';
import { PALMS_BESIDE_HIPS } from './floorStances';
import {
  HANDS_AT_TEMPLES,
  HANDS_BEHIND_HEAD,
  createLeg,
  createOpenArm,
} from './limbs';
import { BENT_KNEE_MAT, SUPINE_MAT } from './mats';
import { ARMS_FOLDED } from './stances';
import { alternateSides } from './swapSides';

const TABLETOP_LEGS = createLeg(178, 90, 15);

export const CORE_POSES: PosedExercise[] = [
  {
    slug: 'crunch',
    basePose: 'supine',
    camera: { yawDeg: 74, pitchDeg: 24 },
    primaryMuscles: ['abs', 'obliques'],
    props: [BENT_KNEE_MAT],
    sharedPose: { arms: HANDS_AT_TEMPLES },
    keyPoses: [{}, { spineFlexionDeg: 42, headPitchDeg: 10 }],
  },
  {
    slug: 'sit-up',
    basePose: 'supine',
    camera: { yawDeg: 78, pitchDeg: 16 },
    primaryMuscles: ['abs', 'obliques'],
    props: [BENT_KNEE_MAT],
    sharedPose: { arms: HANDS_AT_TEMPLES },
    keyPoses: [{}, { pitchDeg: -26, spineFlexionDeg: 34 }],
  },
  {
    slug: 'decline-crunch',
    basePose: 'supine',
    camera: { yawDeg: 84, pitchDeg: 16 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createDeclineBench()],
    sharedPose: {
      ...ARMS_FOLDED,
      pelvisCm: [0, 68, 0],
      pitchDeg: -108,
      legs: createLeg(116, 34, 0),
    },
    keyPoses: [{ headPitchDeg: 14 }, { spineFlexionDeg: 58, headPitchDeg: 14 }],
  },
  {
    slug: 'stability-ball-crunch',
    basePose: 'supine',
    camera: { yawDeg: 78, pitchDeg: 14 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createStabilityBall({ centerCm: [0, 30, -20] })],
    sharedPose: {
      pelvisCm: [0, 62, 0],
      pitchDeg: -68,
      arms: HANDS_AT_TEMPLES,
      legs: { targetCm: [18, 0, 58] },
    },
    keyPoses: [
      { spineFlexionDeg: -36 },
      { spineFlexionDeg: 22, headPitchDeg: 8 },
    ],
  },
  {
    slug: 'bicycle-crunch',
    basePose: 'supine',
    camera: { yawDeg: 80, pitchDeg: 18 },
    primaryMuscles: ['abs', 'obliques'],
    props: [SUPINE_MAT],
    sharedPose: { spineFlexionDeg: 48, arms: HANDS_BEHIND_HEAD },
    keyPoses: alternateSides({
      spineTwistDeg: -38,
      rightLeg: createLeg(194, 88),
      leftLeg: createLeg(106),
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'reverse-crunch',
    basePose: 'supine',
    camera: { yawDeg: 96, pitchDeg: 14 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createMat({ startZCm: -86, endZCm: 50, halfWidthCm: 36 })],
    sharedPose: { arms: PALMS_BESIDE_HIPS },
    keyPoses: [
      { legs: TABLETOP_LEGS },
      {
        pelvisCm: [0, 31, -6],
        pitchDeg: -146,
        spineFlexionDeg: 54,
        legs: createLeg(232, 128),
      },
    ],
  },
  {
    slug: 'lying-leg-raise',
    basePose: 'supine',
    camera: { yawDeg: 98, pitchDeg: 20 },
    primaryMuscles: ['abs', 'obliques'],
    props: [SUPINE_MAT],
    sharedPose: { arms: PALMS_BESIDE_HIPS },
    keyPoses: [{ legs: createLeg(96) }, { legs: createLeg(176) }],
  },
  {
    slug: 'flutter-kick',
    basePose: 'supine',
    camera: { yawDeg: 112, pitchDeg: 20 },
    primaryMuscles: ['abs', 'obliques'],
    props: [SUPINE_MAT],
    sharedPose: { arms: PALMS_BESIDE_HIPS, headPitchDeg: 16 },
    keyPoses: alternateSides({
      rightLeg: createLeg(118, 118, 50),
      leftLeg: createLeg(96, 96, 50),
    }),
  },
  {
    slug: 'v-up',
    basePose: 'supine',
    camera: { yawDeg: 72, pitchDeg: 20 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createMat({ startZCm: -124, endZCm: 100 })],
    keyPoses: [
      { legs: createLeg(88), arms: createOpenArm(268) },
      {
        pelvisCm: [0, 12, 0],
        pitchDeg: -52,
        spineFlexionDeg: 24,
        legs: createLeg(144),
        arms: createOpenArm(122),
      },
    ],
  },
  {
    slug: 'hollow-hold',
    basePose: 'supine',
    camera: { yawDeg: 62, pitchDeg: 20 },
    primaryMuscles: ['abs', 'obliques'],
    props: [SUPINE_MAT],
    keyPoses: [
      {
        spineFlexionDeg: 30,
        headPitchDeg: 16,
        legs: createLeg(112, 112, 55),
        arms: createOpenArm(242),
      },
    ],
  },
  {
    slug: 'dead-bug',
    basePose: 'supine',
    camera: { yawDeg: 104, pitchDeg: 26 },
    primaryMuscles: ['abs', 'obliques'],
    props: [SUPINE_MAT],
    sharedPose: { legs: TABLETOP_LEGS, arms: createOpenArm(180) },
    keyPoses: [
      {},
      { rightLeg: createLeg(96, 96, 15), leftArm: createOpenArm(256) },
    ],
  },
  {
    slug: 'russian-twist',
    basePose: 'seated',
    camera: { yawDeg: 58, pitchDeg: 16 },
    primaryMuscles: ['obliques', 'abs'],
    props: [createMat({ startZCm: -40, endZCm: 80 })],
    sharedPose: {
      pelvisCm: [0, 11.5, 0],
      pitchDeg: -42,
      spineFlexionDeg: 10,
      headPitchDeg: 15,
      legs: createLeg(132, 76, 20),
      arms: {
        space: 'local',
        targetCm: [3.5, -30, 38],
        poleDirection: [1, -0.6, -0.2],
      },
    },
    keyPoses: alternateSides({ spineTwistDeg: -66 }),
    thumbnailPoseIndex: 0,
  },
];
