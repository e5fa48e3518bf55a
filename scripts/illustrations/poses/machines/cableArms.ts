import type { ArmPose, Pose, PosedExercise } from '../../pose/types';
import {
  attachRope,
  attachStraightBar,
  createHandleAttachment,
} from '../../props/machines/cableAttachments';
import { createCableColumn } from '../../props/machines/cableStations';
import { createArcArrow } from '../../props/motionArrows';

const HAND_ON_HIP: ArmPose = {
  space: 'local',
  targetCm: [19, -37, 3],
  poleDirection: [1, 0, -0.4],
};
const PUSHDOWN_STANCE: Pose = {
  pelvisCm: [0, 92, -5],
  pitchDeg: 12,
  legs: { bendDeg: 18 },
};

export const CABLE_ARM_POSES: PosedExercise[] = [
  {
    slug: 'cable-biceps-curl',
    basePose: 'standing',
    camera: { yawDeg: 52 },
    primaryMuscles: ['biceps'],
    props: [
      createCableColumn({
        pulleyCm: [0, 12, 62],
        attachment: attachStraightBar,
      }),
    ],
    sharedPose: { arms: { thumbDirection: [1, 0, 0] } },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.06, -1, 0.1],
          lowerDirection: [0, -1, 0.42],
        },
      },
      {
        arms: {
          upperDirection: [0.06, -1, 0.1],
          lowerDirection: [0, 0.55, 0.85],
        },
      },
    ],
  },
  {
    slug: 'bayesian-cable-curl',
    basePose: 'standing',
    camera: { yawDeg: 68 },
    primaryMuscles: [{ muscle: 'biceps', side: 'right' }],
    props: [
      createCableColumn({
        pulleyCm: [-24, 24, -72],
        towerYawDeg: 180,
        attachment: createHandleAttachment('right'),
      }),
    ],
    sharedPose: {
      pelvisCm: [0, 90, 0],
      pitchDeg: 10,
      leftLeg: { targetCm: [13, 0, 38], toeOutDeg: 4 },
      rightLeg: { targetCm: [11, 0, -18], toeOutDeg: 4, heelLiftDeg: 22 },
      leftArm: HAND_ON_HIP,
      rightArm: { thumbDirection: [1, 0, 0] },
    },
    keyPoses: [
      {
        rightArm: {
          upperDirection: [0.15, -1, -0.6],
          lowerDirection: [0.1, -1, -0.5],
        },
      },
      {
        rightArm: {
          upperDirection: [0.2, -1, -0.5],
          lowerDirection: [0.1, 0.2, 1],
        },
      },
    ],
    waivedChecks: ['visibleMusclePercent'],
  },
  {
    slug: 'triceps-pushdown',
    basePose: 'standing',
    camera: { yawDeg: 120, cropBelowCm: 30 },
    primaryMuscles: ['triceps'],
    props: [
      createCableColumn({
        pulleyCm: [0, 184, 46],
        attachment: attachStraightBar,
      }),
    ],
    sharedPose: { ...PUSHDOWN_STANCE, arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.08, -1, 0],
          lowerDirection: [-0.1, 0.35, 1],
        },
      },
      {
        arms: {
          upperDirection: [0.08, -1, 0.1],
          lowerDirection: [-0.1, -1, 0.3],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'single-arm-triceps-pushdown',
    basePose: 'standing',
    camera: { yawDeg: 132, cropBelowCm: 48 },
    primaryMuscles: [{ muscle: 'triceps', side: 'right' }],
    props: [
      createCableColumn({
        pulleyCm: [-20, 180, 44],
        attachment: createHandleAttachment('right'),
      }),
    ],
    sharedPose: {
      ...PUSHDOWN_STANCE,
      leftArm: HAND_ON_HIP,
      rightArm: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      {
        rightArm: {
          upperDirection: [0.12, -1, 0],
          lowerDirection: [0, 0.35, 1],
        },
      },
      {
        rightArm: {
          upperDirection: [0.14, -1, 0.05],
          lowerDirection: [0.12, -1, 0.16],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'overhead-cable-triceps-extension',
    basePose: 'standing',
    camera: { yawDeg: 62 },
    primaryMuscles: ['triceps'],
    props: [
      createCableColumn({
        pulleyCm: [0, 166, -56],
        towerYawDeg: 180,
        attachment: attachRope,
      }),
    ],
    sharedPose: {
      pelvisCm: [0, 86, 0],
      pitchDeg: 32,
      headPitchDeg: 16,
      leftLeg: { targetCm: [13, 0, 44], toeOutDeg: 4 },
      rightLeg: { targetCm: [13, 0, -30], toeOutDeg: 4, heelLiftDeg: 30 },
    },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.05, 0.9, 0.45],
          lowerDirection: [-0.3, -0.1, -1],
        },
        props: [
          createArcArrow({
            centerCm: [0, 152, 38],
            startOffsetCm: [0, 30, -14],
            quarterOffsetCm: [0, 14, 30],
            sweepDeg: 85,
          }),
        ],
      },
      {
        arms: {
          upperDirection: [0.05, 0.88, 0.48],
          lowerDirection: [-0.1, 0.8, 0.6],
          poleDirection: [0, -0.6, 1],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'cable-triceps-kickback',
    basePose: 'standing',
    camera: { yawDeg: 102, pitchDeg: 12 },
    primaryMuscles: [{ muscle: 'triceps', side: 'right' }],
    props: [
      createCableColumn({
        pulleyCm: [-24, 34, 70],
        attachment: createHandleAttachment('right'),
      }),
    ],
    sharedPose: {
      pelvisCm: [0, 85, -18],
      pitchDeg: 68,
      headPitchDeg: -24,
      leftLeg: { targetCm: [12, 0, 28], toeOutDeg: 4 },
      rightLeg: { targetCm: [12, 0, -16], toeOutDeg: 4 },
      leftArm: { targetCm: [12, 60, 18], poleDirection: [1, 0, -0.4] },
      rightArm: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      {
        rightArm: {
          upperDirection: [0.2, 0, -1],
          lowerDirection: [0, -1, 0.25],
        },
      },
      {
        rightArm: {
          upperDirection: [0.2, 0.04, -1],
          lowerDirection: [0.1, 0, -1],
          poleDirection: [0, 1, 0],
        },
      },
    ],
  },
];
