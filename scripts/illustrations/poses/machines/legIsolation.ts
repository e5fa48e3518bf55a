import type { LegPose, Pose, PosedExercise } from '../../pose/types';
import {
  CALF_STEP_HEIGHT_CM,
  createSeatedCalfMachine,
  createStandingCalfMachine,
} from '../../props/machines/calfMachines';
import {
  createAbductionMachine,
  createAdductionMachine,
  createHipThrustMachine,
} from '../../props/machines/hipMachines';
import {
  createLegExtensionMachine,
  createLyingLegCurlMachine,
  createSeatedLegCurlMachine,
  createStandingLegCurlMachine,
} from '../../props/machines/kneeMachines';
import { createArcArrow } from '../../props/motionArrows';

const RAISED_SEAT: Pose = {
  pelvisCm: [0, 64, 0],
  pitchDeg: -14,
  headPitchDeg: 10,
  arms: { targetCm: [27, 50, 2], thumbDirection: [0, 0, 1] },
  legs: { poleDirection: [0, 1, 0] },
};
const KNEES_TOGETHER: LegPose = {
  upperDirection: [0.2, 0.04, 1],
  lowerDirection: [0, -1, 0.1],
  plantarFlexionDeg: 4,
};
const KNEES_APART: LegPose = {
  upperDirection: [0.76, 0.04, 0.65],
  lowerDirection: [0.07, -1, 0.07],
  plantarFlexionDeg: 4,
};

