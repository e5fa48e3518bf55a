import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';
import { ALL_FOURS, FACE_DOWN } from './floorStances';
import { createLeg, createOpenArm } from './limbs';
import { ALL_FOURS_MAT, PRONE_MAT } from './mats';

export const BACK_POSES: PosedExercise[] = [
  {
    slug: 'bird-dog',
    basePose: 'kneeling',
    camera: { yawDeg: 112, pitchDeg: 16 },
    primaryMuscles: ['abs', 'obliques', 'lowerBack'],
    props: [ALL_FOURS_MAT],
    sharedPose: ALL_FOURS,
    keyPoses: [
      {},
      { rightLeg: createLeg(-93, -93, 20), leftArm: createOpenArm(96) },
    ],
  },
  {
    slug: 'superman',
    basePose: 'prone',
    camera: { yawDeg: 118, pitchDeg: 30 },
    primaryMuscles: ['lowerBack', 'lats'],
    props: [createMat({ startZCm: -106, endZCm: 124 })],
    sharedPose: FACE_DOWN,
    keyPoses: [
      { arms: createOpenArm(82, 86) },
      {
        spineFlexionDeg: -32,
        headPitchDeg: -16,
        legs: createLeg(-105, -109, 60),
        arms: createOpenArm(106),
      },
    ],
  },
  {
    slug: 'reverse-snow-angel',
    basePose: 'prone',
    camera: { yawDeg: 132, pitchDeg: 44 },
    primaryMuscles: ['traps', 'lats', 'shoulders'],
    props: [PRONE_MAT],
    sharedPose: {
      ...FACE_DOWN,
      spineFlexionDeg: -10,
      arms: { handShape: 'open' },
    },
    keyPoses: [
      {
        arms: { upperDirection: [0.3, 0.03, -1], poleDirection: [-1, 0, -0.3] },
      },
      { arms: { upperDirection: [1, 0.08, 0], poleDirection: [0, 0, -1] } },
      {
        arms: {
          upperDirection: [0.05, 0.1, 1],
          lowerDirection: [-0.3, 0.1, 1],
          poleDirection: [1, 0, 0],
        },
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'prone-y-raise',
    basePose: 'prone',
    camera: { yawDeg: 148, pitchDeg: 34 },
    primaryMuscles: ['traps', 'shoulders'],
    props: [createMat({ startZCm: -104, endZCm: 116, halfWidthCm: 62 })],
    sharedPose: {
      ...FACE_DOWN,
      arms: { handShape: 'open', poleDirection: [0, -1, 0] },
    },
    keyPoses: [
      { arms: { upperDirection: [0.7, -0.16, 1] } },
      { spineFlexionDeg: -8, arms: { upperDirection: [0.7, 0.3, 1] } },
    ],
  },
];
