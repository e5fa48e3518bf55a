import type { PosedExercise } from '../../pose/types';
import { createArcArrow } from '../../props/motionArrows';
import { createMat } from '../../props/surroundings';
import { EXTENDED_LEG, VERTICAL_ARM } from './limbPoses';
import { SIDE_LYING_PROPS, SIDE_LYING_WITH_BENT_KNEES } from './sideLying';

export const TWIST_POSES: PosedExercise[] = [
  {
    slug: 'seated-spinal-twist',
    basePose: 'seated',
    camera: { yawDeg: -66, pitchDeg: 10 },
    primaryMuscles: ['lats', 'lowerBack', 'obliques'],
    props: [createMat({ startZCm: -50, endZCm: 104 })],
    keyPoses: [
      {
        pelvisCm: [0, 10.5, 0],
        pitchDeg: -6,
        spineFlexionDeg: 8,
        spineTwistDeg: -62,
        headYawDeg: -50,
        leftLeg: { ...EXTENDED_LEG, plantarFlexionDeg: 0 },
        rightLeg: {
          targetCm: [-22, 0, 58],
          toeOutDeg: -10,
          poleDirection: [0.1, 1, 0.2],
        },
        rightArm: {
          targetCm: [12, 0, -28],
          handShape: 'flat',
          fingerDirection: [0.3, 0, -1],
          poleDirection: [-1, 0, 0],
        },
        leftArm: {
          upperDirection: [-0.64, -0.5, 0.58],
          lowerDirection: [-0.2, 1, 0.25],
          handShape: 'open',
        },
      },
    ],
  },
  {
    slug: 'lying-spinal-twist',
    basePose: 'sideLying',
    camera: { yawDeg: 190, pitchDeg: 58 },
    primaryMuscles: [
      'lowerBack',
      { muscle: 'lats', side: 'left' },
      { muscle: 'obliques', side: 'left' },
    ],
    props: [createMat({ startZCm: -66, endZCm: 66, halfWidthCm: 96 })],
    keyPoses: [
      {
        pelvisCm: [-8, 17, 0],
        rollDeg: 98,
        spineTwistDeg: 84,
        headYawDeg: 55,
        rightLeg: {
          upperDirection: [-1, -0.02, 0],
          poleDirection: [0, 0.5, 1],
          plantarFlexionDeg: 20,
        },
        leftLeg: {
          upperDirection: [0.2, -0.36, 0.9],
          lowerDirection: [1, 0, -0.25],
          plantarFlexionDeg: 20,
        },
        arms: { handShape: 'open', poleDirection: [0, -1, 0] },
        leftArm: { upperDirection: [0, -0.16, -1], thumbDirection: [-1, 0, 0] },
        rightArm: { upperDirection: [0, -0.08, 1], thumbDirection: [1, 0, 0] },
      },
    ],
  },
  {
    slug: 'open-book',
    basePose: 'sideLying',
    camera: { yawDeg: 48, pitchDeg: 30 },
    primaryMuscles: [
      { muscle: 'chest', side: 'left' },
      { muscle: 'lats', side: 'left' },
      { muscle: 'obliques', side: 'left' },
    ],
    props: SIDE_LYING_PROPS,
    sharedPose: {
      ...SIDE_LYING_WITH_BENT_KNEES,
      rightArm: {
        upperDirection: [0, -0.04, 1],
        poleDirection: [-1, 0, 0],
        handShape: 'open',
      },
      leftArm: { poleDirection: [1, 0, 0], handShape: 'open' },
    },
    keyPoses: [
      {
        spineTwistDeg: -14,
        leftArm: {
          upperDirection: [0.06, -0.62, 0.8],
          fingerDirection: [0, -0.15, 1],
        },
      },
      {
        spineTwistDeg: 68,
        spineSideBendDeg: -2,
        headPitchDeg: 14,
        headYawDeg: 40,
        leftArm: { upperDirection: [0, 0.2, -1] },
        props: [
          createArcArrow({
            centerCm: [-38, 14, 0],
            startOffsetCm: [0, 22, 62],
            quarterOffsetCm: [0, 52, -22],
            sweepDeg: 105,
          }),
        ],
      },
    ],
  },
  {
    slug: 'thread-the-needle',
    basePose: 'kneeling',
    camera: { yawDeg: 16, pitchDeg: 18 },
    primaryMuscles: ['traps', 'lats', { muscle: 'shoulders', side: 'right' }],
    props: [createMat({ startZCm: -68, endZCm: 84, halfWidthCm: 52 })],
    keyPoses: [
      {
        pitchDeg: 62,
        spineTwistDeg: -62,
        headYawDeg: -30,
        leftArm: { targetCm: [22, 0, 54], handShape: 'flat' },
        rightArm: { ...VERTICAL_ARM, upperDirection: [0.25, 1, 0] },
      },
      {
        pitchDeg: 120,
        spineFlexionDeg: 4,
        spineTwistDeg: 70,
        headYawDeg: 15,
        headRollDeg: -14,
        leftArm: {
          targetCm: [22, 0, 58],
          handShape: 'flat',
          poleDirection: [1, 0.8, 0],
        },
        rightArm: {
          upperDirection: [-1, -0.1, -0.1],
          lowerDirection: [-1, -0.08, -0.1],
          poleDirection: [0, -1, 0],
          handShape: 'open',
          thumbDirection: [0, 0, 1],
        },
      },
    ],
  },
];
