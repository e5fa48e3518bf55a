import type { Triple } from '../../geometry/math';
import type { ArmPose, PosedExercise } from '../../pose/types';
import { createMedicineBall } from '../../props/balls';
import { createMat, createWall } from '../../props/surroundings';
import type { Prop } from '../../props/types';
import { OVERHAND } from './grips';
import { DEEP_SQUAT, SQUAT_FEET, TRIPLE_EXTENSION } from './stances';

const BALL_RADIUS_CM = 14;
const HELD_BALL = createMedicineBall({ radiusCm: BALL_RADIUS_CM });
const BALL_AT_CHEST: ArmPose = {
  space: 'local',
  targetCm: [16, -10, 24],
  handShape: 'open',
  poleDirection: [0.4, -1, -0.2],
  fingerDirection: [-0.05, 0.8, 0.7],
  thumbDirection: [0, 1, -1],
};

function createThrownBall(center: Triple): Prop {
  return createMedicineBall({ center, radiusCm: BALL_RADIUS_CM });
}

export const MEDICINE_BALL_POSES: PosedExercise[] = [
  {
    slug: 'wall-ball',
    basePose: 'standing',
    camera: { yawDeg: 100 },
    primaryMuscles: ['quads', 'glutes', 'shoulders'],
    props: [createWall({ axis: 'z', surfaceCm: 64, heightCm: 254 })],
    sharedPose: { legs: SQUAT_FEET },
    keyPoses: [
      {
        ...DEEP_SQUAT,
        arms: { ...BALL_AT_CHEST, targetCm: [16, -1, 25] },
        props: [HELD_BALL],
      },
      {
        ...TRIPLE_EXTENSION,
        headPitchDeg: -25,
        arms: {
          ...OVERHAND,
          upperDirection: [-0.04, 1, 0.48],
          handShape: 'open',
          poleDirection: [1, -0.5, 0.5],
        },
        props: [createThrownBall([0, 232, 44])],
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'medicine-ball-slam',
    basePose: 'standing',
    camera: { yawDeg: 48 },
    primaryMuscles: ['abs', 'lats', 'shoulders'],
    props: [createMat({ startZCm: -20, endZCm: 66, halfWidthCm: 38 })],
    sharedPose: { legs: SQUAT_FEET, arms: { handShape: 'open' } },
    keyPoses: [
      {
        ...TRIPLE_EXTENSION,
        arms: {
          upperDirection: [0.1, 1, 0.15],
          lowerDirection: [-0.2, 1, -0.15],
          fingerDirection: [-0.03, 1, -0.15],
          poleDirection: [0.6, 0, 1],
          thumbDirection: [0, 0, -1],
        },
        props: [HELD_BALL],
      },
      {
        pelvisCm: [0, 70, -24],
        pitchDeg: 54,
        spineFlexionDeg: 6,
        arms: {
          upperDirection: [-0.04, -1, 0.32],
          thumbDirection: [-0.5, 0, 1],
        },
        props: [createThrownBall([0, BALL_RADIUS_CM, 44])],
      },
    ],
  },
  {
    slug: 'medicine-ball-chest-pass',
    basePose: 'standing',
    camera: { yawDeg: 66 },
    primaryMuscles: ['chest', 'triceps'],
    props: [createWall({ axis: 'z', surfaceCm: 132 })],
    sharedPose: {
      pelvisCm: [0, 88, -6],
      pitchDeg: 10,
      headPitchDeg: -8,
      legs: SQUAT_FEET,
    },
    keyPoses: [
      { arms: BALL_AT_CHEST, props: [HELD_BALL] },
      {
        arms: {
          ...OVERHAND,
          upperDirection: [-0.03, 0.03, 1],
          handShape: 'open',
          poleDirection: [1, -0.5, 0],
          fingerDirection: [0.1, 0.8, 0.6],
        },
        props: [createThrownBall([0, 137, 94])],
      },
    ],
  },
];
