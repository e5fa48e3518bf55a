import type { Triple } from '../../geometry/math';
import type { ArmPose, PosedExercise } from '../../pose/types';
import { createCurlBar } from '../../props/curlBar';
import { createDumbbells, createTwoHandDumbbell } from '../../props/dumbbells';
import { FLAT_BENCH, ON_FLAT_BENCH } from './equipment';
import { OVERHAND } from './grips';
import { BENT_OVER } from './stances';

const LYING_UPPER_ARM: Triple = [-0.03, 1, -0.3];
const LYING_LOCKOUT: ArmPose = {
  upperDirection: LYING_UPPER_ARM,
  poleDirection: [0, 0.3, 1],
};
const KICKBACK_UPPER_ARM: Triple = [0.17, 0.15, -1];

export const TRICEPS_POSES: PosedExercise[] = [
  {
    slug: 'overhead-dumbbell-triceps-extension',
    basePose: 'standing',
    camera: { yawDeg: 54, pitchDeg: 10, cropBelowCm: 92 },
    primaryMuscles: ['triceps'],
    sharedPose: { headPitchDeg: 16, arms: { poleDirection: [0.4, 0, 1] } },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.02, 1, -0.14],
          lowerDirection: [-0.43, -0.1, -0.9],
        },
        props: [createTwoHandDumbbell({ axisDirection: [0, 1, -0.15] })],
      },
      {
        arms: {
          upperDirection: [-0.1, 1, 0.02],
          lowerDirection: [-0.32, 1, -0.05],
        },
        props: [createTwoHandDumbbell()],
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'barbell-skull-crusher',
    basePose: 'supine',
    camera: { yawDeg: 62, pitchDeg: 20 },
    primaryMuscles: ['triceps'],
    props: [createCurlBar(), FLAT_BENCH],
    sharedPose: { ...ON_FLAT_BENCH, arms: OVERHAND },
    keyPoses: [
      { arms: LYING_LOCKOUT },
      {
        arms: {
          upperDirection: LYING_UPPER_ARM,
          lowerDirection: [0, -0.15, -1],
        },
      },
    ],
  },
  {
    slug: 'dumbbell-skull-crusher',
    basePose: 'supine',
    camera: { yawDeg: 70, pitchDeg: 20 },
    primaryMuscles: ['triceps'],
    props: [createDumbbells(), FLAT_BENCH],
    sharedPose: ON_FLAT_BENCH,
    keyPoses: [
      { arms: LYING_LOCKOUT },
      {
        arms: {
          upperDirection: LYING_UPPER_ARM,
          lowerDirection: [0, -0.3, -1],
        },
      },
    ],
  },
  {
    slug: 'dumbbell-triceps-kickback',
    basePose: 'standing',
    camera: { yawDeg: 98, pitchDeg: 12 },
    primaryMuscles: ['triceps'],
    props: [createDumbbells()],
    sharedPose: { ...BENT_OVER, pitchDeg: 74 },
    keyPoses: [
      {
        arms: {
          upperDirection: KICKBACK_UPPER_ARM,
          lowerDirection: [0.12, -1, 0.05],
        },
      },
      {
        arms: { upperDirection: KICKBACK_UPPER_ARM, poleDirection: [0, 1, 0] },
      },
    ],
  },
];
