import type { PosedExercise } from '../../pose/types';
import { TRAP_BAR_HANDLE_X_CM, createTrapBar } from '../../props/trapBar';
import {
  FLOOR_BAR_HEIGHT_CM,
  HANGING_KETTLEBELL,
  HEAVY_BARBELL,
} from './equipment';
import { AT_THIGHS, HANGING_NEUTRAL, OVERHAND } from './grips';
import {
  HIP_WIDTH_FEET,
  SUMO_FEET,
  SUMO_STANCE,
  WIDE_FEET,
  WIDE_STANCE,
} from './stances';

export const DEADLIFT_POSES: PosedExercise[] = [
  {
    slug: 'deadlift',
    basePose: 'standing',
    camera: { yawDeg: 126, pitchDeg: 5 },
    primaryMuscles: ['lowerBack', 'lats', 'traps', 'hamstrings'],
    props: [HEAVY_BARBELL],
    keyPoses: [
      {
        pelvisCm: [0, 70, -29],
        pitchDeg: 77,
        spineFlexionDeg: -11,
        headPitchDeg: -12,
        legs: HIP_WIDTH_FEET,
        arms: {
          ...OVERHAND,
          targetCm: [26, FLOOR_BAR_HEIGHT_CM, 9],
          bendDeg: 0,
        },
      },
      { arms: AT_THIGHS },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'sumo-deadlift',
    basePose: 'standing',
    camera: { yawDeg: 152, pitchDeg: 6 },
    primaryMuscles: ['glutes', 'hamstrings'],
    props: [HEAVY_BARBELL],
    keyPoses: [
      {
        pelvisCm: [0, 58, -24],
        pitchDeg: 56,
        spineFlexionDeg: -10,
        headPitchDeg: -22,
        legs: SUMO_FEET,
        arms: {
          ...OVERHAND,
          targetCm: [17, FLOOR_BAR_HEIGHT_CM, 10],
          bendDeg: 0,
        },
      },
      {
        ...SUMO_STANCE,
        arms: { ...AT_THIGHS, upperDirection: [-0.02, -1, 0.23] },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'trap-bar-deadlift',
    basePose: 'standing',
    camera: { yawDeg: 34, pitchDeg: 20 },
    primaryMuscles: ['glutes', 'quads'],
    props: [createTrapBar()],
    keyPoses: [
      {
        pelvisCm: [0, 55, -27],
        pitchDeg: 54,
        spineFlexionDeg: -8,
        headPitchDeg: -22,
        legs: HIP_WIDTH_FEET,
        arms: {
          targetCm: [TRAP_BAR_HANDLE_X_CM, FLOOR_BAR_HEIGHT_CM, 5],
          bendDeg: 0,
          thumbDirection: [0, 0, 1],
        },
      },
      { arms: { ...HANGING_NEUTRAL, upperDirection: [0.195, -1, 0.05] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'kettlebell-deadlift',
    basePose: 'standing',
    camera: { yawDeg: 74, pitchDeg: 8 },
    primaryMuscles: ['glutes', 'hamstrings'],
    props: [HANGING_KETTLEBELL],
    sharedPose: { arms: OVERHAND },
    keyPoses: [
      {
        pelvisCm: [0, 72, -28],
        pitchDeg: 66,
        spineFlexionDeg: -8,
        headPitchDeg: -14,
        legs: WIDE_FEET,
        arms: { targetCm: [5, 32.5, 12], bendDeg: 0 },
      },
      { ...WIDE_STANCE, arms: { upperDirection: [-0.24, -1, 0.3] } },
    ],
    thumbnailPoseIndex: 0,
  },
];
