import type { Pose, PosedExercise } from '../../pose/types';
import {
  attachDoubleHandle,
  attachRightAnkleStrap,
  attachRope,
  createHandleAttachment,
} from '../../props/machines/cableAttachments';
import { createCableColumn } from '../../props/machines/cableStations';
import { createMat } from '../../props/surroundings';

const SPLIT_STANCE: Pose = {
  pelvisCm: [0, 90, 0],
  leftLeg: { targetCm: [13, 0, 36], toeOutDeg: 4 },
  rightLeg: { targetCm: [13, 0, -20], toeOutDeg: 4, heelLiftDeg: 22 },
};

export const CABLE_TORSO_POSES: PosedExercise[] = [
  {
    slug: 'cable-crossover',
    basePose: 'standing',
    camera: { yawDeg: 4 },
    primaryMuscles: ['chest'],
    props: [
      createCableColumn({
        pulleyCm: [88, 178, -22],
        towerYawDeg: 152,
        attachment: createHandleAttachment('left'),
      }),
      createCableColumn({
        pulleyCm: [-88, 178, -22],
        towerYawDeg: -158,
        attachment: createHandleAttachment('right'),
      }),
    ],
    sharedPose: { ...SPLIT_STANCE, pitchDeg: 14, headPitchDeg: -10 },
    keyPoses: [
      {
        arms: {
          upperDirection: [1, -0.15, 0],
          lowerDirection: [0.7, 0.2, 0.7],
          thumbDirection: [0, 1, 0],
        },
      },
      {
        arms: {
          upperDirection: [0.15, -0.8, 0.55],
          lowerDirection: [-0.55, -0.3, 0.8],
          poleDirection: [1, 0, -0.5],
          thumbDirection: [0, 0.5, 1],
        },
      },
    ],
  },
  {
    slug: 'low-to-high-cable-fly',
    basePose: 'standing',
    camera: { yawDeg: 5, pitchDeg: 4 },
    primaryMuscles: ['chest'],
    props: [
      createCableColumn({
        pulleyCm: [74, 14, -30],
        towerYawDeg: 152,
        attachment: createHandleAttachment('left'),
      }),
      createCableColumn({
        pulleyCm: [-74, 14, -30],
        towerYawDeg: -158,
        attachment: createHandleAttachment('right'),
      }),
    ],
    sharedPose: { ...SPLIT_STANCE, pitchDeg: 4 },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.55, -1, -0.1],
          lowerDirection: [0.5, -1, 0.2],
          thumbDirection: [1, 0.4, 0],
        },
      },
      {
        arms: {
          upperDirection: [0.35, -0.05, 1],
          lowerDirection: [-0.65, 0.35, 0.7],
          poleDirection: [1, -1, 0],
          thumbDirection: [0.3, 1, 0],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'cable-crunch',
    basePose: 'kneeling',
    camera: { yawDeg: 66, pitchDeg: 2 },
    primaryMuscles: ['abs', 'obliques'],
    props: [
      createMat({ startZCm: -68, endZCm: 50 }),
      createCableColumn({ pulleyCm: [0, 152, 76], attachment: attachRope }),
    ],
    sharedPose: {
      arms: {
        space: 'local',
        targetCm: [15, 22, 8],
        poleDirection: [0.1, -0.4, 1],
      },
    },
    keyPoses: [
      { pitchDeg: 14, spineFlexionDeg: 4 },
      { pitchDeg: 38, spineFlexionDeg: 58, headPitchDeg: 10 },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'cable-woodchop',
    basePose: 'standing',
    camera: { yawDeg: 4 },
    primaryMuscles: ['obliques', 'abs'],
    props: [
      createCableColumn({
        pulleyCm: [78, 186, 20],
        towerYawDeg: 90,
        attachment: attachDoubleHandle,
      }),
    ],
    sharedPose: {
      legs: { targetCm: [30, 0, 12], toeOutDeg: 14 },
      arms: { poleDirection: [0.4, -1, -0.2] },
    },
    keyPoses: [
      {
        pelvisCm: [3, 90, 0],
        yawDeg: 14,
        spineTwistDeg: 36,
        leftArm: { targetCm: [46, 164, 28] },
        rightArm: { targetCm: [-39, 160, 31] },
      },
      {
        pelvisCm: [-6, 82, -8],
        yawDeg: -26,
        pitchDeg: 20,
        spineTwistDeg: -26,
        leftLeg: { targetCm: [30, 0, 12], toeOutDeg: -28, heelLiftDeg: 30 },
        leftArm: { targetCm: [-35, 84, 34] },
        rightArm: { targetCm: [42, 79, 32] },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'pallof-press',
    basePose: 'standing',
    camera: { yawDeg: 50, pitchDeg: 22 },
    primaryMuscles: ['abs', 'obliques'],
    props: [
      createCableColumn({
        pulleyCm: [84, 124, 36],
        towerYawDeg: 90,
        attachment: attachDoubleHandle,
      }),
    ],
    sharedPose: {
      pelvisCm: [0, 89, -4],
      pitchDeg: 3,
      legs: { targetCm: [23, 0, 12], toeOutDeg: 10 },
      arms: { thumbDirection: [0, 1, 0] },
    },
    keyPoses: [
      { arms: { targetCm: [4, 124, 22], poleDirection: [1, -0.8, -0.3] } },
      { arms: { targetCm: [4, 129, 57], poleDirection: [0.5, -1, 0] } },
    ],
  },
  {
    slug: 'cable-glute-kickback',
    basePose: 'standing',
    camera: { yawDeg: 112 },
    primaryMuscles: [{ muscle: 'glutes', side: 'right' }],
    props: [
      createCableColumn({
        pulleyCm: [0, 12, 62],
        attachment: attachRightAnkleStrap,
      }),
    ],
    sharedPose: {
      pelvisCm: [0, 92, -6],
      pitchDeg: 36,
      headPitchDeg: -18,
      leftLeg: { targetCm: [10, 0, 12], toeOutDeg: 4 },
      arms: {
        targetCm: [6, 118, 67],
        poleDirection: [0.5, -1, 0],
        thumbDirection: [0, 1, 0],
      },
    },
    keyPoses: [
      {
        rightLeg: {
          upperDirection: [0, -1, 0.5],
          lowerDirection: [0, -1, -0.3],
          plantarFlexionDeg: -6,
        },
      },
      {
        rightLeg: {
          upperDirection: [0.04, -0.55, -0.85],
          lowerDirection: [0.04, -0.4, -0.9],
          poleDirection: [0, -1, 0.4],
        },
      },
    ],
  },
];
