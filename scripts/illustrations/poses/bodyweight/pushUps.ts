import type { Triple } from '../../geometry/math';
import type { ArmPose, Pose, PosedExercise } from '../../pose/types';
import { createChair } from '../../props/chair';
import { moveProp } from '../../props/moveProp';
import { createMat, createPlyoBox, createWall } from '../../props/surroundings';
import {
  PUSH_UP_BOTTOM,
  createKneelingLean,
  createStraightBody,
} from './floorStances';
import { PALMS_FORWARD, createLeg } from './limbs';
import { KNEELING_MAT, PLANK_MAT } from './mats';

const PALMS: ArmPose = { handShape: 'flat', poleDirection: [0.5, 0.25, -1] };
const FLOOR_HANDS: ArmPose = { ...PALMS, targetCm: [29, 0, 36] };
const ARMS_LOCKED: Pose = { arms: { bendDeg: 3 } };
const PUSH_UP_TOP: Pose = {
  ...createStraightBody({ pitchDeg: 72 }),
  ...ARMS_LOCKED,
};
const FOOT_ON_CHAIR_CM: Triple = [9, 45, -80];
const FOOT_FACING_WALL_CM: Triple = [11, 0, -8];

export const PUSH_UP_POSES: PosedExercise[] = [
  {
    slug: 'push-up',
    basePose: 'prone',
    camera: { yawDeg: 56, pitchDeg: 8 },
    primaryMuscles: ['chest', 'triceps'],
    props: [PLANK_MAT],
    sharedPose: { arms: FLOOR_HANDS, headPitchDeg: -10 },
    keyPoses: [PUSH_UP_TOP, PUSH_UP_BOTTOM],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'knee-push-up',
    basePose: 'kneeling',
    camera: { yawDeg: 62, pitchDeg: 8 },
    primaryMuscles: ['chest', 'triceps'],
    props: [KNEELING_MAT],
    sharedPose: { arms: { ...PALMS, targetCm: [28, 0, 71] }, headPitchDeg: -8 },
    keyPoses: [createKneelingLean(53.7, -128), createKneelingLean(79, -135)],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'incline-push-up',
    basePose: 'prone',
    camera: { yawDeg: 54, pitchDeg: 4 },
    primaryMuscles: ['chest'],
    props: [
      PLANK_MAT,
      createPlyoBox({ centerCm: [0, 25, 57], sizeCm: [72, 50, 36] }),
    ],
    sharedPose: {
      arms: {
        ...PALMS,
        targetCm: [28, 50, 43],
        poleDirection: [0.6, -0.2, -1],
      },
    },
    keyPoses: [
      { ...createStraightBody({ pitchDeg: 50 }), ...ARMS_LOCKED },
      createStraightBody({ pitchDeg: 65 }),
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'decline-push-up',
    basePose: 'prone',
    camera: { yawDeg: 60, pitchDeg: 6 },
    primaryMuscles: ['chest', 'shoulders'],
    props: [
      createMat({ startZCm: -118, endZCm: 84, halfWidthCm: 40 }),
      moveProp(createChair(), { offsetCm: [0, 0, -94] }),
    ],
    sharedPose: {
      arms: { ...PALMS, targetCm: [29, 0, 46] },
      headPitchDeg: -14,
    },
    keyPoses: [
      {
        ...createStraightBody({ pitchDeg: 91, footCm: FOOT_ON_CHAIR_CM }),
        ...ARMS_LOCKED,
      },
      createStraightBody({ pitchDeg: 106, footCm: FOOT_ON_CHAIR_CM }),
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'diamond-push-up',
    basePose: 'prone',
    camera: { yawDeg: 28, pitchDeg: 16 },
    primaryMuscles: ['triceps', 'chest'],
    props: [PLANK_MAT],
    sharedPose: {
      headPitchDeg: -18,
      arms: {
        ...PALMS,
        targetCm: [9.5, 0, 36],
        fingerDirection: [-0.55, 0, 1],
      },
    },
    keyPoses: [PUSH_UP_TOP, createStraightBody({ pitchDeg: 84 })],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'clap-push-up',
    basePose: 'prone',
    camera: { yawDeg: 46, pitchDeg: 6 },
    primaryMuscles: ['chest', 'triceps'],
    props: [PLANK_MAT],
    sharedPose: { headPitchDeg: -10 },
    keyPoses: [
      { ...PUSH_UP_BOTTOM, arms: FLOOR_HANDS },
      {
        ...createStraightBody({ pitchDeg: 62 }),
        arms: {
          targetCm: [3, 38, 50],
          poleDirection: [0.8, 0, -1],
          handShape: 'open',
          fingerDirection: [-0.1, -0.6, 1],
          thumbDirection: [0, 1, 0.6],
        },
      },
    ],
  },
  {
    slug: 'wall-push-up',
    basePose: 'prone',
    camera: { yawDeg: 80, pitchDeg: 6 },
    primaryMuscles: ['chest', 'triceps'],
    props: [createWall({ axis: 'z', surfaceCm: 69, halfWidthCm: 36 })],
    sharedPose: {
      arms: { ...PALMS_FORWARD, targetCm: [27, 122, 66] },
    },
    keyPoses: [
      {
        ...createStraightBody({
          pitchDeg: 15,
          footCm: FOOT_FACING_WALL_CM,
          heelLiftDeg: 0,
        }),
        ...ARMS_LOCKED,
      },
      createStraightBody({
        pitchDeg: 27,
        footCm: FOOT_FACING_WALL_CM,
        heelLiftDeg: 0,
      }),
    ],
  },
  {
    slug: 'pike-push-up',
    basePose: 'running',
    camera: { yawDeg: 82, pitchDeg: 8 },
    primaryMuscles: ['shoulders'],
    props: [createMat({ startZCm: -68, endZCm: 72, halfWidthCm: 38 })],
    sharedPose: {
      arms: { ...PALMS, targetCm: [27, 0, 36] },
      legs: {
        targetCm: [10, 0, -50],
        heelLiftDeg: 45,
        poleDirection: [0, -0.5, 1],
        bendDeg: 2,
      },
    },
    keyPoses: [
      {
        pelvisCm: [0, 92, -15],
        pitchDeg: 138,
        headPitchDeg: -14,
        ...ARMS_LOCKED,
      },
      { pelvisCm: [0, 71, 11], pitchDeg: 141 },
    ],
  },
  {
    slug: 'handstand-push-up',
    basePose: 'running',
    camera: { yawDeg: 138 },
    primaryMuscles: ['shoulders', 'triceps'],
    props: [
      createWall({ axis: 'z', surfaceCm: 26, heightCm: 220, halfWidthCm: 46 }),
      createMat({ startZCm: -30, endZCm: 28, halfWidthCm: 46 }),
    ],
    sharedPose: { arms: { ...PALMS, targetCm: [29, 0, -4] } },
    keyPoses: [
      {
        pelvisCm: [0, 107, 6],
        pitchDeg: 187,
        legs: createLeg(171),
        ...ARMS_LOCKED,
      },
      { pelvisCm: [0, 81, 12], pitchDeg: 185, legs: createLeg(175) },
    ],
  },
  {
    slug: 'chair-dip',
    basePose: 'seated',
    camera: { yawDeg: 98, pitchDeg: 8 },
    primaryMuscles: ['triceps'],
    props: [createChair()],
    sharedPose: {
      arms: {
        targetCm: [20, 47, 22],
        knuckleDirection: [0, -0.6, 1],
        thumbDirection: [-1, 0, 0],
        poleDirection: [0.1, 0, -1],
      },
      legs: {
        targetCm: [12, 0, 106],
        toeOutDeg: 4,
        poleDirection: [0.05, 1, 0.5],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 61.5, 37], pitchDeg: -12, headPitchDeg: 10 },
      { pelvisCm: [0, 35, 39], pitchDeg: 3 },
    ],
  },
];
