import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';

export const STANDING_YOGA_POSES: PosedExercise[] = [
  {
    slug: 'downward-facing-dog',
    basePose: 'standing',
    camera: { yawDeg: 90, pitchDeg: 0 },
    primaryMuscles: ['hamstrings', 'calves', 'shoulders'],
    props: [createMat({ startZCm: -64, endZCm: 102 })],
    keyPoses: [
      {
        pelvisCm: [0, 82, 0],
        pitchDeg: 136,
        headPitchDeg: 14,
        legs: {
          targetCm: [11, 0, -38],
          toeOutDeg: 0,
          heelLiftDeg: 12,
          bendDeg: 0,
        },
        arms: {
          targetCm: [21, 0, 79],
          handShape: 'flat',
          bendDeg: 0,
          poleDirection: [0.5, -0.5, -0.5],
        },
      },
    ],
  },
  {
    slug: 'warrior-two',
    basePose: 'standing',
    camera: { yawDeg: 90, pitchDeg: 0 },
    primaryMuscles: ['quads', 'shoulders'],
    props: [createMat({ startZCm: -88, endZCm: 88 })],
    keyPoses: [
      {
        pelvisCm: [0, 60, 0],
        yawDeg: -70,
        spineTwistDeg: -20,
        headYawDeg: 85,
        leftLeg: { targetCm: [0, 0, 64], toeOutDeg: 0 },
        rightLeg: { targetCm: [11, 0, -71], toeOutDeg: 58, bendDeg: 0 },
        leftArm: {
          upperDirection: [0, 0, 1],
          handShape: 'open',
          poleDirection: [1, 0, 0],
          thumbDirection: [-1, -0.4, 0],
        },
        rightArm: {
          upperDirection: [0, 0, -1],
          handShape: 'open',
          poleDirection: [-1, 0, 0],
          thumbDirection: [1, -0.4, 0],
        },
      },
    ],
  },
];
