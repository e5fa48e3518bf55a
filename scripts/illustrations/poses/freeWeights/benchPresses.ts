import type { ArmPose, PosedExercise } from '../../pose/types';
import { createDeclineBench } from '../../props/declineBench';
import { createDumbbells } from '../../props/dumbbells';
import { createMat } from '../../props/surroundings';
import {
  FLAT_BENCH,
  INCLINE_BENCH,
  LIGHT_BARBELL,
  MEDIUM_BARBELL,
  ON_FLAT_BENCH,
  ON_INCLINE_BENCH,
} from './equipment';
import { OVERHAND } from './grips';

const LOCKOUT: ArmPose = { ...OVERHAND, poleDirection: [1, -0.3, 0.5] };
const BARBELL_LOCKOUT: ArmPose = {
  ...LOCKOUT,
  upperDirection: [0.26, 1, 0.03],
};
const DUMBBELL_LOCKOUT: ArmPose = {
  ...LOCKOUT,
  upperDirection: [0.2, 1, 0.03],
  lowerDirection: [-0.04, 1, 0],
};
const LOWERED: ArmPose = { ...OVERHAND, poleDirection: [0.8, -1, 0.5] };

export const BENCH_PRESS_POSES: PosedExercise[] = [
  {
    slug: 'barbell-bench-press',
    basePose: 'supine',
    camera: { yawDeg: 133, pitchDeg: 25 },
    primaryMuscles: ['chest'],
    props: [MEDIUM_BARBELL, FLAT_BENCH],
    sharedPose: ON_FLAT_BENCH,
    keyPoses: [
      { arms: BARBELL_LOCKOUT },
      { arms: { ...LOWERED, targetCm: [35, 70, -33] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'incline-barbell-bench-press',
    basePose: 'seated',
    camera: { yawDeg: 39, pitchDeg: 8 },
    primaryMuscles: ['chest', 'shoulders'],
    props: [MEDIUM_BARBELL, INCLINE_BENCH],
    sharedPose: ON_INCLINE_BENCH,
    keyPoses: [
      { arms: BARBELL_LOCKOUT },
      { arms: { ...LOWERED, targetCm: [35, 93, -23] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'decline-barbell-bench-press',
    basePose: 'supine',
    camera: { yawDeg: 129, pitchDeg: 12 },
    primaryMuscles: ['chest'],
    props: [MEDIUM_BARBELL, createDeclineBench()],
    sharedPose: {
      pelvisCm: [0, 70, 0],
      pitchDeg: -112,
      headPitchDeg: -6,
      legs: { upperDirection: [0.06, 0.5, 1], lowerDirection: [0, -1, 0.6] },
    },
    keyPoses: [
      { arms: BARBELL_LOCKOUT },
      { arms: { ...LOWERED, targetCm: [35, 73, -34] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'close-grip-bench-press',
    basePose: 'supine',
    camera: { yawDeg: 52, pitchDeg: 28 },
    primaryMuscles: ['triceps', 'chest'],
    props: [LIGHT_BARBELL, FLAT_BENCH],
    sharedPose: { ...ON_FLAT_BENCH, arms: OVERHAND },
    keyPoses: [
      {
        arms: { upperDirection: [-0.04, 1, 0.03], poleDirection: [0.5, 0, 1] },
      },
      { arms: { targetCm: [17, 70, -27], poleDirection: [0.45, -1, 0.8] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'dumbbell-bench-press',
    basePose: 'supine',
    camera: { yawDeg: 134, pitchDeg: 24 },
    primaryMuscles: ['chest'],
    props: [createDumbbells(), FLAT_BENCH],
    sharedPose: ON_FLAT_BENCH,
    keyPoses: [
      { arms: { ...LOWERED, targetCm: [42, 75, -33] } },
      { arms: DUMBBELL_LOCKOUT },
    ],
  },
  {
    slug: 'incline-dumbbell-bench-press',
    basePose: 'seated',
    camera: { yawDeg: 35, pitchDeg: 6 },
    primaryMuscles: ['chest', 'shoulders'],
    props: [createDumbbells(), INCLINE_BENCH],
    sharedPose: ON_INCLINE_BENCH,
    keyPoses: [
      {
        arms: {
          ...OVERHAND,
          upperDirection: [0.85, -0.55, 0.25],
          lowerDirection: [0.03, 1, 0],
        },
      },
      { arms: DUMBBELL_LOCKOUT },
    ],
  },
  {
    slug: 'dumbbell-floor-press',
    basePose: 'supine',
    camera: { yawDeg: 130, pitchDeg: 26 },
    primaryMuscles: ['chest', 'triceps'],
    props: [
      createDumbbells(),
      createMat({ startZCm: -88, endZCm: 74, halfWidthCm: 48 }),
    ],
    sharedPose: { headPitchDeg: -8 },
    keyPoses: [
      {
        arms: {
          ...OVERHAND,
          upperDirection: [0.78, -0.2, 0.6],
          lowerDirection: [0, 1, 0],
        },
      },
      { arms: DUMBBELL_LOCKOUT },
    ],
  },
];
