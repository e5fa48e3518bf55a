import { SIDES } from '../../geometry/math';
import type { PosedExercise } from '../../pose/types';
import { createArcArrow } from '../../props/motionArrows';
import { createWall } from '../../props/surroundings';
import { BALANCING_LEG, HAND_ON_HIP } from './limbPoses';

export const HIP_MOBILITY_POSES: PosedExercise[] = [
  {
    slug: 'hip-circles',
    basePose: 'standing',
    camera: { yawDeg: 8, pitchDeg: 14 },
    primaryMuscles: ['hipFlexors', 'abductors'],
    props: [
      createArcArrow({
        centerCm: [0, 82, 0],
        startOffsetCm: [-31, 0, -20],
        quarterOffsetCm: [-26, 0, 24],
        sweepDeg: 185,
      }),
    ],
    sharedPose: { legs: { targetCm: [24, 0, 12] }, arms: HAND_ON_HIP },
    keyPoses: SIDES.map(side => ({
      pelvisCm: [12 * side, 91.5, 0],
      rollDeg: 14 * side,
      headRollDeg: -12 * side,
    })),
  },
  {
    slug: 'leg-swings',
    basePose: 'standing',
    camera: { yawDeg: 72 },
    primaryMuscles: [
      { muscle: 'hipFlexors', side: 'right' },
      { muscle: 'hamstrings', side: 'right' },
    ],
    props: [createWall({ axis: 'x', surfaceCm: 62 })],
    sharedPose: {
      leftLeg: BALANCING_LEG,
      rightArm: HAND_ON_HIP,
      leftArm: {
        targetCm: [59, 130, 24],
        poleDirection: [0, -1, 0],
        handShape: 'open',
        fingerDirection: [0.08, 1, 0],
        thumbDirection: [0, 0, 1],
      },
    },
    keyPoses: [
      {
        pitchDeg: 10,
        spineFlexionDeg: -8,
        rightLeg: {
          upperDirection: [0.04, -0.85, -0.5],
          lowerDirection: [0.04, -0.7, -0.7],
          plantarFlexionDeg: 30,
        },
      },
      {
        pitchDeg: -6,
        spineFlexionDeg: 4,
        rightLeg: {
          upperDirection: [0.04, -0.25, 1],
          poleDirection: [0, 1, 0.3],
        },
        props: [
          createArcArrow({
            centerCm: [-12, 94, 0],
            startOffsetCm: [0, -80, 29],
            quarterOffsetCm: [0, 29, 80],
            sweepDeg: 40,
          }),
        ],
      },
    ],
  },
  {
    slug: 'hip-hinge',
    basePose: 'standing',
    camera: { yawDeg: 104 },
    primaryMuscles: ['hamstrings', 'glutes'],
    sharedPose: {
      arms: {
        ...HAND_ON_HIP,
        targetCm: [20, -37, 2],
        poleDirection: [0.6, 0, -1],
        fingerDirection: [-0.6, -0.55, 0.58],
      },
    },
    keyPoses: [
      {},
      {
        pelvisCm: [0, 89, -18],
        pitchDeg: 66,
        spineFlexionDeg: -4,
        legs: { bendDeg: 26 },
      },
    ],
  },
];