export const LEG_ISOLATION_POSES: PosedExercise[] = [
  {
    slug: 'leg-extension',
    basePose: 'seated',
    camera: { yawDeg: 60, pitchDeg: 12 },
    primaryMuscles: ['quads'],
    props: [createLegExtensionMachine()],
    sharedPose: RAISED_SEAT,
    keyPoses: [
      {
        legs: { upperDirection: [0.02, 0, 1], lowerDirection: [0, -1, -0.05] },
      },
      { legs: { upperDirection: [0.02, 0, 1], lowerDirection: [0, -0.12, 1] } },
    ],
  },
  {
    slug: 'seated-leg-curl',
    basePose: 'seated',
    camera: { yawDeg: 76, pitchDeg: 0 },
    primaryMuscles: ['hamstrings'],
    props: [createSeatedLegCurlMachine()],
    sharedPose: RAISED_SEAT,
    keyPoses: [
      {
        legs: { upperDirection: [0, 0.16, 1], lowerDirection: [0, 0, 1] },
        props: [
          createArcArrow({
            centerCm: [-10, 70, 43],
            startOffsetCm: [0, -22, 44],
            quarterOffsetCm: [0, -44, -22],
            sweepDeg: 38,
          }),
        ],
      },
      {
        legs: { upperDirection: [0, 0.16, 1], lowerDirection: [0, -1, -0.25] },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'lying-leg-curl',
    basePose: 'prone',
    camera: { yawDeg: 100, pitchDeg: 20 },
    primaryMuscles: ['hamstrings'],
    props: [createLyingLegCurlMachine()],
    sharedPose: {
      isBodyStraight: false,
      pelvisCm: [0, 72, 0],
      pitchDeg: 97,
      headPitchDeg: -20,
      arms: {
        targetCm: [24, 44, 66],
        poleDirection: [0.5, -1, -0.6],
        thumbDirection: [0, 1, 0.3],
      },
    },
    keyPoses: [
      {
        legs: {
          upperDirection: [0, -0.22, -1],
          lowerDirection: [0, -0.05, -1],
        },
      },
      { legs: { upperDirection: [0, -0.22, -1], lowerDirection: [0, 1, 0.1] } },
    ],
  },
  {
    slug: 'standing-leg-curl',
    basePose: 'standing',
    camera: { yawDeg: 116 },
    primaryMuscles: [{ muscle: 'hamstrings', side: 'right' }],
    props: [createStandingLegCurlMachine()],
    sharedPose: {
      pelvisCm: [0, 102, 0],
      pitchDeg: 16,
      leftLeg: { targetCm: [13, 8, 12], toeOutDeg: 0, bendDeg: 6 },
      arms: {
        targetCm: [20, 126, 49],
        poleDirection: [0.3, -1, -0.3],
        thumbDirection: [-1, 0, 0],
      },
    },
    keyPoses: [
      {
        rightLeg: {
          upperDirection: [0.04, -1, 0.06],
          lowerDirection: [0, -1, -0.12],
        },
      },
      {
        rightLeg: {
          upperDirection: [0.04, -1, 0.06],
          lowerDirection: [0, 0.2, -1],
        },
      },
    ],
  },
  {
    slug: 'machine-hip-abduction',
    basePose: 'seated',
    camera: { yawDeg: 162, pitchDeg: 24 },
    primaryMuscles: ['abductors', 'glutes'],
    props: [createAbductionMachine()],
    sharedPose: {
      ...RAISED_SEAT,
      pitchDeg: 14,
      headPitchDeg: -6,
      arms: {
        targetCm: [19, 104, 68],
        poleDirection: [0.6, -1, 0],
        thumbDirection: [0, 1, 0],
      },
    },
    keyPoses: [{ legs: KNEES_TOGETHER }, { legs: KNEES_APART }],
  },
  {
    slug: 'machine-hip-adduction',
    basePose: 'seated',
    camera: { yawDeg: 30, pitchDeg: 28 },
    primaryMuscles: ['adductors'],
    props: [createAdductionMachine()],
    sharedPose: RAISED_SEAT,
    keyPoses: [{ legs: KNEES_APART }, { legs: KNEES_TOGETHER }],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'machine-hip-thrust',
    basePose: 'supine',
    camera: { yawDeg: 76, pitchDeg: 8 },
    primaryMuscles: ['glutes'],
    props: [createHipThrustMachine()],
    sharedPose: {
      legs: { targetCm: [16, 8, 58] },
      arms: {
        space: 'local',
        targetCm: [20, -34, 25],
        poleDirection: [1, 0, -0.2],
        thumbDirection: [-1, 0, 0],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 29, -7], pitchDeg: -58, headPitchDeg: 14 },
      { pelvisCm: [0, 52, 0], pitchDeg: -90, headPitchDeg: 30 },
    ],
  },
  {
    slug: 'standing-machine-calf-raise',
    basePose: 'standing',
    camera: { yawDeg: 122 },
    primaryMuscles: ['calves'],
    props: [createStandingCalfMachine()],
    sharedPose: {
      legs: {
        targetCm: [11, CALF_STEP_HEIGHT_CM, 12],
        toeOutDeg: 0,
        bendDeg: 3,
      },
      arms: { poleDirection: [0.4, -1, 0], thumbDirection: [0, 0, -1] },
    },
    keyPoses: [
      {
        pelvisCm: [0, 104, 0],
        legs: { heelLiftDeg: -18 },
        arms: { targetCm: [17, 162, 30] },
      },
      {
        pelvisCm: [0, 115.5, 4],
        legs: { heelLiftDeg: 42 },
        arms: { targetCm: [17, 167, 33] },
      },
    ],
  },
  {
    slug: 'seated-calf-raise',
    basePose: 'seated',
    camera: { yawDeg: 104, pitchDeg: 6 },
    primaryMuscles: ['calves'],
    props: [createSeatedCalfMachine()],
    sharedPose: {
      pitchDeg: 4,
      legs: {
        targetCm: [9, CALF_STEP_HEIGHT_CM, 50],
        toeOutDeg: 0,
        poleDirection: [0, 1, 1],
      },
      arms: { poleDirection: [0.4, -1, -0.4], thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      { legs: { heelLiftDeg: -18 }, arms: { targetCm: [13, 82, 39] } },
      { legs: { heelLiftDeg: 40 }, arms: { targetCm: [13, 91, 35] } },
    ],
  },
];
