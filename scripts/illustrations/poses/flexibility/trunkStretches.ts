import type { ArmPose, PosedExercise } from '../../pose/types';
import { createChair } from '../../props/chair';
import { moveProp } from '../../props/moveProp';
import { createMat } from '../../props/surroundings';
import { HAND_ON_HIP, KNEELING_SHIN } from './limbPoses';

const ARCHED_OVERHEAD_ARM: ArmPose = {
  space: 'local',
  upperDirection: [-0.08, 1, 0],
  lowerDirection: [-0.7, 1, 0],
  handShape: 'open',
  thumbDirection: [0, 0, -1],
};

export const TRUNK_STRETCH_POSES: PosedExercise[] = [
  {
    slug: 'kneeling-lat-stretch',
    basePose: 'kneeling',
    camera: { yawDeg: 94, pitchDeg: 8 },
    primaryMuscles: ['lats'],
    props: [
      createMat({ startZCm: -62, endZCm: 40 }),
      moveProp(createChair(), { offsetCm: [0, 0, 83], yawDeg: 180 }),
    ],
    keyPoses: [
      {
        pelvisCm: [0, 44, -18],
        pitchDeg: 98,
        spineFlexionDeg: -4,
        headPitchDeg: 20,
        legs: { ...KNEELING_SHIN, upperDirection: [0.03, -0.87, 0.5] },
        arms: {
          upperDirection: [0, 0.34, 0.94],
          lowerDirection: [-0.1, -0.02, 1],
          poleDirection: [0, -1, 0],
          handShape: 'flat',
        },
      },
    ],
  },
  {
    slug: 'upper-back-stretch',
    basePose: 'standing',
    camera: { yawDeg: 118, pitchDeg: 14, cropBelowCm: 72 },
    primaryMuscles: ['traps', 'lats'],
    keyPoses: [
      {
        pitchDeg: -12,
        spineFlexionDeg: 36,
        headPitchDeg: 24,
        shoulderProtractionCm: 5,
        arms: {
          targetCm: [3.5, 130, 68],
          poleDirection: [1, -0.2, 0],
          thumbDirection: [0, 1, 0],
        },
      },
    ],
  },
  {
    slug: 'standing-side-stretch',
    basePose: 'standing',
    camera: { yawDeg: 12 },
    primaryMuscles: [{ muscle: 'obliques', side: 'right' }],
    keyPoses: [
      {
        pelvisCm: [-3, 94, 0],
        rollDeg: -2,
        spineSideBendDeg: -44,
        legs: { targetCm: [17, 0, 12] },
        rightArm: ARCHED_OVERHEAD_ARM,
        leftArm: {
          upperDirection: [-0.1, -1, 0],
          lowerDirection: [-0.19, -1, 0.05],
          handShape: 'open',
        },
      },
    ],
  },
  {
    slug: 'standing-it-band-stretch',
    basePose: 'standing',
    camera: { yawDeg: 10, pitchDeg: 5 },
    primaryMuscles: [{ muscle: 'abductors', side: 'right' }],
    keyPoses: [
      {
        pelvisCm: [-9, 87, 2],
        yawDeg: 16,
        rollDeg: -4,
        spineSideBendDeg: -24,
        spineTwistDeg: -16,
        leftLeg: { targetCm: [-10, 0, 25], toeOutDeg: 0 },
        rightLeg: { targetCm: [-21, 0, 4], toeOutDeg: -20, bendDeg: 2 },
        rightArm: ARCHED_OVERHEAD_ARM,
        leftArm: { ...HAND_ON_HIP, targetCm: [27, -26, -1] },
      },
    ],
  },
];
