import type { PosedExercise } from '../../pose/types';
import {
  createElbowMachine,
  createLateralRaiseMachine,
} from '../../props/machines/armMachines';
import {
  createCrunchMachine,
  createLeverPress,
  createPecDeck,
  createReversePecDeck,
  createRowMachine,
} from '../../props/machines/torsoMachines';
import { createArcArrow } from '../../props/motionArrows';

export const UPPER_BODY_POSES: PosedExercise[] = [
  {
    slug: 'machine-chest-press',
    basePose: 'seated',
    camera: { yawDeg: 58, pitchDeg: 10 },
    primaryMuscles: ['chest'],
    props: [createLeverPress({ pivotCm: [38, 156, 42] })],
    sharedPose: { pitchDeg: -8, arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      { arms: { targetCm: [32, 86, 20], poleDirection: [0.8, -0.5, -1] } },
      { arms: { targetCm: [27, 86, 53], poleDirection: [1, -0.6, 0] } },
    ],
  },
  {
    slug: 'incline-machine-chest-press',
    basePose: 'seated',
    camera: { yawDeg: 75, pitchDeg: 8 },
    primaryMuscles: ['chest', 'shoulders'],
    props: [createLeverPress({ pivotCm: [42, 156, -56] })],
    sharedPose: { pitchDeg: -32, arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      { arms: { targetCm: [37, 98, 0], poleDirection: [0.7, -1, -0.4] } },
      { arms: { targetCm: [27, 134, 23], poleDirection: [1, -0.6, 0] } },
    ],
  },
  {
    slug: 'machine-shoulder-press',
    basePose: 'seated',
    camera: { yawDeg: 34 },
    primaryMuscles: ['shoulders'],
    props: [createLeverPress({ pivotCm: [46, 132, -58] })],
    sharedPose: { pitchDeg: -8, arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      { arms: { targetCm: [39, 114, 4], poleDirection: [0.7, -1, 0.2] } },
      { arms: { targetCm: [32, 164, -2], poleDirection: [1, 0, 0.3] } },
    ],
  },
  {
    slug: 'machine-chest-fly',
    basePose: 'seated',
    camera: { yawDeg: 24, pitchDeg: 10 },
    primaryMuscles: ['chest'],
    props: [createPecDeck()],
    sharedPose: {
      pitchDeg: -3,
      arms: { thumbDirection: [0, 1, 0], poleDirection: [1, -0.2, -1] },
    },
    keyPoses: [
      {
        arms: {
          upperDirection: [1, -0.2, 0.1],
          lowerDirection: [0.9, 0, 0.45],
        },
      },
      {
        arms: {
          upperDirection: [0.1, -0.35, 1],
          lowerDirection: [-0.45, -0.1, 1],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'machine-reverse-fly',
    basePose: 'seated',
    camera: { yawDeg: 156, pitchDeg: 10 },
    primaryMuscles: ['shoulders'],
    props: [createReversePecDeck()],
    sharedPose: {
      pitchDeg: 4,
      arms: { thumbDirection: [0, 1, 0], poleDirection: [1, -0.2, -1] },
    },
    keyPoses: [
      { arms: { upperDirection: [0.08, 0, 1], lowerDirection: [-0.2, 0, 1] } },
      { arms: { upperDirection: [1, 0, 0], lowerDirection: [1, 0, 0.25] } },
    ],
  },
  {
    slug: 'seated-machine-row',
    basePose: 'seated',
    camera: { yawDeg: 126, pitchDeg: 8 },
    primaryMuscles: ['lats', 'traps'],
    props: [createRowMachine()],
    sharedPose: { pitchDeg: 6, arms: { thumbDirection: [0, 1, 0] } },
    keyPoses: [
      { arms: { targetCm: [25, 86, 64], poleDirection: [0.3, -1, 0] } },
      { arms: { targetCm: [27, 85, 19], poleDirection: [0.3, -0.5, -1] } },
    ],
  },
  {
    slug: 'machine-lateral-raise',
    basePose: 'seated',
    camera: { yawDeg: 22, pitchDeg: 8 },
    primaryMuscles: ['shoulders'],
    props: [createLateralRaiseMachine()],
    keyPoses: [
      { arms: { upperDirection: [0.22, -1, 0], lowerDirection: [0, -0.1, 1] } },
      { arms: { upperDirection: [1, -0.04, 0], lowerDirection: [0, -0.1, 1] } },
    ],
  },
  {
    slug: 'machine-preacher-curl',
    basePose: 'seated',
    camera: { yawDeg: 68, pitchDeg: 14 },
    primaryMuscles: ['biceps'],
    props: [createElbowMachine({ padLengthCm: 21 })],
    sharedPose: {
      pitchDeg: 10,
      arms: { thumbDirection: [1, 0, 0], poleDirection: [0, -1, 0] },
    },
    keyPoses: [
      {
        arms: {
          upperDirection: [0, -0.6, 0.8],
          lowerDirection: [0, -0.35, 0.95],
        },
      },
      { arms: { upperDirection: [0, -0.6, 0.8], lowerDirection: [0, 1, 0.2] } },
    ],
  },
  {
    slug: 'machine-triceps-extension',
    basePose: 'seated',
    camera: { yawDeg: 102, pitchDeg: -2 },
    primaryMuscles: ['triceps'],
    props: [createElbowMachine({ padLengthCm: 10 })],
    sharedPose: {
      pitchDeg: 4,
      arms: { thumbDirection: [-1, 0, 0], poleDirection: [0, -1, 0] },
    },
    keyPoses: [
      {
        arms: { upperDirection: [0, -0.5, 0.87], lowerDirection: [0, 1, 0.25] },
        props: [
          createArcArrow({
            centerCm: [-30, 82, 27],
            startOffsetCm: [0, 33, 20],
            quarterOffsetCm: [0, -20, 33],
            sweepDeg: 55,
          }),
        ],
      },
      {
        arms: {
          upperDirection: [0, -0.5, 0.87],
          lowerDirection: [0, -0.5, 0.87],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'machine-crunch',
    basePose: 'seated',
    camera: { yawDeg: 36, pitchDeg: 0 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createCrunchMachine()],
    sharedPose: {
      pelvisCm: [0, 62, 0],
      legs: { upperDirection: [0.04, -0.08, 1], lowerDirection: [0, -1, -0.1] },
      arms: {
        space: 'local',
        targetCm: [26, 12, 13],
        poleDirection: [0.3, -1, 0.6],
        thumbDirection: [0, 0, -1],
      },
    },
    keyPoses: [
      { pitchDeg: -4 },
      { pitchDeg: 2, spineFlexionDeg: 42, headPitchDeg: 6 },
    ],
    thumbnailPoseIndex: 0,
  },
];
