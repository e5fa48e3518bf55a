import { SIDES } from '../../geometry/math';
import type { PosedExercise } from '../../pose/types';
import { createChair } from '../../props/chair';
import { createArcArrow, createArrow } from '../../props/motionArrows';
import { moveProp } from '../../props/moveProp';
import { createWall } from '../../props/surroundings';

export const SHOULDER_MOBILITY_POSES: PosedExercise[] = [
  {
    slug: 'arm-circles',
    basePose: 'standing',
    camera: { yawDeg: 40, pitchDeg: 6, cropBelowCm: 58 },
    primaryMuscles: ['shoulders'],
    props: SIDES.map(side =>
      createArcArrow({
        centerCm: [90 * side, 139, 0],
        startOffsetCm: [0, 0, -24],
        quarterOffsetCm: [0, 24, 0],
        sweepDeg: 300,
      }),
    ),
    sharedPose: { arms: { handShape: 'open', thumbDirection: [0, 1, 0.6] } },
    keyPoses: [
      { arms: { upperDirection: [1, 0.16, 0] } },
      { arms: { upperDirection: [1, -0.16, 0] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'shoulder-pendulum',
    basePose: 'standing',
    camera: { yawDeg: 72, pitchDeg: 16 },
    primaryMuscles: [{ muscle: 'shoulders', side: 'right' }],
    props: [
      moveProp(createChair(), { offsetCm: [30, 0, 82] }),
      createArcArrow({
        centerCm: [-20, 32, 36],
        startOffsetCm: [-6, 0, 16],
        quarterOffsetCm: [16, 0, 6],
        sweepDeg: 300,
      }),
    ],
    sharedPose: {
      pitchDeg: 66,
      headPitchDeg: -6,
      leftLeg: { targetCm: [13, 0, 12] },
      rightLeg: { targetCm: [13, 0, -18] },
      leftArm: {
        targetCm: [22, 90, 58],
        handShape: 'flat',
        poleDirection: [1, -0.3, -1],
      },
      rightArm: { handShape: 'open' },
    },
    keyPoses: [
      { pelvisCm: [0, 90, -10], rightArm: { upperDirection: [0, -1, -0.12] } },
      { pelvisCm: [0, 90, -5], rightArm: { upperDirection: [0, -1, 0.16] } },
    ],
  },
  {
    slug: 'wall-angel',
    basePose: 'standing',
    camera: { yawDeg: 20, cropBelowCm: 70 },
    primaryMuscles: ['shoulders', 'lats', 'traps'],
    props: [
      createWall({
        axis: 'z',
        surfaceCm: -12.5,
        heightCm: 212,
        halfWidthCm: 72,
      }),
    ],
    sharedPose: {
      neckPitchDeg: -14,
      shoulderProtractionCm: -3,
      arms: {
        handShape: 'open',
        thumbDirection: [-1, 0, 0],
        poleDirection: [1, -1, 0],
      },
    },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.8, -0.58, -0.14],
          lowerDirection: [0.36, 1, -0.06],
        },
      },
      {
        arms: {
          upperDirection: [0.64, 0.76, -0.14],
          lowerDirection: [0.48, 0.88, -0.06],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'shoulder-blade-squeeze',
    basePose: 'standing',
    camera: { yawDeg: 156, pitchDeg: 10, cropBelowCm: 82 },
    primaryMuscles: ['traps'],
    keyPoses: [
      {
        shoulderProtractionCm: 3,
        arms: { upperDirection: [0.16, -1, 0.12], lowerDirection: [0.1, 0, 1] },
      },
      {
        shoulderProtractionCm: -4,
        spineFlexionDeg: -5,
        headPitchDeg: 5,
        arms: {
          upperDirection: [0.14, -1, -0.45],
          lowerDirection: [0.5, 0, 1],
        },
        props: SIDES.map(side =>
          createArrow({
            startCm: [26 * side - 4, 130, -22],
            endCm: [12 * side - 4, 130, -22],
          }),
        ),
      },
    ],
  },
];
