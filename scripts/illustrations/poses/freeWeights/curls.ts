import type { Triple } from '../../geometry/math';
import type { ArmPose, Pose, PosedExercise } from '../../pose/types';
import { createInclineBench, createSeat } from '../../props/benches';
import { createCurlBar } from '../../props/curlBar';
import { createDumbbells } from '../../props/dumbbells';
import { createPreacherBench } from '../../props/preacherBench';
import { LIGHT_BARBELL } from './equipment';
import { AT_SIDES, OVERHAND, UNDERHAND } from './grips';

const CURL_BOTTOM: ArmPose = {
  upperDirection: [0.12, -1, 0.1],
  lowerDirection: [0.1, -1, 0.36],
};
const CURL_TOP: ArmPose = {
  upperDirection: [0.12, -1, 0.18],
  lowerDirection: [0.1, 0.62, 0.78],
};
const INCLINE_CURL_PITCH_DEG = -34;
const PREACHER_UPPER_ARM: Triple = [0, -0.56, 0.83];
const PREACHER_BOTTOM: ArmPose = {
  upperDirection: PREACHER_UPPER_ARM,
  lowerDirection: [-0.05, -0.36, 0.93],
  poleDirection: [0, -1, -0.5],
};
const PREACHER_TOP: ArmPose = {
  upperDirection: PREACHER_UPPER_ARM,
  lowerDirection: [-0.05, 0.9, 0.42],
};
const ON_PREACHER_BENCH: Pose = {
  pitchDeg: 15,
  headPitchDeg: -8,
  legs: { targetCm: [24, 0, 52] },
  arms: UNDERHAND,
};
const ELBOW_ON_THIGH: ArmPose = {
  upperDirection: [0, -1, 0.03],
  poleDirection: [1, 0, -0.5],
  thumbDirection: [0.5, 0, 1],
};

export const CURL_POSES: PosedExercise[] = [
  {
    slug: 'barbell-biceps-curl',
    basePose: 'standing',
    camera: { yawDeg: 40, pitchDeg: 20, cropBelowCm: 42 },
    primaryMuscles: ['biceps'],
    props: [LIGHT_BARBELL],
    sharedPose: { arms: UNDERHAND },
    keyPoses: [{ arms: CURL_BOTTOM }, { arms: CURL_TOP }],
    waivedChecks: ['barMidfootOffsetCm'],
  },
  {
    slug: 'dumbbell-biceps-curl',
    basePose: 'standing',
    camera: { yawDeg: 32, pitchDeg: 2, cropBelowCm: 48 },
    primaryMuscles: ['biceps'],
    props: [createDumbbells()],
    sharedPose: {
      arms: { ...CURL_BOTTOM, ...UNDERHAND, lowerDirection: [0.25, -1, 0.4] },
    },
    keyPoses: [{}, { leftArm: CURL_TOP }],
  },
  {
    slug: 'hammer-curl',
    basePose: 'standing',
    camera: { yawDeg: 42, pitchDeg: 4, cropBelowCm: 50 },
    primaryMuscles: ['biceps', 'forearms'],
    props: [createDumbbells()],
    sharedPose: { arms: AT_SIDES },
    keyPoses: [
      {},
      {
        leftArm: {
          ...CURL_TOP,
          lowerDirection: [0, 0.4, 0.9],
          thumbDirection: [0, 1, 0],
        },
      },
    ],
  },
  {
    slug: 'incline-dumbbell-curl',
    basePose: 'seated',
    camera: { yawDeg: 62, pitchDeg: 10 },
    primaryMuscles: ['biceps'],
    props: [
      createDumbbells(),
      createInclineBench({ backrestPitchDeg: INCLINE_CURL_PITCH_DEG }),
    ],
    sharedPose: { pitchDeg: INCLINE_CURL_PITCH_DEG, arms: UNDERHAND },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.22, -1, 0],
          lowerDirection: [0.25, -1, 0.1],
        },
      },
      {
        arms: {
          upperDirection: [0.22, -1, 0],
          lowerDirection: [0.3, 0.4, 0.9],
        },
      },
    ],
  },
  {
    slug: 'concentration-curl',
    basePose: 'seated',
    camera: { yawDeg: -20, pitchDeg: 4 },
    primaryMuscles: [{ muscle: 'biceps', side: 'right' }],
    props: [createDumbbells({ side: 'right' }), createSeat()],
    sharedPose: {
      pitchDeg: 42,
      spineFlexionDeg: 8,
      headPitchDeg: -15,
      legs: {
        targetCm: [40, 0, 48],
        toeOutDeg: 28,
        poleDirection: [0.6, 1, 1],
      },
      leftArm: { targetCm: [30, 62, 36], poleDirection: [1, 0.4, -0.5] },
    },
    keyPoses: [
      { rightArm: { ...ELBOW_ON_THIGH, lowerDirection: [-0.25, -1, 0.12] } },
      { rightArm: { ...ELBOW_ON_THIGH, lowerDirection: [-0.8, 0.3, 0.45] } },
    ],
  },
  {
    slug: 'barbell-preacher-curl',
    basePose: 'seated',
    camera: { yawDeg: 46, pitchDeg: 16 },
    primaryMuscles: ['biceps'],
    props: [createCurlBar(), createPreacherBench()],
    sharedPose: ON_PREACHER_BENCH,
    keyPoses: [{ arms: PREACHER_BOTTOM }, { arms: PREACHER_TOP }],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'dumbbell-preacher-curl',
    basePose: 'seated',
    camera: { yawDeg: 56, pitchDeg: 14 },
    primaryMuscles: [{ muscle: 'biceps', side: 'right' }],
    props: [createDumbbells({ side: 'right' }), createPreacherBench()],
    sharedPose: {
      ...ON_PREACHER_BENCH,
      leftArm: {
        upperDirection: PREACHER_UPPER_ARM,
        lowerDirection: [-1, -0.15, 0.3],
        thumbDirection: [0, 1, 0],
      },
    },
    keyPoses: [{ rightArm: PREACHER_BOTTOM }, { rightArm: PREACHER_TOP }],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'barbell-reverse-curl',
    basePose: 'standing',
    camera: { yawDeg: 26, pitchDeg: 6, cropBelowCm: 48 },
    primaryMuscles: ['forearms', 'biceps'],
    props: [createCurlBar()],
    sharedPose: { arms: OVERHAND },
    keyPoses: [
      { arms: { ...CURL_BOTTOM, lowerDirection: [-0.12, -1, 0.42] } },
      {
        arms: {
          ...CURL_TOP,
          lowerDirection: [-0.15, 0.55, 0.85],
          knuckleDirection: [0, 0.1, 1],
        },
      },
    ],
  },
];
