import type { PosedExercise } from '../../pose/types';
import { createChair } from '../../props/chair';
import { moveProp } from '../../props/moveProp';
import { createMat, createPlyoBox } from '../../props/surroundings';
import { addHandContacts } from './handContacts';
import {
  BALANCING_LEG,
  OVERHEAD_ARM,
  PARALLEL_LEG,
  PRAYER_ARM,
  VERTICAL_ARM,
} from './limbPoses';

export const BALANCE_POSES: PosedExercise[] = [
  {
    slug: 'tree-pose',
    basePose: 'standing',
    camera: { yawDeg: 8, pitchDeg: 10 },
    primaryMuscles: [
      { muscle: 'adductors', side: 'left' },
      { muscle: 'hipFlexors', side: 'left' },
      { muscle: 'calves', side: 'right' },
      { muscle: 'tibialis', side: 'right' },
    ],
    props: [createMat({ startZCm: -28, endZCm: 40 })],
    keyPoses: [
      {
        rightLeg: BALANCING_LEG,
        leftLeg: {
          upperDirection: [0.8, -0.3, 0.5],
          lowerDirection: [-0.84, -0.18, -0.5],
          plantarFlexionDeg: 18,
        },
        arms: PRAYER_ARM,
      },
    ],
  },
  {
    slug: 'warrior-three',
    basePose: 'standing',
    camera: { yawDeg: 96, pitchDeg: 12 },
    primaryMuscles: ['hamstrings', 'glutes'],
    props: [createMat({ startZCm: -70, endZCm: 80 })],
    keyPoses: [
      {
        pelvisCm: [0, 94, -7],
        pitchDeg: 88,
        spineFlexionDeg: -8,
        headPitchDeg: -6,
        rightLeg: BALANCING_LEG,
        leftLeg: {
          upperDirection: [0, 0.03, -1],
          poleDirection: [0, -1, 0],
          plantarFlexionDeg: 5,
        },
        arms: { ...OVERHEAD_ARM, upperDirection: [0, 1, 0.17] },
      },
    ],
  },
  {
    slug: 'half-moon-pose',
    basePose: 'standing',
    camera: { yawDeg: 100 },
    primaryMuscles: [
      { muscle: 'hamstrings', side: 'left' },
      { muscle: 'adductors', side: 'left' },
      { muscle: 'abductors', side: 'right' },
    ],
    props: [
      createMat({ startZCm: -70, endZCm: 80 }),
      createPlyoBox({ centerCm: [0, 12, 48], sizeCm: [12, 24, 16] }),
    ],
    keyPoses: [
      {
        pelvisCm: [0, 103, -2],
        yawDeg: -90,
        rollDeg: -78,
        spineSideBendDeg: -24,
        headRollDeg: 8,
        leftLeg: { ...PARALLEL_LEG, targetCm: [0, 0, 12] },
        rightLeg: {
          upperDirection: [0, 0.03, -1],
          poleDirection: [1, -0.4, 0],
          plantarFlexionDeg: 5,
        },
        leftArm: { targetCm: [0, 24, 42], handShape: 'flat' },
        rightArm: VERTICAL_ARM,
      },
    ],
  },
  {
    slug: 'eagle-pose',
    basePose: 'standing',
    camera: { yawDeg: 18, pitchDeg: 6 },
    primaryMuscles: ['shoulders', { muscle: 'abductors', side: 'right' }],
    props: [createMat({ startZCm: -36, endZCm: 44 })],
    keyPoses: [
      {
        pelvisCm: [0, 78, -15],
        pitchDeg: 24,
        spineFlexionDeg: -18,
        headPitchDeg: -4,
        shoulderProtractionCm: 4,
        leftLeg: {
          targetCm: [1, 0, 12],
          toeOutDeg: 0,
          poleDirection: [-0.2, 0.2, 1],
        },
        rightLeg: {
          upperDirection: [-0.36, -0.36, 0.86],
          lowerDirection: [-0.12, -0.76, -0.64],
          plantarFlexionDeg: 50,
        },
        rightArm: {
          upperDirection: [-0.76, -0.26, 0.6],
          lowerDirection: [0.26, 0.9, 0.42],
          handShape: 'open',
          fingerDirection: [-0.3, 1, 0],
          thumbDirection: [0, 0, -1],
        },
        leftArm: {
          upperDirection: [-0.8, -0.02, 0.6],
          lowerDirection: [0.3, 0.9, 0.3],
          handShape: 'open',
          fingerDirection: [-0.15, 1, 0.1],
          thumbDirection: [0, 0, -1],
        },
      },
    ],
  },
  addHandContacts(
    {
      slug: 'dancer-pose',
      basePose: 'standing',
      camera: { yawDeg: 84, pitchDeg: 3 },
      primaryMuscles: [
        { muscle: 'quads', side: 'right' },
        { muscle: 'shoulders', side: 'right' },
      ],
      props: [createMat({ startZCm: -50, endZCm: 60 })],
      keyPoses: [
        {
          pelvisCm: [0, 94, -3],
          pitchDeg: 62,
          spineFlexionDeg: -46,
          headPitchDeg: -12,
          leftLeg: BALANCING_LEG,
          rightLeg: {
            upperDirection: [0.03, 0.08, -1],
            lowerDirection: [0.05, 1, 0.14],
            plantarFlexionDeg: 55,
          },
          leftArm: {
            upperDirection: [0, 0.35, 1],
            poleDirection: [0.5, -1, 0],
            handShape: 'open',
          },
        },
      ],
    },
    {
      rightArm: {
        anchor: 'rightAnkle',
        offsetCm: [3, -2, 1],
        poleDirection: [0, -1, 0],
      },
    },
  ),
  {
    slug: 'crow-pose',
    basePose: 'kneeling',
    camera: { yawDeg: 76, pitchDeg: 4 },
    primaryMuscles: ['shoulders', 'abs', 'obliques'],
    props: [createMat({ startZCm: -50, endZCm: 54 })],
    keyPoses: [
      {
        pelvisCm: [0, 73, -23],
        pitchDeg: 96,
        spineFlexionDeg: 34,
        headPitchDeg: -48,
        legs: {
          upperDirection: [0.4, -0.72, 0.56],
          lowerDirection: [-0.44, 0.28, -0.86],
          plantarFlexionDeg: 55,
        },
        arms: {
          targetCm: [20, 0, 0],
          handShape: 'flat',
          poleDirection: [0.15, 0, -1],
        },
      },
    ],
  },
  {
    slug: 'single-leg-balance',
    basePose: 'standing',
    camera: { yawDeg: 34, pitchDeg: 6 },
    primaryMuscles: [
      { muscle: 'calves', side: 'right' },
      { muscle: 'tibialis', side: 'right' },
      { muscle: 'abductors', side: 'right' },
    ],
    props: [moveProp(createChair(), { offsetCm: [78, 0, 14], yawDeg: 90 })],
    keyPoses: [
      {
        rightLeg: BALANCING_LEG,
        leftLeg: {
          upperDirection: [0.06, -1, 0.9],
          lowerDirection: [0, -1, -0.55],
          plantarFlexionDeg: 10,
        },
        arms: {
          upperDirection: [0.5, -1, 0],
          lowerDirection: [0.9, -0.6, 0.3],
          handShape: 'open',
        },
      },
    ],
  },
];
