import type { PosedExercise } from '../../pose/types';
import { createMat, createWall } from '../../props/surroundings';
import { addHandContacts, createBoneAnchor } from './handContacts';
import {
  HAND_ON_HIP,
  KNEELING_SHIN,
  OVERHEAD_ARM,
  PALM_ON_WALL,
} from './limbPoses';

export const KNEELING_STRETCH_POSES: PosedExercise[] = [
  {
    slug: 'low-lunge',
    basePose: 'kneeling',
    camera: { yawDeg: 60 },
    primaryMuscles: [
      { muscle: 'hipFlexors', side: 'right' },
      { muscle: 'quads', side: 'right' },
    ],
    props: [createMat({ startZCm: -98, endZCm: 66 })],
    keyPoses: [
      {
        pelvisCm: [0, 38, 0],
        pitchDeg: 12,
        spineFlexionDeg: -26,
        headPitchDeg: -4,
        leftLeg: { targetCm: [11, 0, 51] },
        rightLeg: { ...KNEELING_SHIN, upperDirection: [0, -0.74, -0.67] },
        arms: { ...OVERHEAD_ARM, upperDirection: [0.04, 1, 0] },
      },
    ],
  },
  {
    slug: 'kneeling-hip-flexor-stretch',
    basePose: 'kneeling',
    camera: { yawDeg: 60 },
    primaryMuscles: [{ muscle: 'hipFlexors', side: 'right' }],
    props: [createMat({ startZCm: -82, endZCm: 70 })],
    keyPoses: [
      {
        pelvisCm: [0, 47, 0],
        pitchDeg: -6,
        spineFlexionDeg: 6,
        leftLeg: { targetCm: [11, 0, 54] },
        rightLeg: { ...KNEELING_SHIN, upperDirection: [0, -0.94, -0.33] },
        arms: HAND_ON_HIP,
      },
    ],
  },
  addHandContacts(
    {
      slug: 'couch-stretch',
      basePose: 'kneeling',
      camera: { yawDeg: 72 },
      primaryMuscles: [
        { muscle: 'quads', side: 'right' },
        { muscle: 'hipFlexors', side: 'right' },
      ],
      props: [
        createMat({ startZCm: -30, endZCm: 70 }),
        createWall({
          axis: 'z',
          surfaceCm: -30,
          heightCm: 125,
          halfWidthCm: 32,
        }),
      ],
      keyPoses: [
        {
          pelvisCm: [0, 42.5, 0],
          pitchDeg: 14,
          spineFlexionDeg: -12,
          leftLeg: { targetCm: [12, 0, 56] },
          rightLeg: {
            upperDirection: [0, -0.84, -0.54],
            lowerDirection: [0, 1, -0.05],
            plantarFlexionDeg: 78,
          },
        },
      ],
    },
    {
      leftArm: {
        anchor: createBoneAnchor('left', 'thigh', 0.7),
        offsetCm: [4, 7, 0],
        handShape: 'flat',
        poleDirection: [1, 0, -1],
      },
      rightArm: {
        anchor: createBoneAnchor('left', 'thigh', 0.7),
        offsetCm: [4, 7, 0],
        handShape: 'flat',
        poleDirection: [1, 0, -0.4],
      },
    },
  ),
  {
    slug: 'frog-stretch',
    basePose: 'kneeling',
    camera: { yawDeg: 146, pitchDeg: 15 },
    primaryMuscles: ['adductors', 'hipFlexors'],
    props: [createMat({ startZCm: -54, endZCm: 92, halfWidthCm: 70 })],
    keyPoses: [
      {
        pelvisCm: [0, 27, 0],
        pitchDeg: 82,
        spineFlexionDeg: -4,
        headPitchDeg: -14,
        legs: {
          upperDirection: [0.87, -0.49, 0.08],
          lowerDirection: [0, 0.08, -1],
          plantarFlexionDeg: 20,
        },
        arms: {
          upperDirection: [0, -1, 0.05],
          lowerDirection: [-0.2, -0.04, 1],
          handShape: 'flat',
        },
      },
    ],
  },
  {
    slug: 'knee-to-wall-ankle-rock',
    basePose: 'kneeling',
    camera: { yawDeg: 102 },
    primaryMuscles: [{ muscle: 'calves', side: 'right' }],
    props: [
      createMat({ startZCm: -68, endZCm: 64 }),
      createWall({ axis: 'z', surfaceCm: 66, heightCm: 130, halfWidthCm: 32 }),
    ],
    sharedPose: {
      rightLeg: { targetCm: [10, 0, 50] },
      arms: { targetCm: [20, 92, 63], ...PALM_ON_WALL },
    },
    keyPoses: [
      {
        pitchDeg: 10,
        leftLeg: { ...KNEELING_SHIN, upperDirection: [0, -1, 0] },
      },
      {
        pelvisCm: [0, 46, 17],
        pitchDeg: 6,
        leftLeg: { ...KNEELING_SHIN, upperDirection: [0, -0.92, -0.39] },
      },
    ],
  },
];
