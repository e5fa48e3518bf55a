import type { LegPose, Pose, PosedExercise } from '../../pose/types';
import {
  ASSISTED_DIP_GRIP_CM,
  ASSISTED_PULL_UP_GRIP_CM,
  createAssistedDipMachine,
  createAssistedPullUpMachine,
  createCaptainsChair,
  createGluteHamDeveloper,
  createRomanChair,
} from '../../props/machines/bodyweightStations';

const KNEELING_ON_PAD: LegPose = {
  upperDirection: [0, -1, 0.08],
  lowerDirection: [0, 0, -1],
  plantarFlexionDeg: 50,
};
const CROSSED_ARMS: Pose = {
  leftArm: {
    space: 'local',
    targetCm: [-9, -3, 17],
    poleDirection: [0.4, -1, 0.6],
  },
  rightArm: {
    space: 'local',
    targetCm: [-9, -7, 22],
    poleDirection: [0.4, -1, 0.6],
  },
};

export const STATION_POSES: PosedExercise[] = [
  {
    slug: 'assisted-dip',
    basePose: 'kneeling',
    camera: { yawDeg: 76, pitchDeg: 6 },
    primaryMuscles: ['triceps', 'chest'],
    props: [createAssistedDipMachine()],
    sharedPose: {
      legs: KNEELING_ON_PAD,
      arms: {
        targetCm: ASSISTED_DIP_GRIP_CM,
        poleDirection: [0.2, 0, -1],
        thumbDirection: [0, 0, 1],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 105, -3], pitchDeg: 8 },
      { pelvisCm: [0, 80, -4], pitchDeg: 22, headPitchDeg: -12 },
    ],
  },
  {
    slug: 'assisted-pull-up',
    basePose: 'kneeling',
    camera: { yawDeg: 146, pitchDeg: 8 },
    primaryMuscles: ['lats'],
    props: [createAssistedPullUpMachine()],
    sharedPose: {
      legs: KNEELING_ON_PAD,
      arms: {
        targetCm: ASSISTED_PULL_UP_GRIP_CM,
        poleDirection: [0.7, -1, 0.3],
        thumbDirection: [-1, 0, 0],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 82, -3] },
      { pelvisCm: [0, 134, -4], pitchDeg: -6 },
    ],
  },
  {
    slug: 'back-extension',
    basePose: 'prone',
    camera: { yawDeg: 118, pitchDeg: 20 },
    primaryMuscles: ['lowerBack', 'glutes'],
    props: [createRomanChair()],
    sharedPose: {
      ...CROSSED_ARMS,
      isBodyStraight: false,
      pelvisCm: [0, 86, 0],
      legs: {
        upperDirection: [0, -1, -1],
        poleDirection: [0, -1, 1],
        plantarFlexionDeg: 0,
      },
    },
    keyPoses: [{ pitchDeg: 112, spineFlexionDeg: 16 }, { pitchDeg: 45 }],
  },
  {
    slug: 'glute-ham-raise',
    basePose: 'kneeling',
    camera: { yawDeg: 108, pitchDeg: 14 },
    primaryMuscles: ['hamstrings', 'glutes'],
    props: [createGluteHamDeveloper()],
    sharedPose: {
      ...CROSSED_ARMS,
      legs: { plantarFlexionDeg: 0, poleDirection: [0, -1, 0] },
    },
    keyPoses: [
      {
        pelvisCm: [0, 116, 2],
        pitchDeg: 4,
        legs: { upperDirection: [0, -44, -2], lowerDirection: [0, 0, -1] },
      },
      {
        pelvisCm: [0, 85, 42],
        pitchDeg: 80,
        legs: { upperDirection: [0, -13, -42], lowerDirection: [0, 0, -1] },
      },
    ],
  },
  {
    slug: 'captains-chair-knee-raise',
    basePose: 'hanging',
    camera: { yawDeg: 42, pitchDeg: 10 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createCaptainsChair()],
    sharedPose: {
      pelvisCm: [0, 112, 0],
      arms: {
        upperDirection: [0.28, -1, 0],
        lowerDirection: [0, 0, 1],
        thumbDirection: [0, 1, 0],
      },
    },
    keyPoses: [
      { legs: { upperDirection: [0, -1, 0.06], lowerDirection: [0, -1, 0] } },
      { legs: { upperDirection: [0, 0.12, 1], lowerDirection: [0, -1, 0.05] } },
    ],
  },
];
