import { LEFT, RIGHT, type Side } from '../../geometry/math';
import type { ArmPose, Pose, PosedExercise } from '../../pose/types';
import { createBattleRopes } from '../../props/battleRopes';
import { createArrow } from '../../props/motionArrows';
import type { Prop } from '../../props/types';
import {
  FISTS_AT_CHEEKS,
  HANDS_BEHIND_HEAD,
  REAR_FOOT,
  createArm,
  createLeg,
} from './limbs';
import { SIDESTEP_MAT, STANDING_MAT } from './mats';
import { QUARTER_SQUAT } from './stances';
import { alternateSides, swapSides } from './swapSides';

const JACK_ARMS: ArmPose = {
  upperDirection: [0.75, 1, 0],
  lowerDirection: [0.3, 1, 0],
  poleDirection: [1, -0.5, 0],
  handShape: 'open',
  thumbDirection: [-1, 0, 0],
};

const ON_LEFT_FOOT: Pose = {
  leftLeg: { targetCm: [7, 0, 12], toeOutDeg: 5, bendDeg: 8 },
};

const ON_LEFT_FOREFOOT: Pose = {
  pelvisCm: [0, 99, 4],
  leftLeg: { ...ON_LEFT_FOOT.leftLeg, heelLiftDeg: 32, bendDeg: 14 },
};

const FRONT_KICK: Pose = {
  pelvisCm: [0, 93, 4],
  pitchDeg: -16,
  headPitchDeg: 14,
  leftLeg: { ...ON_LEFT_FOOT.leftLeg, bendDeg: 18 },
  rightLeg: createLeg(106, 100, 25),
};

const STEP_JACK_TAP: Pose = {
  pelvisCm: [3, 89, -3],
  pitchDeg: 6,
  leftLeg: { targetCm: [10, 0, 12] },
  rightLeg: { targetCm: [54, 0, 10], heelLiftDeg: 42, bendDeg: 3 },
  arms: {
    ...JACK_ARMS,
    upperDirection: [0.55, 1, 0],
    lowerDirection: [-0.55, 1, 0],
  },
};

const SIDE_TAP: Pose = {
  pelvisCm: [-30, 90, -3],
  pitchDeg: 8,
  rightLeg: { targetCm: [38, 0, 12] },
  leftLeg: { targetCm: [-22, 0, 10], heelLiftDeg: 56, toeOutDeg: 0 },
  rightArm: { upperDirection: [0.8, -1, 0], lowerDirection: [1, -0.2, 0.4] },
  leftArm: { upperDirection: [0, -1, 0.5], lowerDirection: [-1, 0.1, 0.5] },
};

const RIGHT_FOOT_LIFTED: Pose = {
  leftLeg: { targetCm: [30, 0, 10], heelLiftDeg: 24 },
  rightLeg: { targetCm: [30, 11, 10], heelLiftDeg: 28 },
};

function createFootArrows(liftedSide: Side): Prop[] {
  const x = 50 * liftedSide;
  return [
    createArrow({ startCm: [x, 8, 10], endCm: [x, 28, 10] }),
    createArrow({ startCm: [-x, 35, 10], endCm: [-x, 15, 10] }),
  ];
}

