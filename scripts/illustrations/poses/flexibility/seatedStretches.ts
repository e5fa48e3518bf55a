import type { Triple } from '../../geometry/math';
import type { LegPose, PosedExercise } from '../../pose/types';
import { createChair } from '../../props/chair';
import { createArcArrow } from '../../props/motionArrows';
import { createMat, createPlyoBox } from '../../props/surroundings';
import { addHandContacts } from './handContacts';
import { EXTENDED_LEG } from './limbPoses';

const FLOOR_SEAT_CM: Triple = [0, 10.5, 0];
const NINETY_NINETY_FRONT_LEG: LegPose = {
  upperDirection: [0.92, -0.09, 0.38],
  lowerDirection: [-0.38, -0.02, 0.92],
};
const NINETY_NINETY_REAR_LEG: LegPose = {
  upperDirection: [-0.16, -0.09, 1],
  lowerDirection: [1, -0.02, 0.16],
};

export const SEATED_STRETCH_POSES: PosedExercise[] = [
  addHandContacts(
    {
      slug: 'seated-forward-fold',
      basePose: 'seated',
      camera: { yawDeg: 94, pitchDeg: 5 },
      primaryMuscles: ['hamstrings', 'lowerBack', 'lats'],
      props: [createMat({ startZCm: -24, endZCm: 108 })],
      keyPoses: [
        {
          pelvisCm: FLOOR_SEAT_CM,
          pitchDeg: 38,
          spineFlexionDeg: 30,
          legs: { ...EXTENDED_LEG, plantarFlexionDeg: -6 },
        },
      ],
    },
    {
      arms: {
        anchor: 'leftFoot',
        offsetCm: [5, 0, -1],
        poleDirection: [1, -0.6, 0],
      },
    },
  ),
  addHandContacts(
    {
      slug: 'butterfly-stretch',
      basePose: 'seated',
      camera: { yawDeg: 14, pitchDeg: 20 },
      primaryMuscles: ['adductors'],
      props: [createMat({ startZCm: -22, endZCm: 58, halfWidthCm: 58 })],
      keyPoses: [
        {
          pelvisCm: FLOOR_SEAT_CM,
          pitchDeg: 12,
          headPitchDeg: -6,
          legs: {
            upperDirection: [0.86, 0.16, 0.48],
            lowerDirection: [-0.92, -0.28, 0.28],
            plantarFlexionDeg: 15,
          },
        },
      ],
    },
    {
      arms: {
        anchor: 'leftAnkle',
        offsetCm: [1, 4, 0],
        poleDirection: [0.4, 0, -1],
      },
    },
  ),
  {
    slug: 'seated-straddle-stretch',
    basePose: 'seated',
    camera: { yawDeg: 18, pitchDeg: 16 },
    primaryMuscles: ['adductors', 'hamstrings'],
    props: [createMat({ startZCm: -22, endZCm: 86, halfWidthCm: 86 })],
    keyPoses: [
      {
        pelvisCm: FLOOR_SEAT_CM,
        pitchDeg: 32,
        spineFlexionDeg: 10,
        headPitchDeg: -12,
        legs: {
          upperDirection: [0.8, -0.06, 0.6],
          poleDirection: [0, 1, 0],
          plantarFlexionDeg: 0,
        },
        arms: { targetCm: [14, 0, 62], handShape: 'flat' },
      },
    ],
  },
  {
    slug: 'ninety-ninety-hip-switch',
    basePose: 'seated',
    camera: { yawDeg: -26, pitchDeg: 32 },
    primaryMuscles: ['abductors', 'adductors', 'hipFlexors'],
    props: [createMat({ startZCm: -44, endZCm: 76, halfWidthCm: 66 })],
    sharedPose: {
      pelvisCm: FLOOR_SEAT_CM,
      pitchDeg: -12,
      headPitchDeg: 10,
      arms: { handShape: 'flat', fingerDirection: [1, 0, -0.4] },
    },
    keyPoses: [
      {
        yawDeg: -20,
        headYawDeg: -25,
        rightArm: { targetCm: [32, 0, -28] },
        leftArm: { targetCm: [40, 0, -16] },
        rightLeg: NINETY_NINETY_FRONT_LEG,
        leftLeg: NINETY_NINETY_REAR_LEG,
      },

      {
        yawDeg: 20,
        headYawDeg: 25,
        leftArm: { targetCm: [32, 0, -28] },
        rightArm: { targetCm: [40, 0, -16] },
        leftLeg: NINETY_NINETY_FRONT_LEG,
        rightLeg: NINETY_NINETY_REAR_LEG,
      },
    ],
  },
  {
    slug: 'sciatic-nerve-glide',
    basePose: 'seated',
    camera: { yawDeg: 86, pitchDeg: 2 },
    primaryMuscles: [{ muscle: 'hamstrings', side: 'right' }],
    props: [createChair()],
    sharedPose: {
      pelvisCm: [0, 55, 14],
      legs: { targetCm: [13, 0, 68] },
      arms: { targetCm: [19, 45, -12], handShape: 'flat' },
    },
    keyPoses: [
      { pitchDeg: -10, spineFlexionDeg: 18, headPitchDeg: 40 },
      {
        pitchDeg: -4,
        spineFlexionDeg: -4,
        headPitchDeg: -30,
        rightLeg: {
          upperDirection: [0.03, 0, 1],
          poleDirection: [0, 1, 0],
          plantarFlexionDeg: -18,
        },
      },
    ],
  },
  {
    slug: 'ankle-pumps',
    basePose: 'seated',
    camera: { yawDeg: 76, pitchDeg: 8 },
    primaryMuscles: ['calves', 'tibialis'],
    props: [
      createMat({ startZCm: -50, endZCm: 116 }),
      createPlyoBox({ centerCm: [0, 5, 72], sizeCm: [44, 10, 20] }),
    ],
    sharedPose: {
      pelvisCm: FLOOR_SEAT_CM,
      pitchDeg: -20,
      headPitchDeg: 24,
      legs: {
        ...EXTENDED_LEG,
        upperDirection: [0.02, 0.05, 1],
        lowerDirection: [0.02, 0.05, 1],
      },
      arms: { targetCm: [23, 0, -36], handShape: 'flat' },
    },
    keyPoses: [
      {
        legs: { plantarFlexionDeg: -24 },
        props: [
          createArcArrow({
            centerCm: [0, 17, 89],
            startOffsetCm: [0, 20, 20],
            quarterOffsetCm: [0, 20, -20],
            sweepDeg: 55,
          }),
        ],
      },
      {
        legs: { plantarFlexionDeg: 52 },
        props: [
          createArcArrow({
            centerCm: [0, 19, 89],
            startOffsetCm: [0, 28, 0],
            quarterOffsetCm: [0, 0, 28],
            sweepDeg: 55,
          }),
        ],
      },
    ],
    thumbnailPoseIndex: 0,
  },
];
