import type { PosedExercise } from '../../pose/types';
import { createBench } from '../../props/benches';
import { createDumbbells, createTwoHandDumbbell } from '../../props/dumbbells';
import { moveProp } from '../../props/moveProp';
import { LIGHT_BARBELL, MEDIUM_BARBELL } from './equipment';
import {
  AT_SIDES,
  AT_THIGHS,
  BACK_RACK,
  DUMBBELLS_AT_THIGHS,
  HAND_ON_HIP,
  HANGING_NEUTRAL,
  OVERHAND,
} from './grips';
import { HIP_HINGE } from './stances';

export const HINGE_POSES: PosedExercise[] = [
  {
    slug: 'romanian-deadlift',
    basePose: 'standing',
    camera: { yawDeg: 130, pitchDeg: 6 },
    primaryMuscles: ['hamstrings', 'glutes'],
    props: [MEDIUM_BARBELL],
    keyPoses: [
      { legs: { bendDeg: 10 }, arms: AT_THIGHS },
      { ...HIP_HINGE, arms: { ...OVERHAND, upperDirection: [0.12, -1, -0.2] } },
    ],
  },
  {
    slug: 'dumbbell-romanian-deadlift',
    basePose: 'standing',
    camera: { yawDeg: 126, pitchDeg: 10 },
    primaryMuscles: ['hamstrings', 'glutes'],
    props: [createDumbbells()],
    keyPoses: [
      { arms: DUMBBELLS_AT_THIGHS },
      {
        ...HIP_HINGE,
        arms: { ...OVERHAND, upperDirection: [0.04, -1, -0.06] },
      },
    ],
  },
  {
    slug: 'single-leg-romanian-deadlift',
    basePose: 'standing',
    camera: { yawDeg: 100, pitchDeg: 8 },
    primaryMuscles: [
      { muscle: 'hamstrings', side: 'right' },
      { muscle: 'glutes', side: 'right' },
    ],
    props: [createDumbbells({ side: 'left' })],
    sharedPose: {
      rightArm: HAND_ON_HIP,
      rightLeg: { targetCm: [5, 0, 12], toeOutDeg: 4, bendDeg: 16 },
    },
    keyPoses: [
      {
        leftLeg: {
          upperDirection: [0, -1, -0.1],
          lowerDirection: [0, -1, -1.2],
        },
        leftArm: { ...AT_SIDES, lowerDirection: [0.1, -1, 0.4] },
      },
      {
        pelvisCm: [0, 93, -8],
        pitchDeg: 80,
        headPitchDeg: -10,
        leftLeg: { upperDirection: [0, -0.14, -1], poleDirection: [0, -1, 0] },
        leftArm: { ...HANGING_NEUTRAL, upperDirection: [-0.1, -1, -0.05] },
      },
    ],
  },
  {
    slug: 'good-morning',
    basePose: 'standing',
    camera: { yawDeg: 122, pitchDeg: 20 },
    primaryMuscles: ['hamstrings', 'lowerBack'],
    props: [LIGHT_BARBELL],
    sharedPose: { arms: BACK_RACK },
    keyPoses: [
      { pitchDeg: 6 },
      { ...HIP_HINGE, pitchDeg: 72, headPitchDeg: -20 },
    ],
    waivedChecks: ['barMidfootOffsetCm'],
  },
  {
    slug: 'barbell-hip-thrust',
    basePose: 'supine',
    camera: { yawDeg: 112, pitchDeg: -2 },
    primaryMuscles: ['glutes'],
    props: [
      MEDIUM_BARBELL,
      moveProp(createBench({ startZCm: -38, endZCm: 38 }), {
        offsetCm: [0, 0, -50],
        yawDeg: 90,
      }),
    ],
    sharedPose: {
      legs: {
        targetCm: [17, 0, 56],
        toeOutDeg: 8,
        poleDirection: [0.15, 1, 0.6],
      },
      arms: { ...OVERHAND, poleDirection: [1, -0.1, -0.3] },
    },
    keyPoses: [
      {
        pelvisCm: [0, 21, 0],
        pitchDeg: -45,
        headPitchDeg: 15,
        arms: { targetCm: [32, 35, 3] },
      },
      {
        pelvisCm: [0, 52, 0],
        pitchDeg: -87,
        headPitchDeg: 45,
        arms: { targetCm: [32, 63, -1] },
      },
    ],
  },
  {
    slug: 'jefferson-curl',
    basePose: 'standing',
    camera: { yawDeg: 108, pitchDeg: 8 },
    primaryMuscles: ['lowerBack', 'hamstrings'],
    props: [createTwoHandDumbbell({ gripOffsetCm: 11 })],
    sharedPose: { arms: OVERHAND },
    keyPoses: [
      { headPitchDeg: 35, arms: { upperDirection: [-0.16, -1, 0.32] } },
      {
        pelvisCm: [0, 94, -6],
        pitchDeg: 10,
        spineFlexionDeg: 65,
        headPitchDeg: 35,
        arms: { upperDirection: [-0.15, -1, 0] },
      },
      {
        pelvisCm: [0, 93, -14],
        pitchDeg: 54,
        spineFlexionDeg: 70,
        headPitchDeg: 15,
        arms: { upperDirection: [-0.15, -1, -0.02] },
      },
    ],
  },
];