export const CONDITIONING_POSES: PosedExercise[] = [
  {
    slug: 'jumping-jack',
    basePose: 'standing',
    camera: { yawDeg: 12, pitchDeg: 5 },
    primaryMuscles: ['shoulders', 'quads', 'calves'],
    props: [SIDESTEP_MAT],
    keyPoses: [
      {
        legs: { targetCm: [7, 0, 12], bendDeg: 6 },
        arms: { handShape: 'open' },
      },
      {
        isAirborne: true,
        pelvisCm: [0, 104, 0],
        legs: {
          upperDirection: [0.45, -1, 0],
          poleDirection: [0.3, 0, 1],
          plantarFlexionDeg: 30,
        },
        arms: JACK_ARMS,
      },
    ],
  },
  {
    slug: 'step-jack',
    basePose: 'standing',
    camera: { yawDeg: -10, pitchDeg: 8 },
    primaryMuscles: ['shoulders', 'quads', 'abductors'],
    props: [SIDESTEP_MAT],
    keyPoses: [
      STEP_JACK_TAP,
      {
        legs: { targetCm: [10, 0, 12], bendDeg: 12 },
        arms: { handShape: 'open' },
      },
      swapSides(STEP_JACK_TAP),
    ],
  },
  {
    slug: 'high-knees',
    basePose: 'running',
    camera: { yawDeg: 58 },
    primaryMuscles: ['quads', 'hipFlexors'],
    props: [STANDING_MAT],
    keyPoses: alternateSides({
      ...ON_LEFT_FOREFOOT,
      pitchDeg: 0,
      rightLeg: createLeg(102, -4, 20),
      leftArm: createArm(45, 150),
      rightArm: createArm(-48, 35),
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'butt-kicks',
    basePose: 'running',
    camera: { yawDeg: 108, pitchDeg: 6 },
    primaryMuscles: ['hamstrings'],
    props: [STANDING_MAT],
    keyPoses: alternateSides({
      ...ON_LEFT_FOREFOOT,
      rightLeg: createLeg(-10, -152, 40),
      rightArm: createArm(22, 120),
      leftArm: createArm(-35, 55),
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'march-in-place',
    basePose: 'standing',
    camera: { yawDeg: 48 },
    primaryMuscles: ['quads', 'hipFlexors', 'calves'],
    props: [STANDING_MAT],
    keyPoses: alternateSides({
      ...ON_LEFT_FOOT,
      rightLeg: createLeg(62, -6, 8),
      leftArm: createArm(35, 70),
      rightArm: createArm(-30, -12),
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'fast-feet',
    basePose: 'running',
    camera: { yawDeg: 24 },
    primaryMuscles: ['calves', 'quads'],
    props: [STANDING_MAT],
    sharedPose: {
      ...QUARTER_SQUAT,
      pelvisCm: [0, 80, -14],
      pitchDeg: 30,
      arms: createArm(8, 115),
    },
    keyPoses: [
      { ...RIGHT_FOOT_LIFTED, props: createFootArrows(RIGHT) },
      { ...swapSides(RIGHT_FOOT_LIFTED), props: createFootArrows(LEFT) },
    ],
  },
  {
    slug: 'side-step-touch',
    basePose: 'standing',
    camera: { yawDeg: 10, pitchDeg: 8 },
    primaryMuscles: ['abductors', 'hipFlexors', 'calves'],
    props: [SIDESTEP_MAT],
    keyPoses: [
      SIDE_TAP,
      {
        pelvisCm: [0, 84, -6],
        pitchDeg: 12,
        legs: { targetCm: [38, 0, 12] },
        props: [createArrow({ startCm: [44, 52, 0], endCm: [72, 52, 0] })],
        arms: {
          upperDirection: [0.5, -1, 0],
          lowerDirection: [0.4, -0.6, 0.7],
        },
      },
      {
        ...swapSides(SIDE_TAP),
        props: [createArrow({ startCm: [-40, 14, 10], endCm: [0, 14, 10] })],
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'shadow-boxing',
    basePose: 'standing',
    camera: { yawDeg: 62 },
    primaryMuscles: ['shoulders', 'abs', 'obliques'],
    sharedPose: {
      pelvisCm: [0, 87, 0],
      yawDeg: -28,
      pitchDeg: 6,
      headYawDeg: 28,
      arms: FISTS_AT_CHEEKS,
      leftLeg: { targetCm: [10, 0, 38], toeOutDeg: -12 },
      rightLeg: { targetCm: [22, 0, -22], toeOutDeg: 40, heelLiftDeg: 14 },
    },
    keyPoses: [
      {},
      {
        spineTwistDeg: -16,
        headYawDeg: 42,
        leftArm: {
          upperDirection: [-0.1, 0.12, 1],
          poleDirection: [1, -0.3, 0],
        },
      },
      {
        pelvisCm: [0, 87, 6],
        yawDeg: 6,
        spineTwistDeg: 20,
        headYawDeg: -24,
        rightArm: {
          upperDirection: [-0.1, 0.12, 1],
          poleDirection: [1, -0.3, 0],
        },
        rightLeg: { toeOutDeg: 6, heelLiftDeg: 46 },
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'standing-cross-body-crunch',
    basePose: 'standing',
    camera: { yawDeg: -36, pitchDeg: 2 },
    primaryMuscles: ['abs', 'obliques'],
    sharedPose: { arms: HANDS_BEHIND_HEAD },
    keyPoses: [
      {},
      {
        ...ON_LEFT_FOOT,
        pelvisCm: [0, 94, -8],
        spineFlexionDeg: 48,
        spineSideBendDeg: -8,
        spineTwistDeg: -42,
        headPitchDeg: -16,
        leftArm: { poleDirection: [0.25, -0.8, 1] },
        rightLeg: {
          upperDirection: [-0.1, 0.48, 0.88],
          lowerDirection: [0.2, -1, -0.2],
          plantarFlexionDeg: 30,
        },
      },
    ],
  },
  {
    slug: 'alternating-front-kick',
    basePose: 'standing',
    camera: { yawDeg: 56, pitchDeg: 10 },
    primaryMuscles: [
      { muscle: 'quads', side: 'right' },
      { muscle: 'hipFlexors', side: 'right' },
    ],
    sharedPose: { arms: FISTS_AT_CHEEKS },
    keyPoses: [
      { ...ON_LEFT_FOOT, pitchDeg: -3, rightLeg: createLeg(104, -8) },
      FRONT_KICK,
      {
        ...swapSides(FRONT_KICK),
        primaryMuscles: [
          { muscle: 'quads', side: 'left' },
          { muscle: 'hipFlexors', side: 'left' },
        ],
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'standing-knee-drive',
    basePose: 'standing',
    camera: { yawDeg: 58, pitchDeg: 6 },
    primaryMuscles: ['abs', 'obliques', 'hipFlexors'],
    keyPoses: [
      {
        pelvisCm: [0, 84, -16],
        pitchDeg: 24,
        leftLeg: { targetCm: [7, 0, 12] },
        rightLeg: { ...REAR_FOOT, targetCm: [12, 0, -64], heelLiftDeg: 52 },
        arms: {
          space: 'local',
          targetCm: [5, 44, 43],
          poleDirection: [1, -0.5, 0.5],
        },
      },
      {
        ...ON_LEFT_FOOT,
        pelvisCm: [0, 94, -4],
        spineFlexionDeg: 16,
        rightLeg: createLeg(104, -14),
        arms: { targetCm: [5, 120, 46], poleDirection: [1, -0.3, -0.3] },
      },
    ],
  },
  {
    slug: 'battle-ropes',
    basePose: 'standing',
    camera: { yawDeg: 58, pitchDeg: 8 },
    primaryMuscles: ['shoulders', 'abs', 'obliques'],
    props: [createBattleRopes()],
    sharedPose: QUARTER_SQUAT,
    keyPoses: alternateSides({
      rightArm: createArm(66, 112),
      leftArm: createArm(14, 52),
    }),
  },
];
