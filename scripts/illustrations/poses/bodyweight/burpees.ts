import type { Pose, PosedExercise } from '../../pose/types';
import { HIGH_PLANK, PLANK_HAND, PUSH_UP_BOTTOM } from './floorStances';
import { ARMS_OVERHEAD, JUMPING_LEGS } from './limbs';
import { PLANK_MAT, STANDING_MAT } from './mats';
import { ON_TIPTOES, PARALLEL_SQUAT, SQUAT_STANCE } from './stances';

const CROUCH: Pose = {
  pelvisCm: [0, 46, -12],
  pitchDeg: 68,
  spineFlexionDeg: 16,
  headPitchDeg: -30,
  legs: { targetCm: [22, 0, 12], toeOutDeg: 20, heelLiftDeg: 22 },
  arms: PLANK_HAND,
};

export const BURPEE_POSES: PosedExercise[] = [
  {
    slug: 'burpee',
    basePose: 'standing',
    camera: { yawDeg: 52, pitchDeg: 6 },
    primaryMuscles: ['quads', 'glutes', 'chest'],
    props: [PLANK_MAT],
    keyPoses: [
      CROUCH,
      HIGH_PLANK,
      {
        ...PUSH_UP_BOTTOM,
        headPitchDeg: -14,
        arms: {
          targetCm: [25, 0, 39],
          handShape: 'flat',
          poleDirection: [0.5, 0.5, -1],
        },
      },
      {
        isAirborne: true,
        pelvisCm: [0, 122, 2],
        legs: JUMPING_LEGS,
        arms: ARMS_OVERHEAD,
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'step-back-burpee',
    basePose: 'standing',
    camera: { yawDeg: 68, pitchDeg: 8 },
    primaryMuscles: ['quads', 'glutes', 'abs'],
    props: [PLANK_MAT],
    keyPoses: [
      CROUCH,
      {
        ...HIGH_PLANK,
        pelvisCm: [0, 50, -2],
        pitchDeg: 78,
        isBodyStraight: false,
        rightLeg: {
          targetCm: [20, 0, 4],
          heelLiftDeg: 26,
          poleDirection: [0.3, 0.4, 1],
        },
      },
      HIGH_PLANK,
      { arms: ARMS_OVERHEAD, headPitchDeg: 8 },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'squat-and-reach',
    basePose: 'standing',
    camera: { yawDeg: 48, pitchDeg: 6 },
    primaryMuscles: ['quads', 'glutes', 'shoulders'],
    props: [STANDING_MAT],
    sharedPose: SQUAT_STANCE,
    keyPoses: [
      {
        ...PARALLEL_SQUAT,
        pelvisCm: [0, 46, -22],
        pitchDeg: 54,
        spineFlexionDeg: 0,
        arms: { upperDirection: [-0.15, -1, 0.4], handShape: 'open' },
      },
      { ...ON_TIPTOES, arms: ARMS_OVERHEAD },
    ],
  },
];
