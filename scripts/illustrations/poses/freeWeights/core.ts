import type { KeyPose, LegPose, PosedExercise } from '../../pose/types';
import { createDumbbells } from '../../props/dumbbells';
import { createKettlebell } from '../../props/kettlebells';
import { OVERHEAD_KETTLEBELL } from './equipment';
import {
  AT_SIDES,
  BALANCING_ARM,
  HAND_ON_HIP,
  HANGING_NEUTRAL,
  VERTICAL_ARM,
} from './grips';

const LEADING_LEG: LegPose = {
  targetCm: [10, 3, 38],
  toeOutDeg: 4,
  surfacePitchDeg: -12,
  bendDeg: 6,
};
const TRAILING_LEG: LegPose = {
  targetCm: [10, 0, -22],
  toeOutDeg: 4,
  heelLiftDeg: 30,
};
const WALK: KeyPose[] = [
  { pelvisCm: [0, 91, 0], leftLeg: LEADING_LEG, rightLeg: TRAILING_LEG },
  { pelvisCm: [0, 91, 0], leftLeg: TRAILING_LEG, rightLeg: LEADING_LEG },
];

export const CORE_POSES: PosedExercise[] = [
  {
    slug: 'farmers-carry',
    basePose: 'standing',
    camera: { yawDeg: 52 },
    primaryMuscles: ['forearms', 'abs', 'obliques'],
    props: [createDumbbells()],
    sharedPose: { arms: AT_SIDES },
    keyPoses: WALK,
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'suitcase-carry',
    basePose: 'standing',
    camera: { yawDeg: 48 },
    primaryMuscles: ['abs', 'obliques', { muscle: 'forearms', side: 'right' }],
    props: [createKettlebell({ side: 'right', bellDirection: [-0.05, -1, 0] })],
    sharedPose: { rightArm: AT_SIDES, leftArm: BALANCING_ARM },
    keyPoses: WALK,
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'dumbbell-side-bend',
    basePose: 'standing',
    camera: { yawDeg: -14, cropBelowCm: 30 },
    primaryMuscles: ['obliques'],
    props: [createDumbbells({ side: 'right' })],
    sharedPose: { leftArm: HAND_ON_HIP },
    keyPoses: [
      { rightArm: AT_SIDES },
      {
        spineSideBendDeg: 30,
        rightArm: HANGING_NEUTRAL,
        leftArm: { targetCm: [18, 104, 2] },
      },
    ],
  },
  {
    slug: 'kettlebell-windmill',
    basePose: 'standing',
    camera: { yawDeg: 4 },
    primaryMuscles: ['obliques', 'abs', { muscle: 'shoulders', side: 'right' }],
    props: [OVERHEAD_KETTLEBELL],
    sharedPose: {
      rightArm: VERTICAL_ARM,
      leftArm: { handShape: 'open' },
      rightLeg: { targetCm: [16, 0, 11], toeOutDeg: -25, bendDeg: 3 },
      leftLeg: { targetCm: [36, 0, 12], toeOutDeg: 45 },
    },
    keyPoses: [
      { pelvisCm: [2, 92, 0] },
      {
        pelvisCm: [-11, 85, -10],
        pitchDeg: 40,
        rollDeg: -52,
        spineSideBendDeg: -16,
        spineTwistDeg: -42,
        headYawDeg: -45,
        leftArm: { upperDirection: [-0.08, -1, 0.05] },
      },
    ],
  },
];
