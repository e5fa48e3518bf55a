import type { ArmPose, Pose, PosedExercise } from '../../pose/types';
import { createDipBars, createPullUpBar } from '../../props/fixedBars';
import { createLeg } from './limbs';

const BAR_HEIGHT_CM = 225;
// The viewport ends at y = 300, and a muscle-up finishes far above its bar.
const MUSCLE_UP_BAR_HEIGHT_CM = 202;
const DIP_BAR_HEIGHT_CM = 115;
const LOW_BAR_HEIGHT_CM = 32;

const PULL_UP_BAR = createPullUpBar({ heightCm: BAR_HEIGHT_CM });

const OVERHAND_GRIP: ArmPose = {
  targetCm: [28, BAR_HEIGHT_CM, 0],
  poleDirection: [0.7, -1, 0.4],
  thumbDirection: [-1, 0, 0],
};

const STRAIGHT_HANG: Pose = {
  pelvisCm: [0, 113, 0],
  arms: { ...OVERHAND_GRIP, bendDeg: 5 },
  legs: createLeg(3, 0),
};

export const HANGING_POSES: PosedExercise[] = [
  {
    slug: 'pull-up',
    basePose: 'hanging',
    camera: { yawDeg: 158, pitchDeg: 3 },
    primaryMuscles: ['lats'],
    props: [PULL_UP_BAR],
    sharedPose: {
      arms: { ...OVERHAND_GRIP, targetCm: [34, BAR_HEIGHT_CM, 0] },
    },
    keyPoses: [
      { pelvisCm: [0, 115, -2], arms: { bendDeg: 10 } },
      { pelvisCm: [0, 173, -6], pitchDeg: -12, headPitchDeg: -5 },
    ],
  },
  {
    slug: 'chin-up',
    basePose: 'hanging',
    camera: { yawDeg: 126, pitchDeg: 3 },
    primaryMuscles: ['lats', 'biceps'],
    props: [PULL_UP_BAR],
    sharedPose: {
      arms: {
        targetCm: [20, BAR_HEIGHT_CM, 0],
        poleDirection: [0.15, -1, 0.6],
        thumbDirection: [1, 0, 0],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 113, -2], headPitchDeg: -22, arms: { bendDeg: 10 } },
      { pelvisCm: [0, 172, -10], pitchDeg: -14, headPitchDeg: -2 },
    ],
  },
  {
    slug: 'dead-hang',
    basePose: 'hanging',
    camera: { yawDeg: 18, pitchDeg: 3 },
    primaryMuscles: ['forearms'],
    props: [PULL_UP_BAR],
    keyPoses: [{ ...STRAIGHT_HANG, shoulderElevationCm: 3 }],
  },
  {
    slug: 'hanging-leg-raise',
    basePose: 'hanging',
    camera: { yawDeg: 50, pitchDeg: 6 },
    primaryMuscles: ['abs', 'obliques'],
    props: [PULL_UP_BAR],
    sharedPose: { ...STRAIGHT_HANG, headPitchDeg: 14 },
    keyPoses: [
      {},
      {
        pelvisCm: [0, 115, 0],
        pitchDeg: -20,
        spineFlexionDeg: 18,
        legs: createLeg(96),
      },
    ],
  },
  {
    slug: 'hanging-knee-raise',
    basePose: 'hanging',
    camera: { yawDeg: 42, pitchDeg: 8 },
    primaryMuscles: ['abs', 'obliques'],
    props: [PULL_UP_BAR],
    sharedPose: { ...STRAIGHT_HANG, headPitchDeg: 12 },
    keyPoses: [
      { legs: createLeg(6, -14) },
      {
        pelvisCm: [0, 115, 2],
        pitchDeg: -22,
        spineFlexionDeg: 20,
        legs: createLeg(116, 8),
      },
    ],
  },
  {
    slug: 'toes-to-bar',
    basePose: 'hanging',
    camera: { yawDeg: 62, pitchDeg: 6 },
    primaryMuscles: ['abs', 'obliques'],
    props: [PULL_UP_BAR],
    sharedPose: STRAIGHT_HANG,
    keyPoses: [
      {
        pelvisCm: [0, 117, 12],
        pitchDeg: 18,
        spineFlexionDeg: -18,
        headPitchDeg: 12,
        legs: createLeg(-20, -36),
      },
      {
        pelvisCm: [0, 134, 9],
        pitchDeg: -66,
        spineFlexionDeg: 38,
        legs: createLeg(174, 174, 0),
      },
    ],
  },
  {
    slug: 'muscle-up',
    basePose: 'hanging',
    camera: { yawDeg: 150, pitchDeg: 8 },
    primaryMuscles: ['lats', 'triceps'],
    props: [createPullUpBar({ heightCm: MUSCLE_UP_BAR_HEIGHT_CM })],
    sharedPose: {
      arms: { ...OVERHAND_GRIP, targetCm: [28, MUSCLE_UP_BAR_HEIGHT_CM, 0] },
    },
    keyPoses: [
      { pelvisCm: [0, 92, 8], arms: { bendDeg: 8 } },
      {
        pelvisCm: [0, 162, -6],
        pitchDeg: -30,
        legs: createLeg(42),
        arms: { poleDirection: [0.5, -1, -0.5] },
      },
      {
        pelvisCm: [0, 192, -24],
        pitchDeg: 42,
        headPitchDeg: -20,
        legs: createLeg(26),
        arms: { poleDirection: [0.3, 0.6, -1] },
      },
      {
        pelvisCm: [0, 221, -13],
        pitchDeg: 18,
        legs: createLeg(4),
        arms: { poleDirection: [0.3, 0, -1], bendDeg: 6 },
      },
    ],
    thumbnailPoseIndex: 2,
  },
  {
    slug: 'dip',
    basePose: 'hanging',
    camera: { yawDeg: 58, pitchDeg: 6 },
    primaryMuscles: ['chest', 'triceps'],
    props: [createDipBars({ heightCm: DIP_BAR_HEIGHT_CM })],
    sharedPose: {
      arms: {
        targetCm: [28, DIP_BAR_HEIGHT_CM, 0],
        poleDirection: [0.15, 0.2, -1],
        thumbDirection: [0, 0, 1],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 133, -4], pitchDeg: 8, arms: { bendDeg: 5 } },
      { pelvisCm: [0, 109, -3], pitchDeg: 26, headPitchDeg: -14 },
    ],
  },
  {
    slug: 'l-sit',
    basePose: 'hanging',
    camera: { yawDeg: 54, pitchDeg: 8 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createDipBars({ heightCm: LOW_BAR_HEIGHT_CM, halfLengthCm: 24 })],
    keyPoses: [
      {
        pelvisCm: [0, 51, -3],
        pitchDeg: -4,
        spineFlexionDeg: 10,
        shoulderElevationCm: -2,
        legs: createLeg(93, 93, 60),
        arms: {
          targetCm: [28, LOW_BAR_HEIGHT_CM, 0],
          thumbDirection: [0, 0, 1],
          bendDeg: 3,
        },
      },
    ],
  },
];
