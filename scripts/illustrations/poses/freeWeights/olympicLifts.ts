import type { Highlight, Pose, PosedExercise } from '../../pose/types';
import { createBarbell } from '../../props/barbell';
import { createDumbbells } from '../../props/dumbbells';
import { FLOOR_BAR_HEIGHT_CM, HEAVY_BARBELL } from './equipment';
import {
  BALANCING_ARM,
  BARBELL_OVERHEAD,
  FRONT_RACK,
  OVERHAND,
  SNATCH_OVERHEAD,
  VERTICAL_ARM,
} from './grips';
import {
  DEEP_SQUAT,
  HIP_WIDTH_FEET,
  QUARTER_SQUAT,
  REAR_LEG,
  SQUAT_FEET,
  SQUAT_STANCE,
  TRIPLE_EXTENSION,
} from './stances';

const CLEAN_MUSCLES: Highlight[] = ['quads', 'glutes', 'hamstrings', 'traps'];
const OVERHEAD_LIFT_MUSCLES: Highlight[] = [
  'quads',
  'glutes',
  'traps',
  'shoulders',
];

const CLEAN_START: Pose = {
  pelvisCm: [0, 57, -27],
  pitchDeg: 58,
  spineFlexionDeg: -10,
  headPitchDeg: -28,
  legs: HIP_WIDTH_FEET,
  arms: { ...OVERHAND, targetCm: [30, FLOOR_BAR_HEIGHT_CM, 12], bendDeg: 0 },
};
const CLEAN_PULL: Pose = {
  ...TRIPLE_EXTENSION,
  shoulderElevationCm: 5,
  arms: { ...OVERHAND, targetCm: [30, 95, 17], poleDirection: [1, 0.3, -0.5] },
};
const SNATCH_START: Pose = {
  ...CLEAN_START,
  pelvisCm: [0, 50, -27],
  arms: { ...OVERHAND, targetCm: [48, FLOOR_BAR_HEIGHT_CM, 12], bendDeg: 0 },
};
const SNATCH_PULL: Pose = {
  ...CLEAN_PULL,
  arms: { ...OVERHAND, targetCm: [48, 112, 17], poleDirection: [1, 1, -0.4] },
};

export const OLYMPIC_LIFT_POSES: PosedExercise[] = [
  {
    slug: 'snatch',
    basePose: 'standing',
    camera: { yawDeg: 22 },
    primaryMuscles: OVERHEAD_LIFT_MUSCLES,
    props: [HEAVY_BARBELL],
    keyPoses: [
      SNATCH_START,
      SNATCH_PULL,
      { ...DEEP_SQUAT, arms: SNATCH_OVERHEAD },
      { ...SQUAT_STANCE, arms: SNATCH_OVERHEAD },
    ],
    thumbnailPoseIndex: 2,
  },
  {
    slug: 'power-snatch',
    basePose: 'standing',
    camera: { yawDeg: -32 },
    primaryMuscles: OVERHEAD_LIFT_MUSCLES,
    props: [HEAVY_BARBELL],
    keyPoses: [
      SNATCH_START,
      SNATCH_PULL,
      { ...QUARTER_SQUAT, pitchDeg: 24, arms: SNATCH_OVERHEAD },
    ],
  },
  {
    slug: 'clean-and-jerk',
    basePose: 'standing',
    camera: { yawDeg: 46 },
    primaryMuscles: OVERHEAD_LIFT_MUSCLES,
    props: [HEAVY_BARBELL],
    keyPoses: [
      CLEAN_START,
      { ...DEEP_SQUAT, arms: FRONT_RACK },
      { arms: FRONT_RACK },
      {
        pelvisCm: [0, 75, 0],
        arms: BARBELL_OVERHEAD,
        leftLeg: { targetCm: [15, 0, 52], toeOutDeg: 0 },
        rightLeg: { ...REAR_LEG, targetCm: [15, 0, -52] },
      },
    ],
    // The check measures from the front foot of the split.
    waivedChecks: ['barMidfootOffsetCm'],
  },
  {
    slug: 'squat-clean',
    basePose: 'standing',
    camera: { yawDeg: 28 },
    primaryMuscles: CLEAN_MUSCLES,
    props: [HEAVY_BARBELL],
    keyPoses: [
      CLEAN_START,
      CLEAN_PULL,
      { ...DEEP_SQUAT, arms: FRONT_RACK },
      { ...SQUAT_STANCE, arms: FRONT_RACK },
    ],
    thumbnailPoseIndex: 2,
  },
  {
    slug: 'power-clean',
    basePose: 'standing',
    camera: { yawDeg: -42 },
    primaryMuscles: CLEAN_MUSCLES,
    props: [HEAVY_BARBELL],
    keyPoses: [CLEAN_START, CLEAN_PULL, { ...QUARTER_SQUAT, arms: FRONT_RACK }],
  },
  {
    slug: 'hang-clean',
    basePose: 'standing',
    camera: { yawDeg: 40 },
    primaryMuscles: CLEAN_MUSCLES,
    props: [createBarbell()],
    keyPoses: [
      {
        pelvisCm: [0, 86, -16],
        pitchDeg: 42,
        spineFlexionDeg: -6,
        headPitchDeg: -22,
        legs: { bendDeg: 42 },
        arms: { ...OVERHAND, upperDirection: [0.18, -1, 0] },
      },
      CLEAN_PULL,
      { ...QUARTER_SQUAT, arms: FRONT_RACK },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'dumbbell-snatch',
    basePose: 'standing',
    camera: { yawDeg: 28 },
    primaryMuscles: ['quads', 'glutes', { muscle: 'shoulders', side: 'right' }],
    props: [createDumbbells({ side: 'right' })],
    sharedPose: {
      legs: SQUAT_FEET,
      leftArm: BALANCING_ARM,
      rightArm: OVERHAND,
    },
    keyPoses: [
      {
        pelvisCm: [0, 47, -26],
        pitchDeg: 60,
        spineFlexionDeg: -4,
        spineTwistDeg: 12,
        headPitchDeg: -30,
        legs: { poleDirection: [0.55, 0.2, 1] },
        rightArm: { targetCm: [1, 7.4, 14], bendDeg: 0 },
        leftArm: { upperDirection: [1, -0.5, -0.4] },
      },
      {
        ...TRIPLE_EXTENSION,
        rightArm: {
          targetCm: [16, 122, 21],
          poleDirection: [1, 0.45, -0.2],
          knuckleDirection: [-0.3, -1, 0.3],
        },
      },
      { ...QUARTER_SQUAT, rightArm: VERTICAL_ARM },
    ],
  },
];
